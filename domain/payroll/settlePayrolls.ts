import { sortBy } from '../collections';
import { findUncoveredRanges, intersectRanges } from '../dateRanges';
import { countDaysBetween, shiftDays, shiftMonths, type DateRange } from '../dates';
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
  /** Whether the statements would show every timely payment of the tax. */
  isCovered: boolean;
  /** Whether `paidMinor` includes a payment that was made with the month's final wage payment. */
  hasFinalPayment: boolean;
}

type MatchRule = (payment: TaxTransfer, balance: PayrollBalance) => boolean;

const isNearWagePayment: MatchRule = ({ date }, { payroll: { paymentDate } }) =>
  paymentDate !== null && Math.abs(countDaysBetween(paymentDate, date)) <= BOOKING_DELAY_DAY_COUNT;

/** Tells a late payment of `balance` from the tax on the next month's advance, which is paid on the same dates. */
function canBeLatePayment({ amountMinor }: TaxTransfer, balance: PayrollBalance): boolean {
  const { payroll, tax, paidMinor, isCovered, hasFinalPayment } = balance;
  if (!payroll.isComplete) return true;
  // The Treasury credits the oldest debt first.
  if (isCovered && !payroll.areTaxesPaid) return true;
  // The remainder is the tax on an advance that was paid on a date with no statement.
  if (!isCovered && hasFinalPayment) return false;
  return amountMinor + TOLERANCE_MINOR >= tax.amountMinor - paidMinor;
}

const isInPaymentWindow: MatchRule = (payment, balance) => {
  const { dueDate, latestDate } = balance.tax;
  return payment.date <= shiftDays(canBeLatePayment(payment, balance) ? latestDate : dueDate, GRACE_DAY_COUNT);
};

/** A purpose with only a year, as in «ПДФО за 2026 р.», leaves the month to the payment's date. */
const hasNamedMonths = ({ period }: TaxTransfer) => period !== undefined && !isAnnualPeriod(period);

const hasOneNamedMonth = ({ period }: TaxTransfer) =>
  period !== undefined && period.endDate < shiftMonths(period.startDate, 1);

/** From the strongest evidence to the weakest. Each chooses among the months that `canSettleTax` allows. */
const MATCH_RULES: MatchRule[] = [isNearWagePayment, isInPaymentWindow, hasNamedMonths];

function canSettleTax({ date, period, isDebtPayment }: TaxTransfer, tax: PayrollTax): boolean {
  if (period && !intersectRanges(period, tax.period)) return false;
  return isDebtPayment ? date > tax.dueDate : date >= tax.period.startDate;
}

function createBalance(payroll: EnteredPayroll, tax: PayrollTax, coverage: readonly DateRange[]): PayrollBalance {
  const gaps = findUncoveredRanges({ startDate: tax.period.startDate, endDate: tax.dueDate }, coverage);
  return { payroll, tax, paidMinor: 0, isCovered: gaps.length === 0, hasFinalPayment: false };
}

function allocatePayment(payment: TaxTransfer, balances: readonly PayrollBalance[]): void {
  const kind = getPayrollTaxKind(payment);
  const candidates = balances.filter(({ tax }) => tax.kind === kind && canSettleTax(payment, tax));
  const targets = MATCH_RULES.flatMap((matchesRule) => candidates.filter((balance) => matchesRule(payment, balance)));
  let availableMinor = payment.amountMinor;

  for (const balance of targets) {
    // A month with missing wages takes the whole payment, which would otherwise tick the next month.
    const openMinor = balance.payroll.isComplete ? balance.tax.amountMinor - balance.paidMinor : Infinity;
    const amountMinor = Math.min(availableMinor, openMinor);
    balance.paidMinor += amountMinor;
    balance.hasFinalPayment ||= isNearWagePayment(payment, balance);
    availableMinor -= amountMinor;
    if (availableMinor <= TOLERANCE_MINOR) return;
  }
}

function settleTax({ tax, paidMinor }: PayrollBalance): PayrollTax {
  const remainingMinor = tax.remainingMinor - paidMinor;
  return { ...tax, paidMinor, remainingMinor: paidMinor > 0 && remainingMinor <= TOLERANCE_MINOR ? 0 : remainingMinor };
}

/**
 * Applies statement `payments` to the taxes of `payrolls`; both are in date order. Payments that name their month go
 * first, and one that the user linked to an own obligation is skipped. `coverage` holds the dates with a statement.
 */
export function settlePayrolls<Payroll extends EnteredPayroll>(
  payrolls: readonly Payroll[],
  payments: readonly TaxTransfer[],
  coverage: readonly DateRange[],
): Payroll[] {
  const balancesByMonth = payrolls.map((payroll) => payroll.taxes.map((tax) => createBalance(payroll, tax, coverage)));
  const balances = balancesByMonth.flat();
  const payrollPayments = payments.filter(({ kind, linkedObligationId }) => kind === 'payroll' && !linkedObligationId);

  for (const payment of sortBy(payrollPayments, (transfer) => Number(!hasOneNamedMonth(transfer)))) {
    allocatePayment(payment, balances);
  }
  return payrolls.map((payroll, index) => ({ ...payroll, taxes: balancesByMonth[index].map(settleTax) }));
}
