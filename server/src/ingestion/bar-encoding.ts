import type { DailyBar } from '../providers/market-data-provider.js';
import { DAY_MS, formatUtcDate } from '../time.js';

/** Big-endian: `date` is an int32 of days since 1970, and each other field is a float64. */
const BYTE_OFFSETS = { date: 0, open: 4, high: 12, low: 20, close: 28, volume: 36 } as const;
const BYTES_PER_BAR = 44;

/** Millions of bars share a few hundred dates, and a `Date` per bar would dominate the cost. */
function memoize<Key, Value>(convert: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    let value = values.get(key);
    if (value === undefined) {
      value = convert(key);
      values.set(key, value);
    }
    return value;
  };
}

const encodeDate = memoize((date: string) => Date.parse(date) / DAY_MS);
const decodeDate = memoize((day: number) => formatUtcDate(new Date(day * DAY_MS)));

export function encodeBars(bars: DailyBar[]): Buffer {
  const view = new DataView(new ArrayBuffer(bars.length * BYTES_PER_BAR));
  bars.forEach((bar, index) => {
    const start = index * BYTES_PER_BAR;
    view.setInt32(start + BYTE_OFFSETS.date, encodeDate(bar.date));
    view.setFloat64(start + BYTE_OFFSETS.open, bar.open);
    view.setFloat64(start + BYTE_OFFSETS.high, bar.high);
    view.setFloat64(start + BYTE_OFFSETS.low, bar.low);
    view.setFloat64(start + BYTE_OFFSETS.close, bar.close);
    view.setFloat64(start + BYTE_OFFSETS.volume, bar.volume);
  });
  return Buffer.from(view.buffer);
}

export function decodeBars(buffer: Buffer): DailyBar[] {
  const view = new DataView(buffer.buffer, buffer.byteOffset, buffer.byteLength);
  const bars: DailyBar[] = [];
  for (let start = 0; start < buffer.byteLength; start += BYTES_PER_BAR) {
    bars.push({
      date: decodeDate(view.getInt32(start + BYTE_OFFSETS.date)),
      open: view.getFloat64(start + BYTE_OFFSETS.open),
      high: view.getFloat64(start + BYTE_OFFSETS.high),
      low: view.getFloat64(start + BYTE_OFFSETS.low),
      close: view.getFloat64(start + BYTE_OFFSETS.close),
      volume: view.getFloat64(start + BYTE_OFFSETS.volume),
    });
  }
  return bars;
}
