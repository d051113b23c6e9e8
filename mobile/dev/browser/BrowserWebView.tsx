import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';
import type {
  WebViewMessageEvent,
  WebViewProgressEvent,
} from 'react-native-webview/lib/WebViewTypes';

import type { WebViewComponentProps } from '../../src/services/webView';

/** Gives an inline page the bridge object that react-native-webview injects on a phone. */
const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "*") }</script>';

/** An iframe with the message bridge and the progress event of react-native-webview. */
export function BrowserWebView({
  ref,
  source,
  onMessage,
  onLoadProgress,
}: WebViewComponentProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, '*'),
    goBack: () => history.back(),
  }));

  useEffect(() => {
    function forwardMessage({ source: sender, data }: MessageEvent<string>): void {
      if (sender === frameRef.current?.contentWindow) {
        onMessage?.({ nativeEvent: { data } } as WebViewMessageEvent);
      }
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title="WebView"
      sandbox="allow-scripts"
      src={source && 'uri' in source ? source.uri : undefined}
      srcDoc={
        source && 'html' in source
          ? source.html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)
          : undefined
      }
      style={{ flex: 1, minHeight: 0, width: '100%', border: 0 }}
      onLoad={() => onLoadProgress?.({ nativeEvent: { progress: 1 } } as WebViewProgressEvent)}
    />
  );
}
