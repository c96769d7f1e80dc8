import { syncBankConnection } from '@/services/banks/syncBankConnection';
import { logUnexpectedError } from '@/services/logUnexpectedError';
import { assertProfileWritable } from '@/services/profiles/writeProfileData';
import { useActiveProfile } from '../useActiveProfile';
import { useDependencies } from '../useDependencies';
import { useFeedback } from '../useFeedback';
import { FOREGROUND_SYNC_OPTIONS } from './syncOptions';

/** Returns a function that starts a sync which the user asked for. It does not wait: a sync can take an hour. */
export function useStartSync(): (connectionId: string) => void {
  const dependencies = useDependencies();
  const profile = useActiveProfile();
  const { showError } = useFeedback();

  return (connectionId) => {
    assertProfileWritable(dependencies, profile.id);
    const options = { ...FOREGROUND_SYNC_OPTIONS, refreshMode: 'manual' } as const;
    syncBankConnection(dependencies, connectionId, options).catch((error: unknown) => {
      showError(error);
      logUnexpectedError(dependencies, error);
    });
  };
}
