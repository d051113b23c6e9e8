import { INTERVAL_MINUTE_COUNTS } from '../../src/candles/intervals.js';
import type { Clock } from '../../src/clock.js';
import { createMemoCache } from '../../src/cache/memo-cache.js';
import type {
  CompanyProfile,
  DailyBar,
  DateRange,
  DelayedQuote,
  EndOfDayBar,
  Fundamentals,
  FxRate,
  IntradayBar,
  IntradayInterval,
  Listing,
  MarketDataProvider,
  MarketHoliday,
  Split,
  SymbolRename,
} from '../../src/providers/market-data-provider.js';
import { ProviderError } from '../../src/providers/provider-error.js';
import { generateCompanies, type SampleCompany } from './companies.js';
import { isOtcExchange } from './exchange-profiles.js';
import { getFundamentals, getMarketCap } from './fundamentals.js';
import { UNITS_PER_USD } from './fx-rates.js';
import { listHolidays } from './holidays.js';
import { MarketSnapshot } from './market-snapshot.js';
import { getSession, SampleCalendar } from './sample-calendar.js';

const MAX_CACHED_SNAPSHOT_COUNT = 100;

/** A market of invented companies. Every value depends only on the company and the time. */
export class SampleMarketProvider implements MarketDataProvider {
  readonly isSample = true;
  private readonly companies: Map<string, SampleCompany>;
  private readonly calendar: SampleCalendar;
  private readonly getCachedSnapshot = createMemoCache<MarketSnapshot>(MAX_CACHED_SNAPSHOT_COUNT);

  constructor(
    private readonly clock: Clock,
    symbolCount: number,
  ) {
    this.companies = generateCompanies(symbolCount);
    this.calendar = new SampleCalendar(clock.now().getUTCFullYear());
  }

  fetchListings(market: string): Promise<Listing[]> {
    return Promise.resolve(this.listCompanies(market).map(({ listing }) => listing));
  }

  fetchCompanyProfiles(market: string): Promise<CompanyProfile[]> {
    const { lastClosedSession } = this.getSnapshot(market);
    const profiles = this.listCompanies(market).map((company) => ({
      symbol: company.listing.symbol,
      sector: company.classification?.sector ?? null,
      industry: company.classification?.industry ?? null,
      marketCap: getMarketCap(company, lastClosedSession.index),
    }));
    return Promise.resolve(profiles);
  }

  async fetchDailyBars(symbol: string, range: DateRange): Promise<DailyBar[]> {
    const company = await this.fetchCompany(symbol);
    return this.getSnapshot(company.market).listDailyBars(company, range);
  }

  fetchEndOfDayBars(market: string, date?: string): Promise<EndOfDayBar[]> {
    const snapshot = this.getSnapshot(market);
    const session = date === undefined ? snapshot.lastClosedSession : getSession(market, date);
    const bars = this.listCompanies(market).flatMap((company) =>
      snapshot.listDailyBars(company, { from: session.date, to: session.date }).map((bar) => ({
        ...bar,
        symbol: company.listing.symbol,
        marketCap: getMarketCap(company, session.index),
      })),
    );
    return Promise.resolve(bars);
  }

  async fetchIntradayBars(
    symbol: string,
    interval: IntradayInterval,
    from: Date,
  ): Promise<IntradayBar[]> {
    const company = await this.fetchCompany(symbol);
    const snapshot = this.getSnapshot(company.market);
    return company.hasIntradayBars
      ? snapshot.listIntradayBars(company, INTERVAL_MINUTE_COUNTS[interval], from)
      : [];
  }

  fetchQuotes(symbols: string[]): Promise<DelayedQuote[]> {
    const companies = symbols.flatMap((symbol) => this.companies.get(symbol) ?? []);
    return Promise.resolve(
      companies.map((company) => this.getSnapshot(company.market).getQuote(company)),
    );
  }

  async fetchUsListedQuotes(): Promise<DelayedQuote[]> {
    const listings = await this.fetchListings('US');
    return this.fetchQuotes(
      listings.filter(({ exchange }) => !isOtcExchange(exchange)).map(({ symbol }) => symbol),
    );
  }

  fetchSplits(range: DateRange): Promise<Split[]> {
    const splits = [...this.companies.values()].flatMap((company) =>
      this.getSnapshot(company.market).listSplits(company, range),
    );
    return Promise.resolve(splits);
  }

  /** A sample company never changes its symbol. */
  fetchSymbolRenames(): Promise<SymbolRename[]> {
    return Promise.resolve([]);
  }

  fetchFxRates(currencies: string[]): Promise<FxRate[]> {
    const rates = Object.entries(UNITS_PER_USD)
      .filter(([currency]) => currencies.includes(currency))
      .map(([currency, unitsPerUsd]) => ({ currency, unitsPerUsd }));
    return Promise.resolve(rates);
  }

  fetchHolidays(market: string): Promise<MarketHoliday[]> {
    const currentYear = this.clock.now().getUTCFullYear();
    const years = [currentYear - 1, currentYear, currentYear + 1];
    return Promise.resolve(years.flatMap((year) => listHolidays(market, year)));
  }

  async fetchFundamentals(symbol: string): Promise<Fundamentals> {
    const company = await this.fetchCompany(symbol);
    return getFundamentals(company, this.getSnapshot(company.market).lastClosedSession.index);
  }

  getSnapshot(market: string): MarketSnapshot {
    const now = this.clock.now();
    return this.getCachedSnapshot(
      `${market} ${now.getTime()}`,
      () => new MarketSnapshot(this.calendar, market, now),
    );
  }

  private fetchCompany(symbol: string): Promise<SampleCompany> {
    const company = this.companies.get(symbol);
    return company
      ? Promise.resolve(company)
      : Promise.reject(new ProviderError('notFound', 'The symbol is not in the sample market'));
  }

  private listCompanies(market: string): SampleCompany[] {
    return [...this.companies.values()].filter((company) => company.market === market);
  }
}
