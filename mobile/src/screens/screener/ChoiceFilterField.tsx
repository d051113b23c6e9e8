import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useScreenerForm } from './ScreenerFormProvider';

const CHOICES = {
  sma50Position: ['above', 'below'],
  minLiquidity: ['medium', 'high'],
} as const;

const ANY_VALUE = 'any';

export function ChoiceFilterField({
  name,
  hint,
}: {
  name: keyof typeof CHOICES;
  hint?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { form, updateForm } = useScreenerForm();
  const label = t(`screener.fields.${name}`);
  const options = [
    { value: ANY_VALUE, label: t('screener.any') },
    ...CHOICES[name].map((value) => ({ value, label: t(`screener.choices.${value}`) })),
  ];

  return (
    <Field label={label} hint={hint}>
      <SegmentedControl
        label={label}
        options={options}
        selectedValue={form[name] ?? ANY_VALUE}
        onSelect={(value) => updateForm({ [name]: value === ANY_VALUE ? null : value })}
      />
    </Field>
  );
}
