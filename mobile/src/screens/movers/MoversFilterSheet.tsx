import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { NumberInput } from '../../components/NumberInput';
import { Sheet } from '../../components/Sheet';
import { useNumberField } from '../../components/useNumberField';
import { MAX_PRICE_RULE } from '../../domain/settings';
import type { RootScreenProps } from '../../navigation/routes';
import { moversFilterStore } from '../../stores/moversFilterStore';
import { settingsStore } from '../../stores/settingsStore';
import { CountryPicker } from './CountryPicker';
import { useMoversFilter } from './useMoversFilter';

export function MoversFilterSheet({ navigation }: RootScreenProps<'MoversFilter'>): ReactNode {
  const { t } = useTranslation();
  const filter = useMoversFilter();
  const [country, setCountry] = useState(filter.country);
  const priceField = useNumberField(filter.maxPrice, MAX_PRICE_RULE);
  const volumeField = useNumberField(filter.minDollarVolume, { kind: 'quantity', isInteger: true });

  function applyFilter(): void {
    const defaultMaxPrice = priceField.readValue();
    const minDollarVolume = volumeField.readValue();
    if (!defaultMaxPrice || minDollarVolume === undefined) {
      return;
    }
    settingsStore.update({ defaultMaxPrice });
    moversFilterStore.update({ country, minDollarVolume: minDollarVolume ?? 0 });
    navigation.goBack();
  }

  return (
    <Sheet
      title={t('movers.filter.title')}
      hasUnsavedInput={priceField.isEdited || volumeField.isEdited || country !== filter.country}
      footer={<Button label={t('movers.filter.apply')} onPress={applyFilter} />}
    >
      <Field label={t('movers.filter.priceCap')} error={priceField.error}>
        <NumberInput label={t('movers.filter.priceCap')} {...priceField.inputProps} />
      </Field>
      <Field
        label={t('movers.filter.dollarVolume')}
        hint={t('movers.filter.dollarVolumeHint')}
        error={volumeField.error}
      >
        <NumberInput label={t('movers.filter.dollarVolume')} {...volumeField.inputProps} />
      </Field>
      <CountryPicker selectedCountry={country} onSelect={setCountry} />
    </Sheet>
  );
}
