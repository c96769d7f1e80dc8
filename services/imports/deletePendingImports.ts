import { deleteImportsInProgress } from '@/db/imports';
import { deleteUnusedFileSources } from '@/db/sources';
import type { CoreDependencies } from '../dependencies';

/** Deletes what a failed, cancelled or interrupted import wrote. Runs at start-up too. */
export function deletePendingImports({ database }: CoreDependencies): void {
  database.transaction((transaction) => {
    deleteImportsInProgress(transaction);
    deleteUnusedFileSources(transaction);
  });
}
