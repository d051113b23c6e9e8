import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';

import type { Theme } from '../theme/ThemeProvider';

export function createNavigationTheme({ colorScheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.highlight,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
