import { describe, expect, it } from 'vitest';

import { buildBars, buildReverseSplit } from '../../test/bar-builders.js';
import { findQuoteRow, ingestStocks, loadCloses } from '../../test/market-ingestion.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { storeSymbolRenames } from './renames.js';
import { symbolRenames } from './tables.js';

const dependencies = await setUpTestDependencies();

const RENAME = { oldSymbol: 'OLD.US', newSymbol: 'NEW.US', date: '2026-07-09' };
const SECOND_RENAME = { oldSymbol: 'NEW.US', newSymbol: 'NEWER.US', date: '2026-07-10' };

describe('storeSymbolRenames', () => {
  it('moves the quote to the new symbol', async () => {
    await ingestStocks(dependencies, [{ symbol: 'OLD.US', bars: buildBars([3]) }]);

    await storeSymbolRenames(dependencies, [RENAME]);

    expect(await findQuoteRow(dependencies, 'NEW.US')).toMatchObject({ ticker: 'NEW', price: 3 });
    expect(await findQuoteRow(dependencies, 'OLD.US')).toBeUndefined();
  });

  it('moves the history with the splits that repair it', async () => {
    const stock = { symbol: 'OLD.US', bars: buildBars([1, 9]), splits: [buildReverseSplit(10)] };
    await ingestStocks(dependencies, [stock]);

    await storeSymbolRenames(dependencies, [RENAME]);

    expect(await loadCloses(dependencies, 'NEW.US')).toEqual([10, 9]);
  });

  it('points every earlier symbol at the current one', async () => {
    await storeSymbolRenames(dependencies, [SECOND_RENAME, RENAME]);

    const rows = await dependencies.database.select().from(symbolRenames);

    expect(rows.map(({ newSymbol }) => newSymbol)).toEqual(['NEWER.US', 'NEWER.US']);
  });

  it('moves no history when the new symbol is already listed', async () => {
    await ingestStocks(dependencies, [
      { symbol: 'OLD.US', bars: buildBars([1]) },
      { symbol: 'NEW.US', bars: buildBars([2]) },
    ]);

    await storeSymbolRenames(dependencies, [RENAME]);

    expect(await loadCloses(dependencies, 'OLD.US')).toEqual([1]);
  });

  it('does not apply a recorded rename to a company that reuses the old symbol', async () => {
    await storeSymbolRenames(dependencies, [RENAME]);
    await ingestStocks(dependencies, [{ symbol: 'OLD.US' }]);

    await storeSymbolRenames(dependencies, [RENAME]);

    expect(await findQuoteRow(dependencies, 'OLD.US')).toBeDefined();
  });

  it('moves the earlier splits when the new symbol is already listed', async () => {
    const splits = [buildReverseSplit(10, '2026-03-02')];
    await ingestStocks(dependencies, [{ symbol: 'OLD.US', splits }, { symbol: 'NEW.US' }]);

    await storeSymbolRenames(dependencies, [RENAME]);

    expect((await findQuoteRow(dependencies, 'NEW.US')).splits).toEqual(splits);
  });
});
