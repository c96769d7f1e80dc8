import * as XLSX from 'xlsx';
import * as codepages from 'xlsx/dist/cpexcel';
import { AppError } from '../errors';
import type { Cell, Table, TableRow } from './types';

// Without the code pages, the text of an Excel 95 workbook is garbled.
XLSX.set_cptable(codepages);

/** Dates stay serials: the library's conversion shifts days. */
const READ_OPTIONS: XLSX.ParsingOptions = {
  dense: true,
  raw: true,
  cellDates: false,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

function readWorkbook(content: Uint8Array | string): XLSX.WorkBook {
  try {
    return XLSX.read(content, { ...READ_OPTIONS, type: typeof content === 'string' ? 'string' : 'array' });
  } catch (cause) {
    const isEncrypted = cause instanceof Error && /password|encrypt/i.test(cause.message);
    throw new AppError(
      isEncrypted ? 'imports.errors.encryptedFile' : 'imports.errors.corruptFile',
      `readWorkbook: cannot read content of length=${content.length}`,
      { cause },
    );
  }
}

function toCell(cell: XLSX.CellObject | undefined): Cell {
  // The value of an error cell, such as #N/A, is a numeric code.
  if (cell?.t === 'e') return '#ERROR';
  return typeof cell?.v === 'number' ? cell.v : String(cell?.v ?? '').trim();
}

/** Reads the bytes of an XLS or XLSX workbook, or the text of an XML one. */
export function readWorkbookTable(content: Uint8Array | string): Table {
  const workbook = readWorkbook(content);
  const rows: TableRow[] = [];
  for (const name of workbook.SheetNames) {
    const sheet: XLSX.WorkSheet | undefined = workbook.Sheets[name];
    // The library leaves out a sheet that it cannot parse.
    if (!sheet) throw new AppError('imports.errors.corruptFile', 'readWorkbookTable: a listed sheet is unreadable');
    const sheetName = workbook.SheetNames.length > 1 && typeof content !== 'string' ? name : undefined;
    sheet['!data']?.forEach((cells: XLSX.CellObject[], rowIndex: number) => {
      rows.push({ rowNumber: rowIndex + 1, sheetName, cells: Array.from(cells, toCell) });
    });
  }
  return { readRows: () => rows, rowCount: rows.length, isDate1904: workbook.Workbook?.WBProps?.date1904 };
}
