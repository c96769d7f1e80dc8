import { deleteSecretKey, insertSecretKey, selectSecretKeys } from '@/db/secretKeys';
import { AppError } from '@/domain/errors';
import type { CoreDependencies } from '../dependencies';

/** The native error is not kept as the cause, because it may quote the value. */
function throwWriteError(key: string): never {
  throw new AppError('common.errors.secureStoreFailed', `secureStore: cannot write key=${key}`);
}

/** Stores a secret that is removed with its profile. Read it with `secureStore.getItem(key)`. */
export async function saveProfileSecret(
  { database, secureStore }: CoreDependencies,
  profileId: string,
  key: string,
  value: string,
): Promise<void> {
  // Replacing a single-use credential must not depend on a database write.
  if (!selectSecretKeys(database, profileId).includes(key)) insertSecretKey(database, profileId, key);
  await secureStore.setItem(key, value).catch(() => throwWriteError(key));
}

export async function removeProfileSecret({ database, secureStore }: CoreDependencies, key: string): Promise<void> {
  await secureStore.removeItem(key).catch(() => throwWriteError(key));
  deleteSecretKey(database, key);
}
