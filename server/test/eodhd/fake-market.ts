import type { Clock } from '../../src/clock.js';
import { TradingCalendar } from '../../src/exchanges/trading-calendar.js';
import type { Split, SymbolRename } from '../../src/providers/market-data-provider.js';
import { addDays, HOUR_MS, MINUTE_MS } from '../../src/time.js';

const QUOTE_DELAY_MS = 15 * MINUTE_MS;
const US_LISTED_VENUES = ['NASDAQ', 'NYSE', 'AMEX'];

interface FakeStock {
  code: string;
  market: string;
  /** The provider's `Exchange` value. */
  venue: string;
  /** A close is this plus a hundredth of the day of the month: 1.10 on 10 July for a base of 1. */
  basePrice: number;
  volume: number;
  /** Replaces the day's close in delayed quotes. */
  livePrice?: number;
}

export function isUsListed(stock: FakeStock): boolean {
  return US_LISTED_VENUES.includes(stock.venue);
}

/** The time from a session's close until its bar is available. */
function getPublicationDelayMs(stock: FakeStock): number {
  if (stock.market !== 'US') {
    return 2 * HOUR_MS;
  }
  return isUsListed(stock) ? QUOTE_DELAY_MS : 13 * HOUR_MS;
}

/** The invented data behind the fake EODHD server, as of the time of `clock`. */
export class FakeMarket {
  readonly stocksBySymbol = new Map<string, FakeStock>();
  readonly delistedCodes: string[] = [];
  readonly splits: Split[] = [];
  readonly renames: SymbolRename[] = [];
  firstSessionDate = '2026-07-06';
  private readonly calendar = new TradingCalendar();

  constructor(readonly clock: Clock) {}

  addStock(symbol: string, overrides: Partial<FakeStock> = {}): FakeStock {
    const [code, market] = symbol.split('.');
    const venue = market === 'US' ? 'NASDAQ' : market;
    const stock = { code, market, venue, basePrice: 1, volume: 50_000, ...overrides };
    this.stocksBySymbol.set(symbol, stock);
    return stock;
  }

  /** Adds stocks named after `venue`, such as `PINK0.US`, with rising prices. */
  addStocks(count: number, market: string, venue = market): FakeStock[] {
    return Array.from({ length: count }, (_, index) =>
      this.addStock(`${venue}${index}.${market}`, { venue, basePrice: 1 + index / 1000 }),
    );
  }

  getStocks(market: string): FakeStock[] {
    return [...this.stocksBySymbol.values()].filter((stock) => stock.market === market);
  }

  /** Returns the stock's latest available session, on or before `maxDate` when that is given. */
  getPublishedDate(stock: FakeStock, maxDate?: string): string {
    const time = new Date(this.clock.now().getTime() - getPublicationDelayMs(stock));
    const date = this.calendar.getLastClosedSessionDate(stock.market, time);
    return maxDate && maxDate < date
      ? this.calendar.getPreviousSessionDate(stock.market, addDays(maxDate, 1))
      : date;
  }

  getSessionDates(stock: FakeStock, from: string, to: string): string[] {
    const dates = [];
    let date = this.getPublishedDate(stock, to);
    while (date >= from && date >= this.firstSessionDate) {
      dates.unshift(date);
      date = this.calendar.getPreviousSessionDate(stock.market, date);
    }
    return dates;
  }

  /** Returns the close on `date`, in the share units that applied on `unitDate`. */
  getClose(stock: FakeStock, date: string, unitDate = date): number {
    const splitFactor = this.splits
      .filter((split) => split.symbol === `${stock.code}.${stock.market}` && split.date <= unitDate)
      .reduce((factor, split) => (factor * split.oldShares) / split.newShares, 1);
    return Number(((stock.basePrice + Number(date.slice(8)) / 100) * splitFactor).toFixed(4));
  }

  getDelayedTrade(stock: FakeStock): { time: Date; price: number } {
    const delayedTime = new Date(this.clock.now().getTime() - QUOTE_DELAY_MS);
    const date = this.calendar.getLastOpenedSessionDate(stock.market, delayedTime);
    const closeTime = this.calendar.getCloseTime(stock.market, date);
    return {
      time: delayedTime < closeTime ? delayedTime : closeTime,
      price: stock.livePrice ?? this.getClose(stock, date),
    };
  }
}
