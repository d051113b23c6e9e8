import { formatNumberInput, parseNumberInput } from './numberInput';

describe('parseNumberInput', () => {
  it.each(['0.5', '0,50', '0,500', '.5', '$0.50', ' US$ 0.50 ', '０．５', '0。5', '0.5 USD'])(
    'parses the price %j as 0.5',
    (text) => {
      expect(parseNumberInput(text, 'decimal')).toEqual({ value: 0.5 });
    },
  );

  it.each([
    ['1,000,000', 1_000_000],
    ['1.000.000', 1_000_000],
    ['1 000 000', 1_000_000],
    ['1m', 1_000_000],
    ['500k', 500_000],
    ['1.1 M', 1_100_000],
    ['1,5m', 1_500_000],
    ['50万', 500_000],
    ['1,250', 1250],
  ])('parses the volume %j as %d', (text, expectedValue) => {
    expect(parseNumberInput(text, 'quantity')).toEqual({ value: expectedValue });
  });

  it.each(['1,250.50', '1.250,50'])('parses the grouped price %j as 1250.5', (text) => {
    expect(parseNumberInput(text, 'decimal')).toEqual({ value: 1250.5 });
  });

  it.each(['-5', '−5%', 'ー５'])('parses the percentage %j as -5', (text) => {
    expect(parseNumberInput(text, 'decimal')).toEqual({ value: -5 });
  });

  it('returns null for blank input', () => {
    expect(parseNumberInput('  ', 'decimal')).toEqual({ value: null });
  });

  it.each([
    ['1,250', 'decimal'],
    ['1.250', 'quantity'],
    ['1,250k', 'quantity'],
  ])('reports %j as an ambiguous %s', (text, kind) => {
    expect(parseNumberInput(text, kind)).toEqual({ error: 'ambiguousSeparator' });
  });

  it.each(['abc', '$', '.', '1.2.3', '1,2,3', '1 2', '1e5', '--1'])('rejects %j', (text) => {
    expect(parseNumberInput(text, 'decimal')).toEqual({ error: 'notANumber' });
  });

  it('rejects a value above 10^15', () => {
    expect(parseNumberInput('9999999b', 'quantity')).toEqual({ error: 'tooLarge' });
  });
});

describe('formatNumberInput', () => {
  it.each([
    [1250, 'decimal', '1250'],
    [0.0000004, 'decimal', '0.0000004'],
    [500_000, 'quantity', '500,000'],
    [null, 'decimal', ''],
  ])('formats %p as the %s %j', (value, kind, expectedText) => {
    expect(formatNumberInput(value, kind)).toBe(expectedText);
  });
});
