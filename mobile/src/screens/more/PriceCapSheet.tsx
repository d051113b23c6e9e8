import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { NumberInput } from '../../components/NumberInput';
import { Sheet } from '../../components/Sheet';
import { useNumberField } from '../../components/useNumberField';
import { MAX_PRICE_RULE } from '../../domain/settings';
import type { RootScreenProps } from '../../navigation/routes';
import { playSuccessHaptic } from '../../services/haptics';
import { settingsStore, useSettings } from '../../stores/settingsStore';

export function PriceCapSheet({ navigation }: RootScreenProps<'PriceCap'>): ReactNode {
  const { t } = useTranslation();
  const maxPrice = useSettings((settings) => settings.defaultMaxPrice);
  const { inputProps, error, isEdited, readValue } = useNumberField(maxPrice, MAX_PRICE_RULE);
  const label = t('movers.filter.priceCap');

  function savePriceCap(): void {
    const defaultMaxPrice = readValue();
    if (defaultMaxPrice) {
      settingsStore.update({ defaultMaxPrice });
      playSuccessHaptic();
      navigation.goBack();
    }
  }

  return (
    <Sheet
      title={t('settings.priceCap')}
      hasUnsavedInput={isEdited}
      footer={<Button label={t('common.save')} onPress={savePriceCap} />}
    >
      <Field label={label} hint={t('settings.priceCapHint')} error={error}>
        <NumberInput autoFocus label={label} onSubmitEditing={savePriceCap} {...inputProps} />
      </Field>
    </Sheet>
  );
}
