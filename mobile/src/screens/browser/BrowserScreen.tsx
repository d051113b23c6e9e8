import CloudOff from 'lucide-react-native/icons/cloud-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useIsOnline } from '../../api/useIsOnline';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { getSiteName, isWebUrl } from '../../domain/webUrl';
import type { RootScreenProps } from '../../navigation/routes';
import { useHardwareBack } from '../../navigation/useHardwareBack';
import type { WebViewHandle } from '../../services/webView';
import { showToast } from '../../stores/toastStore';
import { WebPage } from './WebPage';

interface PageState {
  url: string;
  title: string;
  canGoBack: boolean;
}

export function BrowserScreen({ route }: RootScreenProps<'Browser'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const webViewRef = useRef<WebViewHandle>(null);
  const [page, setPage] = useState<PageState>({ ...route.params, canGoBack: false });
  const [hasFailed, setHasFailed] = useState(false);
  const hasPreviousPage = page.canGoBack && !hasFailed;
  const openPreviousPage = useCallback(() => webViewRef.current?.goBack(), []);
  useHardwareBack(hasPreviousPage, openPreviousPage);

  function updatePage({ url, title, canGoBack }: PageState): void {
    // A WebView reports `about:blank` and an empty title while a page is loading.
    if (isWebUrl(url)) {
      setPage({ url, title: title || page.title, canGoBack });
    }
  }

  function openInSystemBrowser(): void {
    Linking.openURL(page.url).catch(() =>
      showToast({ message: t('news.browser.noSystemBrowser') }),
    );
  }

  if (!isWebUrl(page.url)) {
    return (
      <Screen title={page.title}>
        <EmptyState
          icon={CloudOff}
          title={t('news.browser.failureTitle')}
          hint={t('news.browser.invalidLinkHint')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={getSiteName(page.url)}
      subtitle={page.title}
      actions={
        <>
          {hasPreviousPage && (
            <IconButton
              icon={Undo2}
              label={t('news.browser.previousPage')}
              onPress={openPreviousPage}
            />
          )}
          <IconButton
            icon={ExternalLink}
            label={t('news.browser.openInSystemBrowser')}
            onPress={openInSystemBrowser}
          />
        </>
      }
    >
      {hasFailed ? (
        <EmptyState
          icon={isOnline ? CloudOff : WifiOff}
          title={t(isOnline ? 'news.browser.failureTitle' : 'common.failures.offline.title')}
          hint={t(isOnline ? 'news.browser.failureHint' : 'news.browser.offlineHint')}
          action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
        />
      ) : (
        <WebPage
          ref={webViewRef}
          initialUrl={page.url}
          onNavigate={updatePage}
          onFailure={() => setHasFailed(true)}
        />
      )}
    </Screen>
  );
}
