import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** The component renders a view with test id `webView`, on which a test fires WebView events. */
export function createFakeWebView() {
  const handle = { postMessage: jest.fn(), goBack: jest.fn() };

  function FakeWebView({ ref, ...webViewProps }) {
    useImperativeHandle(ref, () => handle);
    return <View testID="webView" {...webViewProps} />;
  }

  return { ...handle, Component: FakeWebView };
}
