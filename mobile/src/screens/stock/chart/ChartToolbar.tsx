import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import type { Drawings } from './useDrawings';

interface ChartToolbarProps {
  drawings: Drawings;
  onOpenFullScreen?: () => void;
}

export function ChartToolbar({ drawings, onOpenFullScreen }: ChartToolbarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const initialTool = drawings.editorState.drawings.length === 0 ? 'trendLine' : null;

  return (
    <View className="flex-row">
      <View className="flex-1 flex-row flex-wrap gap-x-1.5">
        <Chip label={t('chart.layout')} onPress={() => navigation.navigate('ChartLayout')} />
        <Chip
          label={t('chart.indicators')}
          onPress={() => navigation.navigate('ChartIndicators')}
        />
        <Chip label={t('chart.draw')} onPress={() => drawings.startEditing(initialTool)} />
      </View>
      {onOpenFullScreen && (
        <IconButton icon={Maximize2} label={t('chart.fullScreen')} onPress={onOpenFullScreen} />
      )}
    </View>
  );
}
