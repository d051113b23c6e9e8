import { isExpiredPost, REDDIT_RETENTION_MS, type NewsPage } from '../domain/news';
import type { ApiQuery } from './types';
import { usePagedResource, type PagedResource } from './usePagedResource';

export const NEWS_KEY = 'news';

export function getNewsItemId({ id }: { id: string }): string {
  return id;
}

/** Leaves out the cached Reddit posts that have expired by `now`. */
export function useNews(query: ApiQuery<'/news'>, now: Date): PagedResource<NewsPage> {
  const { data, ...resource } = usePagedResource<NewsPage>({
    queryKey: [NEWS_KEY, query],
    fetchPage: (api, offset, signal) => api.get('/news', { ...query, offset }, { signal }),
    getItemKey: getNewsItemId,
    gcTime: REDDIT_RETENTION_MS,
  });
  return {
    ...resource,
    data: data && { ...data, items: data.items.filter((item) => !isExpiredPost(item, now)) },
  };
}
