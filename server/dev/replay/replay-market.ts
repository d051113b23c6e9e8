import type { Clock } from '../../src/clock.js';
import { ConfigError } from '../../src/config.js';
import { TradingCalendar } from '../../src/exchanges/trading-calendar.js';
import type { MarketDataProvider } from '../../src/providers/market-data-provider.js';
import { HOUR_MS } from '../../src/time.js';
import { readReplayFiles } from './replay-files.js';
import { ReplayProvider } from './replay-provider.js';

interface ReplayMarket {
  provider: MarketDataProvider;
  markets: string[];
  /** Fixed at one hour after the recording's last close. */
  clock: Clock;
}

/** Throws a `ConfigError` for a missing or invalid file in `directory`. */
export async function loadReplayMarket(directory: string): Promise<ReplayMarket> {
  const data = await readReplayFiles(directory);
  if (data.stocks.length === 0) {
    throw new ConfigError(`No listing in the replay directory ${directory} has a bar`);
  }
  const provider = new ReplayProvider(data);
  const calendar = new TradingCalendar();
  const lastCloseTimes = [...provider.sessionDates].flatMap(([market, dates]) =>
    dates.slice(-1).map((date) => calendar.getCloseTime(market, date).getTime()),
  );
  const now = new Date(Math.max(...lastCloseTimes) + HOUR_MS);
  return {
    provider,
    markets: [...provider.sessionDates.keys()],
    clock: { now: () => now },
  };
}
