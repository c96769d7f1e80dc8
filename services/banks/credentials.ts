import type { BankConnection } from '@/db/bankConnections';
import { AppError } from '@/domain/errors';
import type { AppDependencies } from '../dependencies';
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

/** A connection's credential in the secure store. A replacement that cannot be saved is retried by the next read. */
export function createSecureCredentialStore(dependencies: AppDependencies, connection: BankConnection) {
  const { secureStore, unsavedCredentials } = dependencies;
  const key = getCredentialKey(connection.id);
  let usedCredential: string | null = null;

  /** True when the user replaced or removed the credential after it was last read. */
  const isOutdated = async () => (await secureStore.getItem(key)) !== usedCredential;

  async function saveCredential(credential: string): Promise<void> {
    const voidedCredential = usedCredential;
    unsavedCredentials.set(voidedCredential, credential);
    if (!(await isOutdated())) {
      await saveProfileSecret(dependencies, connection.profileId, key, credential);
      usedCredential = credential;
    }
    unsavedCredentials.delete(voidedCredential);
  }

  async function readCredential(): Promise<string> {
    usedCredential = await secureStore.getItem(key);
    const unsavedCredential = unsavedCredentials.get(usedCredential);
    if (unsavedCredential) await saveCredential(unsavedCredential);
    if (usedCredential !== null) return usedCredential;
    throw new AppError('banks.errors.credentialRefused', `readCredential: the secure store has no key=${key}`);
  }

  return { isOutdated, readCredential, saveCredential };
}
