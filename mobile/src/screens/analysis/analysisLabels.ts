import type { TFunction } from 'i18next';

import type { ApiErrorCode } from '../../api/ApiError';
import type { Analysis, DoneAnalysis } from '../../domain/analysis';
import type { analysis as english } from '../../i18n/locales/en/analysis';
import type { ColorToken } from '../../theme/tokens';

type FailureKey = keyof typeof english.failures;

export const TREND_COLORS: Record<DoneAnalysis['trend'], ColorToken> = {
  uptrend: 'priceUp',
  downtrend: 'priceDown',
  sideways: 'textSecondary',
};

const FAILURE_KEY_BY_ERROR_CODE: Record<string, FailureKey> = {
  not_a_chart: 'notAChart',
  timeout: 'timeout',
  provider_timeout: 'timeout',
  provider_refused: 'refused',
  invalid_request: 'invalidImage',
  payload_too_large: 'invalidImage',
  capacity_exceeded: 'capacity',
  rate_limited: 'busy',
  network_error: 'network',
  cancelled: 'cancelled',
  interrupted: 'interrupted',
} satisfies Partial<Record<ApiErrorCode | 'interrupted', FailureKey>>;

export function getFailureKey(errorCode: string): FailureKey {
  return FAILURE_KEY_BY_ERROR_CODE[errorCode] ?? 'server';
}

/** Prefers the listing's ticker to the text that the user typed. */
export function getAnalysisTitle(analysis: Analysis, t: TFunction): string {
  const listedTicker = analysis.status === 'done' ? analysis.marketCheck?.ticker : undefined;
  const ticker = listedTicker ?? analysis.ticker;
  return ticker === null
    ? t('analysis.result.title')
    : t('analysis.result.tickerTitle', { ticker });
}
