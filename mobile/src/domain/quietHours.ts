import type { Settings } from './settings';

/** `clockTime` is local `HH:MM`. Quiet hours include their start, and may span midnight. */
export function isInQuietHours(
  { quietStart, quietEnd }: Pick<Settings, 'quietStart' | 'quietEnd'>,
  clockTime: string,
): boolean {
  if (quietStart === null || quietEnd === null) {
    return false;
  }
  return quietStart <= quietEnd
    ? clockTime >= quietStart && clockTime < quietEnd
    : clockTime >= quietStart || clockTime < quietEnd;
}
