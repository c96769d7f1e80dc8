import { groupBy, sumBy } from '../collections';
import type { IsoDate } from '../dates';
import type { StatementRow } from '../transactions/types';
import type { ParsedStatement, RowError } from './types';

export interface CurrencyTotals {
  currency: string;
  creditMinor: number;
  /** Negative or zero. */
  debitMinor: number;
}

export function getCurrencyTotals(rows: readonly StatementRow[]): CurrencyTotals[] {
  return [...groupBy(rows, (row) => row.currency)].map(([currency, currencyRows]) => ({
    currency,
    creditMinor: sumBy(currencyRows, (row) => Math.max(0, row.amountMinor)),
    debitMinor: sumBy(currencyRows, (row) => Math.min(0, row.amountMinor)),
  }));
}

/** What the file leaves open and the user must answer before the import. */
export interface ImportQuestion {
  cause: 'ambiguousDate' | 'ambiguousAmount' | 'unknownCurrency';
  /** An example from the file. */
  text: string;
}

export function findQuestion(rowErrors: readonly RowError[], rowCount: number): ImportQuestion | undefined {
  for (const { cause, text } of rowErrors) {
    // The answer applies to every row, so a file with some readable currencies is not asked for one.
    if (cause === 'ambiguousDate' || cause === 'ambiguousAmount' || (cause === 'unknownCurrency' && rowCount === 0))
      return { cause, text };
  }
  return undefined;
}

export type ImportWarning =
  'otherOwner' | 'personalAccount' | 'guessedColumns' | 'onlyCredits' | 'futureDates' | 'similarRows' | 'unreadRows';

interface WarningContext {
  headers: string[];
  taxId: string;
  today: IsoDate;
  hasGuessedColumns: boolean;
  similarCount: number;
}

const PERSONAL_IBAN_PATTERN = /^UA\d{8}0*262[05]/;
/** A shorter statement can well have no payment out. */
const MIN_ROW_COUNT_WITH_DEBITS = 10;

function isPersonalStatement({ rows, columnMapping: { columns } }: ParsedStatement, headers: string[]): boolean {
  const ibans = [...new Set(rows.map((row) => row.accountIban))].filter((iban) => iban !== undefined);
  if (ibans.length > 0) return ibans.some((iban) => PERSONAL_IBAN_PATTERN.test(iban));
  return columns.counterparty === undefined && (columns.mcc !== undefined || /карт[ки]|card/i.test(headers.join()));
}

/** The signs that importing would give a wrong income, most serious first. */
export function listWarnings(statement: ParsedStatement, context: WarningContext): ImportWarning[] {
  const { rows, rowErrors, ownerTaxIds, columnMapping } = statement;
  const { amount, direction } = columnMapping.columns;
  const mayBeUnsigned = amount !== undefined && direction === undefined && rows.length >= MIN_ROW_COUNT_WITH_DEBITS;
  const conditions: [ImportWarning, boolean][] = [
    ['otherOwner', ownerTaxIds.some((taxId) => taxId !== context.taxId)],
    ['personalAccount', isPersonalStatement(statement, context.headers)],
    ['guessedColumns', context.hasGuessedColumns],
    ['onlyCredits', mayBeUnsigned && rows.every((row) => row.amountMinor > 0)],
    ['futureDates', rows.some((row) => row.date > context.today)],
    ['similarRows', context.similarCount > 0],
    ['unreadRows', rowErrors.length > 0],
  ];
  return conditions.filter(([, isMet]) => isMet).map(([warning]) => warning);
}
