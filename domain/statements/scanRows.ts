import type { Task } from '../task';
import type { Table, TableRow } from './types';

const STEP_ROW_COUNT = 100;

/** Passes the rows of `table` to `visitRow` in order, until it returns `'stop'`. */
export function* scanRows(table: Table, visitRow: (row: TableRow) => 'stop' | void): Task {
  let readCount = 0;
  for (const row of table.readRows()) {
    if (visitRow(row) === 'stop') return;
    readCount += 1;
    if (readCount % STEP_ROW_COUNT === 0) yield readCount / table.rowCount;
  }
}
