import { scaleProgress, type Task } from '../task';
import { createStatementParser } from './createStatementParser';
import { MissingEvidenceError } from './inferConventions';
import type { Statement } from './openStatement';
import { scanRows } from './scanRows';
import type { ColumnMapping, ParsedStatement } from './types';

/** Reads all rows under `columnMapping`. When a row needs evidence from other rows, it finds that and starts again. */
export function* parseStatement(statement: Statement, columnMapping: ColumnMapping): Task<ParsedStatement> {
  try {
    const parser = createStatementParser(statement, columnMapping);
    yield* scanRows(statement.table, parser.addRow);
    return parser.getResult();
  } catch (error) {
    if (!(error instanceof MissingEvidenceError)) throw error;
    statement.evidence.set(error.key, yield* scaleProgress(error.scan, 0, 0.5));
  }
  return yield* scaleProgress(parseStatement(statement, columnMapping), 0.5, 1);
}
