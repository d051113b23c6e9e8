import { parseJson } from '../src/domain/parseJson';
import { chartCommandSchema, type ChartCommand, type ChartEvent } from './messages';

declare const ReactNativeWebView: { postMessage: (message: string) => void };

export function sendEvent(event: ChartEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

/** Ignores any message that is not a valid command. */
export function subscribeToCommands(listener: (command: ChartCommand) => void): void {
  // react-native-webview dispatches on `window` on iOS, and on `document` without bubbling on
  // Android. The capture phase on `window` sees both.
  window.addEventListener(
    'message',
    ({ data }) => {
      const command = parseJson(String(data), chartCommandSchema);
      if (command) {
        listener(command);
      }
    },
    { capture: true },
  );
}
