import { getLocales } from 'expo-localization';
import { useStore } from 'zustand';

import { resolveLanguage, type Language } from '../domain/language';
import { settingsSchema, type Settings } from '../domain/settings';
import { createValueStore } from './persistence/createValueStore';

function createDefaultSettings(): Settings {
  const language = resolveLanguage(getLocales().map((locale) => locale.languageTag));
  return settingsSchema.parse({ language });
}

export const settingsStore = createValueStore(
  { name: 'settings', version: 1, schema: settingsSchema },
  createDefaultSettings,
);

export function useSettings<Selection>(selector: (settings: Settings) => Selection): Selection {
  return useStore(settingsStore, selector);
}

export function useLanguage(): Language {
  return useSettings((settings) => settings.language);
}
