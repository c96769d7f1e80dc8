import { looksLikeOperation } from './findHeader';
import type { Statement } from './openStatement';
import type { Cell, Columns } from './types';

/**
 * Returns the function that repairs a CSV row whose purpose holds unquoted delimiters, by joining the surplus cells
 * back into that column. The function returns undefined for a row that cannot be repaired safely.
 */
export function createCellAligner({ table: { delimiter }, headers, sampleRows }: Statement, columns: Columns) {
  const textIndex = columns.description ?? columns.counterparty;
  const namedCount = headers.findLastIndex(Boolean) + 1 || headers.length;
  const usedCount = Math.max(namedCount, ...Object.values(columns).map((index) => index + 1));
  const hasTrailingDelimiter = sampleRows.every((cells) => cells.length > headers.length && cells.at(-1) === '');
  const rowLength = headers.length + Number(hasTrailingDelimiter);
  const amountIndexes = [columns.amount, columns.credit, columns.debit].filter((index) => index !== undefined);

  return function alignCells(cells: Cell[]): Cell[] | undefined {
    const surplusCount = cells.length - rowLength;
    const hasSecondOperation = cells.length >= 2 * usedCount - 1 && looksLikeOperation(cells.slice(usedCount));
    if (hasSecondOperation) return undefined;
    if (!delimiter || surplusCount <= 0 || cells.slice(usedCount).every((cell) => cell === '')) return cells;
    const mayBeSplitAmount =
      delimiter === ',' && amountIndexes.some((index) => /^\d{1,3}(\.\d+)?$/.test(String(cells[index + 1])));
    if (textIndex === undefined || mayBeSplitAmount) return undefined;
    const endIndex = textIndex + surplusCount + 1;
    return [...cells.slice(0, textIndex), cells.slice(textIndex, endIndex).join(delimiter), ...cells.slice(endIndex)];
  };
}
