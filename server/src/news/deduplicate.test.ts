import { describe, expect, it } from 'vitest';

import { buildArticle } from '../../test/news-builders.js';
import { dropCopies } from './deduplicate.js';

const buildItem = (fields = {}) =>
  buildArticle({ source: 'news', titleKey: 'tradingupdate', ...fields });

describe('dropCopies', () => {
  it('keeps the earliest of the new items with one title', () => {
    const earliestItem = buildItem({ publishedAt: '2026-07-10T08:00:00Z' });

    expect(dropCopies([buildItem(), earliestItem], [])).toEqual([earliestItem]);
  });

  it.each([
    { titleKey: 'other' },
    { symbols: ['OTHER.US'] },
    { publishedAt: '2026-07-11T20:00:01Z' },
  ])('keeps an item that differs by %j', (fields) => {
    expect(dropCopies([buildItem(fields)], [buildItem()])).toHaveLength(1);
  });

  it("drops a post that repeats an article's title", () => {
    expect(dropCopies([buildItem({ source: 'reddit' })], [buildItem()])).toEqual([]);
  });

  it("keeps an article that repeats a post's title", () => {
    expect(dropCopies([buildItem()], [buildItem({ source: 'reddit' })])).toHaveLength(1);
  });
});
