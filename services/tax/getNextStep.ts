import { sortBy } from '@/domain/collections';
import { shiftMonths } from '@/domain/dates';
import type { Obligation } from '@/domain/payments/types';
import { isTaxKind } from '@/domain/tax/kinds';
import type { CoreDependencies } from '../dependencies';
import { getToday } from '../getToday';
import { getObligations } from '../payments/getObligations';
import { isAmountFinal } from './getIncomeCompleteness';
import { isCashOnly } from './isCashOnly';

export interface PaymentStep {
  state: 'payment';
  obligation: Obligation;
  /** Why the amount or the status may be wrong. */
  caveat?: 'mayBePaid' | 'mayRise' | 'cashOnly';
  sameDayPayments: Obligation[];
}

export interface IdleStep {
  /** `needsStatement` and `cashOnly`: nothing is known to be due, but no statement proves it. */
  state: 'needsStatement' | 'cashOnly' | 'allPaid' | 'nothingDue';
  upcoming?: Obligation;
}

/** How far back a payment or a gap in statements still describes the user's present position. */
const RECENT_MONTH_COUNT = 3;

/** What Home's hero card shows. */
export function getNextStep(dependencies: CoreDependencies, profileId: string): PaymentStep | IdleStep {
  const today = getToday(dependencies);
  const obligations = sortBy(getObligations(dependencies, profileId), ({ safePaymentDate }) => safePaymentDate);
  const startedTaxes = obligations.filter(({ kind, windowStartDate }) => isTaxKind(kind) && windowStartDate <= today);
  const hasFinalAmount = (obligation: Obligation) => isAmountFinal(dependencies, profileId, obligation);
  const hasOnlyCash = isCashOnly(dependencies, profileId);

  function getCaveat(payment: Obligation): PaymentStep['caveat'] {
    if (payment.status === 'overdue' && !payment.isCoveredByStatements) return 'mayBePaid';
    if (hasFinalAmount(payment)) return undefined;
    return hasOnlyCash ? 'cashOnly' : 'mayRise';
  }

  const [obligation, ...laterPayments] = startedTaxes.filter(
    ({ status, remainingMinor }) => remainingMinor > 0 && status !== 'uncovered',
  );
  if (obligation) {
    const sameDayPayments = laterPayments.filter(({ dueDate }) => dueDate === obligation.dueDate);
    return { state: 'payment', obligation, sameDayPayments, caveat: getCaveat(obligation) };
  }

  const upcoming = obligations.find(({ kind, status, dueDate, windowStartDate, calcTrace }) => {
    if (calcTrace.formula === 'cumulative') return windowStartDate > today;
    return dueDate >= today && status !== 'paid' && (!isTaxKind(kind) || windowStartDate > today);
  });
  const recentTaxes = startedTaxes.filter(({ dueDate }) => dueDate >= shiftMonths(today, -RECENT_MONTH_COUNT));
  if (recentTaxes.some((tax) => tax.status === 'uncovered' || !hasFinalAmount(tax)))
    return { state: hasOnlyCash ? 'cashOnly' : 'needsStatement', upcoming };
  return { state: recentTaxes.some(({ paidMinor }) => paidMinor > 0) ? 'allPaid' : 'nothingDue', upcoming };
}
