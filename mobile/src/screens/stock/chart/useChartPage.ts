import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';

import {
  chartEventSchema,
  type ChartCommand,
  type ChartContent,
  type DrawingEdit,
  type EditorState,
} from '../../../../chart/messages';
import { parseJson } from '../../../domain/parseJson';
import type { WebViewHandle } from '../../../services/webView';

const LOAD_TIMEOUT_MS = 10_000;

type ImageListener = (dataUri: string) => void;

interface ChartPageOptions {
  /** Undefined while there are no candles to show. */
  content: ChartContent | undefined;
  editorState: EditorState;
  onEdit: (edit: DrawingEdit) => void;
}

export interface ChartPage {
  webViewRef: RefObject<WebViewHandle | null>;
  /** True when the page shows the current content. */
  isRendered: boolean;
  hasFailed: boolean;
  /** True while the user pans, zooms or draws, when the screen must not scroll. */
  hasActiveGesture: boolean;
  handleMessage: (message: string) => void;
  handleFailure: () => void;
  retryLoad: () => void;
  captureImage: (listener: ImageListener) => void;
}

/** Exchanges messages with the page in `ChartWebView`, and tracks whether it works. */
export function useChartPage({ content, editorState, onEdit }: ChartPageOptions): ChartPage {
  const webViewRef = useRef<WebViewHandle>(null);
  const imageListener = useRef<ImageListener>(null);
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const [isGestureActive, setIsGestureActive] = useState(false);
  const isReady = status === 'ready';

  const sendCommand = useCallback((command: ChartCommand) => {
    webViewRef.current?.postMessage(JSON.stringify(command));
  }, []);

  useEffect(() => {
    if (status !== 'loading') {
      return undefined;
    }
    const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  useEffect(() => {
    if (isReady && content) {
      sendCommand({ type: 'setContent', content });
    }
  }, [isReady, content, sendCommand]);

  useEffect(() => {
    if (isReady) {
      sendCommand({ type: 'setEditorState', state: editorState });
    }
  }, [isReady, editorState, sendCommand]);

  function handleMessage(message: string): void {
    const event = parseJson(message, chartEventSchema);
    switch (event?.type) {
      case 'ready':
      case 'failed':
        setStatus(event.type);
        break;
      case 'gestureChanged':
        setIsGestureActive(event.isActive);
        break;
      case 'drawingsEdited':
        onEdit(event.edit);
        break;
      case 'imageCaptured':
        imageListener.current?.(event.dataUri);
        imageListener.current = null;
        break;
    }
  }

  return {
    webViewRef,
    isRendered: isReady && content !== undefined,
    hasFailed: status === 'failed',
    hasActiveGesture: isReady && isGestureActive,
    handleMessage,
    handleFailure: () => setStatus('failed'),
    retryLoad: () => {
      setIsGestureActive(false);
      setStatus('loading');
    },
    captureImage: (listener) => {
      imageListener.current = listener;
      sendCommand({ type: 'captureImage' });
    },
  };
}
