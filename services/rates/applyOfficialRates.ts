import { runTransaction } from '@/db/database';
import { selectProfiles } from '@/db/profiles';
import { selectRowsWithoutRate, updateTransaction } from '@/db/transactions';
import { splitIntoBatches } from '@/domain/collections';
import { AppError } from '@/domain/errors';
import type { Transaction } from '@/domain/transactions/types';
import type { AppDependencies } from '../dependencies';
import { assertProfileWritable } from '../profiles/writeProfileData';
import { BATCH_SIZE, rederiveTransactions } from '../transactions/reconcileTransactions';
import { loadRowRates } from './loadRowRates';

type RatedRow = Pick<Transaction, 'id' | 'currency' | 'date'>;

/** Stores the official rate of each of `rows` that has one. Resolves to the reason why the others have none. */
async function applyOfficialRates(
  dependencies: AppDependencies,
  profileId: string,
  rows: RatedRow[],
): Promise<AppError | undefined> {
  const { findRate, error } = await loadRowRates(dependencies, rows);
  const updates = rows.flatMap((row) => {
    const fxRate = findRate(row);
    return fxRate ? { id: row.id, rateUsed: fxRate.rate, rateDate: fxRate.date } : [];
  });

  for (const [batchIndex, batch] of splitIntoBatches(updates, BATCH_SIZE).entries()) {
    if (batchIndex > 0) await dependencies.clock.sleep(0);
    const transactionIds = batch.map(({ id }) => id);
    runTransaction(dependencies.database, (database) => {
      for (const { id, ...rateFields } of batch) updateTransaction(database, id, rateFields);
      rederiveTransactions(database, profileId, transactionIds);
    });
  }
  if (updates.length > 0) dependencies.dataChanges.notify();

  const missingCount = rows.length - updates.length;
  if (missingCount === 0) return undefined;
  return (
    error ?? new AppError('transactions.errors.rateNotPublished', `applyOfficialRates: missingCount=${missingCount}`)
  );
}

/** Throws if any row of the profile is still without a rate afterwards. */
export async function fetchMissingRates(dependencies: AppDependencies, profileId: string): Promise<void> {
  const error = await applyOfficialRates(
    dependencies,
    profileId,
    selectRowsWithoutRate(dependencies.database, profileId),
  );
  if (error) throw error;
}

/** Gives the row its official rate, in place of a missing or typed one. */
export async function fetchOfficialRate(dependencies: AppDependencies, transaction: Transaction): Promise<void> {
  assertProfileWritable(dependencies, transaction.profileId);
  const error = await applyOfficialRates(dependencies, transaction.profileId, [transaction]);
  if (error) throw error;
}

/** For all profiles. A rate that is still unavailable leaves its row flagged until the next attempt. */
export async function retryMissingRates(dependencies: AppDependencies): Promise<void> {
  for (const { id } of selectProfiles(dependencies.database)) {
    await applyOfficialRates(dependencies, id, selectRowsWithoutRate(dependencies.database, id));
  }
}
