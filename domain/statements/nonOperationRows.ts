import { memoize } from '../memoize';
import { foldText } from '../text';
import type { StatementRow } from '../transactions/types';
import { getCell, isBlankCell, isDateCell, parseLooseAmount, parseTextCell } from './cells';
import { findCurrency } from './currencies';
import { looksLikeOperation } from './findHeader';
import { interpretHeader } from './headerVocabulary';
import type { Statement } from './openStatement';
import { isAccountTitle, isSummaryLabel } from './titles';
import type { Cell, Columns } from './types';

const MAX_LABEL_LENGTH = 40;
/** A row with more filled cells is an operation, even when its cells have shifted. */
const MAX_NOTE_CELL_COUNT = 6;

export interface Turnover {
  creditMinor: number;
  debitMinor: number;
}

/** Stricter than `isSummaryLabel`, because `Залишок за договором` beside a date is a payment. */
const DATED_SUMMARY_PATTERN =
  /^((вхідн|вихідн|початков|кінцев|входящ|исходящ|opening|closing)\S* (залишок|остаток|сальдо|balance)|(залишок|остаток|сальдо) на (поч|кін|нач|кон)|(разом|[ву]сього|итого|оборот[иы]) за (день|період|период|місяць))/;
const BARE_TOTAL_PATTERN = /^(разом|[ву]сього|підсумок|итого|всего|оборот[иы]|total):?$/;
const CARRIED_BALANCE_PATTERN = /^#перенесення залишку/i;
const DATE_START_PATTERN = /^\d{1,4}[./-]\d/;
/** A date and more values, under a delimiter other than the file's. */
const UNSPLIT_ROW_PATTERN = /^[\d./-]{8,10}[^;,\t|]{0,9}[;,\t|].*\d/;

type SummaryVerdict = 'summary' | 'possibleTotal' | 'operation';

const interpretLabel = memoize((text: string): SummaryVerdict => {
  const label = foldText(text);
  if (DATED_SUMMARY_PATTERN.test(label)) return 'summary';
  return BARE_TOTAL_PATTERN.test(label) ? 'possibleTotal' : 'operation';
});

function isTurnoverAmount(amountMinor: number, { creditMinor, debitMinor }: Turnover): boolean {
  return [creditMinor, debitMinor, Math.abs(creditMinor - debitMinor)].includes(Math.abs(amountMinor));
}

/** A balance or a total can carry a date, and then reads as an operation. A bare `Разом` can also be a name. */
export function checkDatedSummary(
  { counterparty, description, amountMinor }: StatementRow,
  turnover: Turnover,
): SummaryVerdict {
  if (CARRIED_BALANCE_PATTERN.test(description)) return 'summary';
  const text = counterparty || description;
  if (text.length > MAX_LABEL_LENGTH || (description !== '' && description !== text)) return 'operation';
  const verdict = interpretLabel(text);
  return verdict === 'possibleTotal' && isTurnoverAmount(amountMinor, turnover) ? 'summary' : verdict;
}

/** Allows a short prefix, such as a weekday or a currency, and rejects a label such as `Сторінка 1`. */
function isNumericText(cell: Cell): boolean {
  return /^\D{0,5}\d/.test(String(cell));
}

/** The rest of a purpose that a printed form wraps onto a row of its own. Text in the first column is a note. */
export function findWrappedText(cells: Cell[], { description }: Columns): string | undefined {
  const isWrapped = description && cells.every((cell, index) => index === description || isBlankCell(cell));
  const text = parseTextCell(getCell(cells, description));
  return isWrapped && !isSummaryLabel(text) ? text : undefined;
}

/** Whether a row that could not be read is a title, a note or a total. Any other must be reported. */
export function isNonOperationRow(cells: Cell[], columns: Columns, turnover: Turnover): boolean {
  const filledTexts = cells.filter((cell) => !isBlankCell(cell)).map(String);
  const firstWords = filledTexts.find((text) => /[a-zа-яіїє]/i.test(text)) ?? '';
  const amountCells = [columns.amount, columns.credit, columns.debit].map((index) => getCell(cells, index));
  const amounts = amountCells.flatMap((cell) => parseLooseAmount(cell) ?? []);
  // One cell is a title or a day's heading.
  if (filledTexts.length === 1 && amounts.length === 0) return !UNSPLIT_ROW_PATTERN.test(filledTexts[0]);
  // Printed forms number their columns in a row under the header.
  if (filledTexts.length > 2 && filledTexts.every((text, index) => Number(text) === index + 1)) return true;

  const dateCell = getCell(cells, columns.date);
  if (DATE_START_PATTERN.test(String(dateCell)) || isDateCell(dateCell))
    return interpretLabel(firstWords) !== 'operation';
  if (isSummaryLabel(firstWords)) return true;
  // Digits under both the date and the amount mark an operation even when neither can be read.
  const hasOperationDigits = isNumericText(dateCell) && amountCells.some(isNumericText);
  if (filledTexts.length > MAX_NOTE_CELL_COUNT && filledTexts.some(isNumericText)) return false;
  if (amounts.length === 0) return isAccountTitle(cells) || !(hasOperationDigits || looksLikeOperation(cells));
  return firstWords === '' && amounts.every((amount) => isTurnoverAmount(amount, turnover));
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
