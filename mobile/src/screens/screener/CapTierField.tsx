import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Field } from '../../components/Field';
import { getSelectionClasses } from '../../components/selectionClasses';
import { CAP_TIERS } from '../../domain/screenerFilter';
import { toggleListValue } from '../../domain/screenerForm';
import { useScreenerForm } from './ScreenerFormProvider';

export function CapTierField(): ReactNode {
  const { t } = useTranslation();
  const { form, updateForm } = useScreenerForm();

  return (
    <Field label={t('screener.fields.capTiers')}>
      <View className="flex-row gap-2">
        {CAP_TIERS.map((tier) => {
          const isSelected = form.capTiers.includes(tier);
          return (
            <Pressable
              key={tier}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => updateForm({ capTiers: toggleListValue(form.capTiers, tier) })}
              className={`flex-1 items-center justify-center rounded-control border px-1 py-2 active:opacity-70 ${getSelectionClasses(isSelected)}`}
            >
              <AppText variant="control" color={isSelected ? 'highlight' : 'textSecondary'}>
                {t(`screener.capTiers.${tier}.name`)}
              </AppText>
              <AppText variant="monoCaption" color="textTertiary" className="text-center">
                {t(`screener.capTiers.${tier}.range`)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
