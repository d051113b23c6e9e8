import { useRef, type ReactNode } from 'react';
import { ActivityIndicator, type RefreshControlProps } from 'react-native';

const PULL_DISTANCE = 80;

function isScrolled(element: Element | null): boolean {
  return element !== null && (element.scrollTop > 0 || isScrolled(element.parentElement));
}

/** Refreshes when a finger or the mouse drags a list down from its top. */
export function BrowserRefreshControl({
  refreshing,
  onRefresh,
  tintColor,
  children,
}: RefreshControlProps): ReactNode {
  const startY = useRef(Infinity);

  function startPull(target: EventTarget, y = Infinity): void {
    startY.current = isScrolled(target as Element) ? Infinity : y;
  }

  function endPull(y = 0): void {
    if (y - startY.current >= PULL_DISTANCE) {
      onRefresh?.();
    }
    startY.current = Infinity;
  }

  return (
    <div
      style={{
        display: 'flex',
        flex: 1,
        flexDirection: 'column',
        minHeight: 0,
        userSelect: 'none',
      }}
      onMouseDown={(event) => startPull(event.target, event.clientY)}
      onMouseUp={(event) => endPull(event.clientY)}
      onTouchStart={(event) => startPull(event.target, event.changedTouches[0]?.clientY)}
      onTouchEnd={(event) => endPull(event.changedTouches[0]?.clientY)}
    >
      {refreshing && <ActivityIndicator color={tintColor} style={{ padding: 12 }} />}
      {children}
    </div>
  );
}
