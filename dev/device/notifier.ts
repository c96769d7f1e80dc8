import { sortBy } from '@/domain/collections';
import type { Clock } from '@/services/device';
import type {
  NotificationPermission,
  NotificationTarget,
  Notifier,
  ScheduledNotification,
} from '@/services/reminders/notifier';
import type { DevStorage } from '../storage';

const PERMISSION_KEY = 'notifier.permission';

export interface NotifierStandIn extends Notifier {
  /** Everything scheduled and not cancelled, fired or not, by time. */
  listNotifications(): ScheduledNotification[];
  setPermission(permission: NotificationPermission): void;
  /** With no subscriber yet, the tap waits for one, as after a cold start. */
  tapNotification(notification: ScheduledNotification): void;
}

export function createNotifierStandIn(storage: DevStorage, clock: Clock): NotifierStandIn {
  const notifications = new Map<string, ScheduledNotification>();
  const getPermission = () => storage.readValue<NotificationPermission>(PERMISSION_KEY, 'undetermined');
  const setPermission = (permission: NotificationPermission) => storage.writeValue(PERMISSION_KEY, permission);
  const listNotifications = () => sortBy([...notifications.values()], ({ fireAt }) => fireAt.getTime());
  const undeliveredTargets: NotificationTarget[] = [];
  let tapListener: ((target: NotificationTarget) => void) | undefined;

  return {
    listNotifications,
    setPermission,
    async scheduleNotification(notification) {
      const { id, fireAt } = notification;
      if (fireAt <= clock.getNow())
        throw new Error(`scheduleNotification: fireAt=${fireAt.toISOString()} is in the past`);
      notifications.set(id, notification);
    },
    cancelNotification: async (id) => void notifications.delete(id),
    getPendingIds: async () => listNotifications().flatMap(({ id, fireAt }) => (fireAt > clock.getNow() ? id : [])),
    getPermissionStatus: async () => getPermission(),
    async requestPermission() {
      if (getPermission() === 'undetermined') setPermission('granted');
      return getPermission();
    },
    openSystemSettings: async () => setPermission('granted'),
    tapNotification({ target }) {
      if (tapListener) tapListener(target);
      else undeliveredTargets.push(target);
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      for (const target of undeliveredTargets.splice(0)) listener(target);
      return () => {
        tapListener = undefined;
      };
    },
  };
}
