import type { Database } from '@/db/database';
import { selectTransactions, updateTransaction } from '@/db/transactions';
import type { PreparedRow } from './createRowPreparer';
import { rederiveTransactions } from './reconcileTransactions';

/** Replaces a stored row with the bank's `revisedRow`, keeping the user's choices. Run it in a write transaction. */
export function reviseTransaction(database: Database, transactionId: number, revisedRow: PreparedRow): void {
  const [stored] = selectTransactions(database, [transactionId]);
  const { klass, klassManual, category, categoryManual } = stored;
  const { rateUsed, rateDate } = revisedRow.rateUsed === null && revisedRow.date === stored.date ? stored : revisedRow;
  // A taxable amount that was typed for another amount no longer describes the row.
  const manualTaxableMinor = revisedRow.amountMinor === stored.amountMinor ? stored.manualTaxableMinor : null;
  const keptFields = { klass, klassManual, category, categoryManual, manualTaxableMinor, rateUsed, rateDate };
  updateTransaction(database, transactionId, { ...revisedRow, ...keptFields });
  rederiveTransactions(database, stored.profileId, [transactionId]);
}
