import { resumeReclassifications } from '@/services/transactions/reclassifyProfile';
import { useForegroundTask } from '../useForegroundTask';

export function usePendingReclassifications(): void {
  useForegroundTask(resumeReclassifications);
}
