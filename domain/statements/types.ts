import type { DateRange } from '../dates';
import type { StatementRow } from '../transactions/types';
import type { DecimalSeparator } from './parseAmountText';

/** Text is trimmed, and an empty cell is `''`. Only a workbook has numbers. */
export type Cell = string | number;

/** Stands for any error value of a workbook, such as `#N/A`. */
export const ERROR_CELL = '#ERROR';

export interface TableRow {
  /** Counted from 1 within its sheet, as a spreadsheet shows it. */
  rowNumber: number;
  /** Present in a workbook with several sheets. */
  sheetName?: string;
  cells: Cell[];
}

/** A file's cells, with all its sheets in sequence. */
export interface Table {
  /** Starts from the first row on each call. CSV text is parsed as it is read, so its cells are never all in memory. */
  readRows(): Iterable<TableRow>;
  /** An upper bound. */
  rowCount: number;
  /** Present for CSV text. */
  delimiter?: string;
  /** The workbook counts its date serials from 1904. */
  isDate1904?: boolean;
}

export const COLUMN_ROLES = [
  'date',
  'amount',
  'credit',
  'debit',
  'direction',
  'counterparty',
  'description',
  'currency',
  'counterpartyTaxId',
  'counterpartyIban',
  'accountIban',
  'ownerTaxId',
  'payer',
  'payerTaxId',
  'payerIban',
  'recipient',
  'recipientTaxId',
  'recipientIban',
  'operationAmount',
  'operationCurrency',
  'status',
  'mcc',
] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The zero-based column of each role that the file has. */
export type Columns = Partial<Record<ColumnRole, number>>;

export type DateOrder = 'dayFirst' | 'monthFirst';

/** How to read a file. */
export interface ColumnMapping {
  columns: Columns;
  /** The account currency of every row, whatever the file says. */
  currency?: string;
  /** The two formats apply where the file's own rows do not prove one. */
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
}

export type RowErrorCause =
  | 'invalidDate'
  | 'ambiguousDate'
  | 'invalidAmount'
  | 'ambiguousAmount'
  | 'twoAmounts'
  | 'unknownDirection'
  | 'unknownCurrency'
  | 'extraCells'
  | 'notPosted'
  | 'possibleTotal'
  | 'otherTable';

export interface RowError extends Omit<TableRow, 'cells'> {
  cause: RowErrorCause;
  /** The start of the offending cell, or of the row where no single cell is at fault. */
  text: string;
}

export type StatementAccount = Pick<StatementRow, 'accountIban' | 'currency'>;

export interface ParsedStatement {
  columnMapping: ColumnMapping;
  /** In file order. */
  rows: StatementRow[];
  rowErrors: RowError[];
  /** The period that the file's title states. */
  statedRange?: DateRange;
  /** The account in the file's last title. */
  titleAccount: StatementAccount;
  /** The tax IDs that the file gives for the account's owner. */
  ownerTaxIds: string[];
  /** Nothing in the file names the currency, so the rows are taken to be in hryvnias. */
  isCurrencyAssumed: boolean;
}
