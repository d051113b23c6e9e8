import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { createContext, useContext, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { getRisingColor } from '../domain/settings';
import { useServices } from '../services/ServicesContext';
import { useSettings } from '../stores/settingsStore';
import { COLOR_TOKENS, getColors, type Colors, type ColorScheme } from './tokens';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  /** Inter has no Chinese or Japanese glyphs, so prose in those languages uses the system font. */
  proseFont: 'inter' | 'system';
}

const ThemeContext = createContext<Theme>({
  colorScheme: 'dark',
  colors: getColors('dark', 'green'),
  proseFont: 'inter',
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Converts `#0e1219` to `14 18 25`. */
function convertToRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function createColorVariables(colors: Colors): Record<string, string> {
  const entries = COLOR_TOKENS.map(
    (token) => [`--${token}`, convertToRgbChannels(colors[token])] as const,
  );
  return vars(Object.fromEntries(entries));
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { setSystemAppearance } = useServices();
  const themeSetting = useSettings((settings) => settings.theme);
  const risingColor = useSettings(getRisingColor);
  const isEnglish = useSettings((settings) => settings.language === 'en');
  const systemColorScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = themeSetting === 'system' ? systemColorScheme : themeSetting;

  const theme = useMemo<Theme>(
    () => ({
      colorScheme,
      colors: getColors(colorScheme, risingColor),
      proseFont: isEnglish ? 'inter' : 'system',
    }),
    [colorScheme, risingColor, isEnglish],
  );
  const colorVariables = useMemo(() => createColorVariables(theme.colors), [theme]);

  useLayoutEffect(() => {
    setSystemAppearance(themeSetting, theme.colors.background);
  }, [setSystemAppearance, themeSetting, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <View style={colorVariables} className="flex-1 bg-background">
        {children}
      </View>
    </ThemeContext>
  );
}
