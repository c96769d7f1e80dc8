import { listBankConnections, type ConnectionSummary } from '@/services/banks/listSources';
import { useActiveProfile } from '../useActiveProfile';
import { useDataQuery } from '../useDataQuery';

export function useBankConnections(): ConnectionSummary[] {
  return useDataQuery(listBankConnections, useActiveProfile().id);
}
