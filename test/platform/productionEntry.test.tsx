import notifee from '@notifee/react-native';
import { render, waitFor } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppRegistry } from 'react-native';
import { readFixture } from '../support/environment';
import { chooseQuarter, getPeriodRow } from '../support/home';
import { fillProfileWizard, passIntroSteps } from '../support/onboarding';
import { pressControl } from '../support/screens';
import { nativeState, resetNativeState } from './nativeModules';

const mockEvaluatedLibraries = [];

jest.mock('expo-sqlite', () => require('./nativeModules').sqlite);
jest.mock('expo-secure-store', () => require('./nativeModules').secureStore);
jest.mock('expo-file-system', () => require('./nativeModules').fileSystem);
jest.mock('@/modules/storage-protection', () => require('./nativeModules').storageProtection);
jest.mock('@/modules/store-billing', () => ({ storeBillingModule: { addListener: () => ({ remove() {} }) } }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo/fetch', () => ({ fetch: () => Promise.reject(new TypeError('Network request failed')) }));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ uri: 'cache/copy', name: 'statement.csv' }] }),
}));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(async () => {}),
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('xlsx', () => mockEvaluatedLibraries.push('xlsx'));
jest.mock('firebase/app', () => mockEvaluatedLibraries.push('firebase'));
jest.mock('asn1js', () => mockEvaluatedLibraries.push('asn1js'));

let ProductionApp;

beforeAll(async () => {
  await resetNativeState();
  jest.useFakeTimers({ now: new Date('2026-10-12T10:00:00+03:00'), advanceTimers: true });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('@/index');
  ProductionApp = registerComponent.mock.calls.at(-1)[1]();
});

it('registers a background task that runs without a screen', async () => {
  const [taskName, runTask] = defineTask.mock.lastCall;

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 360 });
  expect(await runTask()).toBe('success');
});

it('takes a new user from onboarding to a tax amount and a reminder, without loading the large libraries', async () => {
  render(<ProductionApp />);

  await passIntroSteps();
  await fillProfileWizard();
  nativeState.pickedBytes = readFixture('statements/privatbank-cp1251.csv');
  for (const name of ['Імпортувати файл', 'Обрати файл', 'Імпортувати', 'Показати мої податки'])
    await pressControl(name);
  await chooseQuarter('II квартал 2026');

  expect(getPeriodRow('singleTax:2026-04-01:2026-06-30')).toHaveTextContent(/5 867,28 ₴/);
  await waitFor(() => expect(notifee.createTriggerNotification.mock.calls[0][0].title).toBe('До строку 3 дні'));
  expect(mockEvaluatedLibraries).toEqual([]);
});
