import { selectBankConnections } from '@/db/bankConnections';
import { selectProfiles } from '@/db/profiles';
import { selectSecretKeys } from '@/db/secretKeys';
import { selectSignatureKey } from '@/db/signatureKeys';
import { getCredentialKey } from '../banks/credentials';
import type { CoreDependencies } from '../dependencies';
import { removeProfileSecret } from './secrets';

/**
 * Deletes the tokens and private keys that an interrupted bank connection or key import left without an owner, which
 * no screen could remove. Only for start-up, since a secret is written before the row that refers to it.
 */
export async function deleteOrphanedSecrets(dependencies: CoreDependencies): Promise<void> {
  const { database } = dependencies;
  const orphanedKeys = selectProfiles(database).flatMap(({ id: profileId }) =>
    selectSecretKeys(database, profileId).filter(
      (key) =>
        !selectBankConnections(database, profileId).some(({ id }) => getCredentialKey(id) === key) &&
        selectSignatureKey(database, profileId)?.fileRef !== key,
    ),
  );
  for (const key of orphanedKeys) await removeProfileSecret(dependencies, key);
}
