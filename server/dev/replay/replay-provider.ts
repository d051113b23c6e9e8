import { groupBy, indexBySymbol } from '../../src/collections.js';
import { TradingCalendar } from '../../src/exchanges/trading-calendar.js';
import { decodeBars } from '../../src/ingestion/bar-encoding.js';
import {
  NO_FUNDAMENTALS,
  type CompanyProfile,
  type DailyBar,
  type DateRange,
  type DelayedQuote,
  type EndOfDayBar,
  type Fundamentals,
  type FxRate,
  type IntradayBar,
  type Listing,
  type MarketDataProvider,
  type MarketHoliday,
  type Split,
  type SymbolRename,
} from '../../src/providers/market-data-provider.js';
import { addDays } from '../../src/time.js';
import type { ReplayData, ReplayStock } from './replay-files.js';

function selectWithinRange<Item extends { date: string }>(items: Item[], range: DateRange): Item[] {
  return items.filter(({ date }) => date >= range.from && date <= range.to);
}

function listBarDates(stocks: ReplayStock[]): string[] {
  const dates = new Set<string>();
  for (const { encodedBars } of stocks) {
    decodeBars(encodedBars).forEach(({ date }) => dates.add(date));
  }
  return [...dates].sort();
}

/** Serves a recorded market after its last close. A recording has daily data only. */
export class ReplayProvider implements MarketDataProvider {
  readonly isSample = false;
  /** The dates that have a bar, in order, by market. */
  readonly sessionDates = new Map<string, string[]>();
  private readonly stocksBySymbol: Map<string, ReplayStock>;

  constructor(private readonly data: ReplayData) {
    this.stocksBySymbol = indexBySymbol(data.stocks);
    for (const [market, stocks] of groupBy(data.stocks, (stock) => stock.market)) {
      this.sessionDates.set(market, listBarDates(stocks));
    }
  }

  fetchListings(market: string): Promise<Listing[]> {
    return Promise.resolve(this.listStocks(market));
  }

  fetchCompanyProfiles(market: string): Promise<CompanyProfile[]> {
    return Promise.resolve(this.listStocks(market));
  }

  fetchDailyBars(symbol: string, range: DateRange): Promise<DailyBar[]> {
    const stock = this.stocksBySymbol.get(symbol);
    return Promise.resolve(stock ? selectWithinRange(decodeBars(stock.encodedBars), range) : []);
  }

  fetchEndOfDayBars(market: string, date?: string): Promise<EndOfDayBar[]> {
    const sessionDate = date ?? this.sessionDates.get(market)?.at(-1);
    return Promise.resolve(
      this.listStocks(market).flatMap(({ symbol, marketCap, encodedBars }) =>
        decodeBars(encodedBars)
          .filter((bar) => bar.date === sessionDate)
          .map((bar) => ({ ...bar, symbol, marketCap })),
      ),
    );
  }

  /** Returns the weekdays inside the recording on which the market has no bar. */
  fetchHolidays(market: string): Promise<MarketHoliday[]> {
    const calendar = new TradingCalendar();
    const sessionDates = this.sessionDates.get(market) ?? [];
    const holidays: MarketHoliday[] = [];
    sessionDates.forEach((sessionDate, index) => {
      const nextSessionDate = sessionDates[index + 1] ?? sessionDate;
      for (let date = addDays(sessionDate, 1); date < nextSessionDate; date = addDays(date, 1)) {
        if (calendar.isTradingDay(market, date)) {
          holidays.push({ date, earlyCloseTime: null });
        }
      }
    });
    return Promise.resolve(holidays);
  }

  fetchSplits(range: DateRange): Promise<Split[]> {
    return Promise.resolve(selectWithinRange(this.data.splits, range));
  }

  fetchFxRates(currencies: string[]): Promise<FxRate[]> {
    return Promise.resolve(
      this.data.fxRates.filter(({ currency }) => currencies.includes(currency)),
    );
  }

  fetchIntradayBars(): Promise<IntradayBar[]> {
    return Promise.resolve([]);
  }

  fetchQuotes(): Promise<DelayedQuote[]> {
    return Promise.resolve([]);
  }

  fetchUsListedQuotes(): Promise<DelayedQuote[]> {
    return Promise.resolve([]);
  }

  fetchSymbolRenames(): Promise<SymbolRename[]> {
    return Promise.resolve([]);
  }

  fetchFundamentals(): Promise<Fundamentals> {
    return Promise.resolve(NO_FUNDAMENTALS);
  }

  private listStocks(market: string): ReplayStock[] {
    return this.data.stocks.filter((stock) => stock.market === market);
  }
}
