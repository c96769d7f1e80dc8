import { startOfDay } from 'date-fns/startOfDay';
import { createKeyedMutex } from '@/utils/keyedMutex';
import type { CoreDependencies } from '../dependencies';
import { listReminderNotifications } from './listReminderNotifications';
import { listShiftReminders } from './listShiftReminders';
import type { Notifier, ScheduledNotification } from './notifier';

/** iOS keeps 64 pending notifications and notifee allows 50 on Android. */
const MAX_PENDING_COUNT = 50;

const mutex = createKeyedMutex<Notifier>();

/** What this process last scheduled under each id, so that an unchanged reminder costs no native call. */
const scheduledContents = new WeakMap<Notifier, Map<string, string>>();

/** Android can deliver an alarm an hour late or more, so today's reminder stays for as long as it is pending. */
function listNotifications(dependencies: CoreDependencies, pendingIds: string[]): ScheduledNotification[] {
  const now = dependencies.clock.getNow();
  return [...listShiftReminders(dependencies), ...listReminderNotifications(dependencies, startOfDay(now))]
    .filter(({ id, fireAt }) => fireAt > now || pendingIds.includes(id))
    .slice(0, MAX_PENDING_COUNT);
}

async function applyReminders(dependencies: CoreDependencies): Promise<void> {
  const { notifier, clock } = dependencies;
  const contentById = scheduledContents.get(notifier) ?? new Map<string, string>();
  scheduledContents.set(notifier, contentById);
  const isGranted = (await notifier.getPermissionStatus()) === 'granted';
  const pendingIds = await notifier.getPendingIds();
  const notifications = isGranted ? listNotifications(dependencies, pendingIds) : [];

  for (const pendingId of pendingIds) {
    if (!notifications.some(({ id }) => id === pendingId)) await notifier.cancelNotification(pendingId);
  }
  for (const notification of notifications) {
    if (notification.fireAt <= clock.getNow()) continue;
    const content = JSON.stringify(notification);
    if (pendingIds.includes(notification.id) && contentById.get(notification.id) === content) continue;
    await notifier.scheduleNotification(notification);
    contentById.set(notification.id, content);
  }
}

/** Makes the phone's pending reminders match the stored data. Concurrent calls run one after another. */
export function rescheduleReminders(dependencies: CoreDependencies): Promise<void> {
  return mutex.runExclusive(dependencies.notifier, () => applyReminders(dependencies));
}
