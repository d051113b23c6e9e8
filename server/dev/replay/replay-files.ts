import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { z } from 'zod';

import { encodeBars } from '../../src/ingestion/bar-encoding.js';
import { appendToGroup } from '../../src/ingestion/collections.js';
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
} from './replay-records.js';

export interface ReplayStock extends Listing, CompanyProfile {
  market: string;
  /** Encoded, which takes a quarter of the memory of objects. */
  encodedBars: Buffer;
}

export interface ReplayData {
  /** The listings that have bars. */
  stocks: ReplayStock[];
  /** The dates that have a bar, in order, by market. */
  sessionDates: Map<string, string[]>;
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

async function readStocks(directory: string): Promise<Pick<ReplayData, 'stocks' | 'sessionDates'>> {
  const listingRecords = await readRecords(join(directory, 'listings.csv'), listingRecordSchema);
  const barsBySymbol = new Map<string, DailyBar[]>();
  await readCsvFile(join(directory, 'bars.csv.gz'), barRecordSchema, (record) => {
    const { date, open, high, low, close, volume } = record;
    appendToGroup(barsBySymbol, getSymbol(record), { date, open, high, low, close, volume });
  });

  const stocks: ReplayStock[] = [];
  const datesByMarket = new Map<string, Set<string>>();
  for (const record of listingRecords) {
    const { ticker, exchange, name, sector, industry, market_cap: marketCap } = record;
    const symbol = getSymbol(record);
    const bars = barsBySymbol.get(symbol);
    if (bars) {
      const { code, market } = exchange;
      const listing = { symbol, ticker, exchange: code, name, currency: getCurrency(record) };
      stocks.push({
        ...listing,
        market,
        sector,
        industry,
        marketCap,
        encodedBars: encodeBars(bars),
      });
      const dates = datesByMarket.get(market) ?? new Set();
      bars.forEach(({ date }) => dates.add(date));
      datesByMarket.set(market, dates);
    }
  }
  const sessionDates = new Map(
    [...datesByMarket].map(([market, dates]) => [market, [...dates].sort()]),
  );
  return { stocks, sessionDates };
}

/** Reads `listings.csv` and `bars.csv.gz`, and `splits.csv` and `fx.csv` where they exist. */
export async function readReplayFiles(directory: string): Promise<ReplayData> {
  const splitRecords = await readOptionalRecords(join(directory, 'splits.csv'), splitRecordSchema);
  const fxRecords = await readOptionalRecords(join(directory, 'fx.csv'), fxRecordSchema);
  return {
    ...(await readStocks(directory)),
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
