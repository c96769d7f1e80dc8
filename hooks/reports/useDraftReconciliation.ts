import { useEffect, useEffectEvent } from 'react';
import type { FilingKey } from '@/domain/filings/types';
import { reconcileDraft } from '@/services/filings/cabinetCopies';
import { getKeyStatus } from '@/services/signature/signatureKey';
import { useAction } from '../useAction';
import { useDataQuery } from '../useDataQuery';
import { useDependencies } from '../useDependencies';

/** Compares the draft with the cabinet when it is opened, provided that the profile has a valid key. */
export function useDraftReconciliation(key: FilingKey) {
  const dependencies = useDependencies();
  const hasValidKey = useDataQuery(getKeyStatus, key.profileId).state === 'valid';
  const reconciliation = useAction(() => reconcileDraft(dependencies, key), { errorDisplay: 'inline' });
  const startReconciliation = useEffectEvent(() => reconciliation.run());

  useEffect(() => {
    if (hasValidKey) void startReconciliation();
  }, [hasValidKey]);

  return reconciliation;
}
