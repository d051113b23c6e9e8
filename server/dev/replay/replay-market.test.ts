import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { describe, expect, it, onTestFinished } from 'vitest';

import { findQuoteRow } from '../../test/market-ingestion.js';
import { setUpTestDependencies } from '../../test/test-dependencies.js';
import { loadMarkets } from '../load-markets.js';
import { loadReplayMarket } from './replay-market.js';

const dependencies = await setUpTestDependencies();

function formatListings(...rows) {
  return ['ticker,exchange,name,currency,sector,industry,market_cap', ...rows].join('\n');
}

function formatBars(...rows) {
  return gzipSync(['ticker,exchange,date,open,high,low,close,volume', ...rows].join('\n'));
}

/** `files` adds to a valid recording of one stock. A null content leaves that file out. */
async function loadRecording(files = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'pennyloupe-replay-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const contents = {
    'listings.csv': formatListings('NA,NASDAQ,"Acme, Inc.",USD,Energy,,1000000'),
    'bars.csv.gz': formatBars('NA,NASDAQ,2026-07-02,1,1,1,1,10', 'NA,NASDAQ,2026-07-06,9,9,9,9,10'),
    ...files,
  };
  for (const [name, content] of Object.entries(contents).filter(([, value]) => value !== null)) {
    await writeFile(join(directory, name), content);
  }
  return loadReplayMarket(directory);
}

async function replayQuote(files, symbol = 'NA.US') {
  const { provider, markets, clock } = await loadRecording(files);
  await loadMarkets({ ...dependencies, clock }, provider, markets);
  return findQuoteRow(dependencies, symbol);
}

function formatStock(exchange, currency) {
  return {
    'listings.csv': formatListings(`5,${exchange},,${currency},,,`),
    'bars.csv.gz': formatBars(`5,${exchange},2026-07-06,250,250,250,250,10`),
  };
}

describe('a replayed market', () => {
  it('becomes quotes through production ingestion', async () => {
    expect(await replayQuote({})).toMatchObject({
      name: 'Acme, Inc.',
      sector: 'Energy',
      industry: null,
      marketCap: 1_000_000,
      changePct: 800,
    });
  });

  it('applies splits.csv', async () => {
    const splits = 'ticker,exchange,date,new_shares,old_shares\nNA,NASDAQ,2026-07-06,1,10';

    expect((await replayQuote({ 'splits.csv': splits })).changePct).toBe(-10);
  });

  it('applies fx.csv', async () => {
    const files = { ...formatStock('LSE', 'GBp'), 'fx.csv': 'currency,units_per_usd\nGBP,0.8' };

    expect((await replayQuote(files, '5.LSE')).priceUsd).toBe(3.125);
  });

  it('drops a row with an empty close', async () => {
    const bars = formatBars('NA,NASDAQ,2026-07-02,1,1,1,1,10', 'NA,NASDAQ,2026-07-06,,,,,');

    expect((await replayQuote({ 'bars.csv.gz': bars })).price).toBe(1);
  });

  it('accepts rows in any order', async () => {
    const bars = formatBars(
      'NA,NASDAQ,2026-07-06,3,3,3,3,10',
      'OTHER,NASDAQ,2026-07-06,1,1,1,1,10',
      'NA,NASDAQ,2026-07-02,2,2,2,2,10',
    );

    expect((await replayQuote({ 'bars.csv.gz': bars })).changePct).toBe(50);
  });

  it.each([
    ['HKEX', '', { symbol: '5.HK', exchange: 'HK', currency: 'HKD' }],
    ['EXPERT', 'USD', { symbol: '5.US', exchange: 'OTC', currency: 'USD' }],
    ['LSE', '', { symbol: '5.LSE', currency: 'GBX' }],
    ['LSE', 'GBp', { symbol: '5.LSE', currency: 'GBX' }],
    ['LSE', 'GBP', { symbol: '5.LSE', currency: 'GBP' }],
  ])('maps exchange %s with currency %j', async (exchange, currency, expected) => {
    expect(await replayQuote(formatStock(exchange, currency), expected.symbol)).toMatchObject(
      expected,
    );
  });

  it('skips a listing without bars', async () => {
    const listings = formatListings('NA,NASDAQ,,,,,', 'EMPTY,NASDAQ,,,,,');

    const { provider } = await loadRecording({ 'listings.csv': listings });

    expect(await provider.fetchListings('US')).toMatchObject([{ symbol: 'NA.US' }]);
  });

  it('reports a weekday without bars as a holiday', async () => {
    const { provider } = await loadRecording();

    expect(await provider.fetchHolidays('US')).toEqual([
      { date: '2026-07-03', earlyCloseTime: null },
    ]);
  });

  it('sets the clock an hour after the last close', async () => {
    const { clock } = await loadRecording();

    expect(clock.now()).toEqual(new Date('2026-07-06T21:00:00Z'));
  });
});

describe('an invalid recording', () => {
  it.each([
    ['a missing file', 'listings.csv', null, /listings\.csv: ENOENT/],
    [
      'a missing column',
      'fx.csv',
      'currency\nGBP',
      /fx\.csv: row 2: column units_per_usd is missing/,
    ],
    [
      'an unknown exchange',
      'listings.csv',
      formatListings('A,MARS,,,,,'),
      /row 2: exchange \(MARS\)/,
    ],
    ['a short row', 'bars.csv.gz', formatBars('NA,NASDAQ'), /bars\.csv\.gz: .* on line 2/],
    [
      'an invalid date',
      'bars.csv.gz',
      formatBars('NA,NASDAQ,2026-02-30,1,1,1,1,1'),
      /row 2: date \(2026-02-30\)/,
    ],
    [
      'an invalid number',
      'bars.csv.gz',
      formatBars('NA,NASDAQ,2026-07-06,1,1,1,$1,1'),
      /row 2: close \(\$1\)/,
    ],
    [
      'uncompressed bars',
      'bars.csv.gz',
      'ticker,exchange',
      /bars\.csv\.gz: incorrect header check/,
    ],
    [
      'truncated bars',
      'bars.csv.gz',
      formatBars().subarray(0, 20),
      /bars\.csv\.gz: unexpected end/,
    ],
    ['no bars', 'bars.csv.gz', formatBars(), /No listing in the replay directory .* has a bar/],
  ])('names the cause for %s', async (_description, fileName, content, expectedMessage) => {
    await expect(loadRecording({ [fileName]: content })).rejects.toMatchObject({
      name: 'ConfigError',
      message: expect.stringMatching(expectedMessage),
    });
  });
});
