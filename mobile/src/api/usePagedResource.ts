import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type QueryKey, type QueryMeta } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '../services/ServicesContext';
import type { ApiClient } from './client';
import type { Resource } from './useResource';
import { useResourceStatus } from './useResourceStatus';

export interface Page<Item> {
  items: Item[];
  totalCount: number;
}

/** `data` is the first page, with the items of every loaded page. */
export interface PagedResource<Data> extends Resource<Data> {
  hasNextPage: boolean;
  loadNextPage: () => void;
}

interface PagedResourceOptions<Data extends Page<unknown>> {
  queryKey: QueryKey;
  fetchPage: (api: ApiClient, offset: number, signal: AbortSignal) => Promise<Data>;
  /** Must keep its identity between renders. */
  getItemKey: (item: Data['items'][number]) => string;
  enabled?: boolean;
  gcTime?: number;
  refetchInterval?: number;
  meta?: QueryMeta;
}

function getNextOffset({ items, totalCount }: Page<unknown>, offset: number): number | null {
  const nextOffset = offset + items.length;
  return items.length > 0 && nextOffset < totalCount ? nextOffset : null;
}

/** The ranking can change between two page requests, so an item may arrive twice. */
function mergePages<Data extends Page<unknown>>(
  pages: Data[],
  getItemKey: (item: Data['items'][number]) => string,
): Data | undefined {
  const items = pages.flatMap((page) => page.items);
  const itemByKey = new Map(items.map((item) => [getItemKey(item), item]));
  return pages[0] && { ...pages[0], items: [...itemByKey.values()] };
}

/** The paged counterpart of `useResource`. */
export function usePagedResource<Data extends Page<unknown>>({
  fetchPage,
  getItemKey,
  ...options
}: PagedResourceOptions<Data>): PagedResource<Data> {
  const { api } = useServices();
  const query = useInfiniteQuery({
    subscribed: useIsFocused(),
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(api, pageParam, signal),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) => getNextOffset(lastPage, lastOffset),
  });
  const { isRefetching } = query;
  const pages = query.data?.pages;
  const data = useMemo(() => mergePages(pages ?? [], getItemKey), [pages, getItemKey]);
  const status = useResourceStatus(options.queryKey, query);

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || status.failure !== null) {
      return;
    }
    // Cancelling a refresh would leave the old pages in place, under a new `updatedAt`.
    if (isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    data,
    ...status,
    hasNextPage: query.hasNextPage,
    loadNextPage: () => void loadNextPage(),
  };
}
