import { z } from 'zod';

import { getMarketDate, TradingCalendar } from '../../exchanges/trading-calendar.js';
import { addDays } from '../../time.js';
import type { DateRange, Split, SymbolRename } from '../market-data-provider.js';
import { rowListSchema, type EodhdClient } from './client.js';
import { codeSchema, optionalNumberSchema } from './fields.js';

/** Each day of US bulk splits costs 100 calls, so older days rely on the calendar alone. */
const US_BULK_DAY_COUNT = 7;

const shareCountSchema = optionalNumberSchema.pipe(z.number().positive());

const calendarBodySchema = z.object({ splits: rowListSchema }).transform(({ splits }) => splits);

const calendarRowSchema = z
  .object({
    code: codeSchema,
    split_date: z.iso.date(),
    new_shares: shareCountSchema,
    old_shares: shareCountSchema,
  })
  .transform((row) => ({
    symbol: row.code,
    date: row.split_date,
    newShares: row.new_shares,
    oldShares: row.old_shares,
  }));

const usBulkRowSchema = z
  .object({
    code: codeSchema,
    date: z.iso.date(),
    split: z
      .string()
      .transform((ratio): unknown => ratio.split('/'))
      .pipe(z.tuple([shareCountSchema, shareCountSchema])),
  })
  .transform(({ code, date, split: [newShares, oldShares] }) => ({
    symbol: `${code}.US`,
    date,
    newShares,
    oldShares,
  }));

const renameRowSchema = z
  .object({
    exchange: codeSchema,
    old_symbol: codeSchema,
    new_symbol: codeSchema,
    effective: z.iso.date(),
  })
  .transform((row) => ({
    oldSymbol: `${row.old_symbol}.${row.exchange}`,
    newSymbol: `${row.new_symbol}.${row.exchange}`,
    date: row.effective,
  }));

/** Adds the recent US bulk files to the split calendar, whose OTC coverage is undocumented. */
export async function fetchSplits(
  client: EodhdClient,
  range: DateRange,
  now: Date,
): Promise<Split[]> {
  const isInRange = (date: string): boolean => date >= range.from && date <= range.to;
  const splits = await client.fetchRows(
    { route: 'calendar/splits', query: { ...range }, callCount: 1 },
    calendarRowSchema,
    calendarBodySchema,
  );

  const today = getMarketDate('US', now);
  const bulkDates = Array.from({ length: US_BULK_DAY_COUNT }, (_, index) => addDays(today, -index))
    .filter(isInRange)
    .filter((date) => new TradingCalendar().isTradingDay('US', date));
  const route = 'eod-bulk-last-day';
  const bulkRows: unknown[] = [];
  for (const date of bulkDates) {
    const query = { type: 'splits', date };
    const request = { route, subject: 'US', query, callCount: 100 };
    bulkRows.push(...(await client.fetchBody(request, rowListSchema)));
  }
  splits.push(...client.parseRows(route, bulkRows, usBulkRowSchema));

  const uniqueSplits = new Map(splits.map((split) => [`${split.symbol} ${split.date}`, split]));
  return [...uniqueSplits.values()].filter(({ date }) => isInRange(date));
}

export function fetchSymbolRenames(client: EodhdClient, range: DateRange): Promise<SymbolRename[]> {
  return client.fetchRows(
    { route: 'symbol-change-history', query: { ...range }, callCount: 5 },
    renameRowSchema,
  );
}
