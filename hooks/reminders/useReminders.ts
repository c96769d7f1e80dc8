import { useEffect } from 'react';
import type { AppDependencies } from '@/services/dependencies';
import { rescheduleReminders } from '@/services/reminders/rescheduleReminders';
import { runInBackground } from '@/services/runInBackground';
import { useNotificationStore } from '@/store/notificationStore';
import { useDependencies } from '../useDependencies';
import { useForegroundTask } from '../useForegroundTask';

/** Lets the screen update first, and merges a burst of changes into one run. */
const RESCHEDULE_DELAY_MS = 250;

/** The permission can change in system settings while the app is in the background. */
export async function refreshReminders(dependencies: AppDependencies): Promise<void> {
  useNotificationStore.setState({ permission: await dependencies.notifier.getPermissionStatus() });
  await rescheduleReminders(dependencies);
}

/** Keeps the pending reminders current, and receives taps on notifications. */
export function useReminders(): void {
  const dependencies = useDependencies();
  useForegroundTask(refreshReminders);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = dependencies.dataChanges.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(() => runInBackground(dependencies, rescheduleReminders(dependencies)), RESCHEDULE_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [dependencies]);

  useEffect(
    () => dependencies.notifier.subscribeToTaps((pendingTarget) => useNotificationStore.setState({ pendingTarget })),
    [dependencies],
  );
}
