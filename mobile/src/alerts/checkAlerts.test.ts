import { buildAlert } from '../../test/buildAlert';
import { buildQuote } from '../../test/buildQuote';
import { buildSymbols } from '../../test/buildWatchlist';
import { TestApp } from '../../test/TestApp';
import { alertStore, listAlerts, updateAlert } from '../stores/alertStore';
import { checkAlerts } from './checkAlerts';

const SURGE_FIELDS = { volume: 4_000_000, avgVolume20: 1_000_000 };
const QUIET_HOURS = { quietStart: '20:00', quietEnd: '22:00' };

async function createApp({
  alerts = [buildAlert()],
  quotes = [buildQuote(SURGE_FIELDS)],
  settings = {},
} = {}) {
  const app = await TestApp.create(settings);
  app.services.notifier.permission = 'granted';
  app.server.setQuotes(quotes);
  alertStore.put(...alerts);
  return app;
}

function listNotifiedSymbols(app) {
  return app.services.notifier.notifications.map((notification) => notification.symbol);
}

describe('checkAlerts', () => {
  it('writes the notification in the current language, at full price precision', async () => {
    const alerts = [buildAlert({ type: 'priceAbove', threshold: 0.0004 })];
    const app = await createApp({
      alerts,
      quotes: [buildQuote({ price: 0.0351 })],
      settings: { language: 'ja' },
    });

    await checkAlerts(app.services);

    expect(app.services.notifier.notifications).toEqual([
      {
        symbol: 'VRDQ.US',
        title: 'VRDQ · $0.0004以上',
        body: '$0.0351 (+5.00%) · 出来高 100万 · 20:00時点',
      },
    ]);
  });

  it('notifies once when two checks overlap', async () => {
    const app = await createApp();

    await Promise.all([checkAlerts(app.services), checkAlerts(app.services)]);

    expect(listNotifiedSymbols(app)).toEqual(['VRDQ.US']);
  });

  it("notifies once for a session that spans the device's midnight", async () => {
    const app = await createApp({ quotes: [buildQuote({ ...SURGE_FIELDS, isMarketOpen: true })] });

    for (const time of ['2026-07-10T23:50:00Z', '2026-07-11T00:10:00Z']) {
      jest.setSystemTime(new Date(time));
      await checkAlerts(app.services);
    }

    expect(listNotifiedSymbols(app)).toEqual(['VRDQ.US']);
  });

  it('notifies only for Paris at 08:00 UTC, while New York is closed', async () => {
    const quotes = [
      buildQuote({ ...SURGE_FIELDS, symbol: 'ALQ.PA', isMarketOpen: true }),
      buildQuote({ ...SURGE_FIELDS, symbol: 'NMBQ.US', quotedAt: '2026-07-14T20:00:00.000Z' }),
    ];
    const app = await createApp({
      quotes,
      alerts: quotes.map(({ symbol }) => buildAlert({ symbol })),
    });
    jest.setSystemTime(new Date('2026-07-15T08:00:00Z'));

    await checkAlerts(app.services);

    expect(listNotifiedSymbols(app)).toEqual(['ALQ.PA']);
  });

  it('keeps an edit that is made during the request', async () => {
    const alert = buildAlert({ type: 'priceAbove', threshold: 3 });
    const app = await createApp({ alerts: [alert] });

    const check = checkAlerts(app.services);
    updateAlert(alert.id, { threshold: 4 });
    await check;

    expect(listAlerts()).toMatchObject([
      { threshold: 4, lastCheckedAt: '2026-07-10T21:00:00.000Z' },
    ]);
  });

  it('does not restore an alert that is deleted during the request', async () => {
    const alert = buildAlert();
    const app = await createApp({ alerts: [alert] });

    const check = checkAlerts(app.services);
    alertStore.remove(alert.id);
    await check;

    expect(listAlerts()).toEqual([]);
  });

  it('rescales a threshold of 0.05 to 5 across a 1-for-100 split, without firing at 1.80', async () => {
    const splits = [{ date: '2026-07-10', newShares: 1, oldShares: 100 }];
    const alerts = [buildAlert({ type: 'priceAbove', threshold: 0.05 })];
    const app = await createApp({ alerts, quotes: [buildQuote({ price: 1.8, splits })] });

    await checkAlerts(app.services);

    expect(listAlerts()).toMatchObject([{ threshold: 5, lastFiredAt: null }]);
  });

  it('sends no notification during quiet hours', async () => {
    const app = await createApp({ settings: QUIET_HOURS });

    await checkAlerts(app.services);

    expect(listNotifiedSymbols(app)).toEqual([]);
  });

  it('leaves lastFiredAt unset during quiet hours', async () => {
    const app = await createApp({ settings: QUIET_HOURS });

    await checkAlerts(app.services);

    expect(listAlerts()).toMatchObject([{ lastFiredAt: null }]);
  });

  it('notifies when quiet hours end', async () => {
    const app = await createApp({ settings: QUIET_HOURS });
    await checkAlerts(app.services);
    jest.setSystemTime(new Date('2026-07-10T22:00:00Z'));

    await checkAlerts(app.services);

    expect(listNotifiedSymbols(app)).toEqual(['VRDQ.US']);
  });

  it('notifies on the next check after the system refuses a notification', async () => {
    const app = await createApp();
    jest
      .spyOn(app.services.notifier, 'schedule')
      .mockRejectedValueOnce(new Error('Injected error'));
    await Promise.allSettled([checkAlerts(app.services)]);

    await checkAlerts(app.services);

    expect(listNotifiedSymbols(app)).toEqual(['VRDQ.US']);
  });

  it('follows a renamed symbol', async () => {
    const app = await createApp();
    app.server.setResponse('/quotes', {
      items: [buildQuote({ ...SURGE_FIELDS, symbol: 'NEWQ.US' })],
      unknownSymbols: [],
      renamedSymbols: [{ oldSymbol: 'VRDQ.US', newSymbol: 'NEWQ.US' }],
    });

    await checkAlerts(app.services);

    expect(listNotifiedSymbols(app)).toEqual(['NEWQ.US']);
  });

  it('requests 250 symbols in batches of at most 100', async () => {
    const alerts = buildSymbols(250).map((symbol) => buildAlert({ symbol }));
    const app = await createApp({ alerts });

    await checkAlerts(app.services);

    const batchSizes = app.server
      .getRequests('/quotes')
      .map(({ symbols }) => symbols.split(',').length);
    expect(batchSizes).toEqual([100, 100, 50]);
  });
});
