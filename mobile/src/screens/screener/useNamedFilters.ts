import { useTranslation } from 'react-i18next';

import { listBuiltInScans } from '../../domain/builtInScans';
import { isSameFilter, type ScreenerFilter } from '../../domain/screenerFilter';
import { createForm } from '../../domain/screenerForm';
import { usePresets } from '../../stores/presetStore';
import { useSettings } from '../../stores/settingsStore';
import { showToast } from '../../stores/toastStore';
import { useScreenerForm } from './ScreenerFormProvider';

/** A saved preset or a built-in scan. */
interface NamedFilter {
  id: string;
  name: string;
  filter: Partial<ScreenerFilter>;
  isPreset: boolean;
}

interface NamedFilters {
  presets: NamedFilter[];
  scans: NamedFilter[];
  /** The preset or scan whose filter the form holds. */
  current: NamedFilter | undefined;
  /** Fills the form, or clears it when `id` is null. Offers Undo when that replaces unsaved input. */
  loadFilter: (id: string | null) => void;
}

export function useNamedFilters(): NamedFilters {
  const { t } = useTranslation();
  const { form, validation, loadedId, updateForm, setLoadedId, setIsRefused } = useScreenerForm();
  const style = useSettings((settings) => settings.style);
  const maxPrice = useSettings((settings) => settings.defaultMaxPrice);

  const presets = usePresets().map((preset) => ({
    id: preset.id,
    name: preset.name,
    filter: preset,
    isPreset: true,
  }));
  const scans = listBuiltInScans(style, maxPrice).map((scan) => ({
    ...scan,
    name: t(`screener.scans.${scan.id}`),
    isPreset: false,
  }));

  function findNamedFilter(id: string | null): NamedFilter | undefined {
    return [...presets, ...scans].find((namedFilter) => namedFilter.id === id);
  }

  // The form can also hold the newest preset without having loaded it: it was just saved from there.
  const matches = [findNamedFilter(loadedId), presets[0]].filter(
    (candidate) =>
      candidate &&
      validation.status === 'valid' &&
      isSameFilter(candidate.filter, validation.filter),
  );
  const current = matches.find((match) => match?.isPreset) ?? matches[0];

  function loadFilter(id: string | null): void {
    if (!current && validation.status !== 'empty') {
      showToast({
        message: t('screener.formReplaced'),
        action: { label: t('common.undo'), onPress: () => updateForm(form) },
      });
    }
    updateForm(createForm(findNamedFilter(id)?.filter));
    setLoadedId(id);
    setIsRefused(false);
  }

  return { presets, scans, current, loadFilter };
}
