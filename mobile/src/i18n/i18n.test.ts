import { i18n } from './i18n';

function listEntries(catalogue, keyPrefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : listEntries(value, `${keyPrefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  const entries = listEntries(i18n.getResourceBundle(language, 'translation'))
    .filter(([key]) => !key.endsWith('_one'))
    .map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]);
  return Object.fromEntries(entries);
}

describe('translations', () => {
  it.each(['zh-Hans', 'zh-Hant', 'ja'])(
    '%s has the keys and placeholders of English',
    (language) => {
      expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
    },
  );

  it.each([
    ['en', 1, '1 stock'],
    ['en', 2, '2 stocks'],
    ['zh-Hans', 1, '1 只股票'],
    ['zh-Hant', 1, '1 檔股票'],
    ['ja', 1, '1銘柄'],
  ])('selects the %s plural form for a count of %d', (lng, count, expectedText) => {
    expect(i18n.t('screener.results.count', { lng, count, formattedCount: count })).toBe(
      expectedText,
    );
  });
});
