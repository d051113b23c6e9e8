import { act, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { FakeBackgroundRefresh } from '../dev/FakeBackgroundRefresh';
import { FakeBilling } from '../dev/FakeBilling';
import { FakeNotifier } from '../dev/FakeNotifier';
import { defineAlertTask } from '../src/alerts/defineAlertTask';
import { createApiClient } from '../src/api/client';
import { App } from '../src/App';
import type { Settings } from '../src/domain/settings';
import type { Services } from '../src/services/Services';
import { loadStores } from '../src/stores/persistedStores';
import { flushWrites } from '../src/stores/persistence/writeQueue';
import { settingsStore } from '../src/stores/settingsStore';
import { createFakeWebView } from './createFakeWebView';
import { FakeImageStore } from './FakeImageStore';
import { FakeNetwork } from './FakeNetwork';
import { FakeServer } from './FakeServer';
import { advanceTime } from './interactions';

/** A Friday, one hour after the US close. Tests run in UTC. */
const TEST_TIME = new Date('2026-07-10T21:00:00Z');

/** The whole app with fake services, on fake timers. */
export class TestApp {
  readonly server = new FakeServer();
  readonly network = new FakeNetwork();
  readonly webView = createFakeWebView();
  readonly services = {
    api: createApiClient({ baseURL: 'https://api.test', adapter: this.server.adapter }),
    notifier: new FakeNotifier(),
    backgroundRefresh: new FakeBackgroundRefresh(),
    billing: new FakeBilling((confirmation) => this.services.requestConfirmation(confirmation)),
    pickPhoto: jest.fn(async () => ({ status: 'picked', uri: 'file:///photos/chart.png' })),
    resizeImage: jest.fn(async () => ({ uri: 'file:///cache/a.jpg', width: 1600, height: 800 })),
    imageStore: new FakeImageStore(),
    subscribeToNetwork: this.network.subscribe,
    requestConfirmation: jest.fn(async () => true),
    setSystemAppearance: jest.fn(),
    sheetScreenOptions: { presentation: 'formSheet' },
    RefreshControl,
    WebView: this.webView.Component,
  } satisfies Services;

  /** Returns an app that has completed onboarding. Seed its stores and server, then `launch` it. */
  static async create(settings: Partial<Settings> = {}) {
    jest.useFakeTimers({ now: TEST_TIME });
    await loadStores();
    settingsStore.update({ language: 'en', riskAccepted: true, ...settings });
    return new TestApp();
  }

  /** Renders the app from what storage holds. */
  async launch() {
    await flushWrites();
    const storeLoad = loadStores();
    defineAlertTask(this.services, storeLoad);
    render(<App services={this.services} initialStoreLoad={storeLoad} />);
    await advanceTime(0);
    await advanceTime(0);
  }

  async restart() {
    await act(async () => screen.unmount());
    await this.launch();
  }
}
