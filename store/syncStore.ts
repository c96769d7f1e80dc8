import { create } from 'zustand';
import type { SyncProgress } from '@/services/banks/syncBankConnection';

/** By connection id. A connection has a value only while its sync runs. */
type SyncState = Record<string, SyncProgress | undefined>;

export const useSyncStore = create<SyncState>(() => ({}));

export function setSyncProgress(connectionId: string, progress: SyncProgress | undefined): void {
  if (progress !== useSyncStore.getState()[connectionId]) useSyncStore.setState({ [connectionId]: progress });
}
