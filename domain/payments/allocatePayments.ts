import { sortBy } from '../collections';
import { findUncoveredRanges, intersectRanges } from '../dateRanges';
import { countDaysBetween, getYear, shiftMonths, type DateRange, type IsoDate } from '../dates';
import { getObligationPeriod } from '../tax/obligation';
import { getRuleYear } from '../tax/ruleYears';
import {
  BOOKING_DELAY_DAY_COUNT,
  getRemainingAmount,
  isCoveredByStatements,
  isSameAmount,
  TOLERANCE_MINOR,
  type Balance,
} from './balance';
import { isDoubtfulPrepayment } from './prepayments';
import type { TaxTransfer } from './types';

/** Money that is still to be allocated. Every allocation is subtracted from it, so nothing counts twice. */
interface Funds {
  date: IsoDate;
  availableMinor: number;
  /** Absent for the credit of a quarter whose amount is negative. */
  payment?: TaxTransfer;
  /** True once the obligations that the payment was for have taken their part. */
  isSurplus: boolean;
}

function recordAllocation(funds: Funds, balance: Balance, amountMinor: number): void {
  if (amountMinor === 0) return;
  funds.availableMinor -= amountMinor;
  const { date, payment } = funds;
  const transactionId = payment?.transactionId;
  const allocation = balance.allocations.find((other) => other.transactionId === transactionId && other.date === date);
  if (allocation) allocation.amountMinor += amountMinor;
  else balance.allocations.push({ origin: payment ? 'statement' : 'credit', date, amountMinor, transactionId });
}

/** False for a payment that the mark was made on top of, or that fits the open amount and not the marked one. */
function canBeMarkedPayment({ availableMinor, payment }: Funds, { mark, markedMinor, openMinor }: Balance): boolean {
  if (!payment || !mark || mark.priorTransactionIds.includes(payment.transactionId)) return false;
  return isSameAmount(availableMinor, markedMinor) || !isSameAmount(availableMinor, openMinor);
}

/** With `isIntended`, the payment was made for this obligation, so it replaces the user's mark instead of adding to it. */
function allocateFunds(funds: Funds, balance: Balance, isIntended: boolean): void {
  const { availableMinor } = funds;
  const remainingMinor = getRemainingAmount(balance);
  const replacedMinor =
    isIntended && canBeMarkedPayment(funds, balance) ? Math.min(availableMinor, balance.markedMinor) : 0;
  const settledMinor = Math.min(availableMinor - replacedMinor, remainingMinor);
  balance.markedMinor -= replacedMinor;
  balance.openMinor -= settledMinor;

  const amountMinor = replacedMinor + settledMinor;
  // The kopiykas of a payment that was rounded up must not make the next obligation partly paid.
  const isRoundedUp = amountMinor > 0 && availableMinor - amountMinor <= TOLERANCE_MINOR;
  recordAllocation(funds, balance, isRoundedUp ? availableMinor : amountMinor);
}

/** Whether the date and amount of a payment point to this obligation. */
function isCurrentBalance(funds: Funds, balance: Balance): boolean {
  const { date, availableMinor, isSurplus } = funds;
  if (isSurplus || date < balance.obligation.windowStartDate) return false;
  if (date <= balance.graceEndDate) return true;
  const isAmountPlausible = balance.isAmountIncomplete
    ? balance.allocations.length === 0
    : isSameAmount(availableMinor, balance.openMinor) || isSameAmount(availableMinor, balance.markedMinor);
  return date < balance.nextWindowStartDate && isAmountPlausible;
}

/** A past obligation that no statement covers was probably paid, so it must not consume a later payment. */
function isEligibleBalance(funds: Funds, balance: Balance): boolean {
  if (funds.date <= balance.obligation.dueDate) return !funds.payment?.isDebtPayment;
  return isCoveredByStatements(balance) || isCurrentBalance(funds, balance);
}

function allocateOldestFirst(funds: Funds, balances: readonly Balance[]): void {
  for (const balance of balances) {
    if (funds.availableMinor === 0) return;
    if (!isEligibleBalance(funds, balance)) continue;
    const isCurrent = isCurrentBalance(funds, balance);
    allocateFunds(funds, balance, isCurrent || (!funds.isSurplus && funds.date <= balance.graceEndDate));
    if (isCurrent && balance.isAmountIncomplete) recordAllocation(funds, balance, funds.availableMinor);
  }
}

/** Allocates a payment to the obligations that the user or its purpose named. */
function allocateToTargets(funds: Funds, targets: readonly Balance[]): void {
  if (targets.length > 1) allocateOldestFirst(funds, targets);
  for (const target of targets) allocateFunds(funds, target, true);
  // What exceeds an incomplete amount is tax on income that the app has not seen, not a surplus.
  const incompleteTarget = targets.findLast((target) => target.isAmountIncomplete);
  if (incompleteTarget) recordAllocation(funds, incompleteTarget, funds.availableMinor);
  funds.isSurplus = true;
}

function allocateToLink(funds: Funds, { kind }: TaxTransfer, target: Balance): void {
  allocateToTargets(funds, [target]);
  // Only the account of the same tax holds a surplus.
  if (kind !== target.obligation.kind && kind !== 'unknown') funds.availableMinor = 0;
}

function allocateToPeriod(funds: Funds, period: DateRange, balances: readonly Balance[]): void {
  const getPeriod = ({ obligation }: Balance) => getObligationPeriod(obligation);
  const spansPeriod = (targets: Balance[]) => findUncoveredRanges(period, targets.map(getPeriod)).length === 0;
  const overlapping = balances.filter((balance) => intersectRanges(period, getPeriod(balance)));
  // A month's advance must not go to the over-limit tax of the quarter around it.
  const contained = overlapping.filter((balance) => findUncoveredRanges(getPeriod(balance), [period]).length === 0);
  allocateToTargets(funds, spansPeriod(contained) ? contained : overlapping);
  if (!spansPeriod(overlapping)) funds.availableMinor = 0;
}

/** The statement row of a marked payment must replace the mark before an older debt can take it. */
function allocateToMarks(funds: Funds, balances: readonly Balance[]): void {
  for (const balance of balances) {
    if (!balance.mark || !canBeMarkedPayment(funds, balance)) continue;
    const isNearMarkDate = Math.abs(countDaysBetween(balance.mark.date, funds.date)) <= BOOKING_DELAY_DAY_COUNT;
    if (isNearMarkDate || isCurrentBalance(funds, balance)) allocateFunds(funds, balance, true);
  }
}

/** Whether a payment with no period is for the last period before the first rule year, or an earlier one. */
function precedesRuleYears({ date, isSurplus }: Funds, { obligation }: Balance, regDate: IsoDate): boolean {
  if (isSurplus || getRuleYear(getYear(regDate)) || date >= obligation.windowStartDate) return false;
  // ЄСВ is often paid monthly, so its later payments within the first quarter are for that quarter.
  return obligation.kind !== 'esv' || date < shiftMonths(obligation.periodStart, 1);
}

/** Allocates oldest first, and stops at the first obligation that `funds` may not really prepay. */
function carryForward(funds: Funds, balances: readonly Balance[], regDate: IsoDate): void {
  for (const target of balances) {
    const { payment, date, availableMinor: surplusMinor } = funds;
    if (surplusMinor === 0) return;
    if (!isEligibleBalance(funds, target)) continue;
    if (payment && isDoubtfulPrepayment({ payment, surplusMinor, target }, balances, regDate)) {
      target.unconfirmedSurplus = { date, amountMinor: surplusMinor };
      return;
    }
    allocateOldestFirst(funds, [target]);
  }
}

/** A refunded overpayment is taken from what `funds` had left after the obligations that were due by then. */
function allocateRemainder(funds: Funds, balances: readonly Balance[], refunds: Funds[], regDate: IsoDate): void {
  for (const refund of refunds.filter(({ date }) => date >= funds.date)) {
    const earlierBalances = balances.filter(
      ({ obligation }) => obligation.windowStartDate <= funds.date || obligation.dueDate < refund.date,
    );
    carryForward(funds, earlierBalances, regDate);
    const refundedMinor = Math.min(funds.availableMinor, refund.availableMinor);
    funds.availableMinor -= refundedMinor;
    refund.availableMinor -= refundedMinor;
  }
  carryForward(funds, balances, regDate);
}

function createFunds(payment: TaxTransfer) {
  return { date: payment.date, availableMinor: payment.amountMinor, payment, isSurplus: false };
}

function listCredits(balances: readonly Balance[]): Funds[] {
  return balances
    .filter(({ obligation, isAmountIncomplete }) => obligation.amountMinor < 0 && !isAmountIncomplete)
    .map(({ obligation }) => ({
      date: obligation.windowStartDate,
      availableMinor: -obligation.amountMinor,
      isSurplus: true,
    }));
}

/**
 * Allocates the `payments` of one tax to its `balances`, which it mutates; both are in date order. The passes take the
 * strongest evidence first: the user's links, named periods, marks, then what is left, oldest obligation first.
 */
export function allocatePayments(
  balances: readonly Balance[],
  payments: readonly TaxTransfer[],
  refunds: readonly TaxTransfer[],
  regDate: IsoDate,
): void {
  if (balances.length === 0) return;
  const paymentFunds = payments.map(createFunds);
  for (const funds of paymentFunds) {
    const target = balances.find(({ obligation }) => obligation.id === funds.payment.linkedObligationId);
    if (target) allocateToLink(funds, funds.payment, target);
  }
  for (const funds of paymentFunds) {
    if (!funds.isSurplus && funds.payment.period) allocateToPeriod(funds, funds.payment.period, balances);
  }
  for (const funds of paymentFunds) {
    if (!funds.isSurplus) allocateToMarks(funds, balances);
  }

  const refundFunds = refunds.map(createFunds);
  const remainders = paymentFunds.filter((funds) => !precedesRuleYears(funds, balances[0], regDate));
  for (const funds of sortBy([...remainders, ...listCredits(balances)], ({ date }) => date)) {
    allocateRemainder(funds, balances, refundFunds, regDate);
  }
}
