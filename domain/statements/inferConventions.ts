import type { Task } from '../task';
import { getCell, parseAmountCell } from './cells';
import { getAmounts } from './columnSamples';
import { findCurrency, parseCurrencyCell } from './currencies';
import type { Statement } from './openStatement';
import { findDecimalSeparator, type DecimalSeparator } from './parseAmountText';
import { findDateOrder } from './parseDateCell';
import { scanRows } from './scanRows';
import type { Cell, ColumnMapping, DateOrder } from './types';

/** What a row cannot tell about itself but another row can. A getter may throw `MissingEvidenceError`. */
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

/** Asks `parseStatement` to run `scan`, which is too long for one step, and store its result under `key`. */
export class MissingEvidenceError extends Error {
  readonly key: string;
  readonly scan: Task<string | undefined>;

  constructor(key: string, scan: Task<string | undefined>) {
    super(`inferConventions: the table has not been scanned for key=${key}`);
    this.key = key;
    this.scan = scan;
  }
}

/** The one value that the rows give. Rows that disagree prove nothing. */
function* findAgreedValue<Value>(
  { table }: Statement,
  findValue: (cells: Cell[]) => Value | undefined,
): Task<Value | undefined> {
  const values: Value[] = [];
  yield* scanRows(table, ({ cells }) => {
    const value = findValue(cells);
    if (value !== undefined && values.push(value) === SUFFICIENT_EVIDENCE_COUNT) return 'stop';
  });
  return new Set(values).size === 1 ? values[0] : undefined;
}

/** `key` must name the convention and every column that `findValue` reads. */
function createEvidenceGetter<Value extends string>(
  statement: Statement,
  key: string,
  findValue: (cells: Cell[]) => Value | undefined,
): () => Value | undefined {
  return () => {
    if (!statement.evidence.has(key)) throw new MissingEvidenceError(key, findAgreedValue(statement, findValue));
    return statement.evidence.get(key) as Value | undefined;
  };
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

  const getProvenDateOrder = createEvidenceGetter(statement, `dateOrder:${columns.date}`, (cells) =>
    findDateOrder(getCell(cells, columns.date)),
  );
  const getProvenSeparator = createEvidenceGetter(statement, `decimalSeparator:${amountIndexes}`, (cells) =>
    amountIndexes
      .map((index) => cells[index])
      .map((cell) => (typeof cell === 'string' ? findDecimalSeparator(cell) : undefined))
      .find(Boolean),
  );
  return {
    getDateOrder: () => getProvenDateOrder() ?? dateOrder,
    getDecimalSeparator: () => getProvenSeparator() ?? decimalSeparator,
    getUnconvertedCurrency: createEvidenceGetter(
      statement,
      `currency:${columns.operationCurrency}:${columns.operationAmount}:${amountIndexes}`,
      findUnconvertedCurrency,
    ),
    headerCurrency: findCurrency(amountIndexes.map((index) => statement.headers[index]).join(' ')),
    debitSign: debits.filter((amount) => amount < 0).length > debits.filter((amount) => amount > 0).length ? -1 : 1,
  };
}
