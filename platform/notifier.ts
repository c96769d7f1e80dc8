// The only file that imports notifee. The package is unmaintained; its fork react-native-notify-kit has the same API.
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { colors } from '@/constants/theme';
import { i18n } from '@/locales/i18n';
import type { NotificationPermission, NotificationTarget, Notifier } from '@/services/reminders/notifier';
import { escapeHtml } from '@/utils/escapeHtml';

const CHANNEL_ID = 'reminders';
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

let tapListener: ((target: NotificationTarget) => void) | undefined;
let undeliveredTarget: NotificationTarget | undefined;
let lastTapKey: string | undefined;

function reportTap(notification: Notification | undefined): void {
  const { target, fireAt } = notification?.data ?? {};
  // On Android a tap that launches the app arrives both as an event and as the initial notification.
  const tapKey = `${notification?.id}:${fireAt}`;
  if (typeof target !== 'string' || tapKey === lastTapKey) return;
  lastTapKey = tapKey;
  if (tapListener) tapListener(JSON.parse(target));
  else undeliveredTarget = JSON.parse(target);
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) reportTap(detail.notification);
}

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);

/** Android renders a notification's text as HTML. */
function toNotificationText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text).replaceAll('\n', '<br>') : text;
}

async function getPermissionStatus(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED)
    return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
  // Android reports DENIED before the first request too.
  const wasRequested = Platform.OS === 'ios' || (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
  return wasRequested ? 'denied' : 'undetermined';
}

export const notifier: Notifier = {
  async scheduleNotification({ id, fireAt, title, body, target }) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: i18n.t('reminders.title'),
      importance: AndroidImportance.HIGH,
    });
    await notifee.createTriggerNotification(
      {
        id,
        title: toNotificationText(title),
        body: toNotificationText(body),
        data: { target: JSON.stringify(target), fireAt: fireAt.toISOString() },
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'notification_icon',
          color: colors.accentText,
          visibility: AndroidVisibility.PRIVATE,
          style: { type: AndroidStyle.BIGTEXT, text: toNotificationText(body) },
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      },
      // An inexact alarm fires in Doze mode too, and needs no exact-alarm permission.
      {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAt.getTime(),
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  cancelNotification: (id) => notifee.cancelTriggerNotification(id),
  getPendingIds: () => notifee.getTriggerNotificationIds(),
  getPermissionStatus,

  async requestPermission() {
    await notifee.requestPermission();
    await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return getPermissionStatus();
  },

  openSystemSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings()),

  subscribeToTaps(listener) {
    tapListener = listener;
    if (undeliveredTarget) listener(undeliveredTarget);
    undeliveredTarget = undefined;
    if (Platform.OS === 'android')
      void notifee.getInitialNotification().then((initial) => reportTap(initial?.notification));
    return () => {
      tapListener = undefined;
    };
  },
};
