import { openSettings } from 'expo-linking';
import ImageOff from 'lucide-react-native/icons/image-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../stores/toastStore';
import { ChartImage } from './ChartImage';
import { WarningCard } from './WarningCard';

interface ScreenshotPickerProps {
  sourceUri: string | null;
  onPick: (sourceUri: string) => void;
}

function PickerPrompt(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-48 items-center justify-center gap-1 rounded-card border border-dashed border-borderStrong bg-surface p-6">
      <View className="mb-2 h-14 w-14 items-center justify-center rounded-full bg-highlightSurface">
        <Icon icon={ImagePlus} size={24} color="highlight" />
      </View>
      <AppText variant="heading" className="text-center">
        {t('analysis.picker.pick')}
      </AppText>
      <AppText variant="caption" color="textTertiary" className="text-center">
        {t('analysis.picker.hint')}
      </AppText>
    </View>
  );
}

function PickedImage({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="overflow-hidden rounded-card border border-border bg-surface">
      <View className="h-52 bg-surfaceRaised">
        <ChartImage uri={uri} />
      </View>
      <AppText variant="control" color="highlight" className="py-3 text-center">
        {t('analysis.picker.change')}
      </AppText>
    </View>
  );
}

function PermissionDeniedCard(): ReactNode {
  const { t } = useTranslation();
  const title = t('analysis.picker.deniedTitle');
  useAnnouncement(title);
  return (
    <WarningCard icon={ImageOff} title={title} message={t('analysis.picker.deniedHint')}>
      <Button
        variant="secondary"
        label={t('analysis.picker.openSettings')}
        onPress={() => void openSettings()}
      />
    </WarningCard>
  );
}

export function ScreenshotPicker({ sourceUri, onPick }: ScreenshotPickerProps): ReactNode {
  const { t } = useTranslation();
  const { pickPhoto } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  async function pickScreenshot(): Promise<void> {
    try {
      const result = await pickPhoto();
      setIsDenied(result.status === 'denied');
      if (result.status === 'picked') {
        onPick(result.uri);
      }
    } catch {
      showToast({ message: t('analysis.picker.unreadable') });
    }
  }

  return (
    <>
      <Pressable role="button" onPress={() => void pickScreenshot()} className="active:opacity-70">
        {sourceUri === null ? <PickerPrompt /> : <PickedImage uri={sourceUri} />}
      </Pressable>
      {isDenied && <PermissionDeniedCard />}
    </>
  );
}
