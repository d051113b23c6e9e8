import { z } from 'zod';

import type { CompanyProfile } from '../market-data-provider.js';
import { rowListSchema, type EodhdClient } from './client.js';
import { codeSchema, optionalPositiveSchema, optionalTextSchema } from './fields.js';
import type { EodhdRequest } from './transport.js';

const MAX_OFFSET = 999;

/** The app's sector names, each with the provider's other spellings. */
const SECTOR_ALIASES: Record<string, string[]> = {
  'Basic Materials': ['Materials'],
  'Communication Services': ['Telecommunication Services'],
  'Consumer Cyclical': ['Consumer Discretionary'],
  'Consumer Defensive': ['Consumer Staples'],
  Energy: [],
  'Financial Services': ['Financial', 'Financials'],
  Healthcare: ['Health', 'Health Care'],
  Industrials: ['Industrial Goods'],
  'Real Estate': [],
  Technology: ['Information Technology'],
  Utilities: [],
};

const SECTORS_BY_SPELLING = new Map(
  Object.entries(SECTOR_ALIASES).flatMap(([sector, aliases]) =>
    [sector, ...aliases].map((spelling) => [spelling, sector]),
  ),
);

const screenerBodySchema = z.object({ data: rowListSchema });

const screenerRowSchema = z.object({
  code: codeSchema,
  exchange: codeSchema,
  adjusted_close: z.number(),
  market_capitalization: optionalPositiveSchema,
  sector: optionalTextSchema,
  industry: optionalTextSchema,
});

/** A query exposes only its first 1,000 rows, so pages advance by price, and by offset in a tie. */
interface PriceCursor {
  operator: '>=' | '>';
  price: number;
  offset: number;
}

function advanceCursor(
  cursor: PriceCursor,
  lastPrice: number,
  pageSize: number,
): PriceCursor | null {
  if (lastPrice > cursor.price) {
    return { operator: '>=', price: lastPrice, offset: 0 };
  }
  if (cursor.offset + pageSize <= MAX_OFFSET) {
    return { ...cursor, offset: cursor.offset + pageSize };
  }
  // The rest of the tie is out of reach. No progress after '>' means that the filter is ignored.
  return cursor.operator === '>=' ? { operator: '>', price: cursor.price, offset: 0 } : null;
}

function buildPageRequest(market: string, cursor: PriceCursor, pageSize: number): EodhdRequest {
  const filters = JSON.stringify([
    ['exchange', '=', market.toLowerCase()],
    ['adjusted_close', cursor.operator, cursor.price],
  ]);
  const query = { filters, sort: 'adjusted_close.asc', limit: pageSize, offset: cursor.offset };
  return { route: 'screener', query, callCount: 5 };
}

export async function fetchCompanyProfiles(
  client: EodhdClient,
  market: string,
  pageSize: number,
): Promise<CompanyProfile[]> {
  const profilesBySymbol = new Map<string, CompanyProfile>();
  let cursor: PriceCursor | null = { operator: '>', price: 0, offset: 0 };
  while (cursor) {
    const request = buildPageRequest(market, cursor, pageSize);
    const { data: rawRows } = await client.fetchBody(request, screenerBodySchema);
    const rows = client.parseRows(request.route, rawRows, screenerRowSchema);
    for (const row of rows) {
      const symbol = `${row.code}.${row.exchange}`;
      profilesBySymbol.set(symbol, {
        symbol,
        sector: SECTORS_BY_SPELLING.get(row.sector ?? '') ?? null,
        industry: row.industry,
        marketCap: row.market_capitalization,
      });
    }
    const lastRow = rows.at(-1);
    const isFullPage = rawRows.length >= pageSize;
    cursor = isFullPage && lastRow ? advanceCursor(cursor, lastRow.adjusted_close, pageSize) : null;
  }
  return [...profilesBySymbol.values()];
}
