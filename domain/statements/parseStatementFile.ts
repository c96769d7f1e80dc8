import { completeTask } from '../task';
import { openStatement } from './openStatement';
import { parseStatement } from './parseStatement';
import type { ColumnMapping, ParsedStatement } from './types';

/** Reads a CSV, XLS, XLSX or HTML statement of any bank. The columns are detected unless `columnMapping` is given. */
export function parseStatementFile(bytes: Uint8Array, columnMapping?: ColumnMapping): ParsedStatement {
  const statement = completeTask(openStatement(bytes));
  return completeTask(parseStatement(statement, columnMapping ?? { columns: statement.detectedColumns }));
}
