import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';

import { useRefreshStockData, useRiskReport } from '../../api/stockQueries';
import type { Quote } from '../../api/types';
import { useIsOnline } from '../../api/useIsOnline';
import { Button } from '../../components/Button';
import { ScrollContent } from '../../components/ScrollContent';
import { useRefreshControl } from '../../components/useRefreshControl';
import { STYLE_DEFAULTS } from '../../domain/settings';
import { useSettings } from '../../stores/settingsStore';
import { useStartAnalysis } from '../analysis/useStartAnalysis';
import { StockNewsSection } from '../news/StockNewsSection';
import { ChartPanel } from './chart/ChartPanel';
import { useChart } from './chart/useChart';
import { KeyFiguresCard } from './KeyFiguresCard';
import { QuoteHeader } from './QuoteHeader';
import { RiskCard } from './risk/RiskCard';
import { RiskCountButton } from './risk/RiskCountButton';
import { SignalCard } from './signal/SignalCard';
import { StatTiles } from './StatTiles';

interface StockContentProps {
  quote: Quote;
  onRefresh: () => Promise<void>;
}

export function StockContent({ quote, onRefresh }: StockContentProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const initialRange = useSettings((settings) => STYLE_DEFAULTS[settings.style].chartRange);
  const refreshStockData = useRefreshStockData(quote.symbol);
  const refreshControl = useRefreshControl(() => {
    refreshStockData();
    return onRefresh();
  });
  const riskReport = useRiskReport(quote.symbol);
  const chart = useChart(quote, initialRange);
  const { startAnalysis, isStarting } = useStartAnalysis();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const riskCardRef = useRef<View>(null);
  const riskCount = (riskReport.data?.flags ?? quote.riskFlags).length;

  function scrollToRiskCard(): void {
    if (contentRef.current) {
      riskCardRef.current?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y }),
      );
    }
  }

  function analyseChart(): void {
    const { symbol, ticker } = quote;
    chart.page.captureImage((sourceUri) => void startAnalysis({ sourceUri, symbol, ticker }));
  }

  return (
    <>
      <ScrollContent
        ref={scrollViewRef}
        testID="stockContent"
        refreshControl={refreshControl}
        scrollEnabled={!chart.page.hasActiveGesture}
        contentContainerClassName="px-4 pb-2"
      >
        <View ref={contentRef} className="gap-2.5">
          <QuoteHeader quote={quote} />
          {riskCount > 0 && <RiskCountButton riskCount={riskCount} onPress={scrollToRiskCard} />}
          <ChartPanel symbol={quote.symbol} chart={chart} />
          <StatTiles quote={quote} />
          <SignalCard quote={quote} />
          <View ref={riskCardRef}>
            <RiskCard report={riskReport} currency={quote.currency} />
          </View>
          <KeyFiguresCard quote={quote} riskReport={riskReport.data} />
          <StockNewsSection symbol={quote.symbol} />
        </View>
      </ScrollContent>
      <View className="px-4 py-3">
        <Button
          label={t('stock.analyseChart')}
          isDisabled={!isOnline || !chart.page.isRendered}
          isBusy={isStarting}
          onPress={analyseChart}
        />
      </View>
    </>
  );
}
