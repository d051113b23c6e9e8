import { describe, expect, it } from 'vitest';

import { buildBars, repeatValue } from '../../test/bar-builders.js';
import { findPriceSpike, flagMentionSpike, flagSpikeWithoutNews } from './media-flags.js';

describe('findPriceSpike', () => {
  /** The 20 bars before the five of `windowElements` close at 1 on 100,000 shares. */
  function findSpike(windowElements) {
    return findPriceSpike(buildBars([...repeatValue(1, 20), ...windowElements]), '2026-07-06');
  }

  it('finds 50% in five sessions with a surge in one of them', () => {
    const spike = findSpike([{ close: 1.1, volume: 300_000 }, 1.2, 1.3, 1.4, 1.5]);

    expect(spike).toEqual({ changePct: 50, relativeVolume: 3, baseDate: '2026-07-03' });
  });

  it.each([
    ['a rise of 49%', { close: 1.49, volume: 300_000 }],
    ['a rise without a volume surge', { close: 2, volume: 299_999 }],
    ['an unverified gap', { close: 4, volume: 300_000 }],
  ])('ignores %s', (_description, lastBar) => {
    expect(findSpike([1, 1, 1, 1, lastBar])).toBeNull();
  });

  it('ignores a spike before the window', () => {
    const bars = buildBars([...repeatValue(1, 20), { close: 2, volume: 300_000 }], '2026-07-03');

    expect(findPriceSpike(bars, '2026-07-06')).toBeNull();
  });
});

describe('flagSpikeWithoutNews', () => {
  const BEFORE_WINDOW = new Date('2026-07-03T19:00:00Z');
  const WITHIN_WINDOW = new Date('2026-07-03T21:00:00Z');

  function flagSpike(news) {
    return flagSpikeWithoutNews(
      { changePct: 80, relativeVolume: 4, baseDate: '2026-07-03' },
      {
        windowStartTime: new Date('2026-07-03T20:00:00Z'),
        newsCoverageStart: BEFORE_WINDOW,
        ...news,
      },
    );
  }

  it.each([
    ['no article', undefined],
    ['only an older article', BEFORE_WINDOW],
  ])('flags a spike with %s', (_description, latestArticleTime) => {
    expect(flagSpike({ latestArticleTime })).toEqual({
      code: 'spikeWithoutNews',
      changePct: 80,
      relativeVolume: 4,
    });
  });

  it.each([
    ['an article in the window', { latestArticleTime: WITHIN_WINDOW }],
    ['a feed that is not current', { newsCoverageStart: null }],
    ['a feed that covers part of the window', { newsCoverageStart: WITHIN_WINDOW }],
  ])('raises no flag with %s', (_description, news) => {
    expect(flagSpike(news)).toBeNull();
  });
});

describe('flagMentionSpike', () => {
  it.each([
    [10, 0],
    [12, 4],
  ])('flags %i mentions after %i', (mentions, previousMentions) => {
    const flag = flagMentionSpike({ mentions, previousMentions });

    expect(flag).toEqual({ code: 'mentionSpike', mentions, previousMentions });
  });

  it.each([
    [9, 0],
    [11, 4],
    [40, null],
  ])('raises no flag for %i mentions after %s', (mentions, previousMentions) => {
    expect(flagMentionSpike({ mentions, previousMentions })).toBeNull();
  });
});
