import { intersectRanges } from '../dateRanges';
import {
  countDaysBetween,
  getMonth,
  getYear,
  isDateInRange,
  shiftMonths,
  type DateRange,
  type IsoDate,
} from '../dates';
import { getMonthRange, listMonthRanges } from '../periods';
import type { EmployeeDetails, EmploymentTerms } from './types';

export function getFullName({ lastName, firstName, patronymic }: EmployeeDetails): string {
  return `${lastName} ${firstName} ${patronymic}`.trim();
}

export function areSameTerms(left: EmploymentTerms, right: EmploymentTerms): boolean {
  return (
    left.isPrimaryJob === right.isPrimaryJob &&
    left.isPartTime === right.isPartTime &&
    left.hasDisability === right.hasDisability
  );
}

export function countEmployedDays({ hireDate, dismissalDate }: EmployeeDetails, period: DateRange): number {
  const range = intersectRanges(period, { startDate: hireDate, endDate: dismissalDate ?? period.endDate });
  return range ? countDaysBetween(range.startDate, range.endDate) + 1 : 0;
}

export function isEmployedIn(employee: EmployeeDetails, period: DateRange): boolean {
  return countEmployedDays(employee, period) > 0;
}

/** Whether `employee` worked in the month of `date` or the one before, whose taxes are paid in it. */
export function mayHavePayrollTaxesDue(employee: EmployeeDetails, date: IsoDate): boolean {
  const { startDate } = getMonthRange(getYear(date), getMonth(date));
  return isEmployedIn(employee, { startDate: shiftMonths(startDate, -1), endDate: date });
}

export function isEmployedThroughout({ hireDate, dismissalDate }: EmployeeDetails, period: DateRange): boolean {
  return hireDate <= period.startDate && (dismissalDate === null || dismissalDate >= period.endDate);
}

export function isHiredOrDismissedIn({ hireDate, dismissalDate }: EmployeeDetails, period: DateRange): boolean {
  return isDateInRange(hireDate, period) || (dismissalDate !== null && isDateInRange(dismissalDate, period));
}

/** The highest monthly headcount from 1 January to the end of `period`. */
export function getPeakHeadcount(employees: readonly EmployeeDetails[], period: DateRange): number {
  const months = listMonthRanges(getYear(period.endDate)).filter((month) => month.endDate <= period.endDate);
  return Math.max(...months.map((month) => employees.filter((employee) => isEmployedIn(employee, month)).length));
}
