import { i18n } from '../../src/i18n/i18n';
import type { Services } from '../../src/services/Services';
import { FakeBackgroundRefresh } from '../FakeBackgroundRefresh';
import { BrowserNotifier } from './BrowserNotifier';
import { BrowserRefreshControl } from './BrowserRefreshControl';
import { BrowserWebView } from './BrowserWebView';
import { createBrowserImageStore } from './createBrowserImageStore';

/** react-native-web ignores `thumbColor` while a switch is on. */
const SWITCH_THUMB_STYLE =
  '<style>div:has(+ input[role=switch]) { background: white !important }</style>';

function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  const abortController = new AbortController();
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => listener(navigator.onLine), {
      signal: abortController.signal,
    });
  }
  return () => abortController.abort();
}

/** Replaces the services that do nothing in the browser preview. */
export function createBrowserServices(): Partial<Services> {
  document.head.insertAdjacentHTML('beforeend', SWITCH_THUMB_STYLE);
  // The browser chooses between Chinese and Japanese glyph forms by this attribute.
  i18n.on('languageChanged', (language) => {
    document.documentElement.lang = language;
  });

  return {
    notifier: new BrowserNotifier(),
    backgroundRefresh: new FakeBackgroundRefresh(),
    imageStore: createBrowserImageStore(),
    subscribeToNetwork,
    requestConfirmation: ({ title, message }) =>
      Promise.resolve(window.confirm(`${title}\n\n${message}`)),
    setSystemAppearance: (theme, backgroundColor) => {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
      document.body.style.backgroundColor = backgroundColor;
    },
    sheetScreenOptions: {
      presentation: 'transparentModal',
      contentStyle: { justifyContent: 'flex-end', backgroundColor: 'rgba(0, 0, 0, 0.6)' },
    },
    RefreshControl: BrowserRefreshControl,
    WebView: BrowserWebView,
  };
}
