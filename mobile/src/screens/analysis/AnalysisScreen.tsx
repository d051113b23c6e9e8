import History from 'lucide-react-native/icons/history';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/useIsOnline';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { Input } from '../../components/Input';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { AnalysisStackParams, TabScreenProps } from '../../navigation/routes';
import { usePlanStatus } from '../paywall/usePlanStatus';
import { QuotaCard } from './QuotaCard';
import { RecentAnalyses } from './RecentAnalyses';
import { ScreenshotPicker } from './ScreenshotPicker';
import { useStartAnalysis } from './useStartAnalysis';

const MAX_TICKER_LENGTH = 20;

export function AnalysisScreen({
  navigation,
}: TabScreenProps<AnalysisStackParams, 'Analysis'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isQuotaExhausted } = usePlanStatus();
  const { startAnalysis, isStarting } = useStartAnalysis();
  const [sourceUri, setSourceUri] = useState<string | null>(null);
  const [tickerText, setTickerText] = useState('');

  async function submitForm(): Promise<void> {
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
      <ScrollContent>
        <QuotaCard />
        <ScreenshotPicker sourceUri={sourceUri} onPick={setSourceUri} />
        <Field label={t('analysis.ticker.label')} hint={t('analysis.ticker.hint')}>
          <Input
            isMonospaced
            label={t('analysis.ticker.label')}
            placeholder={t('analysis.ticker.placeholder')}
            autoCapitalize="characters"
            autoComplete="off"
            returnKeyType="done"
            maxLength={MAX_TICKER_LENGTH}
            value={tickerText}
            onChangeText={setTickerText}
          />
        </Field>
        <RecentAnalyses />
      </ScrollContent>
    </Screen>
  );
}
