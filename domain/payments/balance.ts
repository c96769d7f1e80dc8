import { sortBy, sumBy } from '../collections';
import { findUncoveredRanges } from '../dateRanges';
import { shiftDays, shiftMonths, type DateRange, type IsoDate } from '../dates';
import type { CalculatedObligation } from '../tax/types';
import type { Allocation, Obligation, ObligationMark } from './types';

/** Amounts that differ by no more than this are equal. */
export const TOLERANCE_MINOR = 1_00;

/** A payment this many days after a deadline is still taken to be for that deadline. */
export const GRACE_DAY_COUNT = 7;

/** A bank books a transfer made on Friday evening on Monday. */
export const BOOKING_DELAY_DAY_COUNT = 3;

/** One obligation while payments are being allocated to it. */
export interface Balance extends Pick<Obligation, 'unconfirmedSurplus'> {
  obligation: CalculatedObligation;
  /** Not yet settled by a payment, credit or mark. */
  openMinor: number;
  allocations: Allocation[];
  mark?: ObligationMark;
  /** The part of `mark` that no statement row has replaced. */
  markedMinor: number;
  /** The income behind the amount is not all known, so the real amount may be higher. */
  isAmountIncomplete: boolean;
  isWindowCovered: boolean;
  isPeriodCovered: boolean;
  /** The last date of a payment that is presumed to be for this obligation. */
  graceEndDate: IsoDate;
  nextWindowStartDate: IsoDate;
}

export function isSameAmount(leftMinor: number, rightMinor: number): boolean {
  return Math.abs(leftMinor - rightMinor) <= TOLERANCE_MINOR;
}

export function createBalance(
  obligation: CalculatedObligation,
  coverage: readonly DateRange[],
  { mark, isAmountIncomplete }: Pick<Balance, 'mark' | 'isAmountIncomplete'>,
): Balance {
  const { periodStart, windowStartDate, dueDate } = obligation;
  const amountMinor = Math.max(0, obligation.amountMinor);
  const markedMinor = Math.min(mark?.amountMinor ?? 0, amountMinor);
  const isCoveredFrom = (startDate: IsoDate) =>
    findUncoveredRanges({ startDate, endDate: dueDate }, coverage).length === 0;
  return {
    obligation,
    openMinor: amountMinor - markedMinor,
    allocations: [],
    mark,
    markedMinor,
    isAmountIncomplete,
    isWindowCovered: isCoveredFrom(windowStartDate),
    isPeriodCovered: isCoveredFrom(periodStart),
    graceEndDate: shiftDays(dueDate, GRACE_DAY_COUNT),
    nextWindowStartDate: shiftMonths(windowStartDate, obligation.deadlineRule === 'monthlyAdvance' ? 1 : 3),
  };
}

export function getPaidAmount({ allocations, markedMinor }: Balance): number {
  return markedMinor + sumBy(allocations, ({ amountMinor }) => amountMinor);
}

/** Zero once payments come within the tolerance of the amount. */
export function getRemainingAmount(balance: Balance): number {
  return balance.openMinor <= TOLERANCE_MINOR && getPaidAmount(balance) > 0 ? 0 : balance.openMinor;
}

/** The allocations with what is left of the mark, in date order. */
export function listAllocations({ allocations, mark, markedMinor, obligation }: Balance): Allocation[] {
  const isMarkListed = mark && (markedMinor > 0 || obligation.calcTrace.formula === 'return');
  const markAllocations = isMarkListed ? [{ origin: mark.origin, date: mark.date, amountMinor: markedMinor }] : [];
  return sortBy([...allocations, ...markAllocations], ({ date }) => date);
}

/** Whether the statements would show a payment of the open amount, had it been made on time. */
export function isCoveredByStatements(balance: Balance): boolean {
  const { calcTrace, kind } = balance.obligation;
  // ЄСВ that lacks whole months is being paid monthly, and those payments precede the quarter's window.
  const isPaidMonthly =
    kind === 'esv' &&
    calcTrace.formula === 'fixed' &&
    balance.allocations.length > 0 &&
    [1, 2].some((monthCount) => isSameAmount(balance.openMinor, monthCount * calcTrace.line.resultMinor));
  return isPaidMonthly ? balance.isPeriodCovered : balance.isWindowCovered;
}
