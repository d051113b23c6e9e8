import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Award from 'lucide-react-native/icons/award';
import Compass from 'lucide-react-native/icons/compass';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import Zap from 'lucide-react-native/icons/zap';

import { LANGUAGES, type Language } from '../../domain/language';
import {
  EXPERIENCE_LEVELS,
  getMaxPriceForStyle,
  getRisingColor,
  RISING_COLORS,
  THEME_SETTINGS,
  TRADING_STYLES,
  type ChoiceSettingName,
  type Settings,
} from '../../domain/settings';

interface SettingOption {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isSelected: boolean;
  /** What selecting the option writes. */
  changes: Partial<Settings>;
}

/** Untranslated, so that a reader can find their own language in any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ja: '日本語',
};

const THEME_ICONS = { system: Smartphone, light: Sun, dark: Moon };
const STYLE_ICONS = { day: Zap, swing: Activity, long: Mountain };
const EXPERIENCE_ICONS = { new: Sprout, some: Compass, experienced: Award };

export function listSettingOptions(
  name: ChoiceSettingName,
  settings: Settings,
  t: TFunction,
): SettingOption[] {
  switch (name) {
    case 'language':
      return LANGUAGES.map((language) => ({
        label: LANGUAGE_NAMES[language],
        isSelected: language === settings.language,
        changes: { language },
      }));
    case 'theme':
      return THEME_SETTINGS.map((theme) => ({
        label: t(`settings.themes.${theme}`),
        icon: THEME_ICONS[theme],
        isSelected: theme === settings.theme,
        changes: { theme },
      }));
    case 'risingColor':
      return RISING_COLORS.map((risingColor) => ({
        label: t(`settings.risingColors.${risingColor}.label`),
        description: t(`settings.risingColors.${risingColor}.description`),
        isSelected: risingColor === getRisingColor(settings),
        changes: { risingColor },
      }));
    case 'style':
      return TRADING_STYLES.map((style) => {
        const defaultMaxPrice = getMaxPriceForStyle(settings, style);
        return {
          label: t(`settings.styles.${style}.label`),
          description: t(`settings.styles.${style}.description`, { price: defaultMaxPrice }),
          icon: STYLE_ICONS[style],
          isSelected: style === settings.style,
          changes: { style, defaultMaxPrice },
        };
      });
    case 'experience':
      return EXPERIENCE_LEVELS.map((experience) => ({
        label: t(`settings.experiences.${experience}.label`),
        description: t(`settings.experiences.${experience}.description`),
        icon: EXPERIENCE_ICONS[experience],
        isSelected: experience === settings.experience,
        changes: { experience },
      }));
  }
}
