import { sumBy } from '../collections';
import { getYear, isDateInRange, type IsoDate } from '../dates';
import { listPeriods } from '../insights/periods';
import { listMonthRanges } from '../periods';
import { getTaxRegime } from '../profiles/getTaxRegime';
import { getDeadline, type Deadline } from '../tax/deadlines';
import { buildAdvances } from '../tax/fixedObligations';
import { getObligationPeriod } from '../tax/obligation';
import { getRuleYear, LATEST_RULE_YEAR } from '../tax/ruleYears';
import type { CalculatedObligation, TaxInput } from '../tax/types';
import { TOLERANCE_MINOR } from './balance';
import type { TaxTransfer } from './types';

/** The single tax and levy that groups 1-2 owe for a month with no rule year. Their amounts are unknown. */
export interface UncalculatedAdvance extends Deadline {
  /** The key of the user's mark. It equals no obligation's id. */
  id: string;
  /** `unconfirmed`: the statements show both taxes, but one is no higher than under the latest rules. */
  status: 'due' | 'unconfirmed' | 'paid' | 'marked';
}

interface AdvanceInput extends Pick<TaxInput, 'regDate' | 'taxRegimes'> {
  today: IsoDate;
  /** Only those that settle no calculated obligation. */
  payments: readonly TaxTransfer[];
  markedIds: readonly string[];
}

/**
 * The part of `payment` that is for the month of `advance`. Named months share it evenly, unless it is too small for
 * all of them, as with «за 2027 рік» on one month's advance. Undefined when only its date says what it is for.
 */
function getNamedShare({ period, amountMinor }: TaxTransfer, advance: CalculatedObligation): number | undefined {
  if (!period) return undefined;
  if (!isDateInRange(advance.periodStart, period)) return 0;
  const monthCount = listPeriods('month', period).length;
  const shareMinor = Math.floor(amountMinor / monthCount);
  return monthCount === 1 || shareMinor + TOLERANCE_MINOR >= advance.amountMinor ? shareMinor : undefined;
}

/** `latestAdvances` are the month's advances at the latest rule year's amounts. */
function getStatementStatus(
  latestAdvances: CalculatedObligation[],
  payments: readonly TaxTransfer[],
  isPreviousMonthDue: boolean,
): UncalculatedAdvance['status'] {
  function getShare(payment: TaxTransfer, advance: CalculatedObligation): number {
    if (payment.kind !== advance.kind || payment.isDebtPayment) return 0;
    const isForOwnMonth = !isPreviousMonthDue && isDateInRange(payment.date, getObligationPeriod(advance));
    return getNamedShare(payment, advance) ?? (isForOwnMonth ? payment.amountMinor : 0);
  }

  const owedAdvances = latestAdvances.filter(({ amountMinor }) => amountMinor > 0);
  const sumShares = (advance: CalculatedObligation) => sumBy(payments, (payment) => getShare(payment, advance));
  if (owedAdvances.some((advance) => sumShares(advance) === 0)) return 'due';
  // The amounts usually rise on 1 January, and an advance that is short by any amount is fined.
  return owedAdvances.every((advance) => sumShares(advance) > advance.amountMinor + TOLERANCE_MINOR)
    ? 'paid'
    : 'unconfirmed';
}

/** The advances of this year and the next that have no rule year, in date order. */
export function listUncalculatedAdvances(input: AdvanceInput): UncalculatedAdvance[] {
  const { regDate, taxRegimes, today, payments, markedIds } = input;
  const months = [getYear(today), getYear(today) + 1].filter((year) => !getRuleYear(year)).flatMap(listMonthRanges);
  const advances: UncalculatedAdvance[] = [];

  for (const month of months.filter(({ startDate }) => startDate > regDate)) {
    const latestAdvances = buildAdvances(LATEST_RULE_YEAR, month, getTaxRegime(taxRegimes, month.startDate));
    if (latestAdvances.length === 0) continue;
    const id = `advances:${month.startDate}`;
    const isPreviousMonthDue = advances.at(-1)?.status === 'due';
    const status = markedIds.includes(id) ? 'marked' : getStatementStatus(latestAdvances, payments, isPreviousMonthDue);
    advances.push({ ...getDeadline('monthlyAdvance', month), id, status });
  }
  return advances;
}

export function isAdvanceOpen({ status }: UncalculatedAdvance): boolean {
  return status === 'due' || status === 'unconfirmed';
}
