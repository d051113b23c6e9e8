import { getRisingColor, settingsSchema } from '../domain/settings';
import { getColors } from './tokens';

const GREEN = '#2bd39b';
const RED = '#f5637f';

describe('getColors', () => {
  it.each([
    [{ language: 'en' }, GREEN],
    [{ language: 'ja' }, RED],
    [{ language: 'zh-Hans' }, RED],
    [{ language: 'zh-Hant', risingColor: 'green' }, GREEN],
  ])('colours a rising price under the settings %j as %s', (settings, expectedColor) => {
    const risingColor = getRisingColor(settingsSchema.parse(settings));

    expect(getColors('dark', risingColor).priceUp).toBe(expectedColor);
  });

  it('keeps danger red when rising prices are red', () => {
    expect(getColors('dark', 'red').danger).toBe(RED);
  });
});
