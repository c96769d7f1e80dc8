import { retryMissingRates } from '@/services/rates/applyOfficialRates';
import { useForegroundTask } from '../useForegroundTask';

export function useMissingRateRetry(): void {
  useForegroundTask(retryMissingRates);
}
