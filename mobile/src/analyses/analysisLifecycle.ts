import { randomUUID } from 'expo-crypto';

import { ApiError } from '../api/ApiError';
import { requestAnalysis } from '../api/requestAnalysis';
import type { Analysis, AnalysisInput } from '../domain/analysis';
import type { Services } from '../services/Services';
import { analysisStore } from '../stores/analysisStore';
import { settingsStore } from '../stores/settingsStore';
import { countDoneAnalysis } from '../stores/usageStore';

export interface ChartSource extends Pick<AnalysisInput, 'ticker' | 'symbol'> {
  /** A file or data URI. */
  sourceUri: string;
}

const abortControllerById = new Map<string, AbortController>();

/** Resizes the image and keeps it in the `ImageStore`, so that a retry can send it again. */
export async function prepareAnalysis(
  { resizeImage, imageStore }: Services,
  { sourceUri, ticker, symbol }: ChartSource,
): Promise<AnalysisInput> {
  const id = randomUUID();
  const imageUri = `${id}.jpg`;
  const { uri, width, height } = await resizeImage(sourceUri);
  await imageStore.saveImage(imageUri, uri);
  const createdAt = new Date().toISOString();
  return { id, imageUri, imageAspectRatio: width / height, ticker, symbol, createdAt };
}

async function fetchOutcome(
  { api, imageStore }: Services,
  input: AnalysisInput,
  signal: AbortSignal,
): Promise<Analysis> {
  try {
    const form = {
      image: imageStore.getFormPart(input.imageUri),
      ticker: input.symbol ?? input.ticker,
      language: settingsStore.getState().language,
    };
    return { ...input, ...(await requestAnalysis(api, form, signal)), status: 'done' };
  } catch (error) {
    const errorCode = error instanceof ApiError ? error.code : 'unknown';
    return { ...input, status: 'failed', errorCode };
  }
}

/** Stores the analysis as pending before it returns, and as done or failed when it resolves. */
export async function runAnalysis(services: Services, input: AnalysisInput): Promise<void> {
  const abortController = new AbortController();
  abortControllerById.set(input.id, abortController);
  analysisStore.put({ ...input, status: 'pending' });

  const outcome = await fetchOutcome(services, input, abortController.signal);
  abortControllerById.delete(input.id);
  const isDeleted = !(input.id in analysisStore.getState());
  if (isDeleted) {
    return;
  }
  analysisStore.put(outcome);
  if (outcome.status === 'done') {
    countDoneAnalysis();
  }
}

export function cancelAnalysis(analysisId: string): void {
  abortControllerById.get(analysisId)?.abort();
}

export function deleteAnalysis({ imageStore }: Services, { id, imageUri }: AnalysisInput): void {
  cancelAnalysis(id);
  analysisStore.remove(id);
  imageStore.deleteImage(imageUri);
}

/** Cancels every request and removes every image, including any whose record was lost. */
export function deleteAllAnalyses({ imageStore }: Services): void {
  for (const analysisId of Object.keys(analysisStore.getState())) {
    cancelAnalysis(analysisId);
    analysisStore.remove(analysisId);
  }
  imageStore.deleteAllImages();
}
