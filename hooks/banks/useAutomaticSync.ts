import { useEffect } from 'react';
import { continueBankSyncs, syncAllBanks } from '@/services/banks/automaticSync';
import type { AppDependencies } from '@/services/dependencies';
import { runInBackground } from '@/services/runInBackground';
import { useDependencies } from '../useDependencies';
import { useForegroundTask } from '../useForegroundTask';
import { FOREGROUND_SYNC_OPTIONS } from './syncOptions';

const RETRY_CHECK_INTERVAL_MS = 30_000;

function syncOnResume(dependencies: AppDependencies): Promise<void> {
  return syncAllBanks(dependencies, FOREGROUND_SYNC_OPTIONS);
}

/** Syncs at launch and on resume, and retries failed syncs while the app is open. */
export function useAutomaticSync(): void {
  const dependencies = useDependencies();
  useForegroundTask(syncOnResume);

  useEffect(() => {
    const timer = setInterval(
      () => runInBackground(dependencies, continueBankSyncs(dependencies, FOREGROUND_SYNC_OPTIONS)),
      RETRY_CHECK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [dependencies]);
}
