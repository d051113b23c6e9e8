import { z } from 'zod';

import type { MarketHoliday } from '../market-data-provider.js';
import { replaceNotFound } from '../not-found.js';
import { getCalendarCode } from './calendar-codes.js';
import type { EodhdClient } from './client.js';

const detailsBodySchema = z
  .object({ data: z.object({ ExchangeHolidays: z.record(z.string(), z.unknown()) }) })
  .transform(({ data }) => Object.entries(data.ExchangeHolidays));

const holidayEntrySchema = z
  .tuple([
    z.iso.date(),
    z.discriminatedUnion('Type', [
      z.object({ Type: z.literal(['Official', 'Bank']) }),
      z.object({ Type: z.literal('EarlyClose'), EarlyClose: z.iso.time() }),
    ]),
  ])
  .transform(([date, holiday]) => ({
    date,
    earlyCloseTime: holiday.Type === 'EarlyClose' ? holiday.EarlyClose.slice(0, 5) : null,
  }));

/** Uses version 2 of the route: version 1 has no half days, and lists days on which NYSE trades. */
export function fetchHolidays(client: EodhdClient, market: string): Promise<MarketHoliday[]> {
  const request = { route: 'v2/exchange-details', subject: getCalendarCode(market), callCount: 5 };
  return replaceNotFound(client.fetchRows(request, holidayEntrySchema, detailsBodySchema), []);
}
