import { sortBy } from '../collections';
import type { DateRange, IsoDate } from '../dates';
import { isTaxKind, TAX_KINDS } from '../tax/kinds';
import type { CalculatedObligation } from '../tax/types';
import { allocatePayments } from './allocatePayments';
import {
  createBalance,
  getPaidAmount,
  getRemainingAmount,
  isCoveredByStatements,
  listAllocations,
  type Balance,
} from './balance';
import type { Obligation, ObligationMark, ObligationStatus, TaxTransfer } from './types';

export interface SettlementInput {
  profileId: string;
  regDate: IsoDate;
  /** When the profile was created in the app. */
  creationDate: IsoDate;
  today: IsoDate;
  obligations: readonly CalculatedObligation[];
  /** In date order, after `cancelReturnedPayments`. */
  payments: readonly TaxTransfer[];
  refunds: readonly TaxTransfer[];
  marks: readonly ObligationMark[];
  /** The dates with a statement of an account that can pay taxes. */
  coverage: readonly DateRange[];
  /** False while more income can still raise the amount. */
  isAmountFinal: (obligation: CalculatedObligation) => boolean;
}

/** A tax on income grows until its quarter ends. */
export function isAccruing({ calcTrace, windowStartDate }: CalculatedObligation, today: IsoDate): boolean {
  return calcTrace.formula === 'cumulative' && today < windowStartDate;
}

function getReturnStatus({ obligation, mark }: Balance, { today, creationDate }: SettlementInput): ObligationStatus {
  if (mark) return 'paid';
  if (obligation.dueDate >= today) return 'due';
  return obligation.dueDate < creationDate ? 'uncovered' : 'overdue';
}

/** A payment that was made during a quarter says nothing about the part of its income that the app has not seen. */
function isFullAmountKnown({ obligation, isAmountIncomplete, allocations, mark }: Balance): boolean {
  if (!isAmountIncomplete || mark) return true;
  return allocations.some(({ origin, date }) => origin === 'statement' && date >= obligation.windowStartDate);
}

function getPaymentStatus(balance: Balance, { today, creationDate }: SettlementInput): ObligationStatus {
  const { obligation } = balance;
  const hasPayment = getPaidAmount(balance) > 0;
  const hasRemainder = getRemainingAmount(balance) > 0;
  if (!hasRemainder && !isAccruing(obligation, today) && isFullAmountKnown(balance)) return 'paid';
  if (obligation.dueDate >= today) return hasPayment ? 'partly' : 'due';
  const isKnownDebt = hasRemainder && (obligation.dueDate >= creationDate || isCoveredByStatements(balance));
  return isKnownDebt ? 'overdue' : 'uncovered';
}

/** Applies payments and marks to the calculated obligations. The result is sorted by due date. */
export function settleObligations(input: SettlementInput): Obligation[] {
  const { profileId, obligations, payments, refunds, marks, coverage, regDate } = input;
  const balances = sortBy(obligations, ({ dueDate }) => dueDate).map((obligation) =>
    createBalance(obligation, coverage, {
      mark: marks.find(({ obligationId }) => obligationId === obligation.id),
      isAmountIncomplete: !input.isAmountFinal(obligation),
    }),
  );

  function getSettledKind({ kind, linkedObligationId }: TaxTransfer) {
    if (linkedObligationId === null) return undefined;
    // A change of group can remove the linked obligation; the payment is then matched automatically again.
    return obligations.find(({ id }) => id === linkedObligationId)?.kind ?? kind;
  }

  for (const kind of TAX_KINDS) {
    allocatePayments(
      balances.filter(({ obligation }) => obligation.kind === kind),
      payments.filter((payment) => getSettledKind(payment) === kind),
      refunds.filter((refund) => refund.kind === kind),
      regDate,
    );
  }

  return balances.map((balance) => ({
    profileId,
    ...balance.obligation,
    paidMinor: getPaidAmount(balance),
    remainingMinor: getRemainingAmount(balance),
    status: isTaxKind(balance.obligation.kind) ? getPaymentStatus(balance, input) : getReturnStatus(balance, input),
    isCoveredByStatements: isCoveredByStatements(balance),
    allocations: listAllocations(balance),
    unconfirmedSurplus: balance.unconfirmedSurplus,
  }));
}
