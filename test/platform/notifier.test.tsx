import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { notifier } from '@/platform/notifier';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const REMINDER = {
  id: 'reminder',
  fireAt: new Date('2026-10-19T09:00'),
  title: 'ФОП <Тест>',
  body: 'ЄСВ\nЄдиний податок',
  target: { profileId: 'profile', screen: 'home' },
};

async function scheduleReminder() {
  await notifier.scheduleNotification(REMINDER);
  return notifee.createTriggerNotification.mock.lastCall[0];
}

describe('on Android', () => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });
    await AsyncStorage.clear();
  });

  it('reads DENIED before the first request as undetermined', async () => {
    expect(await notifier.getPermissionStatus()).toBe('undetermined');
  });

  it('reads DENIED after a request as denied', async () => {
    expect(await notifier.requestPermission()).toBe('denied');
  });

  it('escapes the text, which the system renders as HTML', async () => {
    expect(await scheduleReminder()).toMatchObject({ title: 'ФОП &#60;Тест&#62;', body: 'ЄСВ<br>Єдиний податок' });
  });

  it('reports the tap that launched the app once', async () => {
    const notification = await scheduleReminder();
    const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
    notifee.getInitialNotification.mockResolvedValue({ notification });
    const listener = jest.fn();

    await handleEvent({ type: EventType.PRESS, detail: { notification } });
    notifier.subscribeToTaps(listener);
    await notifee.getInitialNotification();

    expect(listener.mock.calls).toEqual([[REMINDER.target]]);
  });
});
