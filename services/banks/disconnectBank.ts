import { selectBankAccounts, updateBankAccount } from '@/db/bankAccounts';
import { deleteBankConnection, selectBankConnection, updateBankConnection } from '@/db/bankConnections';
import { selectSources } from '@/db/sources';
import type { AppDependencies } from '../dependencies';
import { deleteBankRows } from '../imports/bankRows';
import { removeProfileSecret } from '../profiles/secrets';
import { assertProfileWritable, writeData } from '../profiles/writeProfileData';
import { getCredentialKey } from './credentials';

/** Ends the connection and removes its credential. A read-only profile may do so too, but must keep its rows. */
export async function disconnectBank(
  dependencies: AppDependencies,
  connectionId: string,
  { shouldDeleteRows }: { shouldDeleteRows: boolean },
): Promise<void> {
  const connection = selectBankConnection(dependencies.database, connectionId);
  if (!connection) return;
  const { profileId } = connection;
  if (shouldDeleteRows) assertProfileWritable(dependencies, profileId);

  await dependencies.bankWriteMutex.runExclusive(connectionId, async () => {
    await removeProfileSecret(dependencies, getCredentialKey(connectionId));
    writeData(dependencies, (database) => {
      const accounts = selectBankAccounts(database, connectionId);
      // Matched by IBAN, because an account that is no longer chosen has rows but no `sourceId`.
      const sources = selectSources(database, profileId).filter(
        ({ provider, iban, currency }) =>
          provider === connection.provider &&
          accounts.some((account) => account.iban === iban && account.currency === currency),
      );
      if (shouldDeleteRows || sources.length === 0) {
        deleteBankConnection(database, connectionId);
        for (const { id } of sources) deleteBankRows(database, id);
      } else {
        updateBankConnection(database, connectionId, { isDisconnected: true });
        for (const { id } of accounts) updateBankAccount(database, id, { sourceId: null });
      }
    });
  });
}
