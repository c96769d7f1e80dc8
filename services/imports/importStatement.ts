import { runTransaction } from '@/db/database';
import { activateImport, insertDuplicateLinks, insertPendingImport } from '@/db/imports';
import { insertSource, mergeSources } from '@/db/sources';
import { insertRows } from '@/db/statementRows';
import { selectLastTransactionId } from '@/db/transactions';
import { mapLazily, splitIntoBatches, sumBy } from '@/domain/collections';
import type { DateRange } from '@/domain/dates';
import type { AppDependencies } from '../dependencies';
import { assertProfileWritable, writeData } from '../profiles/writeProfileData';
import { createRowPreparer } from '../transactions/createRowPreparer';
import { listOwnIbans } from '../transactions/loadDerivationContext';
import { reconcileTransactions } from '../transactions/reconcileTransactions';
import { deletePendingImports } from './deletePendingImports';
import { planImport, type AccountPlan, type PlanRequest } from './planImport';
import { reportProgress, type ProgressOptions } from './reportProgress';
import { runExclusively } from './runExclusively';

/** Each commit rewrites much of the counterparty index, so smaller batches cost more in total. */
const BATCH_ROW_COUNT = 2000;

export interface ImportRequest extends PlanRequest, ProgressOptions {
  fileName: string;
  /** The dates for which `rows` are the complete statement. */
  coverage: DateRange;
}

export interface ImportSummary {
  importId: number;
  newCount: number;
  duplicateCount: number;
}

function beginImport({ database, clock }: AppDependencies, request: ImportRequest, plans: AccountPlan[]): number {
  const { profileId, fileName, rows, coverage } = request;
  return runTransaction(database, (transaction) => {
    for (const { source } of plans) insertSource(transaction, source);
    return insertPendingImport(
      transaction,
      {
        profileId,
        fileName,
        rowCount: rows.length,
        coverageStartDate: coverage.startDate,
        coverageEndDate: coverage.endDate,
        createdAt: clock.getNow(),
      },
      [...new Set(plans.map(({ source }) => source.id))],
    );
  });
}

async function writeBatches(
  dependencies: AppDependencies,
  request: ImportRequest,
  plans: AccountPlan[],
  importId: number,
): Promise<void> {
  const { database } = dependencies;
  const allNewRows = plans.flatMap((plan) => plan.newRows);
  const prepareRow = await createRowPreparer(dependencies, request.profileId, allNewRows);
  let storedCount = 0;

  function reportBatch(rowCount: number): Promise<void> {
    storedCount += rowCount;
    return reportProgress(dependencies, request, storedCount / request.rows.length);
  }

  for (const { source, newRows, duplicateIds } of plans) {
    for (const batch of splitIntoBatches(duplicateIds, BATCH_ROW_COUNT)) {
      insertDuplicateLinks(database, importId, batch);
      await reportBatch(batch.length);
    }
    const origin = { sourceId: source.id, importId, externalId: `file:${importId}` };
    for (const batch of splitIntoBatches(newRows, BATCH_ROW_COUNT)) {
      const preparedRows = mapLazily(batch, (row) => prepareRow(row, origin));
      runTransaction(database, (transaction) => insertRows(transaction, preparedRows));
      await reportBatch(batch.length);
    }
  }
}

/** Stores a file's rows, all or nothing: batches go under a pending import, which one update makes visible. */
export function importStatement(dependencies: AppDependencies, request: ImportRequest): Promise<ImportSummary> {
  const { profileId, rows } = request;

  return runExclusively(dependencies.database, async () => {
    assertProfileWritable(dependencies, profileId);
    const plans = await planImport(dependencies, request);
    const importId = beginImport(dependencies, request, plans);
    try {
      const ownIbans = listOwnIbans(dependencies.database, profileId);
      const lastStaleId = selectLastTransactionId(dependencies.database);
      await writeBatches(dependencies, request, plans, importId);
      writeData(dependencies, (database) => {
        activateImport(database, importId);
        for (const { source, mergedSourceIds } of plans) {
          for (const mergedSourceId of mergedSourceIds) mergeSources(database, mergedSourceId, source.id);
        }
        // A bank can list a new account between two batches.
        const hasSameIbans = listOwnIbans(database, profileId).join() === ownIbans.join();
        reconcileTransactions(database, profileId, hasSameIbans ? lastStaleId : undefined);
      });
    } catch (error) {
      deletePendingImports(dependencies);
      dependencies.dataChanges.notify();
      throw error;
    }
    const newCount = sumBy(plans, (plan) => plan.newRows.length);
    return { importId, newCount, duplicateCount: rows.length - newCount };
  });
}
