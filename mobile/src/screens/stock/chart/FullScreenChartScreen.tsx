import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useQuotes } from '../../../api/quoteQueries';
import type { CandleRange } from '../../../api/stockQueries';
import type { Quote } from '../../../api/types';
import { ResourceContent } from '../../../components/ResourceContent';
import { Screen } from '../../../components/Screen';
import { getTicker } from '../../../domain/symbol';
import type { RootScreenProps } from '../../../navigation/routes';
import { QuoteHeader } from '../QuoteHeader';
import { ChartPanel } from './ChartPanel';
import { useChart } from './useChart';

function FullScreenChart({
  quote,
  initialRange,
}: {
  quote: Quote;
  initialRange: CandleRange;
}): ReactNode {
  const chart = useChart(quote, initialRange);
  return (
    <View className="flex-1 gap-2 px-4 pb-2">
      <QuoteHeader quote={quote} />
      <ChartPanel isFullScreen symbol={quote.symbol} chart={chart} />
    </View>
  );
}

export function FullScreenChartScreen({ route }: RootScreenProps<'FullScreenChart'>): ReactNode {
  const { symbol, range } = route.params;
  const lookup = useQuotes([symbol]);
  const quote = lookup.data?.items[0];

  return (
    <Screen title={getTicker(symbol)} titleVariant="monoLarge" subtitle={quote?.name}>
      <ResourceContent resource={lookup}>
        {() => quote && <FullScreenChart quote={quote} initialRange={range} />}
      </ResourceContent>
    </Screen>
  );
}
