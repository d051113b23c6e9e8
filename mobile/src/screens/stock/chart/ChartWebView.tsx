import type { ReactNode } from 'react';

import { CHART_PAGE_HTML } from '../../../../chart/page.generated';
import { useServices } from '../../../services/ServicesContext';
import { useTheme } from '../../../theme/ThemeProvider';
import type { ChartPage } from './useChartPage';

const SOURCE = { html: CHART_PAGE_HTML };
const PAGE_URL = 'about:blank';

/** A URL outside this list would open in the system browser, without being offered for refusal. */
const ALL_ORIGINS = ['*'];

interface ChartWebViewProps extends ChartPage {
  /** Keeps a scroll view on Android from taking a vertical drag before the page can claim it. */
  isDrawing: boolean;
}

export function ChartWebView({
  webViewRef,
  handleMessage,
  handleFailure,
  isDrawing,
}: ChartWebViewProps): ReactNode {
  const { WebView } = useServices();
  const { colors } = useTheme();

  return (
    <WebView
      ref={webViewRef}
      source={SOURCE}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      setSupportMultipleWindows={false}
      domStorageEnabled={false}
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      nestedScrollEnabled={isDrawing}
      onMessage={({ nativeEvent }) => handleMessage(nativeEvent.data)}
      onError={handleFailure}
      onContentProcessDidTerminate={handleFailure}
      onRenderProcessGone={handleFailure}
      style={{ backgroundColor: colors.background }}
    />
  );
}
