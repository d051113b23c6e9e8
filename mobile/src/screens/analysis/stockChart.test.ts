import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/interactions';
import { getSentForms } from '../../../test/launchAnalysis';
import { createStockApp, emitChartEvent, launchChart } from '../../../test/launchStockDetail';
import { usageStore } from '../../stores/usageStore';

const CHART_DATA_URI = 'data:image/png;base64,cGl4ZWxz';

async function analyseStockChart({ usedCount = 0 } = {}) {
  const app = await createStockApp();
  usageStore.update({ used: usedCount });
  await launchChart(app);
  await pressButton('Analyse this chart');
  await emitChartEvent({ type: 'imageCaptured', dataUri: CHART_DATA_URI });
  return app;
}

describe('Analyse this chart', () => {
  it("sends the chart's image with its symbol", async () => {
    const app = await analyseStockChart();

    expect(app.services.resizeImage).toHaveBeenCalledWith(CHART_DATA_URI);
    expect(getSentForms(app)).toMatchObject([{ ticker: 'VRDQ.US' }]);
  });

  it('opens the analysis under its ticker', async () => {
    await analyseStockChart();

    expect(screen.getByRole('heading', { name: 'VRDQ analysis' })).toBeOnTheScreen();
  });

  it('opens the Paywall when the free quota is exhausted', async () => {
    await analyseStockChart({ usedCount: 3 });

    expect(screen.getByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
  });
});
