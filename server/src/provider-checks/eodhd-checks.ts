import { CallCounter } from '../call-budget/call-counter.js';
import type { Clock } from '../clock.js';
import { getMarketDate, TradingCalendar } from '../exchanges/trading-calendar.js';
import { EodhdClient, type InvalidRowReport } from '../providers/eodhd/client.js';
import type { EodhdConfig } from '../providers/eodhd/config.js';
import { createEodhdProvider } from '../providers/eodhd/eodhd-provider.js';
import { BACKGROUND_POLICY, createEodhdTransport } from '../providers/eodhd/transport.js';
import type { MarketFeed } from '../providers/market-feed.js';
import { addDays, WEEK_MS } from '../time.js';
import type { ProviderCheck } from './check-report.js';

/** Liquid stocks that every route should cover. */
const LISTED_SYMBOL = 'AAPL.US';
const OTC_SYMBOL = 'TCEHY.US';
/** A real symbol list has a few unreadable rows. A larger share means that a schema is wrong. */
const MAX_INVALID_ROW_SHARE = 0.01;

/** Each of these calls should return at least one row. */
function listCalls(provider: MarketFeed, now: Date): Record<string, () => Promise<unknown[]>> {
  const lastSessionDate = new TradingCalendar().getPreviousSessionDate(
    'US',
    getMarketDate('US', now),
  );
  const lastMonth = { from: addDays(lastSessionDate, -30), to: lastSessionDate };
  const weekAgo = new Date(now.getTime() - WEEK_MS);
  return {
    'US symbol list': () => provider.fetchListings('US'),
    'US delistings': () => provider.fetchDelistedSymbols('US'),
    'US end of day': () => provider.fetchEndOfDayBars('US', lastSessionDate),
    'daily history': () => provider.fetchDailyBars(LISTED_SYMBOL, lastMonth),
    'intraday bars': () => provider.fetchIntradayBars(LISTED_SYMBOL, '5m', weekAgo),
    'US listed quotes': () => provider.fetchUsListedQuotes(),
    'OTC quote': () => provider.fetchQuotes([OTC_SYMBOL]),
    'FX rates': () => provider.fetchFxRates(['EUR', 'GBP']),
    splits: () => provider.fetchSplits({ from: lastSessionDate, to: addDays(lastSessionDate, 30) }),
    renames: () => provider.fetchSymbolRenames(lastMonth),
    'ASX sectors': () => provider.fetchCompanyProfiles('AU'),
    'US holidays': () => provider.fetchHolidays('US'),
    fundamentals: async () =>
      Object.values(await provider.fetchFundamentals(LISTED_SYMBOL)).filter(Boolean) as unknown[],
    news: () => provider.fetchNews(weekAgo),
  };
}

export function createEodhdChecks(config: EodhdConfig, clock: Clock): ProviderCheck[] {
  const counter = new CallCounter();
  const reports: InvalidRowReport[] = [];
  const transport = createEodhdTransport(config, { ...BACKGROUND_POLICY, retryCount: 0 });
  const client = new EodhdClient(transport, counter, (report) => reports.push(report));
  const calls = listCalls(createEodhdProvider(client, config, clock), clock.now());

  async function checkRows(fetchRows: () => Promise<unknown[]>): Promise<string> {
    counter.callCount = 0;
    reports.length = 0;
    const rows = await fetchRows();
    const mismatch = reports.find(
      ({ rowCount, invalidRowCount }) => invalidRowCount > MAX_INVALID_ROW_SHARE * rowCount,
    );
    if (mismatch) {
      const { invalidRowCount, rowCount, firstIssue } = mismatch;
      throw new Error(`${invalidRowCount} of ${rowCount} rows are invalid (${firstIssue})`);
    }
    if (rows.length === 0) {
      throw new Error('The response has no usable row');
    }
    return `rows ${rows.length}, calls ${counter.callCount}`;
  }

  return Object.entries(calls).map(([name, fetchRows]) => ({
    name,
    run: () => checkRows(fetchRows),
  }));
}
