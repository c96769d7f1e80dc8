import type { Database } from '@/db/database';
import type { Source } from '@/db/sources';
import { selectComparableRows } from '@/db/statementRows';
import { getRowRange, isSameAccount } from '@/domain/statements/accounts';
import type { StatementRow } from '@/domain/transactions/types';

const SAMPLE_ROW_COUNT = 500;

/** An account known only from files that name no IBAN. */
export function isUnnamedSource(source: Source): boolean {
  return source.provider === 'file' && source.iban === null;
}

/** The `sources` whose stored rows show them to be the account of `rows`. */
export function findSameAccounts(database: Database, sources: Source[], rows: readonly StatementRow[]): Source[] {
  if (sources.length === 0 || rows.length === 0) return [];
  const range = getRowRange(rows);
  return sources.filter(({ id, profileId }) =>
    isSameAccount(rows, selectComparableRows(database, { profileId, sourceIds: [id], range, limit: SAMPLE_ROW_COUNT })),
  );
}
