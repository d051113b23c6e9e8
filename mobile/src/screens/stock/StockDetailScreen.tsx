import SearchX from 'lucide-react-native/icons/search-x';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuotes } from '../../api/quoteQueries';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ResourceContent } from '../../components/ResourceContent';
import { Screen } from '../../components/Screen';
import { getTicker } from '../../domain/symbol';
import { getExchangeLabel } from '../../i18n/marketNames';
import type { RootScreenProps } from '../../navigation/routes';
import { StockAlertsButton } from '../alerts/StockAlertsButton';
import { AddToWatchlistButton } from '../watchlists/AddToWatchlistButton';
import { StockContent } from './StockContent';

export function StockDetailScreen({
  route,
  navigation,
}: RootScreenProps<'StockDetail'>): ReactNode {
  const { t } = useTranslation();
  const { symbol } = route.params;
  const lookup = useQuotes([symbol]);
  // A renamed stock arrives under its new symbol, which everything below uses.
  const quote = lookup.data?.items[0];

  return (
    <Screen
      title={quote?.ticker ?? getTicker(symbol)}
      titleVariant="monoLarge"
      subtitle={quote && `${quote.name} · ${getExchangeLabel(quote.exchange)}`}
      actions={
        quote && (
          <>
            <StockAlertsButton symbol={quote.symbol} />
            <AddToWatchlistButton symbol={quote.symbol} />
          </>
        )
      }
    >
      {quote && quote.symbol !== symbol && (
        <Banner
          icon={Tag}
          title={t('stock.renamed.title', {
            oldTicker: getTicker(symbol),
            newTicker: quote.ticker,
          })}
          message={t('stock.renamed.hint')}
        />
      )}
      <ResourceContent resource={lookup}>
        {() =>
          quote ? (
            <StockContent quote={quote} onRefresh={lookup.refresh} />
          ) : (
            <EmptyState
              icon={SearchX}
              title={t('stock.unavailable.title')}
              hint={t('stock.unavailable.hint')}
              action={{ label: t('search.title'), onPress: () => navigation.navigate('Search') }}
            />
          )
        }
      </ResourceContent>
    </Screen>
  );
}
