import { findCashRegister } from '@/db/cashRegisters';
import type { AppDependencies, CoreDependencies } from '../dependencies';
import { openConnection } from './connection';
import { findPendingEntry, resolvePendingEntry } from './onlineDocuments';
import { uploadOfflineSession, type ProgressListener } from './uploadOfflineSession';

export function isRegisterOffline({ database }: CoreDependencies, profileId: string): boolean {
  return Boolean(findCashRegister(database, profileId)?.offlineSession);
}

export function hasUnsentDocuments(dependencies: CoreDependencies, profileId: string): boolean {
  return isRegisterOffline(dependencies, profileId) || findPendingEntry(dependencies.database, profileId) !== undefined;
}

/** Delivers whatever the server has not confirmed. Makes no request when there is nothing to deliver. */
export function syncRegister(
  dependencies: AppDependencies,
  profileId: string,
  onProgress?: ProgressListener,
): Promise<void> {
  return dependencies.uploadMutex.runExclusive(profileId, async () => {
    if (!hasUnsentDocuments(dependencies, profileId)) return;
    // Outside `numberingMutex`, so that a sale never waits for this check to time out.
    const connection = await openConnection(dependencies, profileId);
    await dependencies.numberingMutex.runExclusive(profileId, () => resolvePendingEntry(connection));
    if (isRegisterOffline(dependencies, profileId)) await uploadOfflineSession(connection, onProgress);
  });
}
