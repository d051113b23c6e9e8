import { beforeEach, describe, expect, it } from 'vitest';

import { buildBars } from '../../test/bar-builders.js';
import { findQuoteRow, ingestStocks } from '../../test/market-ingestion.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { findListingCurrencies, storeFxRates } from './fx-rates.js';
import { fxRates } from './tables.js';

const dependencies = await setUpTestDependencies();

beforeEach(() => {
  const bars = buildBars([{ close: 250, volume: 1000 }]);
  return ingestStocks(dependencies, [
    {},
    { symbol: 'BA.LSE', currency: 'GBX', bars, marketCap: 8_000_000 },
  ]);
});

function storePoundRate(unitsPerUsd) {
  return storeFxRates(dependencies, [{ currency: 'GBP', unitsPerUsd }]);
}

function findLondonQuote() {
  return findQuoteRow(dependencies, 'BA.LSE');
}

describe('storeFxRates', () => {
  it('leaves the USD values null without a rate', async () => {
    await storeFxRates(dependencies, []);

    expect(await findLondonQuote()).toMatchObject({
      priceUsd: null,
      dollarVolume: null,
      marketCap: null,
    });
  });

  it('converts a price and traded value from pence', async () => {
    await storePoundRate(0.8);

    expect(await findLondonQuote()).toMatchObject({
      price: 250,
      priceUsd: 3.125,
      dollarVolume: 3125,
    });
  });

  it("converts a pence listing's market cap from pounds", async () => {
    await storePoundRate(0.8);

    expect((await findLondonQuote()).marketCap).toBe(10_000_000);
  });

  it('converts again at a new rate', async () => {
    await storePoundRate(0.8);

    await storePoundRate(0.5);

    expect((await findLondonQuote()).priceUsd).toBe(5);
  });

  it('converts the quotes that an interrupted run left at the previous rate', async () => {
    await dependencies.database.insert(fxRates).values({ currency: 'GBP', unitsPerUsd: 0.8 });

    await storePoundRate(0.8);

    expect((await findLondonQuote()).priceUsd).toBe(3.125);
  });

  it('keeps the stored rate when the new one is 0', async () => {
    await storePoundRate(0.8);

    await storePoundRate(0);

    expect((await findLondonQuote()).priceUsd).toBe(3.125);
  });
});

describe('findListingCurrencies', () => {
  it('lists major units other than USD', async () => {
    expect(await findListingCurrencies(dependencies.database)).toEqual(['GBP']);
  });
});
