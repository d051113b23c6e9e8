import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/ChipRow';
import { IconButton } from '../../components/IconButton';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchButton } from '../../components/SearchButton';
import { TextButton } from '../../components/TextButton';
import type { ScreenerScreenProps } from '../../navigation/routes';
import { AdvancedFilters } from './AdvancedFilters';
import { CapTierField } from './CapTierField';
import { ListFilterRow } from './ListFilterRow';
import { NumberFilterField, RangeFilterField } from './NumberFilterFields';
import { ScreenerActions } from './ScreenerActions';
import { useScreenerForm } from './ScreenerFormProvider';
import { useNamedFilters } from './useNamedFilters';

/** The Presets screen lists them all. */
const PRESET_CHIP_COUNT = 6;

const LIST_FILTER_NAMES = ['sectors', 'industries', 'exchanges'] as const;

export function ScreenerScreen({ navigation }: ScreenerScreenProps<'Screener'>): ReactNode {
  const { t } = useTranslation();
  const { validation } = useScreenerForm();
  const { presets, scans, current, loadFilter } = useNamedFilters();
  const chipFilters = [...presets.slice(0, PRESET_CHIP_COUNT), ...scans];

  return (
    <Screen
      isRoot
      title={t('tabs.screener')}
      actions={
        <>
          <IconButton
            icon={Bookmark}
            label={t('screener.presets.title')}
            onPress={() => navigation.navigate('Presets')}
          />
          <SearchButton />
        </>
      }
      footer={
        <ScreenerActions
          onSave={(filter) => navigation.navigate('SavePreset', { filter })}
          onRun={(filter) =>
            navigation.navigate('ScreenerResults', {
              filter,
              title: current?.name,
              presetId: current?.isPreset ? current.id : undefined,
            })
          }
        />
      }
    >
      <ChipRow
        label={t('screener.presetsAndScans')}
        options={chipFilters.map(({ id, name }) => ({ value: id, label: name }))}
        selectedValue={current?.id ?? null}
        onSelect={loadFilter}
      />
      <ScrollContent>
        <RangeFilterField range="price" />
        <NumberFilterField name="minVolume" />
        <CapTierField />
        <RowGroup>
          {LIST_FILTER_NAMES.map((name) => (
            <ListFilterRow
              key={name}
              name={name}
              onPress={() => navigation.navigate('ListFilter', { name })}
            />
          ))}
        </RowGroup>
        <AdvancedFilters />
        {validation.status !== 'empty' && (
          <TextButton label={t('screener.clearForm')} onPress={() => loadFilter(null)} />
        )}
      </ScrollContent>
    </Screen>
  );
}
