import type { CoreDependencies } from '../dependencies';
import { listReminderNotifications, REMINDER_ID_PREFIX } from './listReminderNotifications';
import type { Notifier } from './notifier';

/** iOS keeps 64 pending notifications and notifee allows 50 on Android. */
const MAX_PENDING_COUNT = 50;

interface SchedulerState {
  lastRun: Promise<void>;
  /** What this process last scheduled under each id, so that an unchanged reminder costs no native call. */
  contentById: Map<string, string>;
}

const schedulerStates = new WeakMap<Notifier, SchedulerState>();

async function applyReminders(dependencies: CoreDependencies, contentById: Map<string, string>): Promise<void> {
  const { notifier } = dependencies;
  const isGranted = (await notifier.getPermissionStatus()) === 'granted';
  const pendingIds = await notifier.getPendingIds();
  const pendingReminderIds = pendingIds.filter((id) => id.startsWith(REMINDER_ID_PREFIX));
  const availableCount = MAX_PENDING_COUNT - (pendingIds.length - pendingReminderIds.length);
  const notifications = isGranted ? listReminderNotifications(dependencies).slice(0, availableCount) : [];

  for (const pendingId of pendingReminderIds) {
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
  const state = schedulerStates.get(dependencies.notifier) ?? { lastRun: Promise.resolve(), contentById: new Map() };
  schedulerStates.set(dependencies.notifier, state);
  const startRun = () => applyReminders(dependencies, state.contentById);
  state.lastRun = state.lastRun.then(startRun, startRun);
  return state.lastRun;
}
