import {
  DEFAULT_TRADING_WEEKDAYS,
  MARKET_ROWS,
  TRADING_WEEKDAYS_BY_MARKET,
  VENUES_BY_MARKET,
} from './market-table.js';

/** The stocks that share a symbol suffix and a calendar. Times are local `HH:MM`. */
interface Market {
  code: string;
  name: string;
  /** ISO 3166 alpha-2. */
  country: string;
  /** The major unit. A listing may be priced in a minor unit or in another currency. */
  currency: string;
  timeZone: string;
  openTime: string;
  closeTime: string;
  lunchBreak: { startTime: string; endTime: string } | null;
  /** 0 is Sunday. */
  tradingWeekdays: number[];
}

/** A venue within a market, such as `OTCQB` within `US`. */
export interface Exchange extends Market {
  market: string;
}

function parseTimeRange(range: string): { startTime: string; endTime: string } {
  return { startTime: range.slice(0, 5), endTime: range.slice(-5) };
}

export const MARKETS: Market[] = MARKET_ROWS.map(
  ([code, name, country, currency, timeZone, hours, lunchBreak]) => ({
    code,
    name,
    country,
    currency,
    timeZone,
    openTime: parseTimeRange(hours).startTime,
    closeTime: parseTimeRange(hours).endTime,
    lunchBreak: lunchBreak ? parseTimeRange(lunchBreak) : null,
    tradingWeekdays: TRADING_WEEKDAYS_BY_MARKET[code] ?? DEFAULT_TRADING_WEEKDAYS,
  }),
);

export const EXCHANGES: Exchange[] = MARKETS.flatMap((market) =>
  (VENUES_BY_MARKET[market.code] ?? [market]).map(({ code, name }) => ({
    ...market,
    code,
    name,
    market: market.code,
  })),
);

const MARKETS_BY_CODE = new Map(MARKETS.map((market) => [market.code, market]));

export function findMarket(code: string): Market | undefined {
  return MARKETS_BY_CODE.get(code);
}

/** Throws for a code outside the table. Use `findMarket` for a code from a client or provider. */
export function getMarket(code: string): Market {
  const market = findMarket(code);
  if (!market) {
    throw new RangeError(`market (${code}) is not in the market table`);
  }
  return market;
}

/** Returns the suffix of `symbol`, which is not checked against the table: `US` for `BRK-B.US`. */
export function getMarketCode(symbol: string): string {
  return symbol.slice(symbol.lastIndexOf('.') + 1);
}
