import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { ThemeSetting } from '../domain/settings';

export function setSystemAppearance(theme: ThemeSetting, backgroundColor: string): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  void setBackgroundColorAsync(backgroundColor);
}
