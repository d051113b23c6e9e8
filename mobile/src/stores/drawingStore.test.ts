import { buildDrawing } from '../../test/buildDrawing';
import { buildQuote } from '../../test/buildQuote';
import {
  applyDrawingSplits,
  drawingStore,
  renameDrawingSymbol,
  saveDrawings,
} from './drawingStore';

const DRAWING = buildDrawing([1, 0.02], [2, 0.05]);
const SPLIT_QUOTE = buildQuote({ splits: [{ date: '2026-07-10', newShares: 1, oldShares: 100 }] });

function getDrawings(symbol = 'VRDQ.US') {
  return drawingStore.getState()[symbol]?.drawings;
}

beforeEach(() => drawingStore.reset());

describe('applyDrawingSplits', () => {
  it('rescales a drawing once across a 1-for-100 split', () => {
    saveDrawings(buildQuote({ sessionDate: '2026-07-09' }), [DRAWING]);

    applyDrawingSplits(SPLIT_QUOTE);
    applyDrawingSplits(SPLIT_QUOTE);

    expect(getDrawings()).toEqual([buildDrawing([1, 2], [2, 5])]);
  });

  it('leaves a drawing that was made after the split', () => {
    saveDrawings(SPLIT_QUOTE, [DRAWING]);

    applyDrawingSplits(SPLIT_QUOTE);

    expect(getDrawings()).toEqual([DRAWING]);
  });
});

describe('renameDrawingSymbol', () => {
  it('moves the drawings to the new symbol', () => {
    saveDrawings(buildQuote(), [DRAWING]);

    renameDrawingSymbol('VRDQ.US', 'VRDX.US');

    expect([getDrawings('VRDQ.US'), getDrawings('VRDX.US')]).toEqual([undefined, [DRAWING]]);
  });
});
