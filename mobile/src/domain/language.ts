export const LANGUAGES = ['en', 'zh-Hans', 'zh-Hant', 'ja'] as const;

export type Language = (typeof LANGUAGES)[number];

const TRADITIONAL_CHINESE_SUBTAGS = ['Hant', 'TW', 'HK', 'MO'];

function matchLanguage(localeTag: string): Language | undefined {
  const [languageCode, ...subtags] = localeTag.split('-');
  if (languageCode !== 'zh') {
    return LANGUAGES.find((language) => language === languageCode);
  }
  // An explicit script outranks the region: zh-Hans-HK is Simplified.
  const isTraditional =
    !subtags.includes('Hans') && subtags.some((tag) => TRADITIONAL_CHINESE_SUBTAGS.includes(tag));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the first supported language among the device's BCP 47 tags, or English. */
export function resolveLanguage(localeTags: string[]): Language {
  return localeTags.map(matchLanguage).find(Boolean) ?? 'en';
}
