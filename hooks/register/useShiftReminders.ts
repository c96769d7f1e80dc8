import { useEffect } from 'react';
import { listShiftReminders, rescheduleShiftReminders } from '@/services/register/shiftReminders';
import { useNotificationStore } from '@/store/notificationStore';
import { useDataQuery } from '../useDataQuery';
import { useDependencies } from '../useDependencies';

/** Keeps a reminder pending for each open shift. */
export function useShiftReminders(): void {
  const dependencies = useDependencies();
  const permission = useNotificationStore((state) => state.permission);
  const serializedReminders = JSON.stringify(useDataQuery(listShiftReminders));

  useEffect(() => {
    rescheduleShiftReminders(dependencies).catch(dependencies.logError);
  }, [dependencies, permission, serializedReminders]);
}
