import { appendToGroup, groupBy, listSymbols, splitIntoBatches } from '../collections.js';
import type { Database } from '../database/client.js';
import type { CoreDependencies } from '../dependencies.js';
import { getMarket } from '../exchanges/exchanges.js';
import { computeMedian } from '../indicators/statistics.js';
import { buildPriceSeries } from '../ingestion/stock-history.js';
import { loadStocks, STOCKS_PER_BATCH } from '../ingestion/stored-stocks.js';
import { listings } from '../ingestion/tables.js';
import { convertToUsd, loadFxTable } from '../ingestion/usd-conversion.js';
import { collectSamples } from './samples.js';
import { signalStatistics } from './tables.js';

type StatisticsRow = typeof signalStatistics.$inferInsert;

/** Five-session returns in percent, by readings key. */
type ReturnGroups = Map<string, number[]>;

async function collectReturns(database: Database, symbols: string[]): Promise<ReturnGroups> {
  const fxTable = await loadFxTable(database);
  const groups: ReturnGroups = new Map();
  for (const batch of splitIntoBatches(symbols, STOCKS_PER_BATCH)) {
    const samples = (await loadStocks(database, batch)).flatMap((stock) => {
      const usdPerUnit = convertToUsd(1, stock.listing.currency, fxTable);
      return usdPerUnit === null
        ? []
        : collectSamples(buildPriceSeries(stock).bars, stock.splits, usdPerUnit);
    });
    for (const { readingsKey, returnPct } of samples) {
      appendToGroup(groups, readingsKey, returnPct);
    }
  }
  return groups;
}

function computeGainRate(returns: number[]): number {
  return returns.filter((returnPct) => returnPct > 0).length / returns.length;
}

function summarizeReturns(country: string, groups: ReturnGroups): StatisticsRow[] {
  const baselineGainRate = computeGainRate([...groups.values()].flat());
  return [...groups].map(([readingsKey, returns]) => ({
    country,
    readingsKey,
    sampleCount: returns.length,
    gainRate: computeGainRate(returns),
    baselineGainRate,
    medianReturnPct: computeMedian(returns),
  }));
}

/** Replaces every country's statistics with those of the stored history. */
export async function recomputeSignalStatistics({ database }: CoreDependencies): Promise<void> {
  const stocks = await database
    .select({ symbol: listings.symbol, market: listings.market })
    .from(listings);
  const rows: StatisticsRow[] = [];
  for (const [country, group] of groupBy(stocks, ({ market }) => getMarket(market).country)) {
    rows.push(...summarizeReturns(country, await collectReturns(database, listSymbols(group))));
  }
  await database.transaction(async (transaction) => {
    await transaction.delete(signalStatistics);
    if (rows.length > 0) {
      await transaction.insert(signalStatistics).values(rows);
    }
  });
}
