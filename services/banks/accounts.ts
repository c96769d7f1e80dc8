import { insertBankAccount, selectBankAccounts, updateBankAccount, type BankAccount } from '@/db/bankAccounts';
import {
  selectBankConnection,
  selectOwnerIbans,
  updateBankConnection,
  type BankConnection,
} from '@/db/bankConnections';
import type { Database } from '@/db/database';
import { getAccountLabel } from '@/domain/banks/getAccountLabel';
import { INITIAL_SYNC_STATE } from '@/domain/banks/syncState';
import { getAccountKind } from '@/domain/classification/accountKinds';
import { i18n } from '@/locales/i18n';
import { createShortId } from '../createShortId';
import type { AppDependencies } from '../dependencies';
import { findOrCreateBankSource } from '../imports/bankRows';
import { writeProfileData } from '../profiles/writeProfileData';
import { reconcileTransactions } from '../transactions/reconcileTransactions';
import type { AccountList, BusinessAccount } from './statementProvider';

export function isSameAccount(left: BusinessAccount, right: BusinessAccount): boolean {
  return left.iban === right.iban && left.currency === right.currency;
}

/** A foreign receipt passes through a distribution account first, so importing that one would count it twice. */
export function listImportableAccounts({ accounts }: AccountList): BusinessAccount[] {
  return accounts.filter((account) => getAccountKind(account.iban) !== 'distribution');
}

function linkSource(
  { clock, random }: AppDependencies,
  database: Database,
  { profileId, provider }: BankConnection,
  { id, iban, currency, syncState: { holds } }: BankAccount,
): void {
  const source = findOrCreateBankSource(database, {
    id: createShortId(random),
    profileId,
    provider,
    name: `${i18n.t(`banks.providers.${provider}.name`)} ${getAccountLabel({ currency, iban })}`,
    iban,
    currency,
    createdAt: clock.getNow(),
  });
  // Every date is read again. Earlier holds stay listed, so that one which has vanished meanwhile is removed.
  updateBankAccount(database, id, {
    sourceId: source.id,
    syncState: { ...INITIAL_SYNC_STATE, holds },
    lastSyncAt: null,
  });
}

/** Brings the stored accounts in line with the bank's list. Call it inside a database transaction. */
export function saveAccountList(
  dependencies: AppDependencies,
  database: Database,
  connection: BankConnection,
  accountList: AccountList,
): void {
  const listedAccounts = listImportableAccounts(accountList);
  const storedAccounts = selectBankAccounts(database, connection.id);
  const isImporting = storedAccounts.some((account) => account.sourceId);
  const knownIbans = new Set(selectOwnerIbans(database, connection.profileId));

  for (const stored of storedAccounts) {
    const listed = listedAccounts.find((account) => isSameAccount(account, stored));
    updateBankAccount(database, stored.id, { accountId: listed?.accountId, isAvailable: listed !== undefined });
  }
  for (const listed of listedAccounts) {
    if (storedAccounts.some((stored) => isSameAccount(stored, listed))) continue;
    const account = insertBankAccount(database, {
      ...listed,
      id: dependencies.random.createId(),
      connectionId: connection.id,
      syncState: INITIAL_SYNC_STATE,
    });
    storedAccounts.push(account);
    // An account opened after the user's choice is imported, since its income would otherwise go unnoticed.
    if (isImporting) linkSource(dependencies, database, connection, account);
  }

  const { ownerName, personalIbans } = accountList;
  const hasNewIbans = [...personalIbans, ...listedAccounts.map(({ iban }) => iban)].some(
    (iban) => !knownIbans.has(iban),
  );
  updateBankConnection(database, connection.id, {
    ownerName,
    // A closed card stays listed here, so that earlier transfers to it keep their class.
    personalIbans: [...new Set([...connection.personalIbans, ...personalIbans])],
    accountsLoadedAt: dependencies.clock.getNow(),
  });
  if (hasNewIbans) reconcileTransactions(database, connection.profileId);
}

/** Sets which accounts are imported. An account that is left out keeps the rows that it already has. */
export function chooseBankAccounts(dependencies: AppDependencies, connectionId: string, chosenIds: string[]): void {
  const connection = selectBankConnection(dependencies.database, connectionId);
  if (!connection) throw new Error(`chooseBankAccounts: no connection with connectionId=${connectionId}`);

  writeProfileData(dependencies, connection.profileId, (database) => {
    for (const account of selectBankAccounts(database, connectionId)) {
      if (!chosenIds.includes(account.id)) updateBankAccount(database, account.id, { sourceId: null });
      else if (!account.sourceId) linkSource(dependencies, database, connection, account);
    }
  });
}
