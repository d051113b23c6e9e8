import { buildDrawing } from '../../test/buildDrawing';
import { DrawingEditor } from './DrawingEditor';

const LINE = buildDrawing([100, 100], [300, 200]);

/** One pixel is one millisecond across and one unit of price down. */
const IDENTITY_PROJECTION = {
  containsPosition: ({ y }) => y <= 400,
  getPosition: ({ timestamp, price }) => ({ x: timestamp, y: price }),
  getAnchor: ({ x, y }) => ({ timestamp: x, price: y }),
};

/** Each gesture is a list of `[x, y]`. Returns the edits that the editor reports. */
function performGestures(state, ...gestures) {
  const edits = [];
  const editor = new DrawingEditor({
    getProjection: () => IDENTITY_PROJECTION,
    render: jest.fn(),
    onEdit: (edit) => edits.push(edit),
  });
  editor.setState({ drawings: [], isEditing: true, tool: null, selectedIndex: null, ...state });

  for (const gesture of gestures) {
    const [origin, ...positions] = gesture.map(([x, y]) => ({ x, y }));
    editor.startDrag(origin);
    positions.forEach((position) => editor.moveDrag(position));
    editor.endDrag();
  }
  return edits;
}

function createGesture(...points) {
  return points;
}

describe('DrawingEditor', () => {
  it.each(['trendLine', 'rectangle', 'fibonacci'])('creates a %s from one drag', (tool) => {
    const edits = performGestures({ tool }, createGesture([100, 100], [300, 200]));

    expect(edits).toEqual([{ drawings: [{ ...LINE, tool }], selectedIndex: 0 }]);
  });

  it('creates a trend line from two taps', () => {
    const edits = performGestures(
      { tool: 'trendLine' },
      createGesture([100, 100]),
      createGesture([300, 200]),
    );

    expect(edits).toEqual([{ drawings: [LINE], selectedIndex: 0 }]);
  });

  it('creates a horizontal line from one tap', () => {
    const [edit] = performGestures({ tool: 'horizontalLine' }, createGesture([50, 70]));

    expect(edit.drawings).toEqual([buildDrawing([50, 70], [50, 70], 'horizontalLine')]);
  });

  it('moves both anchors with a drag of the body', () => {
    const [edit] = performGestures({ drawings: [LINE] }, createGesture([200, 150], [210, 190]));

    expect(edit.drawings).toEqual([buildDrawing([110, 140], [310, 240])]);
  });

  it('moves one anchor with a drag of its handle', () => {
    const [edit] = performGestures({ drawings: [LINE] }, createGesture([100, 115], [100, 55]));

    expect(edit.drawings).toEqual([buildDrawing([100, 40], [300, 200])]);
  });

  it('stops a drag where it leaves the price pane', () => {
    const [edit] = performGestures(
      { tool: 'trendLine' },
      createGesture([100, 100], [300, 200], [300, 500]),
    );

    expect(edit.drawings).toEqual([LINE]);
  });

  it('selects a drawing without moving it on a tap that slips 2 pixels', () => {
    const edits = performGestures({ drawings: [LINE] }, createGesture([200, 150], [200, 152]));

    expect(edits).toEqual([{ drawings: [LINE], selectedIndex: 0 }]);
  });

  it('clears the selection on a tap beside the drawing', () => {
    const edits = performGestures({ drawings: [LINE], selectedIndex: 0 }, createGesture([20, 300]));

    expect(edits).toEqual([{ drawings: [LINE], selectedIndex: null }]);
  });

  it('changes nothing outside drawing mode', () => {
    const state = { drawings: [LINE], isEditing: false };

    expect(performGestures(state, createGesture([200, 150], [210, 190]))).toEqual([]);
  });
});
