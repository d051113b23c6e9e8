import type { ComponentType, Ref } from 'react';
import type { WebView, WebViewProps } from 'react-native-webview';

export type WebViewHandle = Pick<WebView, 'postMessage' | 'goBack'>;

export type WebViewComponentProps = WebViewProps & { ref?: Ref<WebViewHandle> };

export type WebViewComponent = ComponentType<WebViewComponentProps>;
