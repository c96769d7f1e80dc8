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

function listNotifications(dependencies: CoreDependencies): ScheduledNotification[] {
  return [...listShiftReminders(dependencies), ...listReminderNotifications(dependencies)].slice(0, MAX_PENDING_COUNT);
}

async function applyReminders(dependencies: CoreDependencies): Promise<void> {
  const { notifier } = dependencies;
  const contentById = scheduledContents.get(notifier) ?? new Map<string, string>();
  scheduledContents.set(notifier, contentById);
  const isGranted = (await notifier.getPermissionStatus()) === 'granted';
  const pendingIds = await notifier.getPendingIds();
  const notifications = isGranted ? listNotifications(dependencies) : [];

  for (const pendingId of pendingIds) {
    if (!notifications.some(({ id }) => id === pendingId)) await notifier.cancelNotification(pendingId);
  }
  for (const notification of notifications) {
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
