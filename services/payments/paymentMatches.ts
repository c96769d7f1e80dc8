import { sortBy } from '@/domain/collections';
import { countDaysBetween } from '@/domain/dates';
import { isSameAmount } from '@/domain/payments/balance';
import type { Obligation, TaxTransfer } from '@/domain/payments/types';
import type { CoreDependencies } from '../dependencies';
import { findObligation, getObligations } from './getObligations';
import { getTaxTransfers } from './getTaxTransfers';

export interface LinkCandidate extends TaxTransfer {
  matchedObligations: Obligation[];
}

const MAX_CANDIDATE_COUNT = 40;

/** The obligations that a transaction settles, in whole or in part. */
export function listMatchedObligations(
  dependencies: CoreDependencies,
  profileId: string,
  transactionId: number,
): Obligation[] {
  return getObligations(dependencies, profileId).filter(({ allocations }) =>
    allocations.some((allocation) => allocation.transactionId === transactionId),
  );
}

/** The other tax payments nearest to the obligation's due date. Those that can be of its tax come first. */
export function listLinkCandidates(
  dependencies: CoreDependencies,
  profileId: string,
  obligationId: string,
): LinkCandidate[] {
  const obligation = findObligation(dependencies, profileId, obligationId);
  if (!obligation) return [];
  const otherPayments = getTaxTransfers(dependencies, profileId).payments.filter((payment) =>
    obligation.allocations.every(({ transactionId }) => transactionId !== payment.transactionId),
  );
  const candidates = sortBy(otherPayments, ({ date }) => Math.abs(countDaysBetween(date, obligation.dueDate)))
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((payment) => ({
      ...payment,
      matchedObligations: listMatchedObligations(dependencies, profileId, payment.transactionId),
    }));
  return sortBy(
    candidates,
    ({ kind }) => Number(kind !== obligation.kind && kind !== 'unknown'),
    ({ matchedObligations }) => Number(matchedObligations.length > 0),
  );
}

/** A payment of no identifiable tax that equals the obligation's remainder: paying again might pay twice. */
export function findPossiblePayment(
  dependencies: CoreDependencies,
  profileId: string,
  obligationId: string,
): TaxTransfer | undefined {
  const obligation = findObligation(dependencies, profileId, obligationId);
  if (!obligation) return undefined;
  return getTaxTransfers(dependencies, profileId).payments.find(
    ({ kind, linkedObligationId, date, amountMinor }) =>
      kind === 'unknown' &&
      linkedObligationId === undefined &&
      date >= obligation.periodStart &&
      isSameAmount(amountMinor, obligation.remainingMinor),
  );
}
