/**
 * A `market` is the suffix of a symbol (`US`, `LSE`), and an `exchange` is a venue within it
 * (`NASDAQ`, `OTCQB`). Dates are `YYYY-MM-DD` in the market's time zone. Prices are in the
 * listing currency, which may be a minor unit such as `GBX`.
 */
export interface Listing {
  symbol: string;
  ticker: string;
  exchange: string;
  name: string;
  currency: string;
}

export interface CompanyProfile {
  symbol: string;
  sector: string | null;
  industry: string | null;
  /** In the major unit of the listing currency: pounds for a `GBX` listing. */
  marketCap: number | null;
}

export interface PriceBar {
  open: number;
  high: number;
  low: number;
  close: number;
  volume: number;
}

export interface DailyBar extends PriceBar {
  date: string;
}

export interface EndOfDayBar extends DailyBar {
  symbol: string;
  /** In the same unit as `CompanyProfile.marketCap`. */
  marketCap: number | null;
}

export type IntradayInterval = '5m' | '1h';

export interface IntradayBar extends PriceBar {
  startTime: Date;
}

export interface DelayedQuote {
  symbol: string;
  quotedAt: Date;
  price: number;
  open: number | null;
  high: number | null;
  low: number | null;
  volume: number;
}

export interface Split {
  symbol: string;
  /** The first session at the new price. */
  date: string;
  newShares: number;
  oldShares: number;
}

export interface SymbolRename {
  oldSymbol: string;
  newSymbol: string;
  date: string;
}

export interface FxRate {
  currency: string;
  unitsPerUsd: number;
}

export interface MarketHoliday {
  date: string;
  /** Local `HH:MM` on a half day; null when the market does not open. */
  earlyCloseTime: string | null;
}

export interface AnalystConsensus {
  rating: 'strongBuy' | 'buy' | 'hold' | 'sell' | 'strongSell';
  analystCount: number;
  targetPrice: number | null;
}

export interface Fundamentals {
  consensus: AnalystConsensus | null;
  floatShares: number | null;
}

export const NO_FUNDAMENTALS: Fundamentals = { consensus: null, floatShares: null };

export interface NewsArticle {
  title: string;
  url: string;
  symbols: string[];
  publishedAt: Date;
}

/** Both dates are included. */
export interface DateRange {
  from: string;
  to: string;
}

/** Every method rejects with a `ProviderError`, and omits the rows that it cannot read. */
export interface MarketDataProvider {
  /** True when the data is invented, so that the app labels it. */
  readonly isSample: boolean;
  /** Returns the market's common stocks. */
  fetchListings(market: string): Promise<Listing[]>;
  fetchCompanyProfiles(market: string): Promise<CompanyProfile[]>;
  /** Returns bars adjusted for the splits that the provider has applied, which may not be all. */
  fetchDailyBars(symbol: string, range: DateRange): Promise<DailyBar[]>;
  /** Returns the bars of `date`, or of the latest session when `date` is omitted. */
  fetchEndOfDayBars(market: string, date?: string): Promise<EndOfDayBar[]>;
  /** Returns unadjusted bars, or none when the provider has no intraday data for `symbol`. */
  fetchIntradayBars(symbol: string, interval: IntradayInterval, from: Date): Promise<IntradayBar[]>;
  fetchQuotes(symbols: string[]): Promise<DelayedQuote[]>;
  /** Returns the quotes of all exchange-listed US stocks. OTC stocks may be absent. */
  fetchUsListedQuotes(): Promise<DelayedQuote[]>;
  /** Returns the splits of all markets. */
  fetchSplits(range: DateRange): Promise<Split[]>;
  fetchSymbolRenames(range: DateRange): Promise<SymbolRename[]>;
  /** Takes major units (`GBP`), and omits a currency that has no rate. */
  fetchFxRates(currencies: string[]): Promise<FxRate[]>;
  fetchHolidays(market: string): Promise<MarketHoliday[]>;
  fetchFundamentals(symbol: string): Promise<Fundamentals>;
}

/** The news half of the market-data service. */
export interface NewsProvider {
  readonly isSample: boolean;
  /** Returns the articles published since `since`: about `symbol`, or about any stock. */
  fetchNews(since: Date, symbol?: string): Promise<NewsArticle[]>;
}
