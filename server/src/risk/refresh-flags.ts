import { arrayContains, eq, or } from 'drizzle-orm';

import { equalsAny } from '../database/bulk-sql.js';
import type { CoreDependencies } from '../dependencies.js';
import { recomputeStocks } from '../ingestion/update-stocks.js';
import { loadMentionWindows } from '../mentions/queries.js';
import { quotes } from '../quotes/tables.js';
import { flagMentionSpike } from './media-flags.js';
import { riskAssessments } from './tables.js';

/** Reassesses the few stocks whose flags a change in the news or the mentions can affect. */
export async function refreshNewsAndMentionFlags(dependencies: CoreDependencies): Promise<void> {
  const { database, clock } = dependencies;
  const mentionedSymbols = [...(await loadMentionWindows(database, clock.now()))]
    .filter(([, windows]) => flagMentionSpike(windows) !== null)
    .map(([symbol]) => symbol);
  const stocks = await database
    .select({ symbol: quotes.symbol })
    .from(quotes)
    .innerJoin(riskAssessments, eq(riskAssessments.symbol, quotes.symbol))
    .where(
      or(
        eq(riskAssessments.hasPriceSpike, true),
        arrayContains(quotes.riskFlags, ['mentionSpike']),
        equalsAny(quotes.symbol, mentionedSymbols),
      ),
    );
  await recomputeStocks(dependencies, stocks);
}
