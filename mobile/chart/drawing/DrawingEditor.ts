import type { Coordinate } from 'klinecharts';

import { mapAnchors, type Drawing, type DrawingTool } from '../../src/domain/drawing';
import type { DrawingEdit, EditorState } from '../messages';
import { findTouchedPart, getDistance, type ShapePart } from './geometry';
import type { Projection } from './projection';

/** In pixels. A shorter movement is a tap, which selects a drawing without changing it. */
const MIN_DRAG_DISTANCE = 6;

interface DrawingEditorOptions {
  getProjection: () => Projection;
  render: (edit: DrawingEdit) => void;
  onEdit: (edit: DrawingEdit) => void;
}

/** A drawing being created or changed. A new one has the index after the last drawing. */
interface Draft {
  index: number;
  drawing: Drawing;
}

interface Drag extends Draft {
  part: ShapePart;
  origin: Coordinate;
}

/** Creates a drawing from one drag or two taps, and selects, moves and reshapes existing ones. */
export class DrawingEditor {
  private readonly options: DrawingEditorOptions;
  private state: EditorState = { drawings: [], isEditing: false, tool: null, selectedIndex: null };
  private draft: Draft | null = null;
  private drag: Drag | null = null;

  constructor(options: DrawingEditorOptions) {
    this.options = options;
  }

  setState(state: EditorState): void {
    if (state.tool !== this.state.tool) {
      this.draft = null;
      this.drag = null;
    }
    this.state = state;
    this.render();
  }

  render(): void {
    this.options.render(this.getEdit());
  }

  /** Returns true when the editor takes the gesture that starts at `position`. */
  startDrag(position: Coordinate): boolean {
    const { isEditing, tool, drawings, selectedIndex } = this.state;
    if (!isEditing || !this.options.getProjection().containsPosition(position)) {
      return false;
    }
    this.drag = tool ? this.createToolDrag(tool, position) : this.findDrawingDrag(position);
    this.draft = this.drag;
    if (!this.drag && selectedIndex !== null) {
      this.commitEdit({ drawings, selectedIndex: null });
    }
    this.render();
    return this.drag !== null;
  }

  moveDrag(position: Coordinate): void {
    const { containsPosition, getAnchor, getPosition } = this.options.getProjection();
    if (!this.drag || !containsPosition(position)) {
      return;
    }
    const { index, drawing, part, origin } = this.drag;
    if (this.draft?.drawing === drawing && getDistance(origin, position) < MIN_DRAG_DISTANCE) {
      return;
    }
    const movedDrawing = mapAnchors(drawing, (anchor) => {
      const { x, y } = getPosition(anchor);
      return getAnchor({ x: x + position.x - origin.x, y: y + position.y - origin.y });
    });
    this.draft = {
      index,
      drawing: part === 'body' ? movedDrawing : { ...drawing, [part]: movedDrawing[part] },
    };
    this.render();
  }

  endDrag(): void {
    if (this.drag && this.draft && !this.needsSecondTap(this.draft.drawing)) {
      this.commitEdit(this.getEdit());
    }
    this.drag = null;
  }

  private createToolDrag(tool: DrawingTool, origin: Coordinate): Drag {
    const end = this.options.getProjection().getAnchor(origin);
    const drawing = { tool, start: this.draft?.drawing.start ?? end, end };
    return { index: this.state.drawings.length, drawing, part: 'end', origin };
  }

  /** Where drawings overlap, a handle outranks a body, and then the newest drawing wins. */
  private findDrawingDrag(origin: Coordinate): Drag | null {
    const { getPosition } = this.options.getProjection();
    const drags = this.state.drawings.flatMap((drawing, index) => {
      const shape = {
        ...drawing,
        start: getPosition(drawing.start),
        end: getPosition(drawing.end),
      };
      const part = findTouchedPart(shape, origin);
      return part ? { index, drawing, part, origin } : [];
    });
    return drags.findLast(({ part }) => part !== 'body') ?? drags.at(-1) ?? null;
  }

  private needsSecondTap({ tool, start, end }: Drawing): boolean {
    const { getPosition } = this.options.getProjection();
    const isPoint = getDistance(getPosition(start), getPosition(end)) < MIN_DRAG_DISTANCE;
    return this.state.tool !== null && tool !== 'horizontalLine' && isPoint;
  }

  private getEdit(): DrawingEdit {
    const drawings = [...this.state.drawings];
    if (this.draft) {
      drawings[this.draft.index] = this.draft.drawing;
    }
    return { drawings, selectedIndex: this.draft?.index ?? this.state.selectedIndex };
  }

  private commitEdit(edit: DrawingEdit): void {
    this.state = { ...this.state, ...edit, tool: null };
    this.draft = null;
    this.options.onEdit(edit);
  }
}
