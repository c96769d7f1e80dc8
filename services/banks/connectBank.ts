import { selectBankAccounts } from '@/db/bankAccounts';
import {
  insertBankConnection,
  selectStoredConnections,
  updateBankConnection,
  type BankConnection,
} from '@/db/bankConnections';
import type { Database } from '@/db/database';
import { selectProfile } from '@/db/profiles';
import type { BankProvider } from '@/domain/banks/types';
import { AppError } from '@/domain/errors';
import type { AppDependencies } from '../dependencies';
import { saveProfileSecret } from '../profiles/secrets';
import { assertProfileWritable, writeData } from '../profiles/writeProfileData';
import { isSameAccount, listImportableAccounts, saveAccountList } from './accounts';
import { HEALTHY_STATUS } from './connectionStatus';
import { getCredentialKey } from './credentials';
import type { BusinessAccount, CredentialStore } from './statementProvider';

interface ConnectRequest {
  profileId: string;
  provider: BankProvider;
  /** Pass the same store when the same input is tried again: a failed attempt may already have replaced its value. */
  credentialStore: CredentialStore;
  /** The connection whose credential is being replaced. */
  connectionId?: string;
}

/** The profile's connection that reads, or used to read, one of `accounts`. A second one would import every row twice. */
function findExistingConnection(
  database: Database,
  { profileId, connectionId }: ConnectRequest,
  accounts: BusinessAccount[],
): BankConnection | undefined {
  const connections = selectStoredConnections(database).filter(({ id }) =>
    selectBankAccounts(database, id).some((stored) => accounts.some((account) => isSameAccount(account, stored))),
  );
  const otherConnection = connections.find((item) => item.profileId !== profileId && !item.isDisconnected);
  if (otherConnection) {
    throw new AppError(
      'banks.errors.otherProfile',
      `connectBank: profileId=${otherConnection.profileId} has these accounts`,
    );
  }
  const connection = connections.find((item) => item.profileId === profileId);
  if (connectionId && connection?.id !== connectionId) {
    throw new AppError(
      'banks.errors.otherAccounts',
      `connectBank: no account is shared with connectionId=${connectionId}`,
    );
  }
  return connection;
}

/**
 * Checks the credential with the bank and stores it, in a new connection or in the one that has the same accounts.
 * Resolves to the connection's id. A new connection imports nothing until `chooseBankAccounts`.
 */
export async function connectBank(dependencies: AppDependencies, request: ConnectRequest): Promise<string> {
  const { profileId, provider, credentialStore } = request;
  assertProfileWritable(dependencies, profileId);

  const { taxId } = selectProfile(dependencies.database, profileId);
  const accountList = await dependencies.statementProviders[provider].openSession(credentialStore).fetchAccounts(taxId);
  const accounts = listImportableAccounts(accountList);
  if (accounts.length === 0) {
    throw new AppError(
      'banks.errors.noBusinessAccounts',
      `connectBank: provider=${provider} lists no business account`,
    );
  }

  const existingConnection = findExistingConnection(dependencies.database, request, accounts);
  const id = existingConnection?.id ?? dependencies.random.createId();
  await saveProfileSecret(dependencies, profileId, getCredentialKey(id), await credentialStore.readCredential());
  writeData(dependencies, (database) => {
    const { ownerName } = accountList;
    const connection =
      existingConnection ?? insertBankConnection(database, { id, profileId, provider, ownerName, personalIbans: [] });
    saveAccountList(dependencies, database, connection, accountList);
    updateBankConnection(database, id, { ...HEALTHY_STATUS, isDisconnected: false });
  });
  return id;
}
