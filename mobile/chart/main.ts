import { sendEvent, subscribeToCommands } from './bridge';
import { ChartView } from './ChartView';
import { DrawingEditor } from './drawing/DrawingEditor';
import { renderDrawings } from './drawing/overlays';
import { createProjection } from './drawing/projection';
import { routeGestures } from './gestures';

window.addEventListener('error', () => sendEvent({ type: 'failed' }));

const view = new ChartView(document.body);
const editor = new DrawingEditor({
  getProjection: () => createProjection(view.chart),
  render: (state) => renderDrawings(view.chart, state),
  onEdit: (edit) => sendEvent({ type: 'drawingsEdited', edit }),
});

routeGestures(view.chart, editor, (isActive) => sendEvent({ type: 'gestureChanged', isActive }));

subscribeToCommands((command) => {
  switch (command.type) {
    case 'setContent':
      view.setContent(command.content);
      editor.render();
      break;
    case 'setEditorState':
      editor.setState(command.state);
      break;
    case 'captureImage':
      sendEvent({ type: 'imageCaptured', dataUri: view.captureImage() });
      break;
  }
});

sendEvent({ type: 'ready' });
