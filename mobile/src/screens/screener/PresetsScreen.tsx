import Bookmark from 'lucide-react-native/icons/bookmark';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { matchesQuery } from '../../domain/names';
import type { ScreenerScreenProps } from '../../navigation/routes';
import { usePresets } from '../../stores/presetStore';
import { PresetRow } from './PresetRow';
import { useNamedFilters } from './useNamedFilters';

export function PresetsScreen({ navigation }: ScreenerScreenProps<'Presets'>): ReactNode {
  const { t } = useTranslation();
  const presets = usePresets();
  const { loadFilter } = useNamedFilters();
  const [query, setQuery] = useState('');

  function loadPreset(presetId: string): void {
    loadFilter(presetId);
    navigation.goBack();
  }

  return (
    <Screen title={t('screener.presets.title')}>
      {presets.length === 0 ? (
        <EmptyState
          icon={Bookmark}
          title={t('screener.presets.emptyTitle')}
          hint={t('screener.presets.emptyHint')}
          action={{ label: t('screener.presets.setFilters'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <>
          <SearchInput label={t('screener.presets.search')} value={query} onChangeText={setQuery} />
          <List
            data={presets.filter((preset) => matchesQuery(preset.name, query))}
            keyExtractor={(preset) => preset.id}
            renderItem={({ item }) => (
              <PresetRow preset={item} onPress={() => loadPreset(item.id)} />
            )}
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                title={t('screener.noOptionsTitle')}
                hint={t('screener.noOptionsHint')}
              />
            }
          />
        </>
      )}
    </Screen>
  );
}
