import { getYear, type IsoDate } from '../dates';
import { getRuleYear } from '../tax/ruleYears';
import { getPaidAmount, getRemainingAmount, isCoveredByStatements, TOLERANCE_MINOR, type Balance } from './balance';
import type { TaxTransfer } from './types';

/** What is left of a payment, and the obligation that it would prepay. */
interface Prepayment {
  payment: TaxTransfer;
  surplusMinor: number;
  target: Balance;
}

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

/** Whether the surplus may already be spent, so that it must not tick `target` until the user links it. */
export function isDoubtfulPrepayment(prepayment: Prepayment, balances: readonly Balance[], regDate: IsoDate): boolean {
  const { payment, target } = prepayment;
  const isPrepaid = ({ obligation }: Balance) => payment.date < obligation.windowStartDate;
  if (!isPrepaid(target) || getRemainingAmount(target) === 0) return false;

  const linkedBalance = balances.find(({ obligation }) => obligation.id === payment.linkedObligationId);
  if (linkedBalance && isPrepaid(linkedBalance)) return false;
  return mayRepayUnseenDebt(prepayment, balances, regDate);
}
