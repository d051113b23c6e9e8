import { useMemo } from 'react';
import { useStore } from 'zustand';

import { analysisSchema, failIfPending, type Analysis } from '../domain/analysis';
import { createRecordStore } from './persistence/createRecordStore';

export const analysisStore = createRecordStore(
  { name: 'analyses', version: 1, schema: analysisSchema.transform(failIfPending) },
  (analysis) => analysis.id,
);

/** Returns the analyses, newest first. */
export function useAnalyses(): Analysis[] {
  const analysisById = useStore(analysisStore);
  return useMemo(
    () =>
      Object.values(analysisById).sort(
        (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
      ),
    [analysisById],
  );
}

/** Returns undefined once the analysis is deleted. */
export function useAnalysis(analysisId: string): Analysis | undefined {
  return useStore(analysisStore, (analysisById) => analysisById[analysisId]);
}

export function countPendingAnalyses(): number {
  return Object.values(analysisStore.getState()).filter(({ status }) => status === 'pending')
    .length;
}
