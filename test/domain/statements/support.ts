import * as XLSX from 'xlsx';
import { parseStatementFile } from '@/domain/statements/parseStatementFile';
import { readTable } from '@/domain/statements/readTable';
import { completeTask } from '@/domain/task';

export function encodeLines(lines) {
  return new TextEncoder().encode(lines.join('\n'));
}

export function parseLines(lines, columnMapping = undefined) {
  return parseStatementFile(encodeLines(lines), columnMapping);
}

/** `sheets` maps a sheet's name to its rows. */
export function buildWorkbook(sheets, workbookProps = {}) {
  const workbook = { ...XLSX.utils.book_new(), Workbook: { WBProps: workbookProps } };
  for (const name of Object.keys(sheets))
    XLSX.utils.book_append_sheet(workbook, XLSX.utils.aoa_to_sheet(sheets[name]), name);
  return new Uint8Array(XLSX.write(workbook, { type: 'array', bookType: 'xlsx' }));
}

/** One line per row and then per error, so that one comparison also proves that nothing was reported. */
export function describeStatement({ rows, rowErrors }) {
  return [
    ...rows.map((row) => `${row.date} ${row.amountMinor} ${row.currency} ${row.counterparty}`),
    ...rowErrors.map((error) => `row ${error.rowNumber}: ${error.cause}`),
  ];
}

export function readTableRows(bytes) {
  return [...completeTask(readTable(bytes)).readRows()];
}

export function readCells(bytes) {
  return readTableRows(bytes).map((row) => row.cells);
}

export function matchImportError(code) {
  return expect.objectContaining({ code: `imports.errors.${code}` });
}
