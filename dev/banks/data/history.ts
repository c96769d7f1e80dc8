import { getMonth, getYear, type IsoDate } from '@/domain/dates';
import { recordFreelancerMonth } from './freelancerMonth';
import { createMonthRecorder, FIRST_YEAR } from './monthRecorder';
import { recordShopMonth } from './shopMonth';
import type { Operation } from './types';

const operationsByMonth: Operation[][] = [];

function generateMonth(monthIndex: number): Operation[] {
  const recorder = createMonthRecorder(monthIndex);
  recordFreelancerMonth(recorder);
  recordShopMonth(recorder);
  return recorder.operations;
}

/** The operations of all fake accounts from January 2025 to the end of the month of `date`. The same in every run. */
export function listHistory(date: IsoDate): Operation[] {
  const monthCount = (getYear(date) - FIRST_YEAR) * 12 + getMonth(date);
  return Array.from({ length: monthCount }, (_, index) => (operationsByMonth[index] ??= generateMonth(index))).flat();
}
