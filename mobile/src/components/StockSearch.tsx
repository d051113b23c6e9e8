import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStockSearch } from '../api/marketQueries';
import type { Quote } from '../api/types';
import { DataAge } from './DataAge';
import { EmptyState } from './EmptyState';
import { QuoteList } from './QuoteList';
import { SearchInput } from './SearchInput';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_DELAY_MS = 200;

interface StockSearchProps {
  onSelect: (symbol: string) => void;
  getBadge?: (quote: Quote) => string | null;
}

/** A search input with its results. It fills the body of a `Screen`. */
export function StockSearch(listProps: StockSearchProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);
  const results = useStockSearch(query);

  return (
    <>
      <SearchInput autoFocus label={t('search.placeholder')} value={text} onChangeText={setText} />
      {query === '' ? (
        <EmptyState icon={Search} title={t('search.startTitle')} hint={t('search.startHint')} />
      ) : (
        <>
          <DataAge quotes={results.data?.items ?? []} className="px-4 pb-1 text-right" />
          <QuoteList
            key={query}
            resource={results}
            emptyState={
              <EmptyState
                icon={SearchX}
                title={t('search.emptyTitle', { query })}
                hint={t('search.emptyHint')}
              />
            }
            {...listProps}
          />
        </>
      )}
    </>
  );
}
