import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(0);
}

export async function pressControl(role, name) {
  await pressElement(await screen.findByRole(role, { name }));
}

export async function pressButton(name) {
  await pressControl('button', name);
}

export async function openTab(tabName: 'Movers' | 'Screener' | 'Watchlists' | 'Analysis' | 'More') {
  await pressElement(await screen.findByTestId(`${tabName}Tab`));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function setToggle(name, isOn) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', isOn);
  await advanceTime(0);
}

/** Calls each AppState listener that has not been removed. */
export async function setAppState(appState: 'active' | 'background') {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(appState)));
  await advanceTime(0);
}

/** Pulls the most recently mounted list. */
export async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
  await advanceTime(0);
}
