import * as XLSX from 'xlsx';
import * as codepages from 'xlsx/dist/cpexcel';
import { AppError } from '../errors';
import { createCorruptFileError } from './createCorruptFileError';
import { ERROR_CELL, type Cell, type Table, type TableRow } from './types';

// Without the code pages, the text of an Excel 95 workbook is garbled.
XLSX.set_cptable(codepages);

/** Dates stay serials: the library's conversion shifts days. */
const READ_OPTIONS: XLSX.ParsingOptions = {
  type: 'array',
  dense: true,
  raw: true,
  cellDates: false,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

function readWorkbook(bytes: Uint8Array): XLSX.WorkBook {
  try {
    return XLSX.read(bytes, READ_OPTIONS);
  } catch (cause) {
    const isEncrypted = cause instanceof Error && /password|encrypt/i.test(cause.message);
    throw new AppError(
      isEncrypted ? 'imports.errors.encryptedFile' : 'imports.errors.corruptFile',
      `readWorkbook: cannot read byteCount=${bytes.length}`,
      { cause },
    );
  }
}

function toCell(cell: XLSX.CellObject | undefined): Cell {
  // The value of an error cell, such as #N/A, is a numeric code.
  if (cell?.t === 'e') return ERROR_CELL;
  return typeof cell?.v === 'number' ? cell.v : String(cell?.v ?? '').trim();
}

/** Reads an XLS, XLSB or ODS workbook. The library does it in one blocking call. */
export function readWorkbookTable(bytes: Uint8Array): Table {
  const workbook = readWorkbook(bytes);
  const rows: TableRow[] = [];
  for (const name of workbook.SheetNames) {
    const sheet: XLSX.WorkSheet | undefined = workbook.Sheets[name];
    // The library leaves out a sheet that it cannot parse.
    if (!sheet) throw createCorruptFileError('readWorkbookTable: a listed sheet is unreadable');
    const sheetName = workbook.SheetNames.length > 1 ? name : undefined;
    sheet['!data']?.forEach((cells: XLSX.CellObject[], rowIndex: number) => {
      rows.push({ rowNumber: rowIndex + 1, sheetName, cells: Array.from(cells, toCell) });
    });
  }
  return { readRows: () => rows, rowCount: rows.length, isDate1904: workbook.Workbook?.WBProps?.date1904 };
}
