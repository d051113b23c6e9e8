import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RiskReport } from '../../../api/stockQueries';
import type { Resource } from '../../../api/useResource';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CardHeading } from '../../../components/CardHeading';
import { Icon } from '../../../components/Icon';
import { RetryNotice } from '../../../components/RetryNotice';
import { useLanguage } from '../../../stores/settingsStore';
import { describeRiskFlag } from './describeRiskFlag';

interface RiskCardProps {
  report: Resource<RiskReport>;
  currency: string;
}

export function RiskCard({ report, currency }: RiskCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data, failure, refresh } = report;
  const flags = data?.flags ?? [];
  const hasFailed = !data && failure !== null;

  return (
    <Card className="gap-2">
      <CardHeading
        title={flags.length > 0 ? t('risk.count', { count: flags.length }) : t('risk.title')}
      />
      {hasFailed && <RetryNotice message={t('risk.failure')} failure={failure} onRetry={refresh} />}
      {!hasFailed && flags.length === 0 && (
        <AppText color="textSecondary">{t(data ? 'risk.noFlags' : 'common.loading')}</AppText>
      )}
      {flags.map((flag) => {
        const { title, detail } = describeRiskFlag(flag, t, { language, currency });
        return (
          <View key={flag.code} accessible className="flex-row gap-2.5">
            <View className="pt-[3px]">
              <Icon icon={TriangleAlert} size={15} color="warning" />
            </View>
            <View className="flex-1">
              <AppText variant="strong">{title}</AppText>
              <AppText variant="caption" color="textTertiary">
                {detail}
              </AppText>
            </View>
          </View>
        );
      })}
    </Card>
  );
}
