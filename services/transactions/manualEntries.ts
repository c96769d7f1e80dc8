import { deleteTransaction, selectTransaction } from '@/db/transactions';
import type { ManualEntry } from '@/domain/transactions/transactionForms';
import type { Transaction } from '@/domain/transactions/types';
import type { AppDependencies } from '../dependencies';
import { writeProfileData } from '../profiles/writeProfileData';
import { insertCashRow } from './cashRows';
import { getCashSourceId } from './cashSources';
import { editTransaction, requireTransaction, type TransactionRef } from './editTransaction';
import { loadDerivationContext } from './loadDerivationContext';
import { refreshCashDeposits } from './reconcileTransactions';

function getEntryFields({ klass, date, amountMinor, description, category }: ManualEntry) {
  if (klass === 'income') return { date, description, amountMinor };
  return { date, description, amountMinor: -amountMinor, category, categoryManual: true };
}

function assertManualEntry({ id, profileId, sourceId }: Transaction): void {
  if (sourceId !== getCashSourceId(profileId, 'manual')) {
    throw new RangeError(`assertManualEntry: the row with id=${id} belongs to sourceId=${sourceId}`);
  }
}

/** Undefined for a new entry, which has no `transactionId` yet. */
export function findEditedEntry({ database }: AppDependencies, profileId: string, transactionId: number | undefined) {
  return transactionId === undefined ? undefined : selectTransaction(database, profileId, transactionId);
}

export function addManualEntry(dependencies: AppDependencies, profileId: string, entry: ManualEntry): void {
  const { clock, random } = dependencies;
  // A manual class ends review, which a VAT payer's income still needs for its VAT.
  const klassManual = entry.klass !== 'income';
  const fields = { ...getEntryFields(entry), externalId: random.createId(), klass: entry.klass, klassManual };
  writeProfileData(dependencies, profileId, (database) =>
    insertCashRow({ database, clock }, profileId, 'manual', fields),
  );
}

export function updateManualEntry(dependencies: AppDependencies, ref: TransactionRef, entry: ManualEntry): void {
  editTransaction(dependencies, ref, (stored) => {
    assertManualEntry(stored);
    const fields = getEntryFields(entry);
    return fields.amountMinor === stored.amountMinor ? fields : { ...fields, manualTaxableMinor: null };
  });
}

export function removeManualEntry(dependencies: AppDependencies, ref: TransactionRef): void {
  writeProfileData(dependencies, ref.profileId, (database) => {
    assertManualEntry(requireTransaction(database, ref));
    deleteTransaction(database, ref.id);
    refreshCashDeposits(database, ref.profileId, loadDerivationContext(database, ref.profileId));
  });
}
