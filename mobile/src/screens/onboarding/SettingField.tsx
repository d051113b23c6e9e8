import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import type { ChoiceSettingName } from '../../domain/settings';
import { SettingPicker } from '../more/SettingPicker';

export function SettingField({ name }: { name: ChoiceSettingName }): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t(`settings.labels.${name}`)}>
      <SettingPicker name={name} />
    </Field>
  );
}
