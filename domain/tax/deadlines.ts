import { isWeekendDate, shiftDays, type DateRange, type IsoDate } from '../dates';

export type DeadlineRule =
  'monthlyAdvance' | 'quarterlyTax' | 'esv' | 'monthlyReturn' | 'quarterlyReturn' | 'annualReturn';

export interface Deadline {
  deadlineRule: DeadlineRule;
  /** The first day on which the amount is known, or the return can be filed. */
  windowStartDate: IsoDate;
  /** The last lawful day. */
  dueDate: IsoDate;
  /** The last day on which a transfer is on time under every reading of the law. Equals `dueDate` for a return. */
  safePaymentDate: IsoDate;
}

/** The length of each window in days, counted from `windowStartDate` inclusive. */
const WINDOW_DAY_COUNTS: Record<DeadlineRule, number> = {
  monthlyAdvance: 20,
  quarterlyTax: 50,
  // The law's «до 20 числа» excludes the 20th.
  esv: 19,
  monthlyReturn: 20,
  quarterlyReturn: 40,
  annualReturn: 60,
};

const PAYMENT_RULES: DeadlineRule[] = ['monthlyAdvance', 'quarterlyTax', 'esv'];

// Public holidays are working days under martial law, so only weekends move a date.
export function getWorkingDayOnOrAfter(date: IsoDate): IsoDate {
  return isWeekendDate(date) ? getWorkingDayOnOrAfter(shiftDays(date, 1)) : date;
}

export function getWorkingDayOnOrBefore(date: IsoDate): IsoDate {
  return isWeekendDate(date) ? getWorkingDayOnOrBefore(shiftDays(date, -1)) : date;
}

export function getDeadline(deadlineRule: DeadlineRule, period: DateRange): Deadline {
  // An advance is paid within its own month, and is the one deadline that a weekend does not extend.
  const isAdvance = deadlineRule === 'monthlyAdvance';
  const windowStartDate = isAdvance ? period.startDate : shiftDays(period.endDate, 1);
  const nominalDate = shiftDays(windowStartDate, WINDOW_DAY_COUNTS[deadlineRule] - 1);
  const dueDate = isAdvance ? nominalDate : getWorkingDayOnOrAfter(nominalDate);
  const safePaymentDate = PAYMENT_RULES.includes(deadlineRule) ? getWorkingDayOnOrBefore(nominalDate) : dueDate;
  return { deadlineRule, windowStartDate, dueDate, safePaymentDate };
}
