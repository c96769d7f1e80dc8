import { continueBankSyncs, syncAllBanks } from '@/services/banks/automaticSync';
import type { AppDependencies } from '@/services/dependencies';
import { useForegroundTask } from '../useForegroundTask';
import { usePeriodicTask } from '../usePeriodicTask';
import { FOREGROUND_SYNC_OPTIONS } from './syncOptions';

const RETRY_CHECK_INTERVAL_MS = 30_000;

function syncOnResume(dependencies: AppDependencies): Promise<void> {
  return syncAllBanks(dependencies, FOREGROUND_SYNC_OPTIONS);
}

function retrySyncs(dependencies: AppDependencies): Promise<void> {
  return continueBankSyncs(dependencies, FOREGROUND_SYNC_OPTIONS);
}

/** Syncs at launch and on resume, and retries failed syncs while the app is open. */
export function useAutomaticSync(): void {
  useForegroundTask(syncOnResume);
  usePeriodicTask(retrySyncs, RETRY_CHECK_INTERVAL_MS);
}
