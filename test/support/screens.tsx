import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import Toast from 'react-native-toast-message';
import { App } from '@/app/App';
import { navigationRef } from '@/app/navigation/navigationRef';
import { IosDatePicker } from '@/components/ui/IosDatePicker';

// Taken before a test file can install fake timers.
const setRealTimeout = setTimeout;
const appStateListeners = new Set();

jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
  if (type === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

// A toast appears and hides from timers, which would otherwise fire outside act() in a slow test.
const showToast = Toast.show;
jest.spyOn(Toast, 'show').mockImplementation((params) => act(() => showToast({ ...params, autoHide: false })));

/** Renders the whole app over `environment` and waits for its first screen. */
export async function renderApp(environment, appProps = {}) {
  render(
    <App
      loadDependencies={async () => environment.dependencies}
      eraseDatabase={async () => {}}
      DatePicker={IosDatePicker}
      {...appProps}
    />,
  );
  await act(async () => {});
  await finishTabTransition();
}

/** The tab navigator updates its state from a timer, which would otherwise fire outside act(). */
function finishTabTransition() {
  return act(() => new Promise((resolve) => setRealTimeout(resolve, 120)));
}

export async function openScreen(routeName, params = undefined) {
  await act(async () => navigationRef.navigate(routeName, params));
  if (routeName === 'Tabs') await finishTabTransition();
}

/** Presses the last enabled match, which is the topmost one when a sheet lies over a screen. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(controls.at(-1)));
  if (role === 'tab') await finishTabTransition();
}

export async function fillField(label, text) {
  const fields = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(fields.at(-1), text));
}

export async function setAppState(state) {
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

export async function resumeApp() {
  await setAppState('background');
  await setAppState('active');
}
