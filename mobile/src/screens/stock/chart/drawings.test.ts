import { buildDrawing } from '../../../../test/buildDrawing';
import { buildQuote } from '../../../../test/buildQuote';
import { pressButton, pressControl } from '../../../../test/interactions';
import {
  createStockApp,
  emitChartEvent,
  getLastChartCommand,
  launchChart,
} from '../../../../test/launchStockDetail';
import { saveDrawings } from '../../../stores/drawingStore';

const LINE = buildDrawing([1, 0.02], [2, 0.05]);
const RECTANGLE = buildDrawing([3, 1], [4, 2], 'rectangle');

function getEditorState(app) {
  return getLastChartCommand(app, 'setEditorState').state;
}

/** Draws `drawings` and leaves the first one selected. */
async function launchWithDrawings(drawings) {
  const app = await createStockApp();
  await launchChart(app);
  await pressButton('Draw');
  await emitChartEvent({ type: 'drawingsEdited', edit: { drawings, selectedIndex: 0 } });
  return app;
}

describe('drawings', () => {
  it('passes the selected tool to the page', async () => {
    const app = await launchWithDrawings([LINE]);

    await pressControl('radio', 'Fibonacci retracement');

    expect(getEditorState(app)).toMatchObject({ tool: 'fibonacci', selectedIndex: null });
  });

  it('keeps a drawing after a restart', async () => {
    const app = await launchWithDrawings([LINE]);

    await app.restart();
    await pressButton(/VRDQ/);
    await emitChartEvent({ type: 'ready' });

    expect(getEditorState(app)).toMatchObject({ drawings: [LINE], isEditing: false });
  });

  it("does not show another stock's drawings", async () => {
    const app = await createStockApp();
    saveDrawings(buildQuote({ symbol: 'VRDQ.LSE' }), [LINE]);

    await launchChart(app);

    expect(getEditorState(app).drawings).toEqual([]);
  });

  it('rescales a drawing that was made before a 1-for-100 split', async () => {
    const app = await createStockApp({
      splits: [{ date: '2026-07-10', newShares: 1, oldShares: 100 }],
    });
    saveDrawings(buildQuote({ sessionDate: '2026-07-09' }), [LINE]);

    await launchChart(app);

    expect(getEditorState(app).drawings).toEqual([buildDrawing([1, 2], [2, 5])]);
  });

  it('deletes only the selected drawing', async () => {
    const app = await launchWithDrawings([LINE, RECTANGLE]);

    await pressButton('Delete drawing');

    expect(getEditorState(app).drawings).toEqual([RECTANGLE]);
  });

  it('clears every drawing', async () => {
    const app = await launchWithDrawings([LINE, RECTANGLE]);

    await pressButton('Clear all');

    expect(getEditorState(app).drawings).toEqual([]);
  });

  it('restores cleared drawings with Undo', async () => {
    const app = await launchWithDrawings([LINE, RECTANGLE]);
    await pressButton('Clear all');

    await pressButton('Undo');

    expect(getEditorState(app).drawings).toEqual([LINE, RECTANGLE]);
  });

  it('ignores an edit with an invalid drawing', async () => {
    const app = await launchWithDrawings([{ ...LINE, end: { timestamp: 2, price: null } }]);

    expect(getEditorState(app).drawings).toEqual([]);
  });
});
