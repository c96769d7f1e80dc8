import { sortBy } from '../collections';
import type { Transaction } from './types';

export type SortableRow = Pick<Transaction, 'id' | 'date' | 'amountMinor' | 'description'>;

/** By date, with a day's debits first. Ids depend on the order of imports, so they decide only between equal rows. */
export function sortForMatching<Row extends SortableRow>(rows: readonly Row[]): Row[] {
  return sortBy(
    rows,
    (row) => row.date,
    (row) => row.amountMinor,
    (row) => row.description,
    (row) => row.id,
  );
}
