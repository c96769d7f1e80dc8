import { act, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@/app/navigation/navigationRef';
import { SHOP_OWNER } from '@/dev/demo/profiles';
import { createProfile, getActiveProfile } from '@/services/profiles/profiles';
import { rescheduleReminders } from '@/services/reminders/rescheduleReminders';
import { updateSettings } from '@/services/settings';
import { createTestEnvironment } from '../support/environment';
import { openScreen, pressControl, renderApp } from '../support/screens';

const ESV_PAY_ROUTE = { name: 'Pay', params: { obligationId: 'esv:2026-07-01:2026-09-30' } };

let environment;

beforeEach(async () => {
  environment = await createTestEnvironment();
});

async function scheduleFirstReminder() {
  environment.notifier.setPermission('granted');
  await rescheduleReminders(environment.dependencies);
  return environment.notifier.listNotifications()[0];
}

it('does not ask for permission by itself', async () => {
  await renderApp(environment);

  expect(await environment.notifier.getPermissionStatus()).toBe('undetermined');
});

it('schedules reminders once the user turns them on from Home', async () => {
  await renderApp(environment);
  await pressControl(/Увімкнути нагадування/);

  await waitFor(() => expect(environment.notifier.listNotifications()[0].title).toBe('До строку 3 дні'));
});

it('shows a banner in Settings when permission is denied', async () => {
  environment.notifier.setPermission('denied');
  await renderApp(environment);
  await pressControl('Налаштування', 'tab');

  expect(screen.getByText('Сповіщення заборонено')).toBeOnTheScreen();
});

it('reschedules after a setting changes', async () => {
  await scheduleFirstReminder();
  await renderApp(environment);
  await openScreen('Reminders');
  await pressControl('Нагадувати про строки', 'switch');

  await waitFor(() => expect(environment.notifier.listNotifications()).toEqual([]));
});

it('opens the payment of a reminder that launched the app', async () => {
  environment.notifier.tapNotification(await scheduleFirstReminder());
  await renderApp(environment);

  await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(ESV_PAY_ROUTE));
});

it('opens the payment in the profile that the reminder belongs to', async () => {
  const reminder = await scheduleFirstReminder();
  await environment.account.setPaidAccess(true);
  createProfile(environment.dependencies, SHOP_OWNER, { group: 2, vatPayer: false });
  await renderApp(environment);
  await act(async () => environment.notifier.tapNotification(reminder));

  await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(ESV_PAY_ROUTE));
  expect(getActiveProfile(environment.dependencies).id).toBe(environment.profile.id);
});

it('opens the payment only after a locked app is unlocked', async () => {
  updateSettings(environment.dependencies, { appLock: true });
  environment.phone.authenticationResult = 'cancelled';
  environment.notifier.tapNotification(await scheduleFirstReminder());
  await renderApp(environment);
  expect(navigationRef.getCurrentRoute().name).toBe('Home');

  environment.phone.authenticationResult = 'confirmed';
  await pressControl('Розблокувати');
  await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(ESV_PAY_ROUTE));
});
