import { z } from 'zod';

import type {
  DailyBar,
  DateRange,
  EndOfDayBar,
  IntradayBar,
  IntradayInterval,
  PriceBar,
} from '../market-data-provider.js';
import { replaceNotFound } from '../not-found.js';
import type { EodhdClient } from './client.js';
import {
  codeSchema,
  optionalPositiveSchema,
  optionalPriceSchema,
  unixTimeSchema,
  volumeSchema,
} from './fields.js';

/** Removes the floating-point error of scaling, which would make equal prices differ. */
const ADJUSTED_PRICE_DIGITS = 12;

const priceFieldsSchema = z.object({
  open: optionalPriceSchema,
  high: optionalPriceSchema,
  low: optionalPriceSchema,
  close: optionalPriceSchema,
  /** Absent from intraday rows. The other prices are unadjusted, and `volume` is adjusted. */
  adjusted_close: optionalPriceSchema.optional(),
  volume: volumeSchema,
});

/** Returns null without a usable close. */
function convertToBar(row: z.infer<typeof priceFieldsSchema>): PriceBar | null {
  const { close, adjusted_close: adjustedClose = close } = row;
  if (close === null || adjustedClose === null) {
    return null;
  }
  const adjustPrice = (price: number | null): number =>
    Number((((price ?? close) * adjustedClose) / close).toPrecision(ADJUSTED_PRICE_DIGITS));
  return {
    open: adjustPrice(row.open),
    high: adjustPrice(row.high),
    low: adjustPrice(row.low),
    close: adjustPrice(close),
    volume: row.volume,
  };
}

const dailyFieldsSchema = priceFieldsSchema.extend({ date: z.iso.date() });

const dailyRowSchema = dailyFieldsSchema.transform((row) => {
  const bar = convertToBar(row);
  return bar && { ...bar, date: row.date };
});

const bulkRowSchema = dailyFieldsSchema
  .extend({ code: codeSchema, MarketCapitalization: optionalPositiveSchema })
  .transform((row) => {
    const bar = convertToBar(row);
    return bar && { ...bar, date: row.date, code: row.code, marketCap: row.MarketCapitalization };
  });

const intradayRowSchema = priceFieldsSchema
  .extend({ timestamp: unixTimeSchema })
  .transform((row) => {
    const bar = convertToBar(row);
    return bar && { ...bar, startTime: row.timestamp };
  });

export function fetchDailyBars(
  client: EodhdClient,
  symbol: string,
  range: DateRange,
): Promise<DailyBar[]> {
  return client.fetchRows(
    { route: 'eod', subject: symbol, query: { ...range }, callCount: 1 },
    dailyRowSchema,
  );
}

export async function fetchEndOfDayBars(
  client: EodhdClient,
  market: string,
  date?: string,
): Promise<EndOfDayBar[]> {
  const query = { date, filter: 'extended' };
  const rows = await client.fetchRows(
    { route: 'eod-bulk-last-day', subject: market, query, callCount: 100 },
    bulkRowSchema,
  );
  return rows.map(({ code, ...bar }) => ({ ...bar, symbol: `${code}.${market}` }));
}

export function fetchIntradayBars(
  client: EodhdClient,
  symbol: string,
  interval: IntradayInterval,
  from: Date,
): Promise<IntradayBar[]> {
  const query = { interval, from: Math.floor(from.getTime() / 1000) };
  return replaceNotFound(
    client.fetchRows(
      { route: 'intraday', subject: symbol, query, callCount: 5 },
      intradayRowSchema,
    ),
    [],
  );
}
