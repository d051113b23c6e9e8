import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Collapsible } from '../../components/Collapsible';
import { RowGroup } from '../../components/RowGroup';
import { StatTile } from '../../components/StatTile';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { DoneAnalysis } from '../../domain/analysis';
import { TREND_COLORS } from './analysisLabels';
import { LevelList } from './LevelList';
import { MarketDataCard } from './MarketDataCard';
import { VerificationWarnings } from './VerificationWarnings';
import { WarningCard } from './WarningCard';

interface ReportSectionProps {
  title: string;
  body: string;
  isInitiallyExpanded: boolean;
}

function ReportSection({ title, body, isInitiallyExpanded }: ReportSectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Collapsible title={title} isExpanded={isExpanded} onToggle={() => setIsExpanded(!isExpanded)}>
      <AppText selectable color="textSecondary">
        {body}
      </AppText>
    </Collapsible>
  );
}

function PatternPills({ patterns }: { patterns: string[] }): ReactNode {
  const { t } = useTranslation();
  const labels = patterns.length > 0 ? patterns : [t('analysis.result.noPatterns')];
  return (
    <View className="flex-row flex-wrap gap-2">
      {labels.map((label) => (
        <View
          key={label}
          className="shrink rounded-full border border-border bg-surfaceRaised px-3.5 py-1.5"
        >
          <AppText variant="control" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function AnalysisReport({ analysis }: { analysis: DoneAnalysis }): ReactNode {
  const { t } = useTranslation();
  const { trend, confidence, patterns, sections, marketCheck, isSample } = analysis;
  const trendLabel = t(`analysis.trends.${trend}`);
  useAnnouncement(trendLabel);

  return (
    <>
      {isSample && (
        <WarningCard
          icon={FlaskConical}
          title={t('analysis.result.sampleTitle')}
          message={t('analysis.result.sampleHint')}
        />
      )}
      <View className="gap-1.5">
        <View className="flex-row gap-2">
          <StatTile
            label={t('analysis.result.trend')}
            value={trendLabel}
            color={TREND_COLORS[trend]}
          />
          <StatTile label={t('analysis.result.confidence')} value={`${confidence}%`} />
        </View>
        <AppText variant="caption" color="textTertiary">
          {t('analysis.result.confidenceHint')}
        </AppText>
      </View>
      <VerificationWarnings analysis={analysis} />
      <LevelList analysis={analysis} />
      <PatternPills patterns={patterns} />
      <RowGroup>
        {sections.map(({ title, body }, index) => (
          <ReportSection key={title} title={title} body={body} isInitiallyExpanded={index === 0} />
        ))}
      </RowGroup>
      {marketCheck && <MarketDataCard marketCheck={marketCheck} />}
      <AppText variant="caption" color="textTertiary">
        {t('analysis.result.disclaimer')}
      </AppText>
    </>
  );
}
