import { normalizeIban } from '../identifiers';
import { foldText } from '../text';
import { parseAmountText, type DecimalSeparator } from './parseAmountText';
import { parseDateCell } from './parseDateCell';
import type { Cell } from './types';

const CREDIT_PATTERN =
  /^(\+|к|кт|кр|c|cr|ct|crdt|in)$|^(кредит|вхідн|входящ|зарах|зачисл|надходж|поступл|при[хб]|поповн|пополн|дох[іо]д|credit|incom|deposit)/;
const DEBIT_PATTERN =
  /^([-−]|д|дт|дб|d|db|dr|dt|dbit|out)$|^(дебет|вихідн|исходящ|списан|витрат|видат|расход|debit|outgo|withdraw|expense)/;
const NOT_POSTED_PATTERN =
  /відхил|відмов|скасов|анульов|заблок|очіку|в обробці|не ?(провед|викон|успіш)|отклон|отмен|declin|reject|cancel|fail|revert|pending/;

export function getCell(cells: readonly Cell[], columnIndex: number | undefined): Cell {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

/** Banks write a dash for an absent value. */
export function isBlankCell(cell: Cell): boolean {
  return cell === '' || cell === '-' || cell === '—' || cell === '–';
}

export function parseTextCell(cell: Cell): string {
  if (isBlankCell(cell)) return '';
  const text = String(cell);
  // Joining makes a new string. A substring can keep all the file text around it in memory.
  return (text[0] + text.slice(1)).replace(/[\x00-\x1f]+/g, ' ').trim();
}

/** Returns minor units. A numeric cell is rounded, since `19.99 * 100` is below 1999. */
export function parseAmountCell(cell: Cell, decimalSeparator?: DecimalSeparator): number | undefined {
  return parseAmountText(typeof cell === 'number' ? cell.toFixed(2) : cell, decimalSeparator);
}

/** For telling kinds of cells apart only: it accepts `1.500` under either decimal separator. */
export function parseLooseAmount(cell: Cell): number | undefined {
  return parseAmountCell(cell, '.') ?? parseAmountCell(cell, ',');
}

export function isAmountCell(cell: Cell): boolean {
  return parseLooseAmount(cell) !== undefined;
}

/** Whether `cell` is a date in either order. */
export function isDateCell(cell: Cell): boolean {
  return (parseDateCell(cell, 'dayFirst') ?? parseDateCell(cell, 'monthFirst')) !== undefined;
}

/** A date that cannot be an amount, as a serial can. */
export function isDateText(cell: Cell): boolean {
  return !isAmountCell(cell) && isDateCell(cell);
}

/** Returns 1 for a credit and -1 for a debit. */
export function parseDirectionWord(cell: Cell): 1 | -1 | undefined {
  const text = foldText(String(cell));
  if (CREDIT_PATTERN.test(text)) return 1;
  return DEBIT_PATTERN.test(text) ? -1 : undefined;
}

/** As `parseDirectionWord`, and also the codes of a `DK` column: 1 for a credit, 2 for a debit. */
export function parseDirectionCell(cell: Cell): 1 | -1 | undefined {
  if (Number(cell) === 1) return 1;
  return Number(cell) === 2 ? -1 : parseDirectionWord(cell);
}

export function isNotPostedStatus(cell: Cell): boolean {
  return NOT_POSTED_PATTERN.test(foldText(String(cell)));
}

/** Undoes the grouping and the zero fraction that a spreadsheet gives a code. */
function stripNumberFormat(cell: Cell): string {
  return String(cell).replace(/[.,]0{1,2}$|[\s.,]/g, '');
}

export function parseMccCell(cell: Cell): number | undefined {
  return Number(stripNumberFormat(cell)) || undefined;
}

/** Restores the leading zeros that a numeric cell drops from a company code. */
export function parseTaxIdCell(cell: Cell): string | undefined {
  const text = stripNumberFormat(cell);
  return /^\d{5,10}$/.test(text) && Number(text) > 0 ? text.padStart(8, '0') : undefined;
}

export function parseIbanCell(cell: Cell): string | undefined {
  const iban = normalizeIban(String(cell));
  return /^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/.test(iban) ? iban : undefined;
}
