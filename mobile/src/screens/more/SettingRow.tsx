import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { MenuRow } from '../../components/MenuRow';
import type { ChoiceSettingName } from '../../domain/settings';
import { settingsStore } from '../../stores/settingsStore';
import { listSettingOptions } from './settingOptions';

interface SettingRowProps {
  name: ChoiceSettingName;
  icon: LucideIcon;
}

/** Shows the current value of a setting, and opens its sheet. */
export function SettingRow({ name, icon }: SettingRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const options = listSettingOptions(name, useStore(settingsStore), t);

  return (
    <MenuRow
      icon={icon}
      label={t(`settings.labels.${name}`)}
      value={options.find((option) => option.isSelected)?.label}
      onPress={() => navigation.navigate('Setting', { name })}
    />
  );
}
