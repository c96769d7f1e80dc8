import { getCell, parseAmountCell } from './cells';
import { getAmounts } from './columnSamples';
import { findCurrency, parseCurrencyCell } from './currencies';
import type { Statement } from './openStatement';
import { findDecimalSeparator, type DecimalSeparator } from './parseAmountText';
import { findDateOrder } from './parseDateCell';
import type { Cell, ColumnMapping, DateOrder } from './types';

/** What one row cannot tell about itself but another row of the file can. A getter scans the file on its first call. */
export interface Conventions {
  getDateOrder(): DateOrder | undefined;
  getDecimalSeparator(): DecimalSeparator | undefined;
  /** The currency of an operation whose amount equals its amount in the account currency. */
  getUnconvertedCurrency(): string | undefined;
  /** The currency in the amount column's header. */
  headerCurrency?: string;
  /** The sign of an ordinary amount in the debit column. The opposite sign marks a reversal. */
  debitSign: 1 | -1;
}

const SUFFICIENT_EVIDENCE_COUNT = 200;

/** The one value that the rows give. Rows that disagree prove nothing. */
function findAgreedValue<Value>(
  { table }: Statement,
  findValue: (cells: Cell[]) => Value | undefined,
): Value | undefined {
  const values: Value[] = [];
  for (const { cells } of table.readRows()) {
    const value = findValue(cells);
    if (value !== undefined && values.push(value) === SUFFICIENT_EVIDENCE_COUNT) break;
  }
  return new Set(values).size === 1 ? values[0] : undefined;
}

function createEvidenceGetter<Value>(
  statement: Statement,
  findValue: (cells: Cell[]) => Value | undefined,
): () => Value | undefined {
  let result: { value: Value | undefined } | undefined;
  return () => (result ??= { value: findAgreedValue(statement, findValue) }).value;
}

export function inferConventions(
  statement: Statement,
  { columns, dateOrder, decimalSeparator }: ColumnMapping,
): Conventions {
  const amountIndexes = [columns.amount, columns.credit, columns.debit].filter((index) => index !== undefined);
  const debits = getAmounts(statement.sampleRows, columns.debit);

  function findUnconvertedCurrency(cells: Cell[]): string | undefined {
    const [operationAmount, ...amounts] = [columns.operationAmount, ...amountIndexes].map((index) =>
      Math.abs(parseAmountCell(getCell(cells, index)) ?? 0),
    );
    return operationAmount > 0 && amounts.includes(operationAmount)
      ? parseCurrencyCell(getCell(cells, columns.operationCurrency))
      : undefined;
  }

  const getProvenDateOrder = createEvidenceGetter(statement, (cells) => findDateOrder(getCell(cells, columns.date)));
  const getProvenSeparator = createEvidenceGetter(statement, (cells) =>
    amountIndexes
      .map((index) => cells[index])
      .map((cell) => (typeof cell === 'string' ? findDecimalSeparator(cell) : undefined))
      .find(Boolean),
  );
  return {
    getDateOrder: () => getProvenDateOrder() ?? dateOrder,
    getDecimalSeparator: () => getProvenSeparator() ?? decimalSeparator,
    getUnconvertedCurrency: createEvidenceGetter(statement, findUnconvertedCurrency),
    headerCurrency: findCurrency(amountIndexes.map((index) => statement.headers[index]).join(' ')),
    debitSign: debits.filter((amount) => amount < 0).length > debits.filter((amount) => amount > 0).length ? -1 : 1,
  };
}
