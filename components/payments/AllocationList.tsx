import type { Obligation } from '@/domain/payments/types';
import { AllocationCard } from './AllocationCard';

interface Props {
  obligation: Obligation;
}

export function AllocationList({ obligation }: Props) {
  return obligation.allocations.map((allocation) => (
    <AllocationCard
      key={allocation.transactionId ?? `${allocation.origin}:${allocation.date}`}
      obligation={obligation}
      allocation={allocation}
    />
  ));
}
