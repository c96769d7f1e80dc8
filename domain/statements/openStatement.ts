import type { ByteSource } from '../byteSource';
import type { Task } from '../task';
import { detectColumnsByContents } from './detectColumnsByContents';
import { detectColumnsByHeader } from './detectColumnsByHeader';
import { findHeader, type TableHeader } from './findHeader';
import { readTable } from './readTable';
import { resolveSplitAmount } from './resolveSplitAmount';
import type { ColumnRole, Columns, Table } from './types';

const ESSENTIAL_ROLES: ColumnRole[] = ['date', 'amount', 'credit', 'debit'];

/** A file whose layout is known and whose rows can be read under any mapping. */
export interface Statement extends TableHeader {
  table: Table;
  detectedColumns: Columns;
  /** The headers do not settle the date or the amount, so the user should confirm the columns. */
  isDetectedByContents: boolean;
  /** The results of the scans that `inferConventions` has asked for. Later previews reuse them. */
  evidence: Map<string, string | undefined>;
}

export function* openStatement(source: ByteSource): Task<Statement> {
  const table = yield* readTable(source);
  const header = findHeader(table);
  const namedColumns = detectColumnsByHeader(header);
  const detectedColumns = detectColumnsByContents(header, namedColumns);
  const isAmountUncertain = resolveSplitAmount(header, detectedColumns);
  const isDetectedByContents =
    isAmountUncertain || ESSENTIAL_ROLES.some((role) => detectedColumns[role] !== namedColumns[role]);
  return { ...header, table, detectedColumns, isDetectedByContents, evidence: new Map() };
}
