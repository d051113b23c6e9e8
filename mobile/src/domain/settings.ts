import { z } from 'zod';

import { LANGUAGES } from './language';
import type { NumberRule } from './numberRule';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const TRADING_STYLES = ['day', 'swing', 'long'] as const;
export const EXPERIENCE_LEVELS = ['new', 'some', 'experienced'] as const;
export const RISING_COLORS = ['green', 'red'] as const;

export type ThemeSetting = (typeof THEME_SETTINGS)[number];
export type TradingStyle = (typeof TRADING_STYLES)[number];
type RisingColor = (typeof RISING_COLORS)[number];

/** The settings that the user selects from a list. */
export type ChoiceSettingName = 'language' | 'theme' | 'risingColor' | 'style' | 'experience';

export const MAX_PRICE_RULE: NumberRule = { kind: 'decimal', range: 'positive' };

export const STYLE_DEFAULTS = {
  day: { maxPrice: 5, chartRange: '1mo' },
  swing: { maxPrice: 10, chartRange: '3mo' },
  long: { maxPrice: 20, chartRange: '1y' },
} as const;

const clockTimeSchema = z.iso.time({ precision: -1 });

/** An invalid field takes its default, so that it does not discard the other settings. */
export const settingsSchema = z.object({
  language: z.enum(LANGUAGES).catch('en'),
  theme: z.enum(THEME_SETTINGS).catch('system'),
  style: z.enum(TRADING_STYLES).catch('day'),
  experience: z.enum(EXPERIENCE_LEVELS).catch('new'),
  riskAccepted: z.boolean().catch(false),
  /** In USD. */
  defaultMaxPrice: z.number().positive().catch(STYLE_DEFAULTS.day.maxPrice),
  /** Local `HH:MM`; both are null while quiet hours are off. */
  quietStart: clockTimeSchema.nullable().catch(null),
  quietEnd: clockTimeSchema.nullable().catch(null),
  /** Null follows the convention of `language`. */
  risingColor: z.enum(RISING_COLORS).nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Chinese and Japanese markets draw rising prices in red. */
export function getRisingColor({ risingColor, language }: Settings): RisingColor {
  return risingColor ?? (language === 'en' ? 'green' : 'red');
}

/** Returns the price cap after a change to `newStyle`. A cap that the user has edited stays. */
export function getMaxPriceForStyle(
  { style, defaultMaxPrice }: Settings,
  newStyle: TradingStyle,
): number {
  const isEdited = defaultMaxPrice !== STYLE_DEFAULTS[style].maxPrice;
  return isEdited ? defaultMaxPrice : STYLE_DEFAULTS[newStyle].maxPrice;
}
