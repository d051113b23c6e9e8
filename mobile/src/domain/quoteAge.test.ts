import { buildQuote } from '../../test/buildQuote';
import { classifyQuoteAge, getOldQuoteDate } from './quoteAge';

describe('classifyQuoteAge', () => {
  const now = new Date('2026-07-10T16:00:00Z');

  it.each([
    ['2026-07-10T15:25:00Z', true, 'delayed'],
    ['2026-07-10T15:24:00Z', true, 'outdated'],
    ['2026-07-09T20:00:00Z', false, 'close'],
  ])('classifies quotedAt %s with isMarketOpen %s as %s', (quotedAt, isMarketOpen, expectedAge) => {
    expect(classifyQuoteAge(buildQuote({ quotedAt, isMarketOpen }), now)).toBe(expectedAge);
  });
});

describe('getOldQuoteDate', () => {
  it('returns null for a quote of the latest session', () => {
    expect(getOldQuoteDate(buildQuote({ sessionDate: '2026-07-10' }), '2026-07-10')).toBeNull();
  });

  it('returns the session date of a quote that is older than the other rows', () => {
    expect(getOldQuoteDate(buildQuote({ sessionDate: '2026-07-09' }), '2026-07-10')).toBe(
      '2026-07-09',
    );
  });

  it('returns the last trade date of an untraded stock', () => {
    const quote = buildQuote({ isStale: true, lastTradeDate: '2026-06-20' });

    expect(getOldQuoteDate(quote, '2026-07-10')).toBe('2026-06-20');
  });
});
