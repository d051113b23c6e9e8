import { beforeEach, describe, expect, it } from 'vitest';

import { buildBars, buildReverseSplit } from '../../test/bar-builders.js';
import {
  findQuoteRow,
  ingestStocks,
  loadCloses,
  NEXT_SESSION_DATE,
  TEST_SYMBOL,
} from '../../test/market-ingestion.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { findSymbolsWithoutHistory } from './daily-bars.js';
import { storeSymbolRenames } from './renames.js';
import { storeSplits } from './splits.js';

const dependencies = await setUpTestDependencies();

const OTHER_STOCK_SPLIT = { symbol: 'OTHER.US', ...buildReverseSplit(5) };

beforeEach(() => ingestStocks(dependencies, [{ bars: buildBars([1, 9]) }]));

function storeStockSplits(splits) {
  const rows = splits.map((split) => ({ symbol: TEST_SYMBOL, ...split }));
  return storeSplits(dependencies, { from: '2025-01-01', to: '2026-07-31' }, rows);
}

async function loadQuoteSplits() {
  return (await findQuoteRow(dependencies)).splits;
}

describe('storeSplits', () => {
  it('repairs the quote when the record arrives after the bar', async () => {
    await storeStockSplits([buildReverseSplit(10)]);

    expect((await findQuoteRow(dependencies)).changePct).toBe(-10);
  });

  it('adjusts once when repeated', async () => {
    await storeStockSplits([buildReverseSplit(10)]);

    await storeStockSplits([buildReverseSplit(10)]);

    expect(await loadCloses(dependencies)).toEqual([10, 9]);
  });

  it('queues the history to be fetched again', async () => {
    await storeStockSplits([buildReverseSplit(10)]);

    expect(await findSymbolsWithoutHistory(dependencies.database, 'US')).toEqual([TEST_SYMBOL]);
  });

  it("puts only the past year's splits on the quote", async () => {
    await storeStockSplits([
      buildReverseSplit(2, '2025-07-09'),
      buildReverseSplit(3, '2025-07-10'),
      buildReverseSplit(4, NEXT_SESSION_DATE),
    ]);

    expect(await loadQuoteSplits()).toEqual([buildReverseSplit(3, '2025-07-10')]);
  });

  it('lists a split that is recorded on two dates once', async () => {
    await storeStockSplits([buildReverseSplit(10, '2026-07-09'), buildReverseSplit(10)]);

    expect(await loadQuoteSplits()).toEqual([buildReverseSplit(10, '2026-07-09')]);
  });

  it.each([0, 1, NaN])('ignores a 1-for-%d record', async (oldShares) => {
    await storeStockSplits([buildReverseSplit(oldShares)]);

    expect(await loadQuoteSplits()).toEqual([]);
  });

  it("withdraws today's split when the provider no longer lists it", async () => {
    await storeStockSplits([buildReverseSplit(10)]);

    await storeStockSplits([OTHER_STOCK_SPLIT]);

    expect(await loadQuoteSplits()).toEqual([]);
  });

  it('keeps a past split that a later response lacks', async () => {
    await storeStockSplits([buildReverseSplit(10, '2026-07-09')]);

    await storeStockSplits([OTHER_STOCK_SPLIT]);

    expect(await loadQuoteSplits()).toHaveLength(1);
  });

  it("withdraws a split that was its market's only one", async () => {
    await storeStockSplits([buildReverseSplit(10)]);

    await storeStockSplits([{ ...OTHER_STOCK_SPLIT, symbol: 'OTHER.LSE' }]);

    expect(await loadQuoteSplits()).toEqual([]);
  });

  it('withdraws nothing for an empty response', async () => {
    await storeStockSplits([buildReverseSplit(10)]);

    await storeStockSplits([]);

    expect(await loadQuoteSplits()).toEqual([buildReverseSplit(10)]);
  });

  it("takes a correction of a past split's ratio", async () => {
    await storeStockSplits([buildReverseSplit(100, '2026-07-09')]);

    await storeStockSplits([buildReverseSplit(10, '2026-07-09')]);

    expect(await loadQuoteSplits()).toEqual([buildReverseSplit(10, '2026-07-09')]);
  });

  it("applies a split that is listed under the stock's former symbol", async () => {
    const rename = { oldSymbol: 'OLD.US', newSymbol: TEST_SYMBOL, date: '2026-07-10' };
    await storeSymbolRenames(dependencies, [rename]);

    await storeStockSplits([{ symbol: 'OLD.US', ...buildReverseSplit(10) }]);

    expect(await loadQuoteSplits()).toEqual([buildReverseSplit(10)]);
  });

  it('leaves a split after a rename to the company that reuses the symbol', async () => {
    const rename = { oldSymbol: 'OLD.US', newSymbol: TEST_SYMBOL, date: '2026-07-09' };
    await storeSymbolRenames(dependencies, [rename]);

    await storeStockSplits([{ symbol: 'OLD.US', ...buildReverseSplit(10) }]);

    expect(await loadQuoteSplits()).toEqual([]);
  });
});
