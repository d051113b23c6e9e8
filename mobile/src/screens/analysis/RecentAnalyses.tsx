import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '../../components/RowGroup';
import { RowLabel } from '../../components/RowLabel';
import { SectionLabel } from '../../components/SectionLabel';
import { formatTimestamp } from '../../format/date';
import { useAnalyses } from '../../stores/analysisStore';
import { useLanguage } from '../../stores/settingsStore';
import { AnalysisRow } from './AnalysisRow';

const RECENT_ANALYSIS_COUNT = 3;
const FEATURE_KEYS = ['sections', 'levels'] as const;

/** Lists the latest analyses or, before the first one, what an analysis contains. */
export function RecentAnalyses(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const analyses = useAnalyses().slice(0, RECENT_ANALYSIS_COUNT);
  const hasAnalyses = analyses.length > 0;

  return (
    <View className="gap-2">
      <SectionLabel>
        {t(hasAnalyses ? 'analysis.history.recent' : 'analysis.features.title')}
      </SectionLabel>
      <RowGroup>
        {hasAnalyses
          ? analyses.map((analysis) => (
              <AnalysisRow
                key={analysis.id}
                analysis={analysis}
                timeLabel={formatTimestamp(new Date(analysis.createdAt), language)}
              />
            ))
          : FEATURE_KEYS.map((key) => (
              <RowLabel
                key={key}
                label={t(`analysis.features.${key}.title`)}
                description={t(`analysis.features.${key}.hint`)}
              />
            ))}
      </RowGroup>
    </View>
  );
}
