import { Platform } from 'react-native';

import { registerApp } from '../src/registerApp';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createBrowserServices } from './browser/createBrowserServices';
import { getDevApiUrl } from './getDevApiUrl';

registerApp({
  ...createDeviceServices(getDevApiUrl()),
  ...(Platform.OS === 'web' && createBrowserServices()),
});
