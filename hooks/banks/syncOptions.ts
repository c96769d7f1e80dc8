import { AppState } from 'react-native';
import type { SyncOptions } from '@/services/banks/syncBankConnection';
import { setSyncProgress } from '@/store/syncStore';

/** For every sync that starts while the app is open. */
export const FOREGROUND_SYNC_OPTIONS: SyncOptions = {
  onProgress: setSyncProgress,
  isInBackground: () => AppState.currentState === 'background',
};
