import { useEffect, useMemo, useState } from 'react';

import { useScreenerSymbols } from '../../api/screenerQueries';
import type { ScreenerFilter } from '../../domain/screenerFilter';
import { presetRunStore, recordPresetRun } from '../../stores/presetRunStore';

/** Records this run of a preset, and returns the symbols that its previous run matched, if known. */
export function usePresetRun(
  presetId: string | undefined,
  filter: ScreenerFilter,
): ReadonlySet<string> | undefined {
  const [previousRun] = useState(() =>
    presetId === undefined ? undefined : presetRunStore.getState()[presetId],
  );
  const { data } = useScreenerSymbols(filter, presetId !== undefined);

  useEffect(() => {
    if (presetId !== undefined && data) {
      recordPresetRun(presetId, data.symbols);
    }
  }, [presetId, data]);

  return useMemo(() => previousRun && new Set(previousRun.symbols), [previousRun]);
}
