import { create } from 'zustand';
import type { ProgressListener, UploadProgress } from '@/services/register/uploadOfflineSession';

interface RegisterSyncState {
  isRunning?: boolean;
  progress?: UploadProgress;
  /** The last failure other than a missing connection. */
  failure?: { error: unknown; time: number };
}

/** By profile id. */
export const useRegisterSyncStore = create<Record<string, RegisterSyncState | undefined>>(() => ({}));

export function updateRegisterSyncState(profileId: string, changes: RegisterSyncState): void {
  useRegisterSyncStore.setState((states) => ({ [profileId]: { ...states[profileId], ...changes } }));
}

export async function publishUploadProgress(
  profileId: string,
  upload: (onProgress: ProgressListener) => Promise<void>,
): Promise<void> {
  try {
    await upload((progress) => updateRegisterSyncState(profileId, { progress }));
  } finally {
    updateRegisterSyncState(profileId, { progress: undefined });
  }
}
