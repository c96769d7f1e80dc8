import { selectBankConnections, type BankConnection } from '@/db/bankConnections';
import type { AppDependencies } from '../dependencies';
import { rescheduleReminders } from '../reminders/rescheduleReminders';
import { syncBankConnection, type SyncOptions } from './syncBankConnection';

/** Enough for the newest rows of three monobank accounts, and well inside what either system grants a task. */
const BACKGROUND_DURATION_MS = 150_000;

/** Each bank has its own rate limit, so the connections run side by side. */
async function syncConnections(dependencies: AppDependencies, connections: BankConnection[], options: SyncOptions) {
  await Promise.all(connections.map(({ id }) => syncBankConnection(dependencies, id, options)));
}

/** Connections that are not being synced, and are not waiting out the delay after a failure. */
function listIdleConnections({ database, clock, bankSyncMutex }: AppDependencies): BankConnection[] {
  return selectBankConnections(database).filter(
    ({ id, retryAt }) => !bankSyncMutex.isLocked(id) && (retryAt === null || retryAt <= clock.getNow()),
  );
}

/** For launch and resume. A failed connection is tried at once, since the phone may be back online. */
export function syncAllBanks(dependencies: AppDependencies, options: SyncOptions = {}): Promise<void> {
  const connections = selectBankConnections(dependencies.database);
  return syncConnections(dependencies, connections, { ...options, refreshMode: 'automatic' });
}

/** Continues the syncs that failed or stopped early. It sends nothing when no dates are pending. */
export function continueBankSyncs(dependencies: AppDependencies, options: SyncOptions = {}): Promise<void> {
  return syncConnections(dependencies, listIdleConnections(dependencies), options);
}

/** The work of the system's background task. Reminders state amounts, which new rows can change. */
export async function refreshInBackground(dependencies: AppDependencies): Promise<void> {
  await syncConnections(dependencies, listIdleConnections(dependencies), {
    refreshMode: 'automatic',
    isInBackground: () => true,
    deadline: new Date(dependencies.clock.getNow().getTime() + BACKGROUND_DURATION_MS),
  });
  await rescheduleReminders(dependencies);
}
