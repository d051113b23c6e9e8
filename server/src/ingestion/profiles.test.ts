import { describe, expect, it } from 'vitest';

import { buildReverseSplit } from '../../test/bar-builders.js';
import {
  findQuoteRow,
  ingestStocks,
  NEXT_SESSION_DATE,
  TEST_SYMBOL,
} from '../../test/market-ingestion.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { storeCompanyProfiles } from './profiles.js';

const dependencies = await setUpTestDependencies();

function storeProfile(fields) {
  const profile = { symbol: TEST_SYMBOL, sector: null, industry: null, marketCap: null, ...fields };
  return storeCompanyProfiles(dependencies, 'US', [profile]);
}

describe('storeCompanyProfiles', () => {
  const profile = { sector: 'Energy', industry: 'Uranium', marketCap: 40_000_000 };

  it('puts the profile on the quote', async () => {
    await ingestStocks(dependencies);

    await storeProfile(profile);

    expect(await findQuoteRow(dependencies)).toMatchObject(profile);
  });

  it('keeps the stored values that a later profile lacks', async () => {
    await ingestStocks(dependencies);
    await storeProfile(profile);

    await storeProfile({});

    expect(await findQuoteRow(dependencies)).toMatchObject(profile);
  });

  it('stores a market cap of 0 as null', async () => {
    await ingestStocks(dependencies);

    await storeProfile({ marketCap: 0 });

    expect((await findQuoteRow(dependencies)).marketCap).toBeNull();
  });
});

describe('market cap around a split on Monday 13 July', () => {
  async function reportCapAt(time) {
    const splits = [buildReverseSplit(10, NEXT_SESSION_DATE)];
    await ingestStocks(dependencies, [{ splits, marketCap: 1_000_000 }]);
    dependencies.clock.setTime(time);
    await storeProfile({ marketCap: 10_000_000 });
    return (await findQuoteRow(dependencies)).marketCap;
  }

  it.each(['2026-07-13T10:00:00Z', '2026-07-15T21:00:00Z', '2026-07-16T10:00:00Z'])(
    'keeps the previous cap at %s',
    async (time) => {
      expect(await reportCapAt(time)).toBe(1_000_000);
    },
  );

  it.each(['2026-07-12T21:00:00Z', '2026-07-16T21:00:00Z'])(
    'takes the new cap at %s',
    async (time) => {
      expect(await reportCapAt(time)).toBe(10_000_000);
    },
  );

  it('has no cap when the first report comes on a split day', async () => {
    await ingestStocks(dependencies, [{ splits: [buildReverseSplit(10)], marketCap: 10_000_000 }]);

    expect((await findQuoteRow(dependencies)).marketCap).toBeNull();
  });
});
