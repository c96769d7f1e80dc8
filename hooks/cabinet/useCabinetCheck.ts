import { useTranslation } from 'react-i18next';
import { getCabinetSnapshot } from '@/services/cabinet/snapshot';
import { runCabinetCheck, useCabinetStore } from '@/store/cabinetStore';
import { getErrorMessage } from '@/utils/errorMessages';
import { useActiveProfile } from '../useActiveProfile';
import { useDataQuery } from '../useDataQuery';
import { useDependencies } from '../useDependencies';

/** The state of the active profile's cabinet check, and the function that starts one. */
export function useCabinetCheck() {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const profileId = useActiveProfile().id;
  const { isRunning = false, failure } = useCabinetStore((checks) => checks[profileId]) ?? {};
  const fetchedAt = useDataQuery(getCabinetSnapshot, profileId)?.fetchedAt;
  // The background task does not go through the store, so its success shows only as a newer snapshot.
  const isFailureCurrent = failure && (!fetchedAt || fetchedAt <= failure.failedAt);

  return {
    isRunning,
    errorMessage: isFailureCurrent ? getErrorMessage(t, failure.error) : undefined,
    startCheck: () => void runCabinetCheck(dependencies, profileId),
  };
}
