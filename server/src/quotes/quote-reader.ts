import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';

import type { CoreDependencies } from '../dependencies.js';
import { getMarketCode } from '../exchanges/exchanges.js';
import { createCalendarLoader } from '../exchanges/holiday-queries.js';
import type { TradingCalendar } from '../exchanges/trading-calendar.js';
import type { Page, PageRequest } from '../http/pagination.js';
import type { Quote } from './schemas.js';
import { quotes } from './tables.js';

// The columns named here serve only filters, and are not part of a Quote.
const {
  country,
  pctBelowHigh52,
  isNewHigh,
  isNewLow,
  isAboveSma50,
  hasRecentReverseSplit,
  symbolKey,
  tickerKey,
  nameWords,
  ...QUOTE_COLUMNS
} = getTableColumns(quotes);

type StoredQuote = Pick<typeof quotes.$inferSelect, keyof typeof QUOTE_COLUMNS>;

export interface QuoteQuery {
  where: SQL | undefined;
  /** Ties are ordered by symbol. */
  orderBy: SQL[];
}

export function sortDescending(column: Column): SQL {
  return sql`${column} desc nulls last`;
}

/** Reads rows of `quotes` as Quotes. It caches the trading calendar, so a route creates it once. */
export class QuoteReader {
  private readonly loadCalendar: () => Promise<TradingCalendar>;

  constructor(private readonly dependencies: CoreDependencies) {
    this.loadCalendar = createCalendarLoader(dependencies.database);
  }

  /** Returns the quotes in the order of `symbols`, without unknown or repeated symbols. */
  async findBySymbols(symbols: string[]): Promise<Quote[]> {
    const rows = await this.dependencies.database
      .select(QUOTE_COLUMNS)
      .from(quotes)
      .where(sql`${quotes.symbol} = any(${sql.param(symbols)})`);
    rows.sort((a, b) => symbols.indexOf(a.symbol) - symbols.indexOf(b.symbol));
    return this.convertRows(rows);
  }

  async findPage({ where, orderBy }: QuoteQuery, page: PageRequest): Promise<Page<Quote>> {
    const { database } = this.dependencies;
    const [rows, totalCount] = await Promise.all([
      database
        .select(QUOTE_COLUMNS)
        .from(quotes)
        .where(where)
        .orderBy(...orderBy, quotes.symbol)
        .limit(page.limit)
        .offset(page.offset),
      database.$count(quotes, where),
    ]);
    return { items: await this.convertRows(rows), totalCount };
  }

  private async convertRows(rows: StoredQuote[]): Promise<Quote[]> {
    const calendar = await this.loadCalendar();
    const now = this.dependencies.clock.now();
    return rows.map((row) => ({
      ...row,
      quotedAt: row.quotedAt.toISOString(),
      fetchedAt: row.fetchedAt.toISOString(),
      isMarketOpen: calendar.isOpen(getMarketCode(row.symbol), now),
    }));
  }
}
