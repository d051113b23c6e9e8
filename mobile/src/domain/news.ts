import type { ApiResponse } from '../api/types';

export type NewsPage = ApiResponse<'/news'>;
export type NewsItem = NewsPage['items'][number];

/** Reddit's Data API rules ask that stored content be purged within this time. */
export const REDDIT_RETENTION_MS = 48 * 60 * 60_000;

export function isExpiredPost({ source, publishedAt }: NewsItem, now: Date): boolean {
  return source === 'reddit' && now.getTime() - Date.parse(publishedAt) >= REDDIT_RETENTION_MS;
}
