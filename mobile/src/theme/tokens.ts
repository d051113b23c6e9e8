const DARK_COLORS = {
  background: '#080a0f',
  surface: '#0e1219',
  surfaceRaised: '#151b25',
  border: '#1e2632',
  borderStrong: '#2e3947',
  textPrimary: '#f0f3f8',
  textSecondary: '#a9b4c2',
  textTertiary: '#7f8d9e',
  highlight: '#7c9cff',
  highlightSurface: '#1a2338',
  priceUp: '#2bd39b',
  priceDown: '#f5637f',
  success: '#2bd39b',
  danger: '#f5637f',
  warning: '#e0a92e',
};

export type ColorToken = keyof typeof DARK_COLORS;
export type Colors = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS: Colors = {
  background: '#f5f7fa',
  surface: '#ffffff',
  surfaceRaised: '#eef1f6',
  border: '#e3e8ef',
  borderStrong: '#cdd6e2',
  textPrimary: '#0f1723',
  textSecondary: '#3d4a5c',
  textTertiary: '#5d697e',
  highlight: '#435dd5',
  highlightSurface: '#e7ecfd',
  priceUp: '#00784a',
  priceDown: '#cd124c',
  success: '#00784a',
  danger: '#cd124c',
  warning: '#945c00',
};

export const COLOR_TOKENS = Object.keys(DARK_COLORS) as ColorToken[];

export const FONT_FAMILIES = {
  inter: 'Inter_400Regular',
  'inter-semibold': 'Inter_600SemiBold',
  'inter-bold': 'Inter_700Bold',
  mono: 'JetBrainsMono_400Regular',
  'mono-bold': 'JetBrainsMono_700Bold',
};

export const TRANSITION_DURATION_MS = 200;

/** Only `priceUp` and `priceDown` follow `risingColor`; `success` and `danger` never swap. */
export function getColors(colorScheme: ColorScheme, risingColor: 'green' | 'red'): Colors {
  const colors = colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  if (risingColor === 'green') {
    return colors;
  }
  return { ...colors, priceUp: colors.priceDown, priceDown: colors.priceUp };
}

/** Returns the colour of a signed value, which is neutral for 0 and null. */
export function getDirectionColor(value: number | null): ColorToken {
  if (value === null || value === 0) {
    return 'textSecondary';
  }
  return value > 0 ? 'priceUp' : 'priceDown';
}
