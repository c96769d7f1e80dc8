import { getCell, isBlankCell, parseLooseAmount } from './cells';
import type { Cell } from './types';

export type SampleRows = readonly (readonly Cell[])[];

export function getFilledCells(rows: SampleRows, columnIndex: number | undefined): Cell[] {
  return rows.map((cells) => getCell(cells, columnIndex)).filter((cell) => !isBlankCell(cell));
}

export function countDistinctCells(rows: SampleRows, columnIndex: number | undefined): number {
  return new Set(getFilledCells(rows, columnIndex)).size;
}

/** Whether more than half of the column's filled cells satisfy `predicate`. */
export function hasMostly(rows: SampleRows, columnIndex: number, predicate: (cell: Cell) => unknown): boolean {
  const cells = getFilledCells(rows, columnIndex);
  return cells.filter((cell) => predicate(cell)).length * 2 > cells.length;
}

/** One amount per row, with 0 for a cell that holds none. */
export function getAmounts(rows: SampleRows, columnIndex: number | undefined): number[] {
  return rows.map((cells) => parseLooseAmount(getCell(cells, columnIndex)) ?? 0);
}

/** Whether each row has an amount in exactly one of the two columns, as in debit and credit columns. */
export function areComplementary(rows: SampleRows, leftIndex: number, rightIndex: number): boolean {
  const rightAmounts = getAmounts(rows, rightIndex);
  return (
    rightAmounts.some(Boolean) && getAmounts(rows, leftIndex).every((amount, index) => !amount !== !rightAmounts[index])
  );
}
