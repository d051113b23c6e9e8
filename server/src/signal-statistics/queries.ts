import { and, eq, getTableColumns, gte } from 'drizzle-orm';

import type { Database } from '../database/client.js';
import { requireQuoteRow } from '../quotes/require-quote.js';
import { getReadingsKey } from './readings.js';
import { MAX_PRICE_USD } from './samples.js';
import type { SignalStatistics } from './schemas.js';
import { signalStatistics } from './tables.js';

const MIN_SAMPLE_COUNT = 100;

/** Returns null above $5, without all three readings, and under 100 samples. */
export async function findSignalStatistics(
  database: Database,
  symbol: string,
): Promise<SignalStatistics | null> {
  const quote = await requireQuoteRow(database, symbol);
  const currentReadingsKey = getReadingsKey(quote.price, quote);
  if (currentReadingsKey === null || quote.priceUsd === null || quote.priceUsd > MAX_PRICE_USD) {
    return null;
  }
  const { country, readingsKey, ...statisticsColumns } = getTableColumns(signalStatistics);
  const [statistics] = await database
    .select(statisticsColumns)
    .from(signalStatistics)
    .where(
      and(
        eq(country, quote.country),
        eq(readingsKey, currentReadingsKey),
        gte(statisticsColumns.sampleCount, MIN_SAMPLE_COUNT),
      ),
    );
  return statistics ?? null;
}
