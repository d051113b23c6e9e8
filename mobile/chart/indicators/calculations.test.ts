import { calculateMacd, calculateRsi, calculateVwap } from './calculations';

// The server's indicator tests use the same closes and the same values from TA-Lib 0.6.4.
function buildReferenceBars(barCount) {
  return Array.from({ length: barCount }, (_, index) => ({
    close: (200 + index + ((7 * index ** 2) % 53)) / 100,
  }));
}

function buildIntradayBar(time, price, volume) {
  return { timestamp: Date.parse(time), high: price + 1, low: price - 1, close: price, volume };
}

describe('calculateRsi', () => {
  it.each([
    [15, 60.93189964157706],
    [34, 56.03127595237227],
    [300, 53.76413058158247],
  ])("equals TA-Lib's value for %i bars", (barCount, expectedRsi) => {
    expect(calculateRsi(buildReferenceBars(barCount)).at(-1).rsi).toBeCloseTo(expectedRsi, 10);
  });

  it('is NaN for 14 bars', () => {
    expect(calculateRsi(buildReferenceBars(14)).at(-1).rsi).toBeNaN();
  });

  it('is NaN when the last 15 closes are 0.0001', () => {
    const bars = [{ close: 0.0002 }, ...Array(15).fill({ close: 0.0001 })];

    expect(calculateRsi(bars).at(-1).rsi).toBeNaN();
  });
});

describe('calculateMacd', () => {
  it.each([
    [34, 0.1071865930273721, 0.10917992353877616],
    [60, 0.05031371109975913, 0.03729864686995536],
    [300, 0.08934454709066042, 0.07942260195435755],
  ])("equals TA-Lib's values for %i bars", (barCount, macd, signal) => {
    expect(calculateMacd(buildReferenceBars(barCount)).at(-1)).toEqual({
      macd: expect.closeTo(macd, 10),
      signal: expect.closeTo(signal, 10),
      histogram: expect.closeTo(macd - signal, 10),
    });
  });

  it('is NaN for 33 bars', () => {
    expect(calculateMacd(buildReferenceBars(33)).at(-1).macd).toBeNaN();
  });
});

describe('calculateVwap', () => {
  it('weights each price by its volume', () => {
    const bars = [
      buildIntradayBar('2026-07-09T09:30Z', 2, 300),
      buildIntradayBar('2026-07-09T09:35Z', 6, 100),
    ];

    expect(calculateVwap(bars)).toEqual([{ vwap: 2 }, { vwap: 3 }]);
  });

  it('starts again with each session', () => {
    const bars = [
      buildIntradayBar('2026-07-09T15:55Z', 2, 300),
      buildIntradayBar('2026-07-10T09:30Z', 6, 100),
    ];

    expect(calculateVwap(bars)).toEqual([{ vwap: 2 }, { vwap: 6 }]);
  });
});
