import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RiskReport } from '../../api/stockQueries';
import type { Quote } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { useExplanation } from '../../components/useExplanation';
import { getFloatRotation } from '../../domain/floatRotation';
import {
  formatCompactNumber,
  formatCompactUsd,
  formatMultiple,
  MISSING_VALUE,
} from '../../format/number';
import { formatCurrencyPrice } from '../../format/price';
import { getIndustryName, getSectorName } from '../../i18n/marketNames';
import { useLanguage } from '../../stores/settingsStore';
import { FigureRow } from './FigureRow';

interface KeyFiguresCardProps {
  quote: Quote;
  riskReport: RiskReport | undefined;
}

function formatDayRange({ dayLow, dayHigh, currency }: Quote): string {
  if (dayLow === null || dayHigh === null) {
    return MISSING_VALUE;
  }
  return `${formatCurrencyPrice(dayLow, currency)} – ${formatCurrencyPrice(dayHigh, currency)}`;
}

export function KeyFiguresCard({ quote, riskReport }: KeyFiguresCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const explanation = useExplanation();
  const { currency, sector, industry } = quote;
  const floatShares = riskReport?.floatShares ?? null;

  const figures = [
    { label: t('stock.dayRange'), value: formatDayRange(quote) },
    { label: t('stock.open'), value: formatCurrencyPrice(quote.open, currency) },
    { label: t('stock.previousClose'), value: formatCurrencyPrice(quote.previousClose, currency) },
    { label: t('stock.averageVolume'), value: formatCompactNumber(quote.avgVolume20, language) },
    { label: t('stock.relativeVolume'), value: formatMultiple(quote.relativeVolume) },
    {
      label: t('stock.tradedValue'),
      value: formatCompactUsd(riskReport?.medianDollarVolume ?? null, language),
      note: t('stock.explanations.tradedValue'),
    },
    {
      label: t('stock.float'),
      value: formatCompactNumber(floatShares, language),
      note: t('stock.explanations.float'),
    },
    {
      label: t('stock.floatRotation'),
      value: formatMultiple(getFloatRotation(quote.volume, floatShares)),
      note: t('stock.explanations.floatRotation'),
    },
  ];

  return (
    <Card className="gap-1.5">
      <CardHeading title={t('stock.keyFigures')} infoButton={explanation.infoButton} />
      {figures.map(({ label, value, note }) => (
        <FigureRow key={label} label={label} note={explanation.isVisible && note}>
          <AppText variant="monoSmall">{value}</AppText>
        </FigureRow>
      ))}
      <FigureRow label={t('stock.sector')}>
        <AppText>{sector === null ? MISSING_VALUE : getSectorName(sector, t)}</AppText>
      </FigureRow>
      <FigureRow label={t('stock.industry')}>
        <AppText className="shrink">
          {industry === null ? MISSING_VALUE : getIndustryName(industry, t)}
        </AppText>
      </FigureRow>
    </Card>
  );
}
