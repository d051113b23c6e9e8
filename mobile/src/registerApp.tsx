import './theme/global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { defineAlertTask } from './alerts/defineAlertTask';
import { App } from './App';
import type { Services } from './services/Services';
import { loadStores } from './stores/persistedStores';

/** An entry point calls this at module scope. */
export function registerApp(services: Services): void {
  const initialStoreLoad = loadStores();
  defineAlertTask(services, initialStoreLoad);
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} initialStoreLoad={initialStoreLoad} />);
}
