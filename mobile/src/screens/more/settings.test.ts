import { screen } from '@testing-library/react-native';

import { buildMoverPage } from '../../../test/buildMoverPage';
import { buildQuote } from '../../../test/buildQuote';
import { openTab, pressButton, pressControl, typeText } from '../../../test/interactions';
import { TestApp } from '../../../test/TestApp';

async function launchMore(settings = {}) {
  const app = await TestApp.create(settings);
  app.server.setResponse('/movers', buildMoverPage([buildQuote({ changePct: 5 })]));
  await app.launch();
  await openTab('More');
  return app;
}

async function selectSetting(rowName, optionName) {
  await pressButton(rowName);
  await pressControl('radio', optionName);
  await pressButton(/^(Done|完了)$/);
}

async function savePriceCap(text) {
  await pressButton(/^Price cap/);
  await typeText('Price cap (USD)', text);
  await pressButton('Save');
}

describe('Acceptance check 10: Language switch', () => {
  beforeEach(async () => {
    await launchMore();
    await selectSetting(/^Language/, '日本語');
  });

  it('shows all tab labels in Japanese', () => {
    const expectedLabels = ['ランキング', 'スクリーナー', 'ウォッチリスト', 'AI分析', 'その他'];
    const tabs = screen.getAllByTestId(/Tab$/);

    expectedLabels.forEach((label, index) => expect(tabs[index]).toHaveTextContent(label));
  });

  it('shows the risk notice in Japanese', async () => {
    await pressButton('リスクの説明');

    expect(screen.getByText('投資額をすべて失うことがあります')).toBeVisible();
  });
});

describe('Settings', () => {
  it('applies no theme but the saved one after a restart', async () => {
    const app = await launchMore();
    await selectSetting(/^Theme/, 'Dark');
    app.services.setSystemAppearance.mockClear();

    await app.restart();

    expect(app.services.setSystemAppearance.mock.calls).toEqual([['dark', '#080a0f']]);
  });

  it('draws a rise in the selected colour', async () => {
    await launchMore({ theme: 'dark' });

    await selectSetting(/^Rising prices/, /^Red/);
    await openTab('Movers');

    expect(screen.getByText('+5.00%')).toHaveStyle({ color: '#f5637f' });
  });

  it('applies the price cap to Movers', async () => {
    const app = await launchMore();

    await savePriceCap('0,50');
    await openTab('Movers');

    expect(app.server.getRequests('/movers').at(-1).maxPrice).toBe(0.5);
  });

  it('refuses a price cap of 0', async () => {
    await launchMore();

    await savePriceCap('0');

    expect(screen.getByText('Enter a number above 0')).toBeVisible();
  });

  it('keeps an edited price cap when the style changes', async () => {
    await launchMore({ defaultMaxPrice: 2 });

    await selectSetting(/^Trading style/, /^Long-term/);

    expect(screen.getByRole('button', { name: /^Price cap/ })).toHaveTextContent(/\$2\.00/);
  });

  it.each([
    ['Glossary', 'Reverse split'],
    ['Privacy', 'Sent to our server'],
  ])('opens the %s page', async (rowName, expectedHeading) => {
    await launchMore();

    await pressButton(rowName);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
  });
});
