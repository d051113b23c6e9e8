import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { z } from 'zod';

import { encodeBars } from '../../src/ingestion/bar-encoding.js';
import type {
  CompanyProfile,
  DailyBar,
  FxRate,
  Listing,
  Split,
} from '../../src/providers/market-data-provider.js';
import { readCsvFile } from './csv-file.js';
import {
  barRecordSchema,
  fxRecordSchema,
  getCurrency,
  getSymbol,
  listingRecordSchema,
  splitRecordSchema,
  type ListingRecord,
} from './replay-records.js';

export interface ReplayStock extends Listing, CompanyProfile {
  market: string;
  encodedBars: Buffer;
}

export interface ReplayData {
  /** The listings that have bars. */
  stocks: ReplayStock[];
  splits: Split[];
  fxRates: FxRate[];
}

async function readRecords<CsvRecord>(
  path: string,
  recordSchema: z.ZodType<CsvRecord>,
): Promise<CsvRecord[]> {
  const records: CsvRecord[] = [];
  await readCsvFile(path, recordSchema, (record) => records.push(record));
  return records;
}

async function readOptionalRecords<CsvRecord>(
  path: string,
  recordSchema: z.ZodType<CsvRecord>,
): Promise<CsvRecord[]> {
  return existsSync(path) ? readRecords(path, recordSchema) : [];
}

/** Encodes each run of one symbol's rows as it ends, so that few bars exist as objects at once. */
async function readEncodedBars(path: string): Promise<Map<string, Buffer>> {
  const barsBySymbol = new Map<string, Buffer>();
  let run: { symbol: string; bars: DailyBar[] } = { symbol: '', bars: [] };
  const storeRun = (): void => {
    const earlierBars = barsBySymbol.get(run.symbol) ?? Buffer.alloc(0);
    barsBySymbol.set(run.symbol, Buffer.concat([earlierBars, encodeBars(run.bars)]));
  };
  await readCsvFile(path, barRecordSchema, (record) => {
    const symbol = getSymbol(record);
    if (symbol !== run.symbol) {
      storeRun();
      run = { symbol, bars: [] };
    }
    run.bars.push(record);
  });
  storeRun();
  return barsBySymbol;
}

function buildStock(record: ListingRecord, encodedBars: Buffer): ReplayStock {
  return {
    symbol: getSymbol(record),
    ticker: record.ticker,
    market: record.exchange.market,
    exchange: record.exchange.code,
    name: record.name,
    currency: getCurrency(record),
    sector: record.sector,
    industry: record.industry,
    marketCap: record.market_cap,
    encodedBars,
  };
}

/** Reads `listings.csv` and `bars.csv.gz`, and `splits.csv` and `fx.csv` where they exist. */
export async function readReplayFiles(directory: string): Promise<ReplayData> {
  const listingRecords = await readRecords(join(directory, 'listings.csv'), listingRecordSchema);
  const splitRecords = await readOptionalRecords(join(directory, 'splits.csv'), splitRecordSchema);
  const fxRecords = await readOptionalRecords(join(directory, 'fx.csv'), fxRecordSchema);
  const barsBySymbol = await readEncodedBars(join(directory, 'bars.csv.gz'));
  return {
    stocks: listingRecords.flatMap((record) => {
      const encodedBars = barsBySymbol.get(getSymbol(record));
      return encodedBars ? buildStock(record, encodedBars) : [];
    }),
    splits: splitRecords.map((record) => ({
      symbol: getSymbol(record),
      date: record.date,
      newShares: record.new_shares,
      oldShares: record.old_shares,
    })),
    fxRates: fxRecords.map(({ currency, units_per_usd: unitsPerUsd }) => ({
      currency,
      unitsPerUsd,
    })),
  };
}
