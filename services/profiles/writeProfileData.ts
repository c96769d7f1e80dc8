import { runTransaction, type Database } from '@/db/database';
import { selectProfiles } from '@/db/profiles';
import { AppError } from '@/domain/errors';
import { hasPaidAccess } from '../account/entitlement';
import type { AppDependencies, CoreDependencies } from '../dependencies';

/** Without the paid package, only the profile that was created first can be changed. */
export function isProfileReadOnly(dependencies: AppDependencies, profileId: string): boolean {
  return selectProfiles(dependencies.database)[0]?.id !== profileId && !hasPaidAccess(dependencies);
}

export function assertProfileWritable(dependencies: AppDependencies, profileId: string): void {
  if (isProfileReadOnly(dependencies, profileId)) {
    throw new AppError('profile.errors.readOnly', `assertProfileWritable: profileId=${profileId} is read-only`);
  }
}

/**
 * Runs the synchronous `write` in one database transaction, then refreshes the screens. Use it directly only to
 * record what has already happened elsewhere, such as a server's reply, which must be kept in a read-only profile too.
 */
export function writeData<Result>(
  { database, dataChanges }: CoreDependencies,
  write: (database: Database) => Result,
): Result {
  const result = runTransaction(database, write);
  dataChanges.notify();
  return result;
}

/** `writeData` for a change that the user asked for: it is refused in a read-only profile. */
export function writeProfileData<Result>(
  dependencies: AppDependencies,
  profileId: string,
  write: (database: Database) => Result,
): Result {
  assertProfileWritable(dependencies, profileId);
  return writeData(dependencies, write);
}
