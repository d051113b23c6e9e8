import type { Language } from '../domain/language';
import type { ApiClient } from './client';
import type { ApiResponse } from './types';

/** Above the longest model timeout that the server accepts, plus a slow upload. */
const ANALYSIS_TIMEOUT_MS = 180_000;

interface AnalysisForm {
  image: Blob;
  ticker: string | null;
  language: Language;
}

export function requestAnalysis(
  api: ApiClient,
  { image, ticker, language }: AnalysisForm,
  signal: AbortSignal,
): Promise<ApiResponse<'/analyses'>> {
  const form = new FormData();
  form.append('language', language);
  if (ticker !== null) {
    form.append('ticker', ticker);
  }
  form.append('image', image);
  return api.post('/analyses', form, { signal, timeout: ANALYSIS_TIMEOUT_MS });
}
