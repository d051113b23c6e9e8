import { adjustTimeTicks, createPriceTicks, formatAxisTime } from './axes';

function getLabels(from, to, lastPrice = 1000) {
  return createPriceTicks({ from, to }, 160, lastPrice).map((tick) => tick.text);
}

describe('createPriceTicks', () => {
  it.each([
    [0.00015, 0.00065, ['0.0002', '0.0003', '0.0004', '0.0005', '0.0006']],
    [0.03485, 0.03535, ['0.0349', '0.0350', '0.0351', '0.0352', '0.0353']],
    [2.2, 4.3, ['2.50', '3.00', '3.50', '4.00']],
  ])('labels an axis from %s to %s', (from, to, expectedLabels) => {
    expect(getLabels(from, to)).toEqual(expectedLabels);
  });

  it('repeats no label on a range of a single cent', () => {
    expect(getLabels(3.498, 3.512)).toEqual(['3.50', '3.51']);
  });

  it('labels no price at or below zero', () => {
    expect(getLabels(-0.0003, 0.0005)).toEqual(['0.0002', '0.0004']);
  });

  it('leaves room for the label of the last price', () => {
    expect(getLabels(2.2, 4.3, 3.45)).toEqual(['2.50', '3.00', '4.00']);
  });
});

describe('adjustTimeTicks', () => {
  const tick = { coord: 100, value: 5, text: '13 Jul' };

  it('omits a label after the last bar', () => {
    expect(adjustTimeTicks([tick, { ...tick, value: 6 }], 300, 5)).toEqual([tick]);
  });

  it.each([
    [4, 21],
    [298, 279],
  ])('moves a label at %i inwards to %i', (coord, expectedCoord) => {
    expect(adjustTimeTicks([{ ...tick, coord }], 300, 5)[0].coord).toBe(expectedCoord);
  });
});

describe('formatAxisTime', () => {
  it.each([
    ['YYYY', 'en', '2026'],
    ['MM-DD', 'en', '13 Jul'],
    ['MM-DD', 'ja', '7月13日'],
    ['HH:mm', 'en', '09:30'],
    ['YYYY-MM-DD HH:mm', 'en', '13 Jul 09:30'],
  ])('formats %s in %s as %s', (template, language, expectedText) => {
    const timestamp = Date.parse('2026-07-13T09:30Z');
    jest.useFakeTimers({ now: timestamp });

    expect(formatAxisTime({ timestamp, template }, language)).toBe(expectedText);
  });
});
