import { sql, type Column, type SQL } from 'drizzle-orm';

import type { CoreDependencies } from '../dependencies.js';
import { getMarketCode } from '../exchanges/exchanges.js';
import { createCalendarLoader } from '../exchanges/holiday-queries.js';
import type { TradingCalendar } from '../exchanges/trading-calendar.js';
import { filterRows } from '../filter-rows/tables.js';
import type { Page, PageRequest } from '../http/pagination.js';
import { selectQuoteJson, type StoredQuote } from './quote-json.js';
import type { Quote } from './schemas.js';

/** Both parts refer to the columns of `filter_rows`. */
export interface QuoteQuery {
  where?: SQL;
  /** Ties are ordered by symbol. */
  orderBy: SQL[];
}

export function sortDescending(column: Column): SQL {
  return sql`${column} desc nulls last`;
}

/** Reads stored quotes as Quotes. It caches the trading calendar, so a route creates it once. */
export class QuoteReader {
  private readonly loadCalendar: () => Promise<TradingCalendar>;

  constructor(private readonly dependencies: CoreDependencies) {
    this.loadCalendar = createCalendarLoader(dependencies.database);
  }

  /** Returns the quotes in the order of `symbols`, without unknown or repeated symbols. */
  async findBySymbols(symbols: string[]): Promise<Quote[]> {
    const symbolArray = sql`${sql.param([...new Set(symbols)])}::text[]`;
    const { items } = await this.selectRow<{ items: StoredQuote[] }>(
      sql`${selectQuoteJson(symbolArray)} as items`,
    );
    return this.addMarketStatus(items);
  }

  /** Uses one statement, so the page and the count come from the same snapshot. */
  async findPage(
    { where = sql`true`, orderBy }: QuoteQuery,
    { limit, offset }: PageRequest,
  ): Promise<Page<Quote>> {
    const matchingRows = sql`${filterRows} where ${where}`;
    const symbolArray = sql`array(
      select symbol from ${matchingRows}
      order by ${sql.join(orderBy, sql`, `)}, symbol
      limit ${limit} offset ${offset}
    )`;
    const { items, totalCount } = await this.selectRow<Page<StoredQuote>>(sql`
      ${selectQuoteJson(symbolArray)} as items,
      (select count(*)::integer from ${matchingRows}) as "totalCount"`);
    return { items: await this.addMarketStatus(items), totalCount };
  }

  /** A SELECT without FROM returns exactly one row. */
  private async selectRow<Row>(selectList: SQL): Promise<Row> {
    const { rows } = await this.dependencies.database.execute(sql`select ${selectList}`);
    return rows[0] as Row;
  }

  /** Changes `quotes` in place, which avoids copying every field of every row. */
  private async addMarketStatus(quotes: StoredQuote[]): Promise<Quote[]> {
    const calendar = await this.loadCalendar();
    const now = this.dependencies.clock.now();
    const markets = new Set(quotes.map(({ symbol }) => getMarketCode(symbol)));
    const openMarkets = [...markets].filter((market) => calendar.isOpen(market, now));
    return quotes.map((quote) =>
      Object.assign(quote, { isMarketOpen: openMarkets.includes(getMarketCode(quote.symbol)) }),
    );
  }
}
