import * as fc from 'fast-check';

import { parseNumberInput } from '../domain/numberInput';
import { formatCurrencyPrice, formatPrice } from './price';

describe('formatPrice', () => {
  it.each([
    [0.0004, '0.0004'],
    [0.00045, '0.00045'],
    [0.000001, '0.000001'],
    [0.0351, '0.0351'],
    [0.5, '0.5000'],
    [0.99996, '1.00'],
    [3.5, '3.50'],
    [930_000, '930,000.00'],
    [null, '—'],
  ])('formats %p as %s', (price, expectedText) => {
    expect(formatPrice(price)).toBe(expectedText);
  });

  it('produces text that parses back to within its display precision', () => {
    const prices = fc.double({ min: 1e-7, max: 1e7, noNaN: true });

    fc.assert(
      fc.property(prices, (price) => {
        const text = formatPrice(price);
        const halfLastDigit = 0.5 * 10 ** -text.split('.')[1].length;

        const { value } = parseNumberInput(text, 'decimal');

        expect(Math.abs(value - price)).toBeLessThanOrEqual(halfLastDigit * 1.000001);
      }),
      { seed: 20_260_710, numRuns: 2000 },
    );
  });
});

describe('formatCurrencyPrice', () => {
  it.each([
    [0.8412, 'USD', '$0.8412'],
    [250, 'GBX', '250.00p'],
    [409.6, 'HKD', 'HK$409.60'],
    [12.4, 'SEK', '12.40 SEK'],
  ])('formats %d %s as %s', (price, currency, expectedText) => {
    expect(formatCurrencyPrice(price, currency)).toBe(expectedText);
  });
});
