import { RefundForm } from '@/components/register/RefundForm';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getReceiptDetails } from '@/services/register/queries';
import type { ScreenProps } from '../navigation/screenRegistry';

export function RefundScreen({ route }: ScreenProps<{ saleId: string }>) {
  const details = useDataQuery(getReceiptDetails, route.params.saleId);

  return details ? <RefundForm sale={details.receipt} refunds={details.refunds} /> : null;
}
