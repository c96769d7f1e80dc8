import { runTransaction } from '@/db/database';
import {
  deleteReclassification,
  insertReclassification,
  selectReclassifications,
  type Reclassification,
} from '@/db/reclassifications';
import { selectTransactionIds, selectTransactions } from '@/db/transactions';
import { splitIntoBatches } from '@/domain/collections';
import type { AppDependencies } from '../dependencies';
import { writeData } from '../profiles/writeProfileData';
import { loadDerivationContext } from './loadDerivationContext';
import { BATCH_SIZE, refreshDerivedFields, refreshMatches } from './reconcileTransactions';

/** Derives the stored rows again, yielding to the UI between batches. The screens refresh once, at the end. */
export async function runReclassification(
  dependencies: AppDependencies,
  { id, profileId, counterpartyKey }: Reclassification,
): Promise<void> {
  // The record goes when its profile is deleted, or when a concurrent run finishes it.
  const isPending = () => selectReclassifications(dependencies.database).some((pending) => pending.id === id);
  const batches = splitIntoBatches(selectTransactionIds(dependencies.database, profileId, counterpartyKey), BATCH_SIZE);

  for (const [batchIndex, transactionIds] of batches.entries()) {
    if (batchIndex > 0) await dependencies.clock.sleep(0);
    if (!isPending()) return;
    runTransaction(dependencies.database, (database) => {
      const context = loadDerivationContext(database, profileId);
      for (const row of selectTransactions(database, transactionIds)) refreshDerivedFields(database, row, context);
    });
  }

  if (!isPending()) return;
  writeData(dependencies, (database) => {
    const counterpartyKeys = counterpartyKey === null ? undefined : [counterpartyKey];
    refreshMatches(database, { profileId, counterpartyKeys }, loadDerivationContext(database, profileId));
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
