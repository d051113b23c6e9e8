import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Field } from '../../components/Field';
import type { InputProps } from '../../components/Input';
import { NumberInput } from '../../components/NumberInput';
import type { NumberRule } from '../../domain/numberRule';
import {
  FILTER_RANGES,
  NUMBER_FILTER_RULES,
  type NumberFilterName,
} from '../../domain/screenerFilter';
import { useScreenerForm } from './ScreenerFormProvider';

type RangeName = keyof typeof FILTER_RANGES;
type SingleFilterName = Exclude<NumberFilterName, (typeof FILTER_RANGES)[RangeName][number]>;

function FilterInput({ name, ...inputProps }: InputProps & { name: NumberFilterName }): ReactNode {
  const { form, visibleErrors, updateForm } = useScreenerForm();
  const rule: NumberRule = NUMBER_FILTER_RULES[name];

  return (
    <NumberInput
      kind={rule.kind}
      isSigned={rule.range === 'signed'}
      value={form[name]}
      hasError={visibleErrors[name] !== undefined}
      onChangeText={(text) => updateForm({ [name]: text })}
      {...inputProps}
    />
  );
}

export function NumberFilterField({
  name,
  hint,
}: {
  name: SingleFilterName;
  hint?: string;
}): ReactNode {
  const { t } = useTranslation();
  const error = useScreenerForm().visibleErrors[name];
  const label = t(`screener.fields.${name}`);

  return (
    <Field label={label} hint={hint} error={error && t(`common.numberErrors.${error}`)}>
      <FilterInput name={name} label={label} placeholder={t('screener.any')} />
    </Field>
  );
}

export function RangeFilterField({ range, hint }: { range: RangeName; hint?: string }): ReactNode {
  const { t } = useTranslation();
  const { visibleErrors } = useScreenerForm();
  const [minName, maxName] = FILTER_RANGES[range];
  const error = visibleErrors[minName] ?? visibleErrors[maxName];
  const label = t(`screener.fields.${range}`);

  return (
    <Field label={label} hint={hint} error={error && t(`common.numberErrors.${error}`)}>
      <View className="flex-row items-center gap-2">
        <FilterInput
          name={minName}
          label={t('screener.minimumOf', { label })}
          placeholder={t('screener.min')}
          className="flex-1"
        />
        <AppText variant="caption" color="textTertiary">
          {t('screener.rangeSeparator')}
        </AppText>
        <FilterInput
          name={maxName}
          label={t('screener.maximumOf', { label })}
          placeholder={t('screener.max')}
          className="flex-1"
        />
      </View>
    </Field>
  );
}
