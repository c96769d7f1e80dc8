import type { BankConnection } from '@/db/bankConnections';
import { AppError } from '@/domain/errors';
import type { CoreDependencies } from '../dependencies';
import { saveProfileSecret } from '../profiles/secrets';
import type { CredentialStore } from './statementProvider';

export function getCredentialKey(connectionId: string): string {
  return `tok_${connectionId}`;
}

/** Holds a credential that the user has entered until the bank has accepted it. */
export function createMemoryCredentialStore(enteredCredential: string): CredentialStore {
  let credential = enteredCredential;
  return {
    readCredential: async () => credential,
    saveCredential: async (newCredential) => void (credential = newCredential),
  };
}

/** A connection's credential in the secure store. */
export function createSecureCredentialStore(dependencies: CoreDependencies, connection: BankConnection) {
  const key = getCredentialKey(connection.id);
  let usedCredential: string | null = null;

  /** True when the user replaced or removed the credential after it was last read. */
  const isOutdated = async () => (await dependencies.secureStore.getItem(key)) !== usedCredential;

  return {
    isOutdated,
    async readCredential() {
      usedCredential = await dependencies.secureStore.getItem(key);
      if (usedCredential !== null) return usedCredential;
      throw new AppError('banks.errors.credentialRefused', `readCredential: the secure store has no key=${key}`);
    },
    async saveCredential(credential: string) {
      if (await isOutdated()) return;
      await saveProfileSecret(dependencies, connection.profileId, key, credential);
      usedCredential = credential;
    },
  };
}
