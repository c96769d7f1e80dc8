import type { KeyStatus } from '@/domain/signature/types';
import { getKeyStatus } from '@/services/signature/signatureKey';
import { useActiveProfile } from '../useActiveProfile';
import { useDataQuery } from '../useDataQuery';

export function useKeyStatus(): KeyStatus {
  return useDataQuery(getKeyStatus, useActiveProfile().id);
}
