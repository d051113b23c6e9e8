import type { Services } from '../services/Services';
import { checkAlerts } from './checkAlerts';

/** The task may start the process without a React tree, so it waits for the stores itself. */
export function defineAlertTask(services: Services, storeLoad: Promise<void>): void {
  services.backgroundRefresh.defineTask(async () => {
    await storeLoad;
    await checkAlerts(services);
  });
}
