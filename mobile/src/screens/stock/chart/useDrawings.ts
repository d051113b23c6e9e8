import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { DrawingEdit, EditorState } from '../../../../chart/messages';
import type { Quote } from '../../../api/types';
import type { DrawingTool } from '../../../domain/drawing';
import {
  addDrawings,
  applyDrawingSplits,
  drawingStore,
  saveDrawings,
} from '../../../stores/drawingStore';
import { showToast } from '../../../stores/toastStore';

type EditorMode = Omit<EditorState, 'drawings'>;

const VIEWING_MODE: EditorMode = { isEditing: false, tool: null, selectedIndex: null };

export interface Drawings {
  editorState: EditorState;
  /** A null `tool` edits the existing drawings. */
  startEditing: (tool: DrawingTool | null) => void;
  stopEditing: () => void;
  applyEdit: (edit: DrawingEdit) => void;
  deleteDrawings: (scope: 'selected' | 'all') => void;
}

export function useDrawings(quote: Quote): Drawings {
  const { t } = useTranslation();
  const drawings = useStore(drawingStore, (records) => records[quote.symbol]?.drawings);
  const [mode, setMode] = useState(VIEWING_MODE);
  const editorState = useMemo(() => ({ ...mode, drawings: drawings ?? [] }), [mode, drawings]);

  useEffect(() => applyDrawingSplits(quote), [quote]);

  function applyEdit(edit: DrawingEdit): void {
    saveDrawings(quote, edit.drawings);
    setMode({ isEditing: true, tool: null, selectedIndex: edit.selectedIndex });
  }

  function deleteDrawings(scope: 'selected' | 'all'): void {
    const deletedDrawings = editorState.drawings.filter(
      (_, index) => scope === 'all' || index === mode.selectedIndex,
    );
    const remainingDrawings = editorState.drawings.filter(
      (drawing) => !deletedDrawings.includes(drawing),
    );
    applyEdit({ drawings: remainingDrawings, selectedIndex: null });
    showToast({
      message: t('chart.drawingsDeleted', { count: deletedDrawings.length }),
      action: { label: t('common.undo'), onPress: () => addDrawings(quote, deletedDrawings) },
    });
  }

  return {
    editorState,
    startEditing: (tool) => setMode({ isEditing: true, tool, selectedIndex: null }),
    stopEditing: () => setMode(VIEWING_MODE),
    applyEdit,
    deleteDrawings,
  };
}
