import { deleteBankCoverage, extendBankCoverage } from '@/db/coverage';
import type { Database } from '@/db/database';
import { insertDuplicateLinks, moveDuplicateLinks, releaseBankRows } from '@/db/imports';
import {
  deleteUnusedFileSources,
  insertSource,
  mergeSources,
  selectSources,
  updateSource,
  type Source,
} from '@/db/sources';
import {
  insertRows,
  selectComparableRows,
  selectRow,
  selectRowsByExternalId,
  type StoredRow,
} from '@/db/statementRows';
import { deleteTransaction } from '@/db/transactions';
import type { DateRange } from '@/domain/dates';
import { getRowRange } from '@/domain/statements/accounts';
import { matchDuplicates } from '@/domain/statements/matchDuplicates';
import type { StatementRow } from '@/domain/transactions/types';
import type { AppDependencies } from '../dependencies';
import { writeData } from '../profiles/writeProfileData';
import { createRowPreparer, type PreparedRow, type RowPreparer } from '../transactions/createRowPreparer';
import { loadDerivationContext } from '../transactions/loadDerivationContext';
import { reconcileTransactions, refreshMatchesOfRows } from '../transactions/reconcileTransactions';
import { reviseTransaction } from '../transactions/reviseTransaction';
import { findSameAccounts, isUnnamedSource } from './findSameAccounts';
import { runExclusively } from './runExclusively';

type BankRow = StatementRow & { externalId: string };

interface BankPage {
  profileId: string;
  sourceId: string;
  rows: readonly BankRow[];
  /** Rows that the bank has reversed. */
  removedExternalIds?: readonly string[];
  /** The dates for which the account is complete once this page is stored. */
  coveredRange?: DateRange;
}

/** Reuses the profile's account with the same IBAN and currency, so that its stored rows get no second copy. */
export function findOrCreateBankSource(database: Database, source: Source): Source {
  const { profileId, provider, name, iban, currency } = source;
  const storedSource = selectSources(database, profileId).find(
    (stored) => iban && stored.iban === iban && stored.currency === currency,
  );
  if (storedSource) return updateSource(database, storedSource.id, { provider, name });
  insertSource(database, source);
  return source;
}

function isUnchanged(stored: StoredRow | undefined, row: BankRow): boolean {
  const fields = ['date', 'amountMinor', 'counterparty', 'description'] as const;
  return stored?.importId === null && fields.every((field) => stored[field] === row[field]);
}

function hasManualEdits({ klassManual, categoryManual, manualTaxableMinor }: StoredRow): boolean {
  return klassManual || categoryManual || manualTaxableMinor !== null;
}

/** Replaces the facts of `stored` with the bank's and makes the bank its owner. The user's choices stay. */
function reviseRow(database: Database, stored: StoredRow, bankRow: PreparedRow): void {
  if (stored.importId !== null) insertDuplicateLinks(database, stored.importId, [stored.id]);
  reviseTransaction(database, stored.id, bankRow);
}

/** `changedRows` of the result has each inserted row, and each revised row as it was and as it is. */
function upsertRows(database: Database, { profileId, sourceId }: BankPage, rows: BankRow[], prepareRow: RowPreparer) {
  const storedRows = selectRowsByExternalId(
    database,
    sourceId,
    rows.map((row) => row.externalId),
  );
  const storedByExternalId = new Map(storedRows.map((stored) => [stored.externalId, stored]));
  const bankRows = rows
    .filter((row) => !isUnchanged(storedByExternalId.get(row.externalId), row))
    .map((row) => prepareRow(row, { sourceId, externalId: row.externalId, importId: null }));
  if (bankRows.length === 0) return { newCount: 0, changedRows: [] };

  const storedIds = new Set(storedRows.map(({ id }) => id));
  const fileRows = selectComparableRows(database, {
    profileId,
    sourceIds: [sourceId],
    range: getRowRange(bankRows),
  }).filter(({ id, importId }) => importId !== null && !storedIds.has(id));
  const fileMatches = matchDuplicates(bankRows, fileRows, () => true);
  const newRows: PreparedRow[] = [];
  const changedRows = [...bankRows];

  bankRows.forEach((row, rowIndex) => {
    const fileMatch = fileMatches[rowIndex];
    const copies = [storedByExternalId.get(row.externalId), fileMatch && selectRow(database, fileMatch.id)].filter(
      (copy) => copy !== undefined,
    );
    // There are two copies when a file had the settled amount while the bank still showed the hold.
    const keptCopy = copies.find(hasManualEdits) ?? copies.at(0);
    if (!keptCopy) return void newRows.push(row);
    for (const copy of copies.filter((other) => other !== keptCopy)) {
      if (copy.importId !== null) insertDuplicateLinks(database, copy.importId, [keptCopy.id]);
      moveDuplicateLinks(database, copy.id, keptCopy.id);
      deleteTransaction(database, copy.id);
    }
    reviseRow(database, keptCopy, row);
    changedRows.push(...copies);
  });
  insertRows(database, newRows);
  return { newCount: newRows.length, changedRows };
}

function writePage(database: Database, page: BankPage, rows: BankRow[], prepareRow: RowPreparer): { newCount: number } {
  const { profileId, sourceId, removedExternalIds = [], coveredRange } = page;
  const sources = selectSources(database, profileId);
  // The bank was disconnected, and its rows deleted, while this page waited.
  if (!sources.some(({ id, provider }) => id === sourceId && provider !== 'file')) return { newCount: 0 };

  for (const { id } of findSameAccounts(database, sources.filter(isUnnamedSource), rows))
    mergeSources(database, id, sourceId);
  const { newCount, changedRows } = upsertRows(database, page, rows, prepareRow);
  const removedRows = selectRowsByExternalId(database, sourceId, removedExternalIds);
  for (const { id } of removedRows) deleteTransaction(database, id);
  if (coveredRange) extendBankCoverage(database, sourceId, coveredRange);
  const affectedRows = [...changedRows, ...removedRows];
  // A page adds no own IBAN, so the table scan of `reconcileTransactions` is not needed.
  if (affectedRows.length > 0)
    refreshMatchesOfRows(database, profileId, affectedRows, loadDerivationContext(database, profileId));
  return { newCount };
}

/** Stores one page of a bank's statement in one transaction. Storing the same page again changes nothing. */
export function storeBankRows(dependencies: AppDependencies, page: BankPage): Promise<{ newCount: number }> {
  const rows = [...new Map(page.rows.map((row) => [row.externalId, row])).values()];
  return runExclusively(dependencies.database, async () => {
    const prepareRow = await createRowPreparer(dependencies, page.profileId, rows);
    return writeData(dependencies, (database) => writePage(database, page, rows, prepareRow));
  });
}

/** Deletes what the bank supplied. Rows that a file also supplied stay, and their account becomes a file account. */
export function deleteBankRows(database: Database, sourceId: string): void {
  releaseBankRows(database, sourceId);
  deleteBankCoverage(database, sourceId);
  const { profileId } = updateSource(database, sourceId, { provider: 'file' });
  deleteUnusedFileSources(database);
  reconcileTransactions(database, profileId);
}
