import { syncBankConnection } from '@/services/banks/syncBankConnection';
import { assertProfileWritable } from '@/services/profiles/writeProfileData';
import { runInBackground } from '@/services/runInBackground';
import { useActiveProfile } from '../useActiveProfile';
import { useDependencies } from '../useDependencies';
import { FOREGROUND_SYNC_OPTIONS } from './syncOptions';

/** Returns a function that starts a sync which the user asked for. It does not wait: a sync can take an hour. */
export function useStartSync(): (connectionId: string) => void {
  const dependencies = useDependencies();
  const profile = useActiveProfile();

  return (connectionId) => {
    assertProfileWritable(dependencies, profile.id);
    runInBackground(
      dependencies,
      syncBankConnection(dependencies, connectionId, { ...FOREGROUND_SYNC_OPTIONS, refreshMode: 'manual' }),
    );
  };
}
