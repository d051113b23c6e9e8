/** Returns one daily candle for each of `closes`, on consecutive days that end on 2026-07-10. */
export function buildCandleSeries(closes: number[], fields = {}) {
  const items = closes.map((close, index) => {
    const open = closes[index - 1] ?? close;
    const date = new Date(Date.UTC(2026, 6, 11 - closes.length + index));
    const time = date.toISOString().slice(0, 10);
    return {
      time,
      open,
      high: Math.max(open, close),
      low: Math.min(open, close),
      close,
      volume: 1000,
    };
  });
  return { items, warmupItems: [], interval: '1d', ...fields };
}
