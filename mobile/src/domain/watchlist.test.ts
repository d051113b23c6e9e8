import { buildSymbols, buildWatchlist } from '../../test/buildWatchlist';
import { checkAddition, replaceSymbol, watchlistSchema } from './watchlist';

function getSymbols(watchlist) {
  return watchlist.items.map((item) => item.symbol);
}

describe('checkAddition', () => {
  it.each([
    [99, 'added'],
    [100, 'full'],
  ])('reports an addition to a list of %d items as %s', (itemCount, expectedResult) => {
    expect(checkAddition(buildWatchlist(buildSymbols(itemCount)), 'VRDQ.US')).toBe(expectedResult);
  });

  it('reports a duplicate even in a full list', () => {
    expect(checkAddition(buildWatchlist(buildSymbols(100)), 'S0.US')).toBe('duplicate');
  });

  it('accepts the same ticker on another market', () => {
    expect(checkAddition(buildWatchlist(['BA.US']), 'BA.LSE')).toBe('added');
  });
});

describe('replaceSymbol', () => {
  it('replaces only the old symbol', () => {
    const watchlist = replaceSymbol(buildWatchlist(['OLD.US', 'KLTH.US']), 'OLD.US', 'NEW.US');

    expect(getSymbols(watchlist)).toEqual(['NEW.US', 'KLTH.US']);
  });

  it('creates no duplicate when the list has both symbols', () => {
    const watchlist = replaceSymbol(buildWatchlist(['OLD.US', 'NEW.US']), 'OLD.US', 'NEW.US');

    expect(getSymbols(watchlist)).toEqual(['NEW.US']);
  });
});

describe('watchlistSchema', () => {
  it('keeps the other items when one is corrupt', () => {
    const watchlist = buildWatchlist(['VRDQ.US']);
    watchlist.items.unshift({ symbol: 7 });

    expect(getSymbols(watchlistSchema.parse(watchlist))).toEqual(['VRDQ.US']);
  });
});
