import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import Rows4 from 'lucide-react-native/icons/rows-4';
import Slash from 'lucide-react-native/icons/slash';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { getSelectionClasses } from '../../../components/selectionClasses';
import { TextButton } from '../../../components/TextButton';
import { DRAWING_TOOLS, type DrawingTool } from '../../../domain/drawing';
import type { Drawings } from './useDrawings';

const TOOL_ICONS: Record<DrawingTool, LucideIcon> = {
  trendLine: Slash,
  horizontalLine: Minus,
  rectangle: RectangleHorizontal,
  fibonacci: Rows4,
};

export function DrawingToolbar({
  editorState,
  startEditing,
  stopEditing,
  deleteDrawings,
}: Drawings): ReactNode {
  const { t } = useTranslation();
  const { drawings, tool: selectedTool, selectedIndex } = editorState;

  return (
    <View>
      <View className="flex-row items-center gap-1">
        <View role="radiogroup" aria-label={t('chart.drawingTool')} className="flex-1 flex-row">
          {DRAWING_TOOLS.map((tool) => {
            const isSelected = tool === selectedTool;
            return (
              <Pressable
                key={tool}
                role="radio"
                aria-checked={isSelected}
                aria-label={t(`chart.tools.${tool}`)}
                onPress={() => startEditing(isSelected ? null : tool)}
                className="h-11 w-11 justify-center active:opacity-70"
              >
                <View
                  className={`h-9 w-9 items-center justify-center rounded-control border ${getSelectionClasses(isSelected)}`}
                >
                  <Icon
                    icon={TOOL_ICONS[tool]}
                    size={18}
                    color={isSelected ? 'highlight' : 'textSecondary'}
                  />
                </View>
              </Pressable>
            );
          })}
        </View>
        {selectedIndex !== null && (
          <IconButton
            variant="plain"
            icon={Trash}
            color="danger"
            label={t('chart.deleteDrawing')}
            onPress={() => deleteDrawings('selected')}
          />
        )}
        <TextButton label={t('common.done')} onPress={stopEditing} />
      </View>
      <View className="min-h-11 flex-row items-center gap-3">
        <AppText aria-live="polite" variant="caption" color="textTertiary" className="flex-1">
          {t(`chart.toolHints.${selectedTool ?? 'none'}`)}
        </AppText>
        {drawings.length > 0 && (
          <TextButton label={t('chart.clearDrawings')} onPress={() => deleteDrawings('all')} />
        )}
      </View>
    </View>
  );
}
