import { hasPaidAccess } from '@/services/account/entitlement';
import { useDataQuery } from '../useDataQuery';

export function usePaidAccess(): boolean {
  return useDataQuery(hasPaidAccess);
}
