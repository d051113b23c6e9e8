import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChartPlaceholder } from './ChartPlaceholder';
import { ChartWebView } from './ChartWebView';
import type { Chart } from './useChart';
import { useChartDescription } from './useChartDescription';

/** The WebView stays mounted under the placeholder, so that a new range needs no page load. */
export function InteractiveChart({ candles, drawings, page }: Chart): ReactNode {
  const description = useChartDescription(candles.data);

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={description}
        aria-hidden={!page.isRendered}
        className="flex-1"
      >
        <ChartWebView {...page} isDrawing={drawings.editorState.isEditing} />
      </View>
      {!page.isRendered && <ChartPlaceholder candles={candles} />}
    </>
  );
}
