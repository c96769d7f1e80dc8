import { deleteSecretKey, insertSecretKey } from '@/db/secretKeys';
import type { CoreDependencies } from '../dependencies';

/** Stores a secret that is removed with its profile. Read it with `secureStore.getItem(key)`. */
export async function saveProfileSecret(
  { database, secureStore }: CoreDependencies,
  profileId: string,
  key: string,
  value: string,
): Promise<void> {
  insertSecretKey(database, profileId, key);
  await secureStore.setItem(key, value);
}

export async function removeProfileSecret({ database, secureStore }: CoreDependencies, key: string): Promise<void> {
  await secureStore.removeItem(key);
  deleteSecretKey(database, key);
}
