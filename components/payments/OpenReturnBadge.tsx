import type { Obligation } from '@/domain/payments/types';
import { useDataQuery } from '@/hooks/useDataQuery';
import { listReturns } from '@/services/filings/returns';
import { ReturnStatusBadge } from '../reports/ReturnStatusBadge';

interface Props {
  obligation: Obligation;
}

/** A rejection can arrive after the user has left the return's screen, so the checklist shows it too. */
export function OpenReturnBadge({ obligation: { id, profileId } }: Props) {
  const taxReturn = useDataQuery(listReturns, profileId).find(({ obligationId }) => obligationId === id);

  return taxReturn && <ReturnStatusBadge taxReturn={taxReturn} />;
}
