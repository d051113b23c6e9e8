import { createFilter } from '../src/domain/screenerFilter';
import { savePreset } from '../src/stores/presetStore';
import { buildExchange } from './buildExchange';
import { buildQuote } from './buildQuote';
import { openTab } from './interactions';
import { TestApp } from './TestApp';

export function setScreenerMatches(app: TestApp, symbols: string[]) {
  const items = symbols.map((symbol) => buildQuote({ symbol }));
  app.server.setResponse('/screener', { items, totalCount: items.length });
  app.server.setResponse('/screener/symbols', { symbols });
}

/** Opens the Screener tab of an app that has the given presets. */
export async function launchScreener(filterByPresetName = {}) {
  const app = await TestApp.create();
  for (const [name, fields] of Object.entries(filterByPresetName)) {
    savePreset(name, createFilter(fields));
  }
  setScreenerMatches(app, ['VRDQ.US']);
  app.server.setResponse('/exchanges', { items: [buildExchange()] });
  app.server.setResponse('/sectors', {
    items: [
      { name: 'Energy', industries: ['Uranium'] },
      { name: 'Healthcare', industries: ['Biotechnology', 'Medical Devices'] },
    ],
  });
  await app.launch();
  await openTab('Screener');
  return app;
}
