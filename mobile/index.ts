import { parseApiUrl } from './src/api/apiUrl';
import { registerApp } from './src/registerApp';
import { createDeviceServices } from './src/services/createDeviceServices';

registerApp(createDeviceServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL)));
