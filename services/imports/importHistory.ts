import {
  countExclusiveRows,
  deleteImport,
  selectActiveImports,
  selectImportSourceNames,
  type StoredImport,
} from '@/db/imports';
import { deleteUnusedFileSources } from '@/db/sources';
import type { AppDependencies, CoreDependencies } from '../dependencies';
import { writeProfileData } from '../profiles/writeProfileData';
import { reconcileTransactions } from '../transactions/reconcileTransactions';
import { runExclusively } from './runExclusively';

export interface ImportRecord extends StoredImport {
  sourceNames: string[];
}

/** Newest first. */
export function listImports({ database }: CoreDependencies, profileId: string): ImportRecord[] {
  return selectActiveImports(database, profileId).map((record) => ({
    ...record,
    sourceNames: selectImportSourceNames(database, record.id),
  }));
}

export function countRowsRemovedByUndo({ database }: CoreDependencies, importId: number): number {
  return countExclusiveRows(database, importId);
}

/** Removes the import, its coverage and its rows, except rows that another import or a bank also supplied. */
export function undoImport(dependencies: AppDependencies, profileId: string, importId: number): Promise<void> {
  return runExclusively(dependencies.database, () =>
    writeProfileData(dependencies, profileId, (database) => {
      deleteImport(database, profileId, importId);
      deleteUnusedFileSources(database);
      reconcileTransactions(database, profileId);
    }),
  );
}
