import { convertToBars } from './bars';

function getBarTimes(series, timeZone) {
  const bars = convertToBars({ series: { warmupItems: [], ...series }, timeZone });
  return bars.map((bar) => new Date(bar.timestamp).toISOString());
}

describe('convertToBars', () => {
  it.each(['Europe/Berlin', 'Pacific/Honolulu', 'Pacific/Kiritimati'])(
    'keeps the date of a daily bar in %s',
    (timeZone) => {
      const series = { interval: '1d', items: [{ time: '2026-07-13' }] };

      expect(getBarTimes(series, timeZone)).toEqual(['2026-07-13T12:00:00.000Z']);
    },
  );

  it("gives an intraday bar the exchange's wall-clock time", () => {
    const series = { interval: '5m', items: [{ time: '2026-01-14T23:00:00.000Z' }] };

    expect(getBarTimes(series, 'Australia/Sydney')).toEqual(['2026-01-15T10:00:00.000Z']);
  });

  it('puts the warm-up bars first', () => {
    const series = {
      interval: '1d',
      items: [{ time: '2026-07-13' }],
      warmupItems: [{ time: '2026-07-10' }],
    };

    expect(getBarTimes(series, 'UTC')).toEqual([
      '2026-07-10T12:00:00.000Z',
      '2026-07-13T12:00:00.000Z',
    ]);
  });
});
