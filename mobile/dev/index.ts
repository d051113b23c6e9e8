import { Platform } from 'react-native';

import { registerApp } from '../src/registerApp';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createBrowserServices } from './browser/createBrowserServices';
import { FakeBilling } from './FakeBilling';
import { getDevApiUrl } from './getDevApiUrl';

const isBrowser = Platform.OS === 'web';
const services = {
  ...createDeviceServices(getDevApiUrl()),
  ...(isBrowser && createBrowserServices()),
};

registerApp({
  ...services,
  billing: new FakeBilling(services.requestConfirmation, isBrowser ? sessionStorage : undefined),
});
