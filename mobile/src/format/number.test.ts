import { formatChangePct, formatCompactNumber } from './number';

describe('formatCompactNumber', () => {
  it.each([
    [6_200_000_000, 'en', '6.2B'],
    [48_120_000, 'en', '48.1M'],
    [884_300, 'en', '884K'],
    [999_999, 'en', '1M'],
    [950.5, 'en', '951'],
    [48_120_000, 'zh-Hans', '4812万'],
    [310_000_000, 'zh-Hans', '3.1亿'],
    [48_120_000, 'zh-Hant', '4812萬'],
    [6_200_000_000, 'ja', '62億'],
    [8500, 'ja', '8,500'],
    [null, 'en', '—'],
  ])('formats %p in %s as %s', (value, language, expectedText) => {
    expect(formatCompactNumber(value, language)).toBe(expectedText);
  });
});

describe('formatChangePct', () => {
  it.each([
    [41.968, '+41.97%'],
    [-2.07, '-2.07%'],
    [-0.001, '0.00%'],
    [1326.4, '+1,326%'],
    [null, '—'],
  ])('formats %p as %s', (changePct, expectedText) => {
    expect(formatChangePct(changePct)).toBe(expectedText);
  });
});
