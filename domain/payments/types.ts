import type { CalculatedObligation } from '../tax/types';

/** `paid` also means filed, for a return. `uncovered` is past due with no statement that could show the payment. */
export type ObligationStatus = 'due' | 'partly' | 'paid' | 'overdue' | 'uncovered';

export interface Obligation extends CalculatedObligation {
  profileId: string;
  paidMinor: number;
  /** What is left to pay; never negative, and zero once `status` is `paid`. */
  remainingMinor: number;
  status: ObligationStatus;
}
