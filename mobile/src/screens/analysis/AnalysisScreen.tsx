import History from 'lucide-react-native/icons/history';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import { useIsOnline } from '../../api/useIsOnline';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { AnalysisStackParams, TabScreenProps } from '../../navigation/routes';
import { usePlanStatus } from '../paywall/usePlanStatus';
import { QuotaCard } from './QuotaCard';
import { RecentAnalyses } from './RecentAnalyses';
import { ScreenshotPicker } from './ScreenshotPicker';
import { TickerField } from './TickerField';
import { useStartAnalysis } from './useStartAnalysis';

export function AnalysisScreen({
  navigation,
}: TabScreenProps<AnalysisStackParams, 'Analysis'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isQuotaExhausted } = usePlanStatus();
  const { startAnalysis, isStarting } = useStartAnalysis();
  const [sourceUri, setSourceUri] = useState<string | null>(null);
  const [tickerText, setTickerText] = useState('');
  const scrollViewRef = useRef<ScrollView>(null);

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    // Without an image, the button is enabled only when the quota is exhausted.
    if (sourceUri === null) {
      navigation.navigate('Paywall');
      return;
    }
    const ticker = tickerText.trim().toUpperCase() || null;
    if (await startAnalysis({ sourceUri, ticker, symbol: null })) {
      setSourceUri(null);
      setTickerText('');
    }
  }

  return (
    <Screen
      isRoot
      title={t('tabs.analysis')}
      actions={
        <IconButton
          icon={History}
          label={t('analysis.history.title')}
          onPress={() => navigation.navigate('AnalysisHistory')}
        />
      }
      footer={
        <Button
          label={t('analysis.analyse')}
          isDisabled={!isOnline || (sourceUri === null && !isQuotaExhausted)}
          isBusy={isStarting}
          onPress={() => void submitForm()}
        />
      }
    >
      <OfflineBanner message={t('analysis.offline')} />
      <ScrollContent ref={scrollViewRef}>
        <QuotaCard />
        <ScreenshotPicker sourceUri={sourceUri} onPick={setSourceUri} />
        <TickerField
          value={tickerText}
          onChangeText={setTickerText}
          scrollViewRef={scrollViewRef}
        />
        <RecentAnalyses />
      </ScrollContent>
    </Screen>
  );
}
