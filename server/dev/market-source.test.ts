import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { afterAll, describe, expect, it } from 'vitest';

import { devConfigSchema } from './config.js';
import { createMarketSource } from './market-source.js';

const directory = await mkdtemp(join(tmpdir(), 'pennyloupe-'));

afterAll(() => rm(directory, { recursive: true }));

async function writeReplayFiles(companyName) {
  await writeFile(
    join(directory, 'listings.csv'),
    `ticker,exchange,name,currency,sector,industry,market_cap\nTEST,NYSE,${companyName},USD,,,`,
  );
  await writeFile(
    join(directory, 'bars.csv.gz'),
    gzipSync('ticker,exchange,date,open,high,low,close,volume\nTEST,NYSE,2026-07-10,1,1,1,1,100'),
  );
}

async function getFingerprint(environment) {
  return (await createMarketSource(devConfigSchema.parse(environment))).fingerprint;
}

describe("a market source's fingerprint", () => {
  it('is the same on each start', async () => {
    const fingerprint = await getFingerprint({ SAMPLE_SYMBOL_COUNT: '10' });

    expect(await getFingerprint({ SAMPLE_SYMBOL_COUNT: '10' })).toBe(fingerprint);
  });

  it('changes with SAMPLE_SYMBOL_COUNT', async () => {
    const fingerprint = await getFingerprint({ SAMPLE_SYMBOL_COUNT: '10' });

    expect(await getFingerprint({ SAMPLE_SYMBOL_COUNT: '11' })).not.toBe(fingerprint);
  });

  it('changes when a replay file changes', async () => {
    await writeReplayFiles('Test');
    const fingerprint = await getFingerprint({ MARKET_REPLAY_DIRECTORY: directory });

    await writeReplayFiles('Test Holdings');

    expect(await getFingerprint({ MARKET_REPLAY_DIRECTORY: directory })).not.toBe(fingerprint);
  });
});
