import type { AccountUser } from '@/services/account/dependencies';
import { getAccountUser } from '@/services/account/session';
import { useDataQuery } from '../useDataQuery';

export function useAccountUser(): AccountUser | undefined {
  return useDataQuery(getAccountUser);
}
