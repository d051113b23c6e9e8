import { pipeline } from 'node:stream/promises';

import { from as copyFrom } from 'pg-copy-streams';

import { listSymbols } from '../collections.js';
import { equalsAny } from '../database/bulk-sql.js';
import type { MarketTransaction } from './market-transaction.js';
import type { PriceHistory } from './stored-stocks.js';
import { priceHistories } from './tables.js';

const COPY_STATEMENT = 'copy price_histories (symbol, bars, is_backfilled) from stdin (format csv)';

function* formatCsvLines(histories: PriceHistory[]): Generator<string> {
  for (const { symbol, bars, isBackfilled } of histories) {
    const quotedSymbol = `"${symbol.replaceAll('"', '""')}"`;
    yield `${quotedSymbol},\\x${bars.toString('hex')},${String(isBackfilled)}\n`;
  }
}

/** Replaces the stored rows of `histories`. */
export async function copyHistories(
  database: MarketTransaction['database'],
  histories: PriceHistory[],
): Promise<void> {
  if (histories.length === 0) {
    return;
  }
  const symbols = listSymbols(histories);
  await database.delete(priceHistories).where(equalsAny(priceHistories.symbol, symbols));
  await pipeline(formatCsvLines(histories), database.$client.query(copyFrom(COPY_STATEMENT)));
}
