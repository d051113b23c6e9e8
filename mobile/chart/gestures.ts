import type { Chart, Coordinate } from 'klinecharts';

import type { DrawingEditor } from './drawing/DrawingEditor';
import { getDistance } from './drawing/geometry';

/** In pixels. It is under the distance at which klinecharts or a scroll view starts a drag. */
const DRAG_THRESHOLD = 3;

/** klinecharts shows the crosshair after a press of this duration. */
const LONG_PRESS_DURATION_MS = 500;

const LISTENER_OPTIONS = { capture: true, passive: false };

type GestureOwner = 'editor' | 'chart' | 'screen';

function getPosition({ clientX, clientY }: PointerEvent): Coordinate {
  return { x: clientX, y: clientY };
}

/** Returns null while the pointer has not moved far enough to tell. */
function classifyDrag(downEvent: PointerEvent, moveEvent: PointerEvent): GestureOwner | null {
  const start = getPosition(downEvent);
  const end = getPosition(moveEvent);
  if (getDistance(start, end) < DRAG_THRESHOLD) {
    return null;
  }
  const isLongPress = moveEvent.timeStamp - downEvent.timeStamp >= LONG_PRESS_DURATION_MS;
  const isHorizontal = Math.abs(end.x - start.x) >= Math.abs(end.y - start.y);
  return isLongPress || isHorizontal ? 'chart' : 'screen';
}

/**
 * Gives each gesture one owner: `editor` when it starts on a drawing or with a tool, the screen
 * around the WebView for a vertical drag, and otherwise klinecharts. `onActiveChange` reports when
 * the screen must not scroll.
 */
export function routeGestures(
  chart: Chart,
  editor: DrawingEditor,
  onActiveChange: (isActive: boolean) => void,
): void {
  let downEvent: PointerEvent | null = null;
  let owner: GestureOwner | null = null;

  function assignOwner(newOwner: GestureOwner | null): void {
    owner = newOwner;
    chart.setScrollEnabled(owner !== 'screen');
    if (owner === 'editor' || owner === 'chart') {
      onActiveChange(true);
    }
  }

  function handlePointerDown(event: PointerEvent): void {
    if (event.isPrimary) {
      downEvent = event;
      assignOwner(editor.startDrag(getPosition(event)) ? 'editor' : null);
    } else if (owner === null) {
      assignOwner('chart');
    }
  }

  function handlePointerMove(event: PointerEvent): void {
    if (!downEvent || !event.isPrimary) {
      return;
    }
    if (owner === 'editor') {
      editor.moveDrag(getPosition(event));
    } else if (owner === null) {
      assignOwner(classifyDrag(downEvent, event));
    }
  }

  function handlePointerEnd(event: PointerEvent): void {
    if (event.isPrimary) {
      downEvent = null;
      editor.endDrag();
    }
    if (!downEvent) {
      onActiveChange(false);
    }
  }

  /** klinecharts listens to touch and mouse events, each of which follows its pointer event. */
  function filterChartEvent(event: Event): void {
    if (owner === 'editor') {
      event.preventDefault();
    }
    // klinecharts would cancel the scroll. It gets the later moves, or it would report a tap.
    if (owner === 'editor' || (owner === 'screen' && event.cancelable)) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', handlePointerDown, LISTENER_OPTIONS);
  window.addEventListener('pointermove', handlePointerMove, LISTENER_OPTIONS);
  window.addEventListener('pointerup', handlePointerEnd, LISTENER_OPTIONS);
  window.addEventListener('pointercancel', handlePointerEnd, LISTENER_OPTIONS);
  for (const eventName of ['touchstart', 'touchmove', 'mousedown']) {
    window.addEventListener(eventName, filterChartEvent, LISTENER_OPTIONS);
  }
}
