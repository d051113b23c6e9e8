import { resolveLanguage } from './language';

describe('resolveLanguage', () => {
  it.each([
    ['zh-TW', 'zh-Hant'],
    ['zh-HK', 'zh-Hant'],
    ['zh-Hans-HK', 'zh-Hans'],
    ['zh-CN', 'zh-Hans'],
    ['ja-JP', 'ja'],
  ])('resolves the device locale %s to %s', (localeTag, expectedLanguage) => {
    expect(resolveLanguage([localeTag])).toBe(expectedLanguage);
  });

  it('skips unsupported locales in the preference order', () => {
    expect(resolveLanguage(['ko-KR', 'ja-JP', 'en-US'])).toBe('ja');
  });

  it('defaults to English', () => {
    expect(resolveLanguage(['de-DE'])).toBe('en');
  });
});
