import { buildQuote } from '../../test/buildQuote';
import { buildWatchlist } from '../../test/buildWatchlist';
import { listWatchlistEntries, summarizeQuotes } from './watchlistEntries';

describe('listWatchlistEntries', () => {
  it.each([
    ['changePct', ['C.US', 'A.US', 'B.US']],
    ['ticker', ['A.US', 'B.US', 'C.US']],
    ['addedAt', ['A.US', 'C.US', 'B.US']],
  ])('sorts by %s', (sort, expectedSymbols) => {
    const watchlist = buildWatchlist(['B.US', 'C.US', 'A.US'], { sort });
    const items = [
      buildQuote({ symbol: 'A.US', changePct: -3 }),
      buildQuote({ symbol: 'B.US', changePct: null }),
      buildQuote({ symbol: 'C.US', changePct: 4 }),
    ];

    const entries = listWatchlistEntries(watchlist, { items, unknownSymbols: [] });

    expect(entries.map((entry) => entry.symbol)).toEqual(expectedSymbols);
  });
});

describe('summarizeQuotes', () => {
  it('leaves out a quote without a change', () => {
    const quotes = [9, 0, -3, null].map((changePct) => buildQuote({ changePct }));

    expect(summarizeQuotes(quotes)).toEqual({ risingCount: 1, averageChangePct: 2 });
  });

  it('has no figures without quotes', () => {
    expect(summarizeQuotes([])).toEqual({ risingCount: null, averageChangePct: null });
  });
});
