import { sortBy } from '../collections';
import { AppError } from '../errors';
import { isAmountCell, isDateCell, isDateText } from './cells';
import { countHeaderRoles, interpretHeader } from './headerVocabulary';
import { isSummaryLabel } from './titles';
import type { Cell, Table } from './types';

const SAMPLE_ROW_COUNT = 200;
const MAX_COLUMN_COUNT = 200;

export interface TableHeader {
  /** One per column; `''` where the column has none. */
  headers: string[];
  /** The position in `readRows` of the first row after the header. */
  firstDataIndex: number;
  /** The first rows that look like operations. */
  sampleRows: Cell[][];
}

function readFirstRows(table: Table): Cell[][] {
  const rows: Cell[][] = [];
  for (const { cells } of table.readRows()) {
    if (rows.push(cells.slice(0, MAX_COLUMN_COUNT)) === SAMPLE_ROW_COUNT) break;
  }
  return rows;
}

/** Whether the row has a date and, in another cell, an amount, and is no total. */
export function looksLikeOperation(cells: readonly Cell[]): boolean {
  const textDateIndex = cells.findIndex(isDateText);
  const dateIndex = textDateIndex >= 0 ? textDateIndex : cells.findIndex(isDateCell);
  return (
    dateIndex >= 0 &&
    cells.some((cell, index) => index !== dateIndex && isAmountCell(cell)) &&
    !isSummaryLabel(String(cells.find((cell) => cell !== '')))
  );
}

function isTextRow(cells: readonly Cell[]): boolean {
  return (
    cells.filter((cell) => cell !== '').length > 1 && !cells.some((cell) => isAmountCell(cell) || isDateCell(cell))
  );
}

/** Joins a header of two rows. A merged upper cell, such as `Контрагент` above `Назва` and `Код`, fills one column. */
function joinHeaderRows(upperCells: readonly Cell[], lowerCells: readonly Cell[]): string[] {
  let groupName: Cell = '';
  return Array.from({ length: Math.max(upperCells.length, lowerCells.length) }, (_, index) => {
    groupName = upperCells[index] || (lowerCells[index] ? groupName : '');
    return `${groupName} ${lowerCells[index] ?? ''}`.trim();
  });
}

/** The row that names the most kinds of column. A summary block above the table can also name a date and an amount. */
function findHeaderByVocabulary(rows: Cell[][]): { cells: Cell[]; firstDataIndex: number } | undefined {
  const candidates = rows.flatMap((upperCells, rowIndex) => {
    if (!isTextRow(upperCells)) return [];
    const lowerCells = rows[rowIndex + 1] ?? [];
    const hasSecondRow =
      isTextRow(lowerCells) && countHeaderRoles(lowerCells) === 0 && lowerCells.filter(interpretHeader).length > 1;
    const cells = hasSecondRow ? joinHeaderRows(upperCells, lowerCells) : upperCells;
    const roleCount = countHeaderRoles(cells);
    return roleCount > 0 ? { cells, roleCount, firstDataIndex: rowIndex + (hasSecondRow ? 2 : 1) } : [];
  });
  return sortBy(candidates, ({ roleCount }) => -roleCount).at(0);
}

function findHeaderByContents(rows: Cell[][]): { cells: Cell[]; firstDataIndex: number } {
  const firstOperationIndex = rows.findIndex(looksLikeOperation);
  if (firstOperationIndex < 0) {
    throw new AppError('imports.errors.noTable', `findHeader: no date with an amount in the first ${rows.length} rows`);
  }
  const filledCount = rows[firstOperationIndex].filter((cell) => cell !== '').length;
  const headerIndex = rows
    .slice(0, firstOperationIndex)
    .findLastIndex((cells) => isTextRow(cells) && cells.filter((cell) => cell !== '').length >= filledCount - 1);
  return { cells: rows[headerIndex] ?? [], firstDataIndex: headerIndex + 1 };
}

export function findHeader(table: Table): TableHeader {
  const rows = readFirstRows(table);
  const { cells, firstDataIndex } = findHeaderByVocabulary(rows) ?? findHeaderByContents(rows);
  const sampleRows = rows.slice(firstDataIndex).filter(looksLikeOperation);
  // A CSV row that is longer than its header has an unquoted delimiter, not more columns.
  const columnCount =
    table.delimiter && cells.length > 0 ? cells.length : Math.max(cells.length, ...sampleRows.map((row) => row.length));
  const headers = Array.from({ length: columnCount }, (_, index) => String(cells[index] ?? '').replace(/\s+/g, ' '));
  return { headers, firstDataIndex, sampleRows };
}
