import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { selectBankAccounts, updateBankAccount, type BankAccount } from '@/db/bankAccounts';
import { updateBankConnection, type BankConnection } from '@/db/bankConnections';
import { selectProfile } from '@/db/profiles';
import {
  getSyncRange,
  listPendingWindows,
  reopenRecentDates,
  reopenUnbalancedDates,
  type SyncWindow,
} from '@/domain/banks/syncState';
import { sortBy } from '@/domain/collections';
import { countDaysBetween, getKyivDate, type DateRange } from '@/domain/dates';
import type { CoreDependencies } from '../dependencies';
import type { Clock } from '../device';
import { getToday } from '../getToday';

/** How old the newest rows and the account list may be before a sync reads them again. */
const MAX_AGE_MS = {
  // While the app stays open, only a new day causes a refresh.
  daily: { rows: millisecondsInDay, accounts: millisecondsInDay },
  automatic: { rows: 15 * millisecondsInMinute, accounts: millisecondsInDay },
  // monobank limits calls for the account list too.
  manual: { rows: 0, accounts: 5 * millisecondsInMinute },
};

export type RefreshMode = keyof typeof MAX_AGE_MS;

export interface StatementRequest extends SyncWindow {
  account: BankAccount;
  syncRange: DateRange;
}

/** A time in the future counts by its distance too, since the phone's clock can be set back. */
function isOlderThan(clock: Clock, instant: Date | null, maxAgeMs: number): boolean {
  return instant === null || Math.abs(clock.getNow().getTime() - instant.getTime()) >= maxAgeMs;
}

function isImported(account: BankAccount): boolean {
  return account.sourceId !== null && account.isAvailable;
}

/** Newest first across accounts. Among equals the least recently synced goes first, so that short syncs alternate. */
export function listPendingRequests(dependencies: CoreDependencies, connection: BankConnection): StatementRequest[] {
  const { database } = dependencies;
  const syncRange = getSyncRange(selectProfile(database, connection.profileId).regDate, getToday(dependencies));
  const requests = selectBankAccounts(database, connection.id)
    .filter(isImported)
    .flatMap((account) =>
      listPendingWindows(account.syncState, syncRange).map(({ range, cursor }) => ({
        account,
        syncRange,
        range,
        cursor,
      })),
    );
  return sortBy(
    requests,
    ({ range }) => countDaysBetween(range.endDate, syncRange.endDate),
    ({ account }) => account.lastSyncAt?.getTime() ?? 0,
  );
}

export function expireAccountList(
  { database, clock }: CoreDependencies,
  connection: BankConnection,
  mode: RefreshMode,
): void {
  if (isOlderThan(clock, connection.accountsLoadedAt, MAX_AGE_MS[mode].accounts)) {
    updateBankConnection(database, connection.id, { accountsLoadedAt: null });
  }
}

/** Makes what may have changed at the bank pending again. A sync that is already running reads it next. */
export function requestRefresh(dependencies: CoreDependencies, connection: BankConnection, mode: RefreshMode): void {
  const { database, clock } = dependencies;
  expireAccountList(dependencies, connection, mode);
  for (const account of selectBankAccounts(database, connection.id).filter(isImported)) {
    const isSyncedToday = account.lastSyncAt && getKyivDate(account.lastSyncAt) === getToday(dependencies);
    if (isSyncedToday && !isOlderThan(clock, account.lastSyncAt, MAX_AGE_MS[mode].rows)) continue;
    const syncState = reopenRecentDates(account.syncState);
    updateBankAccount(database, account.id, {
      syncState: mode === 'manual' ? reopenUnbalancedDates(syncState) : syncState,
    });
  }
}
