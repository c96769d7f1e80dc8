import { screen } from '@testing-library/react-native';
import { AppState, BackHandler, Platform } from 'react-native';
import { getSettings, updateSettings } from '@/services/settings';
import { createTestEnvironment } from '../support/environment';
import { pressControl, renderApp, setAppState } from '../support/screens';

const isHomeVisible = () => screen.queryByTestId('hero') !== null;

async function renderWithLock(authenticationResult) {
  const environment = await createTestEnvironment();
  updateSettings(environment.dependencies, { appLock: true });
  environment.phone.authenticationResult = authenticationResult;
  await renderApp(environment);
  environment.phone.authenticationResult = 'cancelled';
  return environment;
}

it.each([
  ['cancelled', false],
  ['confirmed', true],
  ['unavailable', true],
])('after a %s authentication at launch, Home is visible: %s', async (result, expected) => {
  await renderWithLock(result);

  expect(isHomeVisible()).toBe(expected);
});

it.each([
  [59_000, true],
  [60_000, false],
  [-1_000, false],
])('after %i ms in the background, Home is visible: %s', async (durationMs, expected) => {
  const { clock } = await renderWithLock('confirmed');
  await setAppState('background');
  clock.advanceTime(durationMs);
  await setAppState('active');

  expect(isHomeVisible()).toBe(expected);
});

it('asks for authentication only once the user opens an app that the system launched in the background', async () => {
  const { currentState } = AppState;
  AppState.currentState = 'background';
  const { phone } = await renderWithLock('cancelled');
  AppState.currentState = currentState;
  phone.authenticationResult = 'confirmed';
  await setAppState('active');

  expect(isHomeVisible()).toBe(true);
});

it('covers the content while the app is inactive', async () => {
  await renderWithLock('confirmed');
  await setAppState('inactive');

  expect(isHomeVisible()).toBe(false);
});

it('hides an open sheet while the app is inactive', async () => {
  await renderWithLock('confirmed');
  await pressControl(/^Обрати ФОП/);
  await setAppState('inactive');

  expect(screen.queryByTestId('sheet', { includeHiddenElements: true })).toBeNull();
});

it("leaves the app on Android's back button while locked", async () => {
  const { clock } = await renderWithLock('confirmed');
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await setAppState('background');
  clock.advanceTime(60_000);
  await setAppState('active');
  platform.restore();

  const [, handleBackPress] = addEventListener.mock.lastCall;
  handleBackPress();

  expect(exitApp).toHaveBeenCalled();
});

it('asks the system to hide the app switcher preview', async () => {
  const { phone } = await renderWithLock('confirmed');

  expect(phone.isPreviewHidden).toBe(true);
});

it('stays on when the confirmation to turn it off is cancelled', async () => {
  const { dependencies } = await renderWithLock('confirmed');
  await pressControl('Налаштування', 'tab');
  await pressControl('Блокування', 'switch');

  expect(getSettings(dependencies).appLock).toBe(true);
});

it('explains why it cannot be turned on without a passcode', async () => {
  const environment = await createTestEnvironment();
  environment.phone.authenticationResult = 'unavailable';
  await renderApp(environment);
  await pressControl('Налаштування', 'tab');
  await pressControl('Блокування', 'switch');

  expect(await screen.findByText(/Спершу встановіть код/)).toBeOnTheScreen();
});
