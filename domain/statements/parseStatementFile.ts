import { completeTask } from '../task';
import { createStatementParser } from './createStatementParser';
import { openStatement } from './openStatement';
import type { ColumnMapping, ParsedStatement } from './types';

/** Reads a CSV, XLS, XLSX or HTML statement of any bank. The columns are detected unless `columnMapping` is given. */
export function parseStatementFile(bytes: Uint8Array, columnMapping?: ColumnMapping): ParsedStatement {
  const statement = completeTask(openStatement(bytes));
  const parser = createStatementParser(statement, columnMapping ?? { columns: statement.detectedColumns });
  for (const row of statement.table.readRows()) parser.addRow(row);
  return parser.getResult();
}
