import { millisecondsInMinute } from 'date-fns/constants';
import type { AppDependencies } from '@/services/dependencies';
import { logUnexpectedError } from '@/services/logUnexpectedError';
import { listProfiles } from '@/services/profiles/profiles';
import { isConnectionFailure } from '@/services/register/fiscalClient';
import { hasUnsentDocuments, syncRegister } from '@/services/register/syncRegister';
import { publishUploadProgress, updateRegisterSyncState, useRegisterSyncStore } from '@/store/registerSyncStore';
import { useForegroundTask } from '../useForegroundTask';
import { usePeriodicTask } from '../usePeriodicTask';

const RETRY_INTERVAL_MS = 10_000;

/** A refusal is unlikely to clear by itself, and each attempt signs the receipts again. */
const RETRY_AFTER_REFUSAL_MS = 5 * millisecondsInMinute;

/** `syncRegister` with its progress and failure published to the screens. */
export async function uploadReceipts(dependencies: AppDependencies, profileId: string): Promise<void> {
  updateRegisterSyncState(profileId, { isRunning: true, failure: undefined });
  try {
    await publishUploadProgress(profileId, (onProgress) => syncRegister(dependencies, profileId, onProgress));
  } catch (error) {
    const failure = { error, time: dependencies.clock.getNow().getTime() };
    if (!isConnectionFailure(error)) updateRegisterSyncState(profileId, { failure });
    throw error;
  } finally {
    updateRegisterSyncState(profileId, { isRunning: false });
  }
}

async function uploadAllProfiles(dependencies: AppDependencies, refusalDelayMs = 0): Promise<void> {
  for (const { id: profileId } of listProfiles(dependencies)) {
    const { isRunning, failure } = useRegisterSyncStore.getState()[profileId] ?? {};
    const isDelayed = failure && dependencies.clock.getNow().getTime() - failure.time < refusalDelayMs;
    if (isRunning || isDelayed || !hasUnsentDocuments(dependencies, profileId)) continue;
    try {
      await uploadReceipts(dependencies, profileId);
    } catch (error) {
      logUnexpectedError(dependencies, error);
    }
  }
}

function retryUploads(dependencies: AppDependencies): Promise<void> {
  return uploadAllProfiles(dependencies, RETRY_AFTER_REFUSAL_MS);
}

/** Sends unsent documents at launch, on resume, and periodically: only a request shows that the server is back. */
export function useOfflineUpload(): void {
  useForegroundTask(uploadAllProfiles);
  usePeriodicTask(retryUploads, RETRY_INTERVAL_MS);
}
