import { findUncoveredRanges } from '@/domain/dateRanges';
import { cancelReturnedPayments } from '@/domain/payments/cancelReturnedPayments';
import { parsePurpose } from '@/domain/payments/parsePurpose';
import { settleObligations } from '@/domain/payments/settleObligations';
import { calculateObligations } from '@/domain/tax/calculateObligations';
import { getObligationPeriod } from '@/domain/tax/obligation';
import { buildTaxInput } from '../tax/support';

export function buildTransfer(kind, date, amountMinor, description = '', overrides = {}) {
  return { kind, date, amountMinor, description, counterparty: '', ...parsePurpose(description, date), ...overrides };
}

export function buildMark(obligationId, date, amountMinor, priorTransactionIds = []) {
  return { obligationId, origin: 'manual', date, amountMinor, priorTransactionIds };
}

/** Payments get transaction ids from 1. One statement runs from `statementStartDate` to `today`. */
export function listSettledObligations({
  today,
  creationDate = today,
  statementStartDate = '2026-01-01',
  coverage = [{ startDate: statementStartDate, endDate: today }],
  group = 2,
  regDate = '2019-03-14',
  incomes = {},
  payments = [],
  refunds = [],
  marks = [],
}) {
  return settleObligations({
    ...cancelReturnedPayments(
      payments.map((payment, index) => ({ ...payment, transactionId: index + 1 })),
      refunds,
    ),
    profileId: 'profile',
    regDate,
    creationDate,
    today,
    coverage,
    marks,
    obligations: [2025, 2026].flatMap((year) =>
      calculateObligations(buildTaxInput({ year, regime: { group }, incomes, regDate })),
    ),
    isAmountFinal: (obligation) =>
      obligation.calcTrace.formula !== 'cumulative' ||
      findUncoveredRanges(getObligationPeriod(obligation), coverage).length === 0,
  });
}

/** `[status, remainingMinor]` of each obligation in `obligationIds`. */
export function listStates(obligationIds, options) {
  const obligations = listSettledObligations(options);
  return obligationIds.map((obligationId) => {
    const { status, remainingMinor } = obligations.find(({ id }) => id === obligationId);
    return [status, remainingMinor];
  });
}
