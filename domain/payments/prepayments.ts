import { getMonth, getYear, type DateRange, type IsoDate } from '../dates';
import { getRuleYear } from '../tax/ruleYears';
import { getPaidAmount, getRemainingAmount, isCoveredByStatements, TOLERANCE_MINOR, type Balance } from './balance';
import type { TaxTransfer } from './types';

/** What is left of a payment, and the obligation that it would prepay. */
interface Prepayment {
  payment: TaxTransfer;
  surplusMinor: number;
  target: Balance;
}

/** Rounding a quarter's ЄСВ up, as from 5,707.02 to 6,000, adds no more than this. */
const MAX_ESV_ROUNDING_MINOR = 300_00;

function isUnverified(balance: Balance): boolean {
  if (balance.isAmountIncomplete && getPaidAmount(balance) === 0) return true;
  return getRemainingAmount(balance) > 0 && !isCoveredByStatements(balance);
}

/** The Treasury credits the oldest debt first, including one from before the first statement. */
function mayRepayUnseenDebt(
  { payment, surplusMinor, target }: Prepayment,
  balances: readonly Balance[],
  regDate: IsoDate,
): boolean {
  const isInstalment = surplusMinor === payment.amountMinor && surplusMinor <= target.openMinor + TOLERANCE_MINOR;
  if (isInstalment) return false;

  const previous = balances.findLast(
    ({ obligation, allocations }) =>
      obligation.dueDate < payment.date &&
      allocations.every(({ transactionId }) => transactionId !== payment.transactionId),
  );
  const { amountMinor } = target.obligation;
  const isAtNewRate = surplusMinor % amountMinor === 0 && previous?.obligation.amountMinor !== amountMinor;
  if (isAtNewRate) return false;
  if (!previous) return !getRuleYear(getYear(regDate)) && !payment.period;
  if (payment.period && previous.obligation.periodEnd < payment.period.startDate) return false;
  return isUnverified(previous) && surplusMinor + TOLERANCE_MINOR >= previous.openMinor;
}

function countMonths({ startDate, endDate }: DateRange): number {
  return (getYear(endDate) - getYear(startDate)) * 12 + getMonth(endDate) - getMonth(startDate) + 1;
}

/** A proprietor may choose a base above the minimum wage, and the excess is then owed for the same months. */
function mayBeHigherEsv({ payment, surplusMinor, target: { obligation } }: Prepayment): boolean {
  const { kind, calcTrace, periodStart } = obligation;
  if (kind !== 'esv' || calcTrace.formula !== 'fixed' || surplusMinor <= MAX_ESV_ROUNDING_MINOR) return false;

  const monthlyMinor = calcTrace.line.resultMinor;
  if (payment.period) return payment.amountMinor > countMonths(payment.period) * monthlyMinor + MAX_ESV_ROUNDING_MINOR;

  const isForRunningQuarter = surplusMinor === payment.amountMinor && periodStart <= payment.date;
  const isWholeMonths = (surplusMinor + TOLERANCE_MINOR) % monthlyMinor <= MAX_ESV_ROUNDING_MINOR;
  return !isWholeMonths && !isForRunningQuarter;
}

/** Whether the surplus may already be spent, so that it must not tick `target` until the user links it. */
export function isDoubtfulPrepayment(prepayment: Prepayment, balances: readonly Balance[], regDate: IsoDate): boolean {
  const { payment, target } = prepayment;
  const isPrepaid = ({ obligation }: Balance) => payment.date < obligation.windowStartDate;
  if (!isPrepaid(target) || getRemainingAmount(target) === 0) return false;

  const linkedBalance = balances.find(({ obligation }) => obligation.id === payment.linkedObligationId);
  if (linkedBalance && isPrepaid(linkedBalance)) return false;
  return mayBeHigherEsv(prepayment) || mayRepayUnseenDebt(prepayment, balances, regDate);
}
