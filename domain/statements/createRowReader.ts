import { memoize, memoizeLatest } from '../memoize';
import { HOME_CURRENCY } from '../money';
import type { StatementRow } from '../transactions/types';
import {
  getCell,
  isBlankCell,
  isDateCell,
  isNotPostedStatus,
  parseAmountCell,
  parseDirectionCell,
  parseIbanCell,
  parseMccCell,
  parseTaxIdCell,
  parseTextCell,
} from './cells';
import { findCurrency, parseCurrencyCell } from './currencies';
import { inferConventions, type Conventions } from './inferConventions';
import type { Statement } from './openStatement';
import { isAmbiguousAmount } from './parseAmountText';
import { parseDateCell, stripLocalTime } from './parseDateCell';
import type { TitleFacts } from './titles';
import type { Cell, ColumnMapping, Columns, RowErrorCause } from './types';

export interface ReadFailure {
  cause: RowErrorCause;
  cell?: Cell;
}

interface ReadSuccess {
  row: StatementRow;
  isCurrencyAssumed: boolean;
}

function readAmountCell(cell: Cell, conventions: Conventions): number | ReadFailure {
  const amountMinor = parseAmountCell(cell);
  if (amountMinor !== undefined) return amountMinor;
  if (!isAmbiguousAmount(String(cell))) return { cause: 'invalidAmount', cell };
  const decimalSeparator = conventions.getDecimalSeparator();
  return (
    parseAmountCell(cell, decimalSeparator) ?? { cause: decimalSeparator ? 'invalidAmount' : 'ambiguousAmount', cell }
  );
}

function readDebitAndCredit(cells: Cell[], columns: Columns, conventions: Conventions): number | ReadFailure {
  const sideCells = [getCell(cells, columns.debit), getCell(cells, columns.credit)];
  // A file with only one of the two columns leaves it empty on the other side's rows.
  if (sideCells.every(isBlankCell) && columns.credit !== undefined && columns.debit === undefined) return 0;
  if (sideCells.every(isBlankCell)) return { cause: 'invalidAmount' };
  const [debit, credit] = sideCells.map((cell) => (isBlankCell(cell) ? 0 : readAmountCell(cell, conventions)));
  if (typeof debit !== 'number') return debit;
  if (typeof credit !== 'number') return credit;
  return debit !== 0 && credit !== 0 ? { cause: 'twoAmounts' } : credit - debit * conventions.debitSign;
}

/** Returns the function that reads one row's cells as an operation. Values that recur are parsed once. */
export function createRowReader(statement: Statement, mapping: ColumnMapping) {
  const { columns } = mapping;
  const conventions = inferConventions(statement, mapping);
  const parseDirection = memoize(parseDirectionCell);
  const parseCurrency = memoize(parseCurrencyCell);
  const parseIban = memoize(parseIbanCell);
  const parseAccountIban = memoizeLatest(parseIbanCell);
  const parseTaxId = memoize(parseTaxIdCell);
  const parseMcc = memoize(parseMccCell);
  const parseName = memoize(parseTextCell);
  const isNotPosted = memoize(isNotPostedStatus);

  const readDate = memoize((cell: string): string | ReadFailure => {
    const date = parseDateCell(cell, undefined, statement.table.isDate1904);
    if (date) return date;
    if (!isDateCell(cell) || cell.includes('.')) return { cause: 'invalidDate', cell };
    const dateOrder = conventions.getDateOrder();
    return parseDateCell(cell, dateOrder) ?? { cause: dateOrder ? 'invalidDate' : 'ambiguousDate', cell };
  });

  function readAmount(cells: Cell[]): number | ReadFailure {
    if (columns.amount === undefined) return readDebitAndCredit(cells, columns, conventions);
    const amountMinor = readAmountCell(getCell(cells, columns.amount), conventions);
    if (typeof amountMinor !== 'number' || amountMinor <= 0 || columns.direction === undefined) return amountMinor;
    const cell = getCell(cells, columns.direction);
    const sign = parseDirection(cell);
    return sign ? sign * amountMinor : { cause: 'unknownDirection', cell };
  }

  /** Undefined when nothing in the file speaks of a currency. */
  function readCurrency(cells: Cell[], title: TitleFacts, isCredit: boolean): string | ReadFailure | undefined {
    const fixedCurrency = mapping.currency ?? conventions.headerCurrency;
    if (fixedCurrency) return fixedCurrency;
    const cell = getCell(cells, columns.currency);
    if (!isBlankCell(cell)) return parseCurrency(cell) ?? { cause: 'unknownCurrency', cell };
    const amountText = String(getCell(cells, columns.amount ?? (isCredit ? columns.credit : columns.debit)));
    const currency = (/[^\d\s.,+-]/.test(amountText) ? findCurrency(amountText) : undefined) ?? title.currency;
    if (currency || (columns.currency ?? columns.operationCurrency) === undefined) return currency;
    return conventions.getUnconvertedCurrency() ?? { cause: 'unknownCurrency' };
  }

  return function readRow(cells: Cell[], title: TitleFacts): ReadSuccess | ReadFailure {
    const date = readDate(stripLocalTime(getCell(cells, columns.date)));
    if (typeof date !== 'string') return date;
    const amountMinor = readAmount(cells);
    if (typeof amountMinor !== 'number') return amountMinor;
    const status = getCell(cells, columns.status);
    if (isNotPosted(status)) return { cause: 'notPosted', cell: status };
    const isCredit = amountMinor > 0;
    const currency = readCurrency(cells, title, isCredit);
    if (typeof currency === 'object') return currency;

    const description = parseTextCell(getCell(cells, columns.description));
    const nameIndex = columns.counterparty ?? (isCredit ? columns.payer : columns.recipient);
    const taxIdIndex = columns.counterpartyTaxId ?? (isCredit ? columns.payerTaxId : columns.recipientTaxId);
    const ibanIndex = columns.counterpartyIban ?? (isCredit ? columns.payerIban : columns.recipientIban);
    const row: StatementRow = {
      date,
      amountMinor,
      currency: currency ?? HOME_CURRENCY,
      counterparty: nameIndex === undefined ? description : parseName(getCell(cells, nameIndex)),
      description,
      counterpartyTaxId: parseTaxId(getCell(cells, taxIdIndex)),
      counterpartyIban: parseIban(getCell(cells, ibanIndex)),
      accountIban: parseAccountIban(getCell(cells, columns.accountIban)) ?? title.accountIban,
      mcc: parseMcc(getCell(cells, columns.mcc)),
    };
    return { row, isCurrencyAssumed: currency === undefined };
  };
}
