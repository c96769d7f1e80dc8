import { pollPendingFilings } from '@/services/filings/pendingFilings';
import { useForegroundTask } from '../useForegroundTask';

export function usePendingFilings(): void {
  useForegroundTask(pollPendingFilings);
}
