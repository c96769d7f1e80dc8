import { runTransaction } from '@/db/database';
import {
  deleteReclassification,
  insertReclassification,
  selectReclassifications,
  type Reclassification,
} from '@/db/reclassifications';
import { selectTransactionIds, selectTransactions } from '@/db/transactions';
import { splitIntoBatches } from '@/domain/collections';
import type { Transaction } from '@/domain/transactions/types';
import type { AppDependencies } from '../dependencies';
import { writeData } from '../profiles/writeProfileData';
import { loadDerivationContext } from './loadDerivationContext';
import { BATCH_SIZE, refreshDerivedFields, refreshMatches } from './reconcileTransactions';

function isMatchedRow(row: Transaction): boolean {
  return row.matchedTransactionId !== null || row.isCashDeposit;
}

/** Derives the stored rows again, yielding to the UI between batches. The screens refresh once, at the end. */
export async function runReclassification(
  dependencies: AppDependencies,
  { id, profileId, counterpartyKey }: Reclassification,
): Promise<void> {
  // The record goes when its profile is deleted, or when a concurrent run finishes it.
  const isPending = () => selectReclassifications(dependencies.database).some((pending) => pending.id === id);
  const batches = splitIntoBatches(selectTransactionIds(dependencies.database, profileId, counterpartyKey), BATCH_SIZE);
  // Deriving a row drops its match, so matched rows wait for the transaction that matches them again.
  const matchedIdBatches: number[][] = [];

  for (const [batchIndex, transactionIds] of batches.entries()) {
    if (batchIndex > 0) await dependencies.clock.sleep(0);
    if (!isPending()) return;
    runTransaction(dependencies.database, (database) => {
      const context = loadDerivationContext(database, profileId);
      const rows = selectTransactions(database, transactionIds);
      for (const row of rows) if (!isMatchedRow(row)) refreshDerivedFields(database, row, context);
      const matchedIds = rows.filter(isMatchedRow).map((row) => row.id);
      if (matchedIds.length > 0) matchedIdBatches.push(matchedIds);
    });
  }

  if (!isPending()) return;
  writeData(dependencies, (database) => {
    const context = loadDerivationContext(database, profileId);
    for (const row of matchedIdBatches.flatMap((ids) => selectTransactions(database, ids)))
      refreshDerivedFields(database, row, context);
    const counterpartyKeys = counterpartyKey === null ? undefined : [counterpartyKey];
    refreshMatches(database, { profileId, counterpartyKeys }, context);
    deleteReclassification(database, id);
  });
}

/** Call it after the owner's name, tax ID, registration date or tax regimes changed. Manual choices are kept. */
export function reclassifyProfile(dependencies: AppDependencies, profileId: string): Promise<void> {
  return runReclassification(dependencies, insertReclassification(dependencies.database, profileId));
}

export async function resumeReclassifications(dependencies: AppDependencies): Promise<void> {
  for (const reclassification of selectReclassifications(dependencies.database)) {
    await runReclassification(dependencies, reclassification);
  }
}
