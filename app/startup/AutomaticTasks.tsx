import { useAccountSession } from '@/hooks/account/useAccountSession';
import { useAutomaticSync } from '@/hooks/banks/useAutomaticSync';
import { useDailyCabinetCheck } from '@/hooks/cabinet/useDailyCabinetCheck';
import { useOfflineUpload } from '@/hooks/register/useOfflineUpload';
import { useReminders } from '@/hooks/reminders/useReminders';
import { usePendingFilings } from '@/hooks/reports/usePendingFilings';
import { useMissingRateRetry } from '@/hooks/transactions/useMissingRateRetry';
import { usePendingReclassifications } from '@/hooks/transactions/usePendingReclassifications';
import { useDateRollover } from '@/hooks/useDateRollover';

/** The work that runs for all profiles while the app is open, whichever screen is shown. */
export function AutomaticTasks() {
  useDateRollover();
  useReminders();
  useAccountSession();
  useAutomaticSync();
  useMissingRateRetry();
  usePendingReclassifications();
  useDailyCabinetCheck();
  usePendingFilings();
  useOfflineUpload();
  return null;
}
