import { buildAlert } from '../../test/buildAlert';
import { buildQuote } from '../../test/buildQuote';
import { TestApp } from '../../test/TestApp';
import { alertStore } from '../stores/alertStore';
import { loadStores } from '../stores/persistedStores';
import { flushWrites } from '../stores/persistence/writeQueue';
import { settingsStore } from '../stores/settingsStore';
import { defineAlertTask } from './defineAlertTask';

describe('defineAlertTask', () => {
  it('uses the saved alerts and language in a new process without a React tree', async () => {
    const { services, server } = await TestApp.create({ language: 'ja' });
    services.notifier.permission = 'granted';
    services.backgroundRefresh.isEnabled = true;
    server.setQuotes([buildQuote({ price: 2.1 })]);
    alertStore.put(buildAlert({ type: 'priceAbove', threshold: 2 }));
    await flushWrites();
    alertStore.reset();
    settingsStore.reset();

    defineAlertTask(services, loadStores());
    await services.backgroundRefresh.triggerTask();

    expect(services.notifier.notifications).toMatchObject([{ title: 'VRDQ · $2.00以上' }]);
  });
});
