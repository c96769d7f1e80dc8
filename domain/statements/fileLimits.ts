import { AppError } from '../errors';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const FILE_LIMITS = {
  rowCount: 250_000,
  textMegabytes: 100,
  workbookMegabytes: 10,
  unpackedWorkbookMegabytes: 200,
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

const ZIP_END_SIGNATURE = 0x06054b50;
const ZIP_END_LENGTH = 22;
const ZIP_ENTRY_SIGNATURE = 0x02014b50;
const ZIP_ENTRY_LENGTH = 46;
const ZIP64_SIZE_MARKER = 0xffffffff;

/** Sums the sizes in a ZIP directory. xlsx unpacks a whole archive in memory and has no limit of its own. */
export function assertUnpackedSize(bytes: Uint8Array): void {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let endOffset = bytes.length - ZIP_END_LENGTH;
  while (endOffset >= 0 && view.getUint32(endOffset, true) !== ZIP_END_SIGNATURE) endOffset -= 1;
  if (endOffset < 0)
    throw new AppError('imports.errors.corruptFile', 'assertUnpackedSize: the archive has no directory');

  let byteCount = 0;
  for (let offset = view.getUint32(endOffset + 16, true); offset + ZIP_ENTRY_LENGTH <= endOffset; offset += 1) {
    if (view.getUint32(offset, true) !== ZIP_ENTRY_SIGNATURE) continue;
    const entryByteCount = view.getUint32(offset + 24, true);
    if (entryByteCount !== ZIP64_SIZE_MARKER) byteCount += entryByteCount;
  }
  assertSize(byteCount, FILE_LIMITS.unpackedWorkbookMegabytes, 'workbookTooLarge');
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
