import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WebViewNavigation } from 'react-native-webview';

import { isWebUrl } from '../../domain/webUrl';
import { useServices } from '../../services/ServicesContext';
import type { WebViewHandle } from '../../services/webView';

/** The WebView hands a URL outside this list to another app, so `isAllowedRequest` filters instead. */
const ALL_ORIGINS = ['*'];

interface WebPageProps {
  ref: Ref<WebViewHandle>;
  initialUrl: string;
  onNavigate: (page: WebViewNavigation) => void;
  onFailure: () => void;
}

/** An inline frame, such as a consent dialog, starts at `about:blank` or `about:srcdoc`. */
function isAllowedRequest({ url, isTopFrame }: { url: string; isTopFrame: boolean }): boolean {
  return isWebUrl(url) || (!isTopFrame && url.startsWith('about:'));
}

/** A private WebView that loads only http and https URLs, with a progress bar. */
export function WebPage({ ref, initialUrl, onNavigate, onFailure }: WebPageProps): ReactNode {
  const { t } = useTranslation();
  const { WebView } = useServices();
  const [source, setSource] = useState({ uri: initialUrl });
  const [progressPct, setProgressPct] = useState(0);

  function openInSameWindow(url: string): void {
    if (isWebUrl(url)) {
      setSource({ uri: url });
    }
  }

  return (
    <View className="flex-1 border-t border-border">
      <WebView
        ref={ref}
        source={source}
        incognito
        thirdPartyCookiesEnabled={false}
        allowsInlineMediaPlayback
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isAllowedRequest}
        onOpenWindow={({ nativeEvent }) => openInSameWindow(nativeEvent.targetUrl)}
        onNavigationStateChange={onNavigate}
        onLoadProgress={({ nativeEvent }) => setProgressPct(Math.round(nativeEvent.progress * 100))}
        onError={onFailure}
        onRenderProcessGone={onFailure}
        onContentProcessDidTerminate={onFailure}
      />
      {progressPct < 100 && (
        <View
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={progressPct}
          className="absolute inset-x-0 top-0 bg-highlightSurface"
        >
          <View className="h-[3px] bg-highlight" style={{ width: `${progressPct}%` }} />
        </View>
      )}
    </View>
  );
}
