import { createCorruptFileError } from '../createCorruptFileError';
import { assertGapCount, assertRowCount } from '../fileLimits';
import type { Cell, Table, TableRow } from '../types';

/** The size of an Excel sheet. */
const MAX_ROW_NUMBER = 1_048_576;
const MAX_COLUMN_NUMBER = 16_384;

export type TableBuilder = ReturnType<typeof createTableBuilder>;

function isInRange(value: number, minValue: number, maxValue: number): boolean {
  return value >= minValue && value <= maxValue && value % 1 === 0;
}

/** Collects a workbook's cells by their addresses, which may come in any order within a sheet. */
export function createTableBuilder() {
  const sheets: { name?: string; rows: Cell[][] }[] = [];
  /** The current sheet by row number, with holes for absent rows. */
  let rows: Cell[][] = [];
  let rowCount = 0;
  let gapCount = 0;

  return {
    startSheet(name: string | undefined): void {
      rows = [];
      sheets.push({ name, rows });
    },
    /** `rowNumber` and `columnNumber` count from 1, though a writer may start its rows at 0. */
    setCell(rowNumber: number, columnNumber: number, cell: Cell): void {
      if (!isInRange(rowNumber, 0, MAX_ROW_NUMBER) || !isInRange(columnNumber, 1, MAX_COLUMN_NUMBER))
        throw createCorruptFileError(`setCell: rowNumber=${rowNumber} or columnNumber=${columnNumber} is invalid`);
      if (!rows[rowNumber]) assertRowCount((rowCount += 1));
      const cells = (rows[rowNumber] ??= []);
      const columnIndex = columnNumber - 1;
      if (columnIndex > cells.length) assertGapCount((gapCount += columnIndex - cells.length));
      while (cells.length < columnIndex) cells.push('');

      if (columnIndex === cells.length || cells[columnIndex] === '') cells[columnIndex] = cell;
      else if (cell !== '' && cell !== cells[columnIndex])
        throw createCorruptFileError(`setCell: two values at rowNumber=${rowNumber}, columnNumber=${columnNumber}`);
    },
    buildTable(isDate1904: boolean): Table {
      const tableRows: TableRow[] = [];
      for (const sheet of sheets) {
        const sheetName = sheets.length > 1 ? sheet.name : undefined;
        sheet.rows.forEach((cells, rowNumber) => tableRows.push({ rowNumber, sheetName, cells }));
      }
      return { readRows: () => tableRows, rowCount, isDate1904 };
    },
  };
}
