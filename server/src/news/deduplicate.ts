import { DAY_MS } from '../time.js';
import type { NewsItemRow } from './tables.js';

/** A company reuses a title such as "Trading update", so only a recent item is a copy. */
const MAX_COPY_DELAY_MS = DAY_MS;

export function getTitleKey(title: string): string {
  return title.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** An article is never a copy of a Reddit post, because only articles count as company news. */
function isCopyOf(item: NewsItemRow, original: NewsItemRow): boolean {
  return (
    (item.source === 'reddit' || original.source === 'news') &&
    Math.abs(item.publishedAt.getTime() - original.publishedAt.getTime()) <= MAX_COPY_DELAY_MS &&
    item.symbols.some((symbol) => original.symbols.includes(symbol))
  );
}

/** Drops the syndicated copies and crossposts of stored items and of earlier new items. */
export function dropCopies(newItems: NewsItemRow[], storedItems: NewsItemRow[]): NewsItemRow[] {
  const originalsByTitleKey = new Map<string, NewsItemRow[]>();
  const getOriginals = ({ titleKey }: NewsItemRow): NewsItemRow[] =>
    originalsByTitleKey.get(titleKey) ?? [];
  const addOriginal = (item: NewsItemRow): void => {
    originalsByTitleKey.set(item.titleKey, [...getOriginals(item), item]);
  };

  storedItems.forEach(addOriginal);
  const uniqueItems: NewsItemRow[] = [];
  for (const item of newItems.toSorted(
    (a, b) => a.publishedAt.getTime() - b.publishedAt.getTime(),
  )) {
    if (!getOriginals(item).some((original) => isCopyOf(item, original))) {
      addOriginal(item);
      uniqueItems.push(item);
    }
  }
  return uniqueItems;
}
