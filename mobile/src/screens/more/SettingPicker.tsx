import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '../../components/Icon';
import { RowLabel } from '../../components/RowLabel';
import { getSelectionClasses } from '../../components/selectionClasses';
import type { ChoiceSettingName } from '../../domain/settings';
import { settingsStore } from '../../stores/settingsStore';
import { listSettingOptions } from './settingOptions';

/** The options of any other setting have a description, and each takes a whole line. */
const TILE_CLASSES: Partial<Record<ChoiceSettingName, string>> = {
  language: 'grow basis-[40%] justify-center',
  theme: 'grow basis-[25%] justify-center gap-1.5 px-1',
};

/** The options of a setting. A selection applies at once. */
export function SettingPicker({ name }: { name: ChoiceSettingName }): ReactNode {
  const { t } = useTranslation();
  const options = listSettingOptions(name, useStore(settingsStore), t);
  const layoutClasses = TILE_CLASSES[name] ?? 'w-full gap-3 px-4';

  return (
    <View
      role="radiogroup"
      aria-label={t(`settings.labels.${name}`)}
      className="flex-row flex-wrap gap-2"
    >
      {options.map(({ label, description, icon, isSelected, changes }) => (
        <Pressable
          key={label}
          role="radio"
          aria-checked={isSelected}
          onPress={() => settingsStore.update(changes)}
          className={`flex-row items-center rounded-control border active:opacity-70 ${layoutClasses} ${getSelectionClasses(isSelected)}`}
        >
          {icon && <Icon icon={icon} color={isSelected ? 'highlight' : 'textSecondary'} />}
          <View className={description === undefined ? 'shrink' : 'flex-1'}>
            <RowLabel
              label={label}
              description={description}
              color={isSelected ? 'highlight' : 'textPrimary'}
            />
          </View>
          {description !== undefined && (
            <View className="w-5">
              {isSelected && <Icon icon={CircleCheck} color="highlight" />}
            </View>
          )}
        </Pressable>
      ))}
    </View>
  );
}
