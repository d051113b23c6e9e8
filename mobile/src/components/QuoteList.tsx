import type { ReactElement, ReactNode } from 'react';

import { getSymbol } from '../api/quoteQueries';
import type { Quote } from '../api/types';
import type { Page, PagedResource } from '../api/usePagedResource';
import { findLatestQuote } from '../domain/quoteAge';
import { getExchangeLabel } from '../i18n/marketNames';
import { PagedList } from './PagedList';
import { QuoteRow } from './QuoteRow';
import { getQuoteRowFields } from './quoteRowFields';

interface QuoteListProps<Item extends Quote> {
  resource: PagedResource<Page<Item>>;
  emptyState: ReactElement;
  /** Must keep its identity between renders, or every row renders again. */
  onSelect: (symbol: string) => void;
  /** A row without a badge of its own shows its exchange. */
  getBadge?: (quote: Item) => string | null;
  /** When given, a row whose symbol it lacks is marked as new. */
  previousSymbols?: ReadonlySet<string>;
}

export function QuoteList<Item extends Quote>({
  resource,
  emptyState,
  onSelect,
  getBadge,
  previousSymbols,
}: QuoteListProps<Item>): ReactNode {
  const latestSessionDate = findLatestQuote(resource.data?.items ?? [])?.sessionDate;

  return (
    <PagedList
      resource={resource}
      keyExtractor={getSymbol}
      ListEmptyComponent={emptyState}
      renderItem={({ item }) => {
        const badge = getBadge?.(item) ?? getExchangeLabel(item.exchange);
        return (
          <QuoteRow
            {...getQuoteRowFields(item, badge, latestSessionDate)}
            isNew={previousSymbols?.has(item.symbol) === false}
            onPress={onSelect}
          />
        );
      }}
    />
  );
}
