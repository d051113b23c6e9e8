import { RefreshControl } from 'react-native';
import { WebView } from 'react-native-webview';

import { createApiClient } from '../api/client';
import { expoBackgroundRefresh } from './backgroundRefresh';
import { unavailableBilling } from './billing';
import { requestConfirmation } from './confirmation';
import { resizeImage } from './imageResizer';
import { documentImageStore } from './imageStore';
import { subscribeToNetwork } from './network';
import { createExpoNotifier } from './notifier';
import { pickPhoto } from './photoPicker';
import type { Services } from './Services';
import { setSystemAppearance } from './systemAppearance';
import type { WebViewComponent } from './webView';

export function createDeviceServices(apiUrl: string): Services {
  return {
    api: createApiClient({ baseURL: apiUrl }),
    notifier: createExpoNotifier(),
    backgroundRefresh: expoBackgroundRefresh,
    billing: unavailableBilling,
    pickPhoto,
    resizeImage,
    imageStore: documentImageStore,
    subscribeToNetwork,
    requestConfirmation,
    setSystemAppearance,
    sheetScreenOptions: {
      presentation: 'formSheet',
      sheetAllowedDetents: 'fitToContents',
      sheetCornerRadius: 24,
    },
    RefreshControl,
    WebView: WebView as WebViewComponent,
  };
}
