import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { RowLabel } from '../../components/RowLabel';
import { countActiveFilters } from '../../domain/screenerFilter';
import { formatDate, getLocalDate } from '../../format/date';
import { useServices } from '../../services/ServicesContext';
import { deletePreset, type ScreenerPreset } from '../../stores/presetStore';
import { useLanguage } from '../../stores/settingsStore';

export function PresetRow({
  preset,
  onPress,
}: {
  preset: ScreenerPreset;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { requestConfirmation } = useServices();
  const { name } = preset;
  const description = t('screener.presets.summary', {
    count: countActiveFilters(preset),
    date: formatDate(getLocalDate(new Date(preset.updatedAt)), language),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('screener.presets.deleteTitle', { name }),
      message: t('screener.presets.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletePreset(preset.id);
    }
  }

  return (
    <View className="flex-row items-center border-b border-border pr-2">
      <Pressable role="button" onPress={onPress} className="flex-1 px-4 active:opacity-60">
        <RowLabel label={name} description={description} />
      </Pressable>
      <IconButton
        variant="plain"
        icon={Pencil}
        label={t('screener.presets.renameNamed', { name })}
        onPress={() => navigation.navigate('RenamePreset', { preset })}
      />
      <IconButton
        variant="plain"
        icon={Trash}
        label={t('screener.presets.deleteNamed', { name })}
        onPress={() => void confirmDeletion()}
      />
    </View>
  );
}
