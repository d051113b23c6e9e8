import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import type { ColorToken } from '../theme/tokens';

const PROSE_FONT_CLASSES = {
  inter: { regular: 'font-inter', semibold: 'font-inter-semibold', bold: 'font-inter-bold' },
  system: { regular: 'font-normal', semibold: 'font-semibold', bold: 'font-bold' },
};

/** A variant with a `weight` is prose; the others are monospaced figures. */
const VARIANTS = {
  title: { weight: 'bold', classes: 'text-[24px] leading-[32px]' },
  heading: { weight: 'bold', classes: 'text-[17px] leading-[24px]' },
  strong: { weight: 'semibold', classes: 'text-[14px] leading-[21px]' },
  body: { weight: 'regular', classes: 'text-[14px] leading-[21px]' },
  control: { weight: 'semibold', classes: 'text-[13px] leading-[18px]' },
  link: { weight: 'semibold', classes: 'text-[12px] leading-[17px]' },
  caption: { weight: 'regular', classes: 'text-[12px] leading-[17px]' },
  label: { weight: 'bold', classes: 'text-[11px] leading-[16px] uppercase tracking-[1.4px]' },
  badge: { weight: 'bold', classes: 'text-[10px] leading-[14px] uppercase tracking-[0.3px]' },
  tab: { weight: 'semibold', classes: 'text-[10px] leading-[14px]' },
  monoHero: { weight: null, classes: 'font-mono-bold text-[30px] leading-[38px]' },
  monoLarge: { weight: null, classes: 'font-mono-bold text-[17px] leading-[24px]' },
  mono: { weight: null, classes: 'font-mono-bold text-[15px] leading-[21px]' },
  monoSmall: { weight: null, classes: 'font-mono-bold text-[13px] leading-[18px]' },
  monoCaption: { weight: null, classes: 'font-mono text-[11px] leading-[17px]' },
} as const;

const MAX_PROSE_SCALE = 2;
export const MAX_CONTROL_SCALE = 1.3;

export interface AppTextProps extends Omit<TextProps, 'style'> {
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  className = '',
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, proseFont } = useTheme();
  const { weight, classes } = VARIANTS[variant];
  const fontClass = weight ? PROSE_FONT_CLASSES[proseFont][weight] : '';

  return (
    <Text
      maxFontSizeMultiplier={variant === 'body' ? MAX_PROSE_SCALE : MAX_CONTROL_SCALE}
      className={`${fontClass} ${classes} ${className}`}
      style={{ color: colors[color] }}
      {...textProps}
    />
  );
}
