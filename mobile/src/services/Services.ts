import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { RefreshControlProps } from 'react-native';

import type { ApiClient } from '../api/client';
import type { ThemeSetting } from '../domain/settings';
import type { BackgroundRefresh } from './backgroundRefresh';
import type { Billing } from './billing';
import type { Confirmation } from './confirmation';
import type { ResizedImage } from './imageResizer';
import type { ImageStore } from './imageStore';
import type { Notifier } from './notifier';
import type { PhotoPickResult } from './photoPicker';
import type { WebViewComponent } from './webView';

/** What the app needs from outside. Each entry point creates these and passes them to `App`. */
export interface Services {
  api: ApiClient;
  notifier: Notifier;
  backgroundRefresh: BackgroundRefresh;
  billing: Billing;
  pickPhoto: () => Promise<PhotoPickResult>;
  resizeImage: (sourceUri: string) => Promise<ResizedImage>;
  imageStore: ImageStore;
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribeToNetwork: (listener: (isOnline: boolean) => void) => () => void;
  /** Resolves to true when the user confirms. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  /** Makes system dialogs, the keyboard and the root view follow the app's theme. */
  setSystemAppearance: (theme: ThemeSetting, backgroundColor: string) => void;
  sheetScreenOptions: NativeStackNavigationOptions;
  RefreshControl: ComponentType<RefreshControlProps>;
  WebView: WebViewComponent;
}
