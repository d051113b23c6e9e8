// Hermes has no Intl.PluralRules, which i18next needs.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ja.js';
import '@formatjs/intl-pluralrules/locale-data/zh.js';

import { createInstance } from 'i18next';

import { settingsStore } from '../stores/settingsStore';
import * as en from './locales/en';
import * as ja from './locales/ja';
import * as zhHans from './locales/zh-Hans';
import * as zhHant from './locales/zh-Hant';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Follows the language setting. Code outside React, such as a notification, uses `i18n.t`. */
export const i18n = createInstance();

void i18n.init({
  lng: settingsStore.getState().language,
  fallbackLng: 'en',
  load: 'currentOnly',
  initAsync: false,
  // React renders text without interpreting it, so values need no HTML escaping.
  interpolation: { escapeValue: false },
  resources: {
    en: { translation: en },
    ja: { translation: ja },
    'zh-Hans': { translation: zhHans },
    'zh-Hant': { translation: zhHant },
  },
});

settingsStore.subscribe(({ language }) => {
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
  }
});
