import { AppError } from '../errors';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const FILE_LIMITS = {
  rowCount: 250_000,
  textMegabytes: 100,
  workbookMegabytes: 10,
  unpackedWorkbookMegabytes: 200,
  unpackedOdsMegabytes: 20,
};

function assertSize(byteCount: number, megabytes: number, code: 'fileTooLarge' | 'workbookTooLarge'): void {
  if (byteCount <= megabytes * BYTES_PER_MEGABYTE) return;
  throw new AppError(`imports.errors.${code}`, `assertSize: byteCount=${byteCount} exceeds ${megabytes} MB`, {
    params: { megabytes },
  });
}

export function assertFileSize(byteCount: number): void {
  assertSize(byteCount, FILE_LIMITS.textMegabytes, 'fileTooLarge');
}

export function assertWorkbookSize(byteCount: number): void {
  assertSize(byteCount, FILE_LIMITS.workbookMegabytes, 'workbookTooLarge');
}

export function assertUnpackedSize(byteCount: number): void {
  assertSize(byteCount, FILE_LIMITS.unpackedWorkbookMegabytes, 'workbookTooLarge');
}

/** Reading an ODS or XLSB workbook takes 10 to 14 times its unpacked `byteCount` in memory. */
export function assertUnpackedOdsSize(byteCount: number): void {
  assertSize(byteCount, FILE_LIMITS.unpackedOdsMegabytes, 'workbookTooLarge');
}

const BYTES_PER_CELL = 8;

/** The empty cells before a row's last value take memory but no space in the file. */
export function assertGapCount(gapCount: number): void {
  assertUnpackedSize(gapCount * BYTES_PER_CELL);
}

/** Titles, headers and totals, which the stated row limit does not count. */
const NON_DATA_ROW_ALLOWANCE = 100;

export function assertRowCount(rowCount: number): void {
  if (rowCount <= FILE_LIMITS.rowCount + NON_DATA_ROW_ALLOWANCE) return;
  throw new AppError(
    'imports.errors.tooManyRows',
    `assertRowCount: rowCount=${rowCount} exceeds ${FILE_LIMITS.rowCount}`,
    {
      params: { thousands: FILE_LIMITS.rowCount / 1000 },
    },
  );
}
