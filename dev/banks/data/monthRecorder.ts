import { str as calculateCrc32 } from 'crc-32';
import { buildIsoDate } from '@/domain/dates';
import { getMonthRange } from '@/domain/periods';
import { createDateFormats } from '@/utils/format';
import type { FakeAccount, Operation, Party } from './types';

export const FIRST_YEAR = 2025;

/** Collects the operations of the month `monthIndex` months after January of `FIRST_YEAR`. */
export function createMonthRecorder(monthIndex: number) {
  const year = FIRST_YEAR + Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  const { startDate, endDate } = getMonthRange(year, month);
  const operations: Operation[] = [];

  /** An integer from `minimum` to `maximum` that depends only on the month and `seed`. */
  function pickInteger(seed: string, minimum: number, maximum: number): number {
    return minimum + ((calculateCrc32(`${monthIndex}:${seed}`) >>> 0) % (maximum - minimum + 1));
  }

  function addOperation(
    account: FakeAccount,
    day: number,
    amountMinor: number,
    counterparty: Party,
    purpose: string,
    details: Partial<Operation> = {},
  ): void {
    const id = String(90_000_000 + monthIndex * 1000 + operations.length);
    const time = `${pickInteger(`hour${id}`, 11, 17)}:${pickInteger(`minute${id}`, 10, 59)}:00`;
    const date = buildIsoDate(year, month, day);
    operations.push({ id, accountId: account.id, date, time, amountMinor, counterparty, purpose, ...details });
  }

  return {
    monthIndex,
    year,
    month,
    dayCount: Number(endDate.slice(-2)),
    monthName: `${createDateFormats('uk').formatMonth(startDate)} року`,
    operations,
    pickInteger,
    addOperation,
  };
}

export type MonthRecorder = ReturnType<typeof createMonthRecorder>;
