import { groupBy, sortBy, sumBy } from '../collections';
import { findUncoveredRanges, intersectRanges } from '../dateRanges';
import { countDaysBetween, getEarlierDate, shiftDays, shiftMonths, type DateRange, type IsoDate } from '../dates';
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
  /** False when a wage or a statement is missing, or another month took a payment that can be this one's. */
  isRemainderKnown: boolean;
  /** The date of the tax payment that came with the month's final wage payment. */
  finalPaymentDate?: IsoDate;
  /** The next month's payment date, a month earlier. It stands in for a date that is not entered. */
  presumedPaymentDate: IsoDate | null;
  /** What months with missing data took of the payments that can be this one's. */
  ambiguousPayments: { monthStart: IsoDate; amountMinor: number }[];
}

type MatchRule = (payment: TaxTransfer, balance: PayrollBalance) => boolean;

/** A payment in this many first days of a month is too early to be the tax on its advance. */
const PRE_ADVANCE_DAY_COUNT = 10;

const isNearDate = ({ date }: TaxTransfer, paymentDate: IsoDate | null) =>
  paymentDate !== null && Math.abs(countDaysBetween(paymentDate, date)) <= BOOKING_DELAY_DAY_COUNT;

const isNearWagePayment: MatchRule = (payment, { payroll }) => isNearDate(payment, payroll.paymentDate);

const precedesNextAdvance: MatchRule = ({ date }, { tax }) =>
  date <= shiftDays(tax.period.endDate, PRE_ADVANCE_DAY_COUNT);

/** Without an entered payment date, the final wage is taken to be paid out after the month's end, or as presumed. */
const isFinalPayment: MatchRule = (payment, balance) =>
  balance.payroll.paymentDate === null
    ? payment.date > balance.tax.period.endDate || isNearDate(payment, balance.presumedPaymentDate)
    : isNearWagePayment(payment, balance);

const isKnownDebt = ({ isRemainderKnown, payroll }: PayrollBalance) => isRemainderKnown && !payroll.areTaxesPaid;

/** Tells a late payment of `balance` from the tax on the next month's advance, which is paid on the same dates. */
function canBeLatePayment({ amountMinor }: TaxTransfer, balance: PayrollBalance): boolean {
  const { payroll, tax, paidMinor, isRemainderKnown, finalPaymentDate } = balance;
  // The Treasury credits the oldest debt first.
  if (isKnownDebt(balance)) return true;
  if (!isRemainderKnown && finalPaymentDate) return false;
  return !payroll.isComplete || amountMinor + TOLERANCE_MINOR >= tax.amountMinor - paidMinor;
}

const isInPaymentWindow: MatchRule = (payment, balance) => {
  const { payroll, tax, finalPaymentDate = tax.dueDate } = balance;
  if (payroll.paymentDate === null && precedesNextAdvance(payment, balance)) return true;
  const endDate = canBeLatePayment(payment, balance) ? tax.latestDate : getEarlierDate(finalPaymentDate, tax.dueDate);
  return payment.date <= shiftDays(endDate, GRACE_DAY_COUNT);
};

/** A purpose with only a year, as in «ПДФО за 2026 р.», leaves the month to the payment's date. */
const hasNamedMonths = ({ period }: TaxTransfer) => period !== undefined && !isAnnualPeriod(period);

const hasOneNamedMonth = ({ period }: TaxTransfer) =>
  period !== undefined && period.endDate < shiftMonths(period.startDate, 1);

/** From the strongest evidence to the weakest. Each chooses among the months that `canSettleTax` allows. */
const MATCH_RULES: MatchRule[] = [isNearWagePayment, isInPaymentWindow, hasNamedMonths];

/** False for a payment that the user linked to an own obligation. */
export function isPayrollPayment({ kind, linkedObligationId }: TaxTransfer): boolean {
  return kind === 'payroll' && !linkedObligationId;
}

function canSettleTax({ date, period, isDebtPayment }: TaxTransfer, tax: PayrollTax): boolean {
  if (period && !intersectRanges(period, tax.period)) return false;
  return isDebtPayment ? date > tax.dueDate : date >= tax.period.startDate;
}

function createBalance(
  payroll: EnteredPayroll,
  tax: PayrollTax,
  coverage: readonly DateRange[],
  nextPayroll: EnteredPayroll | undefined,
): PayrollBalance {
  const gaps = findUncoveredRanges({ startDate: tax.period.startDate, endDate: tax.dueDate }, coverage);
  return {
    payroll,
    tax,
    paidMinor: 0,
    isRemainderKnown: payroll.isComplete && gaps.length === 0,
    presumedPaymentDate: nextPayroll?.paymentDate ? shiftMonths(nextPayroll.paymentDate, -1) : null,
    ambiguousPayments: [],
  };
}

/** Whether only the missing wages or payment date of `balance` could tell `payment` from the next month's. */
const isAmbiguousPayment: MatchRule = (payment, balance) => {
  const { payroll, tax, ambiguousPayments } = balance;
  if (precedesNextAdvance(payment, balance)) return false;
  if (!payroll.isComplete) return true;
  const isPartial = payment.amountMinor + TOLERANCE_MINOR < tax.amountMinor;
  return payroll.paymentDate === null && (isPartial || ambiguousPayments.length > 0);
};

function allocatePayment(payment: TaxTransfer, balances: readonly PayrollBalance[]): void {
  const kind = getPayrollTaxKind(payment);
  const candidates = balances.filter(({ tax }) => tax.kind === kind && canSettleTax(payment, tax));
  const targets = new Set(
    MATCH_RULES.flatMap((matchesRule) => candidates.filter((balance) => matchesRule(payment, balance))),
  );
  let availableMinor = payment.amountMinor;

  for (const balance of targets) {
    // A month with missing wages takes the whole payment, which would otherwise tick the next month.
    const openMinor = balance.payroll.isComplete ? balance.tax.amountMinor - balance.paidMinor : Infinity;
    const amountMinor = Math.min(availableMinor, openMinor);
    balance.paidMinor += amountMinor;
    if (isFinalPayment(payment, balance)) balance.finalPaymentDate ??= payment.date;
    if (amountMinor > 0 && !isKnownDebt(balance) && !isNearWagePayment(payment, balance)) {
      const isAmbiguous = isAmbiguousPayment(payment, balance);
      for (const other of [...targets].filter((target) => target !== balance)) {
        other.isRemainderKnown = false;
        if (isAmbiguous) other.ambiguousPayments.push({ monthStart: balance.tax.period.startDate, amountMinor });
      }
    }
    availableMinor -= amountMinor;
    if (availableMinor <= TOLERANCE_MINOR) return;
  }
}

/** A tax can be paid with one transfer for each employee, and only their sum compares with a month's remainder. */
function mergeSameDayPayments(payments: readonly TaxTransfer[]): TaxTransfer[] {
  const groups = groupBy(payments, (payment) =>
    JSON.stringify([payment.date, getPayrollTaxKind(payment), payment.period, payment.isDebtPayment]),
  );
  return [...groups.values()].map((group) => ({
    ...group[0],
    amountMinor: sumBy(group, (payment) => payment.amountMinor),
  }));
}

function getRemainder(tax: PayrollTax, paidMinor: number): number {
  const remainingMinor = tax.remainingMinor - paidMinor;
  return paidMinor > 0 && remainingMinor <= TOLERANCE_MINOR ? 0 : remainingMinor;
}

function settleTax({ tax, paidMinor, ambiguousPayments }: PayrollBalance): PayrollTax {
  const settledTax = { ...tax, paidMinor, remainingMinor: getRemainder(tax, paidMinor) };
  if (settledTax.remainingMinor === 0 || ambiguousPayments.length === 0) return settledTax;
  const minRemainingMinor = getRemainder(tax, paidMinor + sumBy(ambiguousPayments, (payment) => payment.amountMinor));
  return { ...settledTax, uncertainty: { missingMonthStart: ambiguousPayments[0].monthStart, minRemainingMinor } };
}

/**
 * Applies statement `payments` to the taxes of `payrolls`; both are in date order. Payments that name their month go
 * first. `coverage` holds the dates with a statement.
 */
export function settlePayrolls<Payroll extends EnteredPayroll>(
  payrolls: readonly Payroll[],
  payments: readonly TaxTransfer[],
  coverage: readonly DateRange[],
): Payroll[] {
  const balancesByMonth = payrolls.map((payroll, index) =>
    payroll.taxes.map((tax) => createBalance(payroll, tax, coverage, payrolls.at(index + 1))),
  );
  const hasWages = (index: number) => Boolean(payrolls.at(index)?.wages.length);
  // Of consecutive months with no entered wages only the last takes payments, so that it receives its final one.
  const balances = balancesByMonth.filter((_, index) => hasWages(index) || hasWages(index + 1)).flat();
  const payrollPayments = mergeSameDayPayments(payments.filter(isPayrollPayment));

  for (const payment of sortBy(payrollPayments, (transfer) => Number(!hasOneNamedMonth(transfer)))) {
    allocatePayment(payment, balances);
  }
  return payrolls.map((payroll, index) => ({ ...payroll, taxes: balancesByMonth[index].map(settleTax) }));
}
