import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { NumberInput } from '../../components/NumberInput';
import { Sheet } from '../../components/Sheet';
import { useNumberField } from '../../components/useNumberField';
import { formatCurrencyPrice } from '../../format/price';
import type { RootScreenProps } from '../../navigation/routes';
import { playSuccessHaptic } from '../../services/haptics';
import { saveAlert } from '../../stores/alertStore';
import { useStockAlert } from './useStockAlert';

export function PriceAlertSheet({ navigation, route }: RootScreenProps<'PriceAlert'>): ReactNode {
  const { quote, type } = route.params;
  const { t } = useTranslation();
  const alert = useStockAlert(quote, type);
  const priceField = useNumberField(alert?.threshold ?? null, {
    kind: 'decimal',
    range: 'positive',
  });
  const label = t('alerts.priceLabel', {
    currency: quote.currency === 'GBX' ? t('alerts.pence') : quote.currency,
  });

  function saveThreshold(): void {
    const threshold = priceField.readValue();
    if (threshold) {
      saveAlert(quote, type, threshold);
      playSuccessHaptic();
      navigation.goBack();
    }
  }

  return (
    <Sheet
      title={`${quote.ticker} · ${t(`alerts.types.${type}`)}`}
      hasUnsavedInput={priceField.isEdited}
      footer={<Button label={t('common.save')} onPress={saveThreshold} />}
    >
      <Field
        label={label}
        hint={t('alerts.latestPrice', { price: formatCurrencyPrice(quote.price, quote.currency) })}
        error={priceField.error}
      >
        <NumberInput
          autoFocus
          label={label}
          onSubmitEditing={saveThreshold}
          {...priceField.inputProps}
        />
      </Field>
    </Sheet>
  );
}
