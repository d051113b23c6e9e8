import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignalStatistics } from '../../../api/stockQueries';
import { AppText } from '../../../components/AppText';
import { formatDecimal } from '../../../format/number';

/** How often today's readings were followed by a gain. Absent when the server has no figures. */
export function TrackRecord({ symbol }: { symbol: string }): ReactNode {
  const { t } = useTranslation();
  const statistics = useSignalStatistics(symbol).data?.statistics;

  return (
    statistics && (
      <AppText variant="caption" color="textSecondary">
        {t('signal.trackRecord', {
          gainPct: formatDecimal(statistics.gainRate * 100, 0),
          baselinePct: formatDecimal(statistics.baselineGainRate * 100, 0),
          sampleCount: formatDecimal(statistics.sampleCount, 0),
        })}
      </AppText>
    )
  );
}
