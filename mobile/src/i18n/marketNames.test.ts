import { buildExchange } from '../../test/buildExchange';
import { i18n } from './i18n';
import { getCountryName, getExchangeName, getIndustryName, getSectorName } from './marketNames';

const translateToJapanese = i18n.getFixedT('ja');

describe('market names', () => {
  it.each([
    ['en', 'Nasdaq'],
    ['zh-Hans', '纳斯达克'],
    ['zh-Hant', '那斯達克'],
    ['ja', 'ナスダック'],
  ])('names an exchange in %s', (language, expectedName) => {
    const exchange = buildExchange({ code: 'NASDAQ' });

    expect(getExchangeName(exchange, i18n.getFixedT(language))).toBe(expectedName);
  });

  it('names a country by its code', () => {
    expect(getCountryName('GB', translateToJapanese)).toBe('英国');
  });

  it('translates a sector', () => {
    expect(getSectorName('Real Estate', translateToJapanese)).toBe('不動産');
  });

  it.each(['Banks - Regional', 'Banks—Regional', 'Banks-Regional'])(
    'translates the industry spelt %j',
    (industry) => {
      expect(getIndustryName(industry, translateToJapanese)).toBe('地方銀行');
    },
  );

  it('shows an unknown industry as it came', () => {
    expect(getIndustryName('Space: R.O.V.s', translateToJapanese)).toBe('Space: R.O.V.s');
  });
});
