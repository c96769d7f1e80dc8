import { selectBankAccounts, updateBankAccount } from '@/db/bankAccounts';
import { selectBankConnection, updateBankConnection, type BankConnection } from '@/db/bankConnections';
import { selectProfile } from '@/db/profiles';
import { applyPage } from '@/domain/banks/syncState';
import type { StatementPage } from '@/domain/banks/types';
import { hasErrorCode } from '@/domain/errors';
import type { AppDependencies } from '../dependencies';
import { storeBankRows } from '../imports/bankRows';
import { writeData } from '../profiles/writeProfileData';
import { saveAccountList } from './accounts';
import { HEALTHY_STATUS } from './connectionStatus';
import type { BankSession } from './statementProvider';
import { expireAccountList, type StatementRequest } from './syncPlan';

export async function syncAccountList(
  dependencies: AppDependencies,
  session: BankSession,
  { id, profileId }: BankConnection,
): Promise<void> {
  const accountList = await session.fetchAccounts(selectProfile(dependencies.database, profileId).taxId);
  writeData(dependencies, (database) => {
    const connection = selectBankConnection(database, id);
    if (connection) saveAccountList(dependencies, database, connection, accountList);
  });
}

/** Rows are stored before the state that records them, so an interruption between the two only repeats a request. */
async function storePage(
  dependencies: AppDependencies,
  connection: BankConnection,
  request: StatementRequest,
  page: StatementPage,
): Promise<void> {
  // The user can change or remove the account while a request or a write is under way.
  const selectAccount = () =>
    selectBankAccounts(dependencies.database, connection.id).find(({ id }) => id === request.account.id);
  const account = selectAccount();
  if (!account?.sourceId) return;

  const { syncRange, range, cursor } = request;
  const { removedExternalIds, coveredRange } = applyPage(account.syncState, syncRange, request, page);
  const { profileId } = connection;
  await storeBankRows(dependencies, {
    profileId,
    sourceId: account.sourceId,
    rows: page.rows,
    removedExternalIds,
    coveredRange,
  });

  writeData(dependencies, (database) => {
    const { syncState } = applyPage((selectAccount() ?? account).syncState, syncRange, request, page);
    const hasNewestRows = range.endDate === syncRange.endDate && cursor === undefined;
    updateBankAccount(database, account.id, {
      syncState,
      ...(hasNewestRows && { lastSyncAt: dependencies.clock.getNow() }),
    });
    updateBankConnection(database, connection.id, HEALTHY_STATUS);
  });
}

export async function syncStatementPage(
  dependencies: AppDependencies,
  session: BankSession,
  connection: BankConnection,
  request: StatementRequest,
): Promise<void> {
  const { database, clock, statementProviders, bankWriteMutex } = dependencies;

  function delayNextRequest() {
    const { requestIntervalMs } = statementProviders[connection.provider];
    updateBankConnection(database, connection.id, {
      nextRequestAt: new Date(clock.getNow().getTime() + requestIntervalMs),
    });
  }

  // Once before the request, in case the app is killed, and once after it, since the bank counts from its arrival.
  delayNextRequest();
  try {
    const page = await session
      .fetchTransactions(request.account, request.range, request.cursor)
      .finally(delayNextRequest);
    await bankWriteMutex.runExclusive(connection.id, () => storePage(dependencies, connection, request, page));
  } catch (error) {
    if (!hasErrorCode(error, 'banks.errors.accountUnavailable')) throw error;
    // The other accounts go on. A new account list shows whether this one was closed or has another id.
    expireAccountList(dependencies, connection, 'manual');
    writeData(dependencies, (transaction) =>
      updateBankAccount(transaction, request.account.id, { isAvailable: false }),
    );
  }
}
