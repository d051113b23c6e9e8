import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { OptionRow } from '../../components/OptionRow';
import { ResourceContent } from '../../components/ResourceContent';
import { Screen } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { TextButton } from '../../components/TextButton';
import { matchesQuery } from '../../domain/names';
import { toggleListValue } from '../../domain/screenerForm';
import type { ScreenerScreenProps } from '../../navigation/routes';
import { LIST_FILTER_TRANSLATORS } from './listFilterTranslators';
import { useScreenerForm } from './ScreenerFormProvider';
import { useListFilterOptions, type ListFilterOption } from './useListFilterOptions';

/** The searchable multi-select for sectors, industries or exchanges. */
export function ListFilterScreen({
  navigation,
  route,
}: ScreenerScreenProps<'ListFilter'>): ReactNode {
  const { name } = route.params;
  const { t } = useTranslation();
  const { form, updateForm } = useScreenerForm();
  const options = useListFilterOptions(name, form.sectors);
  const selectedValues = form[name];
  const [initialValues] = useState(selectedValues);
  const [query, setQuery] = useState('');

  /** The initial selection comes first, including values that the server no longer lists. */
  function listVisibleOptions(serverOptions: ListFilterOption[]): ListFilterOption[] {
    const initialOptions = initialValues.map((value) => ({
      value,
      label: LIST_FILTER_TRANSLATORS[name](value, t),
    }));
    const allOptions: ListFilterOption[] = [...initialOptions, ...serverOptions];
    const optionByValue = new Map(allOptions.map((option) => [option.value, option]));
    return [...optionByValue.values()].filter(({ value, label, description = '' }) =>
      [value, label, description].some((text) => matchesQuery(text, query)),
    );
  }

  return (
    <Screen
      title={t(`screener.fields.${name}`)}
      subtitle={t('screener.selectedCount', { selectedCount: selectedValues.length })}
      actions={
        selectedValues.length > 0 && (
          <TextButton
            label={t('screener.clearSelection')}
            onPress={() => updateForm({ [name]: [] })}
          />
        )
      }
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <SearchInput label={t('screener.searchOptions')} value={query} onChangeText={setQuery} />
      <ResourceContent resource={options}>
        {(serverOptions) => (
          <List
            data={listVisibleOptions(serverOptions)}
            keyExtractor={(option) => option.value}
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                title={t('screener.noOptionsTitle')}
                hint={t('screener.noOptionsHint')}
              />
            }
            renderItem={({ item: { value, label, description } }) => (
              <View className="mx-4 border-b border-border">
                <OptionRow
                  role="checkbox"
                  label={label}
                  description={description}
                  isSelected={selectedValues.includes(value)}
                  onPress={() => updateForm({ [name]: toggleListValue(selectedValues, value) })}
                />
              </View>
            )}
          />
        )}
      </ResourceContent>
    </Screen>
  );
}
