import { intersectRanges } from '../dateRanges';
import { countDaysBetween, shiftDays } from '../dates';
import { isAnnualPeriod } from '../filings/formCodes';
import { BOOKING_DELAY_DAY_COUNT, GRACE_DAY_COUNT, TOLERANCE_MINOR } from '../payments/balance';
import { getPayrollTaxKind } from '../payments/identifyTaxPayment';
import type { TaxTransfer } from '../payments/types';
import type { CalculatedPayroll, PayrollTax } from './types';

interface EnteredPayroll extends CalculatedPayroll {
  /** False while some employee's wage is not entered, so the real taxes may be higher. */
  isComplete: boolean;
}

/** One tax of one month while payments are being allocated to it. */
interface PayrollBalance {
  payroll: EnteredPayroll;
  tax: PayrollTax;
  paidMinor: number;
}

type MatchRule = (payment: TaxTransfer, balance: PayrollBalance) => boolean;

/** A purpose with only a year, as in «ПДФО за 2026 р.», leaves the month to the payment's date. */
const hasNamedMonths = ({ period }: TaxTransfer) => period !== undefined && !isAnnualPeriod(period);

const isNearWagePayment: MatchRule = (payment, { payroll: { paymentDate } }) =>
  !hasNamedMonths(payment) &&
  paymentDate !== null &&
  Math.abs(countDaysBetween(paymentDate, payment.date)) <= BOOKING_DELAY_DAY_COUNT;

const precedesLatestDate: MatchRule = (payment, { tax }) =>
  !hasNamedMonths(payment) && payment.date <= shiftDays(tax.latestDate, GRACE_DAY_COUNT);

const MATCH_RULES: MatchRule[] = [hasNamedMonths, isNearWagePayment, precedesLatestDate];

function canSettleTax({ date, period, isDebtPayment }: TaxTransfer, tax: PayrollTax): boolean {
  if (period && !intersectRanges(period, tax.period)) return false;
  return isDebtPayment ? date > tax.dueDate : date >= tax.period.startDate;
}

function settleTax({ tax, paidMinor }: PayrollBalance): PayrollTax {
  const remainingMinor = tax.remainingMinor - paidMinor;
  return { ...tax, paidMinor, remainingMinor: paidMinor > 0 && remainingMinor <= TOLERANCE_MINOR ? 0 : remainingMinor };
}

/**
 * Applies statement `payments` to the taxes of `payrolls`; both are in date order. Each pass takes weaker evidence than
 * the one before, oldest month first. A payment that the user linked to an own obligation is skipped.
 */
export function settlePayrolls<Payroll extends EnteredPayroll>(
  payrolls: readonly Payroll[],
  payments: readonly TaxTransfer[],
): Payroll[] {
  const balancesByMonth = payrolls.map((payroll) => payroll.taxes.map((tax) => ({ payroll, tax, paidMinor: 0 })));
  const balances = balancesByMonth.flat();
  const paymentFunds = payments
    .filter(({ kind, linkedObligationId }) => kind === 'payroll' && !linkedObligationId)
    .map((payment) => {
      const kind = getPayrollTaxKind(payment);
      const targets = balances.filter(({ tax }) => tax.kind === kind && canSettleTax(payment, tax));
      return { payment, targets, availableMinor: payment.amountMinor };
    });

  for (const matchesRule of MATCH_RULES) {
    for (const funds of paymentFunds.filter(({ availableMinor }) => availableMinor > 0)) {
      for (const balance of funds.targets.filter((target) => matchesRule(funds.payment, target))) {
        // A month with missing wages takes the whole payment, which would otherwise tick the next month.
        const openMinor = balance.payroll.isComplete ? balance.tax.amountMinor - balance.paidMinor : Infinity;
        const amountMinor = Math.min(funds.availableMinor, openMinor);
        const surplusMinor = funds.availableMinor - amountMinor;
        balance.paidMinor += amountMinor;
        funds.availableMinor = surplusMinor > TOLERANCE_MINOR ? surplusMinor : 0;
      }
    }
  }

  return payrolls.map((payroll, index) => ({ ...payroll, taxes: balancesByMonth[index].map(settleTax) }));
}
