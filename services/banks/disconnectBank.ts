import { selectBankAccounts } from '@/db/bankAccounts';
import { deleteBankConnection, selectBankConnection } from '@/db/bankConnections';
import { selectSources } from '@/db/sources';
import type { AppDependencies } from '../dependencies';
import { deleteBankRows } from '../imports/bankRows';
import { removeProfileSecret } from '../profiles/secrets';
import { assertProfileWritable, writeData } from '../profiles/writeProfileData';
import { getCredentialKey } from './credentials';

/** Removes the connection and its credential. A read-only profile may do so too, but must keep its rows. */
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
      deleteBankConnection(database, connectionId);
      if (!shouldDeleteRows) return;
      // Matched by IBAN, because an account that is no longer chosen has rows but no `sourceId`.
      for (const { id, provider, iban, currency } of selectSources(database, profileId)) {
        const isListed = accounts.some((account) => account.iban === iban && account.currency === currency);
        if (isListed && provider === connection.provider) deleteBankRows(database, id);
      }
    });
  });
}
