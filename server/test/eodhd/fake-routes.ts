import { getMarket } from '../../src/exchanges/exchanges.js';
import { isUsListed, type FakeMarket } from './fake-market.js';

export interface FakeRequest {
  route: string;
  subject?: string;
  query: Record<string, string>;
}

export interface FakeResponse {
  status?: number;
  headers?: Record<string, string>;
  /** A string is sent as HTML, and any other value as JSON. */
  body?: unknown;
  /** The weighted calls that the provider bills for the response. */
  callCount?: number;
}

const QUOTE_FIELDS = ['timestamp', 'open', 'high', 'low', 'close', 'volume', 'previousClose'];
const EXCHANGE_NOT_FOUND = { status: 404, body: 'Exchange Not Found' };

function buildFlatPrices(close: number) {
  return { open: close, high: close, low: close, close };
}

function buildBarRow(market: FakeMarket, stock, date: string) {
  return {
    date,
    ...buildFlatPrices(market.getClose(stock, date)),
    adjusted_close: market.getClose(stock, date, market.getPublishedDate(stock)),
    volume: stock.volume,
  };
}

function buildQuoteRow(market: FakeMarket, symbol: string) {
  const stock = market.stocksBySymbol.get(symbol);
  if (!stock && !symbol.endsWith('.FOREX')) {
    return { code: symbol, ...Object.fromEntries(QUOTE_FIELDS.map((field) => [field, 'NA'])) };
  }
  const trade = stock ? market.getDelayedTrade(stock) : { time: market.clock.now(), price: 0.8 };
  const timestamp = Math.floor(trade.time.getTime() / 1000);
  return { code: symbol, timestamp, ...buildFlatPrices(trade.price), volume: stock?.volume ?? 0 };
}

function getSymbolList(market: FakeMarket, { subject, query }: FakeRequest) {
  if (query.delisted === '1') {
    return { body: market.delistedCodes.map((Code) => ({ Code })), callCount: 1 };
  }
  const body = market.getStocks(subject).map(({ code, venue }) => ({
    Code: code,
    Name: `${code} Holdings`,
    Exchange: venue,
    Currency: subject === 'LSE' ? 'GBX' : getMarket(subject).currency,
    Type: 'Common Stock',
    Isin: null,
  }));
  return body.length === 0 ? EXCHANGE_NOT_FOUND : { body, callCount: 1 };
}

function getBulkSplits(market: FakeMarket, { subject, query }: FakeRequest) {
  const body = market.splits
    .filter(({ symbol, date }) => symbol.endsWith(`.${subject}`) && date === query.date)
    .map(({ symbol, date, newShares, oldShares }) => ({
      code: symbol.split('.')[0],
      exchange: subject,
      date,
      split: `${newShares.toFixed(6)}/${oldShares.toFixed(6)}`,
    }));
  return { body, callCount: 100 };
}

function getBulkBars(market: FakeMarket, { subject, query }: FakeRequest) {
  const body = market.getStocks(subject).map((stock) => ({
    code: stock.code,
    exchange_short_name: subject,
    ...buildBarRow(market, stock, market.getPublishedDate(stock, query.date)),
    MarketCapitalization: query.filter === 'extended' ? 80_000_000 : undefined,
  }));
  const latestDate = body.reduce((latest, { date }) => (date > latest ? date : latest), '');
  return body.length === 0
    ? EXCHANGE_NOT_FOUND
    : { body: body.filter(({ date }) => date === latestDate), callCount: 100 };
}

function getHistory(market: FakeMarket, { subject, query }: FakeRequest) {
  const stock = market.stocksBySymbol.get(subject);
  if (!stock) {
    return { status: 404, body: 'Symbol not found', callCount: 1 };
  }
  const dates = market.getSessionDates(stock, query.from, query.to);
  return { body: dates.map((date) => buildBarRow(market, stock, date)), callCount: 1 };
}

function getQuotes(market: FakeMarket, { subject, query }: FakeRequest) {
  if (query.ex === 'US') {
    const stocks = market.getStocks('US').filter(isUsListed);
    return { body: stocks.map(({ code }) => buildQuoteRow(market, `${code}.US`)), callCount: 100 };
  }
  const symbols = [subject, ...(query.s?.split(',') ?? [])];
  const rows = symbols.map((symbol) => buildQuoteRow(market, symbol));
  return { body: rows.length === 1 ? rows[0] : rows, callCount: rows.length };
}

function getScreenerPage(market: FakeMarket, { query }: FakeRequest) {
  const [limit, offset] = [Number(query.limit), Number(query.offset)];
  if (limit > 500 || offset > 999) {
    return { status: 422, body: 'Unprocessable Entity' };
  }
  const [[, , exchange], [, operator, price]] = JSON.parse(query.filters);
  const data = market
    .getStocks(exchange.toUpperCase())
    .filter(({ basePrice }) => (operator === '>' ? basePrice > price : basePrice >= price))
    .sort((first, second) => first.basePrice - second.basePrice)
    .slice(offset, Math.min(offset + limit, 1000))
    .map(({ code, basePrice }) => ({
      code,
      exchange: exchange.toUpperCase(),
      adjusted_close: basePrice,
      market_capitalization: 80_000_000,
      sector: 'Healthcare',
      industry: 'Biotechnology',
    }));
  return { body: { data }, callCount: 5 };
}

/** Omits OTC stocks, as the real calendar may. */
function getSplitCalendar(market: FakeMarket, { query }: FakeRequest) {
  const splits = market.splits
    .filter(({ date }) => date >= query.from && date <= query.to)
    .filter(({ symbol }) => market.stocksBySymbol.get(symbol)?.venue !== 'PINK')
    .map(({ symbol, date, newShares, oldShares }) => ({
      code: symbol,
      split_date: date,
      old_shares: oldShares,
      new_shares: newShares,
    }));
  return { body: { type: 'Splits', splits }, callCount: 1 };
}

function getRenames(market: FakeMarket, { query }: FakeRequest) {
  const body = market.renames
    .filter(({ date }) => date >= query.from && date <= query.to)
    .map(({ oldSymbol, newSymbol, date }) => ({
      exchange: 'US',
      old_symbol: oldSymbol.split('.')[0],
      new_symbol: newSymbol.split('.')[0],
      effective: date,
    }));
  return { body, callCount: 5 };
}

function getExchangeDetails() {
  const ExchangeHolidays = {
    '2026-11-26': { Holiday: 'Autumn holiday', Type: 'Official' },
    '2026-11-27': { Holiday: 'Half day', Type: 'EarlyClose', EarlyClose: '13:00:00' },
  };
  return { body: { data: { ExchangeHolidays } }, callCount: 5 };
}

function getFundamentals() {
  const SharesStats = { SharesOutstanding: 9_000_000, SharesFloat: 7_000_000 };
  return { body: { AnalystRatings: 'NA', SharesStats }, callCount: 10 };
}

function getNews(market: FakeMarket, { query }: FakeRequest) {
  const [symbol] = query.s ? [query.s] : market.stocksBySymbol.keys();
  const article = {
    date: `${market.clock.now().toISOString().slice(0, 19)}+00:00`,
    title: `${symbol} opens a second plant`,
    content: 'Article text.',
    link: `https://news.example/${symbol}`,
    symbols: [symbol],
    sentiment: null,
  };
  return { body: [article], callCount: 10 };
}

export const FAKE_ROUTES: Record<
  string,
  (market: FakeMarket, request: FakeRequest) => FakeResponse
> = {
  'exchange-symbol-list': getSymbolList,
  'eod-bulk-last-day': (market, request) =>
    request.query.type === 'splits' ? getBulkSplits(market, request) : getBulkBars(market, request),
  eod: getHistory,
  'real-time': getQuotes,
  intraday: () => ({ body: [], callCount: 5 }),
  screener: getScreenerPage,
  'calendar/splits': getSplitCalendar,
  'symbol-change-history': getRenames,
  'v2/exchange-details': getExchangeDetails,
  fundamentals: getFundamentals,
  news: getNews,
};
