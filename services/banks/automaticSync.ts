import { selectBankConnections, type BankConnection } from '@/db/bankConnections';
import type { AppDependencies } from '../dependencies';
import { syncBankConnection, type SyncOptions } from './syncBankConnection';

/** Connections that are not being synced, and are not waiting out the delay after a failure. */
function listIdleConnections({ database, clock, bankSyncMutex }: AppDependencies): BankConnection[] {
  return selectBankConnections(database).filter(
    ({ id, retryAt }) => !bankSyncMutex.isLocked(id) && (retryAt === null || retryAt <= clock.getNow()),
  );
}

/** For launch and resume. A failed connection is tried at once, since the phone may be back online. */
export async function syncAllBanks(dependencies: AppDependencies, options: SyncOptions = {}): Promise<void> {
  const syncs = selectBankConnections(dependencies.database).map(({ id, provider }) => {
    // Leaving the app during a sign-in can lose a single-use credential, so it is used once a day, not on every resume.
    const refreshMode = dependencies.statementProviders[provider].hasSingleUseCredential ? 'daily' : 'automatic';
    return syncBankConnection(dependencies, id, { ...options, refreshMode });
  });
  await Promise.all(syncs);
}

/** Continues the syncs that failed or stopped early. It sends nothing when no dates are pending. */
export async function continueBankSyncs(dependencies: AppDependencies, options: SyncOptions = {}): Promise<void> {
  await Promise.all(listIdleConnections(dependencies).map(({ id }) => syncBankConnection(dependencies, id, options)));
}
