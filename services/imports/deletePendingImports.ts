import { runTransaction } from '@/db/database';
import { deleteImportsInProgress } from '@/db/imports';
import { deleteUnusedFileSources } from '@/db/sources';
import type { CoreDependencies } from '../dependencies';

/** Deletes what a failed, cancelled or interrupted import wrote. Runs at start-up too. */
export function deletePendingImports({ database }: CoreDependencies): void {
  runTransaction(database, (transaction) => {
    deleteImportsInProgress(transaction);
    deleteUnusedFileSources(transaction);
  });
}
