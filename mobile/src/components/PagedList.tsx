import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import type { Page, PagedResource } from '../api/usePagedResource';
import { List } from './List';
import { ResourceContent } from './ResourceContent';
import { SkeletonRows } from './SkeletonRows';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'ListEmptyComponent'
> {
  resource: PagedResource<Page<Item>>;
}

/** A server list with paging, pull to refresh, and its loading, error and offline states. */
export function PagedList<Item>({ resource, ...listProps }: PagedListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(resource.refresh);
  const isNextPageExpected = resource.hasNextPage && resource.failure === null;

  return (
    <ResourceContent resource={resource}>
      {({ items }) => (
        <List
          data={items}
          refreshControl={refreshControl}
          onEndReached={resource.loadNextPage}
          onEndReachedThreshold={1}
          ListFooterComponent={isNextPageExpected ? <SkeletonRows rowCount={1} /> : null}
          {...listProps}
        />
      )}
    </ResourceContent>
  );
}
