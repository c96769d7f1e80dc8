import { millisecondsInMinute } from 'date-fns/constants';
import { checkCabinetsIfDue } from '@/services/cabinet/snapshot';
import type { AppDependencies } from '@/services/dependencies';
import { runCabinetCheck, useCabinetStore } from '@/store/cabinetStore';
import { useForegroundTask } from '../useForegroundTask';

/** Each attempt signs, which stalls the UI for a moment, so a failing cabinet is not retried on every resume. */
const RETRY_DELAY_MS = 15 * millisecondsInMinute;

function runDueChecks(dependencies: AppDependencies): Promise<void> {
  return checkCabinetsIfDue(dependencies, async (_dependencies, profileId) => {
    const failedAt = useCabinetStore.getState()[profileId]?.failure?.failedAt;
    if (failedAt && dependencies.clock.getNow().getTime() - failedAt.getTime() < RETRY_DELAY_MS) return;
    await runCabinetCheck(dependencies, profileId);
  });
}

export function useDailyCabinetCheck(): void {
  useForegroundTask(runDueChecks);
}
