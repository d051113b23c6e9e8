import { pressButton, pressControl } from '../../../../test/interactions';
import {
  createStockApp,
  emitChartEvent,
  getLastChartCommand,
  launchChart,
} from '../../../../test/launchStockDetail';

let app;

function getLayout() {
  return getLastChartCommand(app, 'setContent').content.layout;
}

async function selectLayout(name) {
  await pressButton('Layout');
  await pressControl('radio', name);
}

beforeEach(async () => {
  app = await createStockApp();
  await launchChart(app);
});

describe('chart layout', () => {
  it.each([
    [/^Price only/, []],
    [/^Momentum/, ['volume', 'rsi', 'macd']],
  ])('shows the indicators of the preset %s', async (name, expectedIndicators) => {
    await selectLayout(name);

    expect(getLayout().indicators).toEqual(expectedIndicators);
  });

  it.each([
    ['Bollinger Bands', ['bollinger', 'volume']],
    ['Volume', []],
  ])('toggles %s', async (name, expectedIndicators) => {
    await pressButton('Indicators');

    await pressControl('checkbox', name);

    expect(getLayout().indicators).toEqual(expectedIndicators);
  });

  it("offers the user's saved layout after a restart", async () => {
    await pressButton('Layout');
    await pressControl('radio', 'Area');
    await pressButton('Save this chart as My layout');
    await pressControl('radio', 'Line');
    await pressControl('radio', /^Momentum/);
    await app.restart();
    await pressButton(/VRDQ/);
    await emitChartEvent({ type: 'ready' });

    await selectLayout(/^My layout/);

    expect(getLayout()).toEqual({ chartType: 'area', indicators: ['volume'] });
  });
});
