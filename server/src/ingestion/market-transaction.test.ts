import { beforeEach, describe, expect, it } from 'vitest';

import { buildBars } from '../../test/bar-builders.js';
import {
  buildEndOfDayBar,
  findQuoteRow,
  ingestStocks,
  loadCloses,
  TEST_SYMBOL,
} from '../../test/market-ingestion.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { encodeBars } from './bar-encoding.js';
import { storeEndOfDayBars } from './end-of-day.js';
import { runMarketTransaction } from './market-transaction.js';
import { updateStocks } from './update-stocks.js';

const dependencies = await setUpTestDependencies();

beforeEach(() => ingestStocks(dependencies, [{ bars: buildBars([2]) }]));

function replaceClose(transaction, close) {
  return updateStocks(transaction, [TEST_SYMBOL], ({ history }) => ({
    history: { ...history, bars: encodeBars(buildBars([close])) },
  }));
}

async function readPrices() {
  return {
    price: (await findQuoteRow(dependencies)).price,
    closes: await loadCloses(dependencies),
  };
}

describe('runMarketTransaction', () => {
  it('lets a reader see the previous data, without waiting, during a write', async () => {
    let pricesDuringWrite;

    await runMarketTransaction(dependencies, 'US', async (transaction) => {
      await replaceClose(transaction, 3);
      pricesDuringWrite = await readPrices();
    });

    expect(pricesDuringWrite).toEqual({ price: 2, closes: [2] });
    expect(await readPrices()).toEqual({ price: 3, closes: [3] });
  });

  it('leaves the stored data intact after a failure', async () => {
    const write = runMarketTransaction(dependencies, 'US', async (transaction) => {
      await replaceClose(transaction, 3);
      throw new Error('Write failed');
    });

    await expect(write).rejects.toThrow('Write failed');
    expect(await readPrices()).toEqual({ price: 2, closes: [2] });
  });

  it('accepts a write after the previous one lost its connection', async () => {
    const interruptedWrite = runMarketTransaction(dependencies, 'US', ({ database }) =>
      database.execute('select pg_terminate_backend(pg_backend_pid())'),
    );
    await expect(interruptedWrite).rejects.toThrow();

    await runMarketTransaction(dependencies, 'US', (transaction) => replaceClose(transaction, 3));

    expect(await readPrices()).toEqual({ price: 3, closes: [3] });
  });

  it('loses no bar when several writers update one history at once', async () => {
    const earlierBars = buildBars([3, 4, 5, 6], '2026-07-09');

    await Promise.all(
      earlierBars.map((bar) => storeEndOfDayBars(dependencies, 'US', [buildEndOfDayBar(bar)])),
    );

    expect(await loadCloses(dependencies)).toEqual([3, 4, 5, 6, 2]);
  });
});
