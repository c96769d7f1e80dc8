import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '@/app/navigation/navigationRef';
import { TEST_LOGIN, TEST_SIGN_IN_CODE } from '@/dev/account/testLogins';
import { signInWithPassword } from '@/services/account/signIn';
import { refreshSubscription, startSubscription } from '@/services/account/subscription';
import { createTestEnvironment } from '../../support/environment';
import { fillField, openScreen, pressControl, renderApp, resumeApp } from '../../support/screens';

const START_TRIAL = 'Спробувати безкоштовно';

jest.useFakeTimers();

let environment;
let storeBilling;

beforeEach(async () => {
  environment = await createTestEnvironment({ date: '2026-06-15' });
  ({ storeBilling } = environment.account);
  await renderApp(environment);
  await openScreen('Account');
});

const signIn = () => act(() => signInWithPassword(environment.dependencies, TEST_LOGIN));

it("shows the store's price and the free month", async () => {
  await openScreen('Paywall');

  expect(screen.getByText('Місяць безкоштовно, далі 799,00 ₴ на рік')).toBeOnTheScreen();
});

it('links to the terms and the privacy policy', async () => {
  await openScreen('Paywall');
  await pressControl('Умови', 'link');
  await pressControl('Конфіденційність', 'link');

  expect(environment.phone.openedUrls).toEqual(['https://lichba.example/terms', 'https://lichba.example/privacy']);
});

it('continues the purchase after sign-in and returns to the originating screen', async () => {
  await openScreen('Paywall');
  await pressControl(START_TRIAL);
  await fillField('Електронна пошта', TEST_LOGIN.email);
  await pressControl('Отримати код');
  await fillField('Код підтвердження', TEST_SIGN_IN_CODE);

  expect(await screen.findByText('Пробний місяць до 15.07.2026')).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute().name).toBe('Account');
});

it('buys nothing at a later sign-in when the user backed out of the first', async () => {
  await openScreen('Paywall');
  await pressControl(START_TRIAL);
  await pressControl('Назад');
  await signIn();

  expect(storeBilling.getSubscription()).toBeUndefined();
});

it('loads the price on a retry after the store was unreachable', async () => {
  environment.network.setOffline(true);
  await openScreen('Paywall');
  environment.network.setOffline(false);
  await pressControl(/Магазин застосунків не відповідає/);

  expect(screen.getByRole('button', { name: START_TRIAL })).toBeEnabled();
});

it('closes when a pending payment completes', async () => {
  storeBilling.setPaymentResult('pending');
  await signIn();
  await openScreen('Paywall');
  await pressControl(START_TRIAL);
  expect(screen.getByText(/щойно App Store підтвердить платіж/)).toBeOnTheScreen();

  await act(() => storeBilling.changeStatus('active'));

  expect(navigationRef.getCurrentRoute().name).toBe('Account');
});

it('says when restoring finds no subscription', async () => {
  await signIn();
  await openScreen('Paywall');
  await pressControl('Відновити покупку');

  expect(await screen.findByText('Чинної підписки не знайдено.')).toBeOnTheScreen();
});

describe('after a trial has started', () => {
  beforeEach(async () => {
    await signIn();
    await act(() => startSubscription(environment.dependencies));
  });

  it('does not promise a second free month', async () => {
    await storeBilling.changeStatus('expired');
    await act(() => refreshSubscription(environment.dependencies));
    await openScreen('Paywall');

    expect(screen.getByRole('button', { name: 'Оформити підписку' })).toBeOnTheScreen();
    expect(screen.queryByText(/місяць безкоштовно/i)).toBeNull();
  });

  it('learns of a refund on resume', async () => {
    await storeBilling.changeStatus('refunded');
    await resumeApp();

    expect(await screen.findByText('Безкоштовний')).toBeOnTheScreen();
  });

  it('shows the free plan when the trial ends with the app open and offline', async () => {
    jest.useFakeTimers();
    environment.network.setOffline(true);
    environment.clock.setDate('2026-07-15', '09:59:50');
    await act(async () => environment.dependencies.dataChanges.notify());

    environment.clock.advanceTime(10_000);
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByText('Безкоштовний')).toBeOnTheScreen();
  });
});
