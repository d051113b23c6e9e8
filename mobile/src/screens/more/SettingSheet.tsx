import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import type { RootScreenProps } from '../../navigation/routes';
import { SettingPicker } from './SettingPicker';

export function SettingSheet({ route, navigation }: RootScreenProps<'Setting'>): ReactNode {
  const { t } = useTranslation();
  const { name } = route.params;

  return (
    <Sheet
      title={t(`settings.labels.${name}`)}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <SettingPicker name={name} />
    </Sheet>
  );
}
