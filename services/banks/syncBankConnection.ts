import { selectBankAccounts } from '@/db/bankAccounts';
import { selectBankConnection, updateBankConnection, type BankConnection } from '@/db/bankConnections';
import type { AppDependencies } from '../dependencies';
import { logUnexpectedError } from '../logUnexpectedError';
import { isProfileReadOnly, writeData } from '../profiles/writeProfileData';
import { HEALTHY_STATUS, RATE_LIMIT_DELAY_MS, recordSyncFailure } from './connectionStatus';
import { createSecureCredentialStore } from './credentials';
import type { BankSession } from './statementProvider';
import { listPendingRequests, requestRefresh, type RefreshMode } from './syncPlan';
import { syncAccountList, syncStatementPage } from './syncSteps';

export interface SyncProgress {
  /** The share of this run's requests that are done, 0 to 1. */
  fraction: number;
  remainingMs: number;
}

export interface SyncOptions {
  /** `daily` when omitted. */
  refreshMode?: RefreshMode;
  /** Receives `undefined` when the run ends. */
  onProgress?: (connectionId: string, progress: SyncProgress | undefined) => void;
  isInBackground?: () => boolean;
  /** No statement request starts after this time. */
  deadline?: Date;
}

/** Undefined when the connection is gone or may not be synced now. Checked before every request. */
function findSyncableConnection(
  dependencies: AppDependencies,
  connectionId: string,
  { isInBackground }: SyncOptions,
): BankConnection | undefined {
  const connection = selectBankConnection(dependencies.database, connectionId);
  if (!connection || connection.status === 'revoked') return undefined;
  if (isProfileReadOnly(dependencies, connection.profileId)) return undefined;
  const { hasSingleUseCredential } = dependencies.statementProviders[connection.provider];
  if (isInBackground?.() && hasSingleUseCredential) return undefined;
  return selectBankAccounts(dependencies.database, connectionId).some(({ sourceId }) => sourceId)
    ? connection
    : undefined;
}

/** No bank asks for a longer wait than `RATE_LIMIT_DELAY_MS`, so a longer one means that the phone's clock was set back. */
function getWaitMs({ nextRequestAt }: BankConnection, now: number): number {
  const waitMs = (nextRequestAt?.getTime() ?? now) - now;
  return waitMs > 0 && waitMs <= RATE_LIMIT_DELAY_MS ? waitMs : 0;
}

/** Plans each request from the stored state, so that a run can stop anywhere and sees what the user changes meanwhile. */
async function sendPendingRequests(
  dependencies: AppDependencies,
  session: BankSession,
  connectionId: string,
  options: SyncOptions,
): Promise<void> {
  const { clock, statementProviders } = dependencies;
  let completedCount = 0;
  let requestDurationMs = 0;

  while (true) {
    const connection = findSyncableConnection(dependencies, connectionId, options);
    if (!connection) return;
    const requests = listPendingRequests(dependencies, connection);
    if (requests.length === 0 && connection.accountsLoadedAt) {
      if (connection.status === 'ok') return;
      return writeData(dependencies, (database) => updateBankConnection(database, connectionId, HEALTHY_STATUS));
    }

    const now = clock.getNow().getTime();
    const waitMs = getWaitMs(connection, now);
    if (options.deadline && now + waitMs > options.deadline.getTime()) return;
    const { requestIntervalMs } = statementProviders[connection.provider];
    const requestCount = Math.max(requests.length, 1);
    options.onProgress?.(connectionId, {
      fraction: completedCount / (completedCount + requestCount),
      remainingMs: waitMs + requestCount * requestDurationMs + (requestCount - 1) * requestIntervalMs,
    });

    if (!connection.accountsLoadedAt) {
      await syncAccountList(dependencies, session, connection);
    } else if (waitMs > 0) {
      await clock.sleep(waitMs);
    } else {
      await syncStatementPage(dependencies, session, connection, requests[0]);
      completedCount += 1;
      // Capped, because the time for which the app was suspended says nothing about the bank's speed.
      requestDurationMs = Math.min(clock.getNow().getTime() - now, RATE_LIMIT_DELAY_MS);
    }
  }
}

async function runSync(dependencies: AppDependencies, connectionId: string, options: SyncOptions): Promise<void> {
  const connection = findSyncableConnection(dependencies, connectionId, options);
  if (!connection) return;
  const credentialStore = createSecureCredentialStore(dependencies, connection);
  const session = dependencies.statementProviders[connection.provider].openSession(credentialStore);
  try {
    await sendPendingRequests(dependencies, session, connectionId, options);
  } catch (error) {
    logUnexpectedError(dependencies, error);
    // The refusal of a credential that has just been replaced must not revoke the new one.
    if (!(await credentialStore.isOutdated())) recordSyncFailure(dependencies, connectionId, error);
  } finally {
    options.onProgress?.(connectionId, undefined);
  }
}

/**
 * Reads all pending dates of a connection, newest first. A failure is stored as the connection's status, and is thrown
 * only when the database cannot be written.
 */
export async function syncBankConnection(
  dependencies: AppDependencies,
  connectionId: string,
  options: SyncOptions = {},
): Promise<void> {
  const connection = findSyncableConnection(dependencies, connectionId, options);
  if (!connection) return;
  requestRefresh(dependencies, connection, options.refreshMode ?? 'daily');
  await dependencies.bankSyncMutex.runExclusive(connectionId, () => runSync(dependencies, connectionId, options));
}
