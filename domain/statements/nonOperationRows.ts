import type { StatementRow } from '../transactions/types';
import { getCell, isBlankCell, isDateText, parseAmountCell } from './cells';
import { findCurrency } from './currencies';
import { looksLikeOperation } from './findHeader';
import { interpretHeader } from './headerVocabulary';
import type { Statement } from './openStatement';
import { isAccountTitle, isSummaryLabel } from './titles';
import type { Cell, Columns } from './types';

const MAX_LABEL_LENGTH = 40;

export interface Turnover {
  creditMinor: number;
  debitMinor: number;
}

/** A balance or a total that carries a date, and so reads as an operation. */
export function isDatedSummary(
  { counterparty, description }: StatementRow,
  isLabel: (text: string) => boolean,
): boolean {
  if (description.startsWith('#')) return isLabel(description);
  const text = counterparty || description;
  return (description === '' || description === text) && text.length <= MAX_LABEL_LENGTH && isLabel(text);
}

/** Whether a row that could not be read is a title, a note or a total. Any other must be reported. */
export function isNonOperationRow(cells: Cell[], columns: Columns, { creditMinor, debitMinor }: Turnover): boolean {
  const filledCells = cells.filter((cell) => !isBlankCell(cell));
  const dateCell = getCell(cells, columns.date);
  const amountCells = [columns.amount, columns.credit, columns.debit]
    .map((index) => getCell(cells, index))
    .filter((cell) => !isBlankCell(cell));
  const firstText = filledCells.find((cell) => /[a-zа-яіїє]/i.test(String(cell)));
  if (firstText !== undefined && isSummaryLabel(String(firstText))) return true;
  // One cell is a title or a day's heading, unless it is a whole row under another delimiter.
  if (filledCells.length === 1 && amountCells.length === 0)
    return !/^[\d./-]{8,10}[^;,\t|]{0,9}[;,\t|].*\d/.test(String(filledCells[0]));
  if (isAccountTitle(cells)) return !isDateText(dateCell);
  // Printed forms number their columns in a row under the header.
  if (/^\d/.test(String(dateCell))) return filledCells.every((cell, index) => Number(cell) === index + 1);

  const amounts = amountCells.flatMap((cell) => parseAmountCell(cell) ?? []);
  if (amounts.length === 0) return !looksLikeOperation(cells);
  const totals = [creditMinor, debitMinor, Math.abs(creditMinor - debitMinor)];
  return firstText === undefined && amounts.every((amount) => totals.includes(Math.abs(amount)));
}

/** Whether a later header has the mapped columns where the first one has them. */
export function isRepeatedHeader(cells: Cell[], { headers }: Statement, columns: Columns): boolean {
  return Object.values(columns).every((index) => {
    const text = String(getCell(cells, index)).replace(/\s+/g, ' ');
    // The first header may have been joined from two rows.
    return (
      headers[index]?.startsWith(text) ||
      (interpretHeader(text)?.kind === interpretHeader(headers[index] ?? '')?.kind &&
        findCurrency(text) === findCurrency(headers[index] ?? ''))
    );
  });
}
