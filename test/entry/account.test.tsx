import { screen } from '@testing-library/react-native';
import { createAccountDependencies } from '@/entry/account';
import { updateSettings } from '@/services/settings';
import { createTestEnvironment } from '../support/environment';
import { fillField, openScreen, pressControl, renderApp, resumeApp } from '../support/screens';

const mockLoadFirebase = jest.fn();

jest.mock('@/entry/firebaseClient', () => mockLoadFirebase());
jest.mock('@/modules/store-billing', () => ({
  storeBillingModule: {
    addListener: () => ({ remove() {} }),
    getSubscriptionOffer: () => Promise.reject(new Error('BILLING_UNAVAILABLE')),
  },
}));

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-lichba',
  EXPO_PUBLIC_TERMS_URL: 'https://lichba.example/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://lichba.example/privacy',
};

const fetch = jest.fn(async () => new Response(null, { status: 204 }));

afterEach(() => {
  fetch.mockClear();
  for (const name of Object.keys(SETTINGS)) Reflect.deleteProperty(process.env, name);
});

async function launchBuild(settings) {
  Object.assign(process.env, settings);
  const { dependencies } = await createTestEnvironment();
  updateSettings(dependencies, { analyticsOn: true });
  const accountDependencies = createAccountDependencies(dependencies, fetch);
  await renderApp({ dependencies: { ...dependencies, usageClient: undefined, ...accountDependencies } });
}

it('does not evaluate Firebase for a signed-out user', async () => {
  await launchBuild(SETTINGS);
  await resumeApp();
  await openScreen('Paywall');

  expect(mockLoadFirebase).not.toHaveBeenCalled();
});

it("sends usage events to the project's function", async () => {
  await launchBuild(SETTINGS);
  await openScreen('Paywall');

  expect(fetch.mock.calls.map(([url]) => url)).toEqual([
    'https://europe-central2-demo-lichba.cloudfunctions.net/recordUsageEvent',
  ]);
});

it("shows a native billing failure in the user's words", async () => {
  await launchBuild(SETTINGS);
  await openScreen('Paywall');

  expect(screen.getByText(/Магазин застосунків не відповідає/)).toBeOnTheScreen();
});

it('runs without settings and says that sign-in is unavailable', async () => {
  await launchBuild({});
  await openScreen('SignIn');
  await fillField('Електронна пошта', 'fop@example.com');
  await pressControl('Отримати код');

  expect(screen.getByRole('alert')).toHaveTextContent(/вхід і підписка недоступні/);
});
