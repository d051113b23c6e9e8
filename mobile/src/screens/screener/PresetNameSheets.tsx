import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet } from '../../components/NameSheet';
import type { RootScreenProps } from '../../navigation/routes';
import { playSuccessHaptic } from '../../services/haptics';
import { useServices } from '../../services/ServicesContext';
import {
  findPresetByName,
  MAX_PRESET_NAME_LENGTH,
  renamePreset,
  savePreset,
  type ScreenerPreset,
} from '../../stores/presetStore';

interface PresetNameSheetProps {
  title: string;
  /** The preset being renamed, whose own name is no conflict. */
  preset?: ScreenerPreset;
  onSubmit: (name: string) => void;
}

/** Asks for a name, and for confirmation when another preset already has it. */
function PresetNameSheet({ title, preset, onSubmit }: PresetNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useServices();

  async function confirmName(name: string): Promise<boolean> {
    const sameNamePreset = findPresetByName(name);
    if (!sameNamePreset || sameNamePreset.id === preset?.id) {
      return true;
    }
    return requestConfirmation({
      title: t('screener.presets.overwriteTitle', { name: sameNamePreset.name }),
      message: t('screener.presets.overwriteMessage'),
      confirmLabel: t('screener.presets.overwrite'),
      isDestructive: true,
    });
  }

  async function submitName(name: string): Promise<void> {
    if ((await confirmName(name)) && navigation.isFocused()) {
      onSubmit(name);
      playSuccessHaptic();
      navigation.goBack();
    }
  }

  return (
    <NameSheet
      title={title}
      initialName={preset?.name}
      maxLength={MAX_PRESET_NAME_LENGTH}
      onSubmit={(name) => void submitName(name)}
    />
  );
}

export function SavePresetSheet({ route }: RootScreenProps<'SavePreset'>): ReactNode {
  const { t } = useTranslation();
  return (
    <PresetNameSheet
      title={t('screener.presets.save')}
      onSubmit={(name) => savePreset(name, route.params.filter)}
    />
  );
}

export function RenamePresetSheet({ route }: RootScreenProps<'RenamePreset'>): ReactNode {
  const { t } = useTranslation();
  const { preset } = route.params;
  return (
    <PresetNameSheet
      title={t('screener.presets.rename')}
      preset={preset}
      onSubmit={(name) => renamePreset(preset, name)}
    />
  );
}
