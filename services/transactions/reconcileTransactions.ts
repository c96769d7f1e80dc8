import type { Database } from '@/db/database';
import {
  selectCashDeposits,
  selectClientRefunds,
  selectDailyCashIncomes,
  selectMatchedRows,
  selectIncomeRows,
  selectReversalCandidates,
  selectRowsAffectedByIbans,
  type MatchingScope,
} from '@/db/transactionMatching';
import { selectLastTransactionId, selectTransactions, updateTransaction } from '@/db/transactions';
import { matchReversals } from '@/domain/classification/reversals';
import { deriveTransaction, type DerivationContext, type RowEvidence } from '@/domain/transactions/deriveTransaction';
import { findCoveredDeposits } from '@/domain/transactions/findCoveredDeposits';
import { matchClientRefunds } from '@/domain/transactions/matchClientRefunds';
import type { DerivedFields, Transaction } from '@/domain/transactions/types';
import { listCashSourceIds } from './cashSources';
import { loadDerivationContext } from './loadDerivationContext';

/** The number of rows in one statement, and the number of rows between two yields to the UI. */
export const BATCH_SIZE = 250;

/** Derives the stored row's fields again and writes those that changed. */
export function refreshDerivedFields(
  database: Database,
  transaction: Transaction,
  context: DerivationContext,
  matches: Omit<RowEvidence, 'rate'> = {},
): void {
  const fields = deriveTransaction(transaction, context, { rate: transaction.rateUsed, ...matches });
  const changes = Object.entries(fields).filter(([name, value]) => transaction[name as keyof DerivedFields] !== value);
  if (changes.length > 0) updateTransaction(database, transaction.id, Object.fromEntries(changes));
}

type ChangedRow = Pick<Transaction, 'counterpartyKey' | 'amountMinor' | 'isCash' | 'isCashDeposit'>;

function listCounterpartyKeys(rows: readonly ChangedRow[]): string[] {
  return [...new Set(rows.flatMap((row) => row.counterpartyKey ?? []))];
}

function refreshReversals(database: Database, scope: MatchingScope, context: DerivationContext): void {
  const debitsByCredit = matchReversals(selectReversalCandidates(database, scope));
  const creditIds = new Set([...debitsByCredit.keys()].map((credit) => credit.id));
  for (const row of selectMatchedRows(database, scope)) {
    if (row.amountMinor > 0 && !creditIds.has(row.id)) refreshDerivedFields(database, row, context);
  }
  for (const [credit, reversedDebit] of debitsByCredit)
    refreshDerivedFields(database, credit, context, { reversedDebit });
}

function refreshClientRefunds(database: Database, scope: MatchingScope, context: DerivationContext): void {
  const refunds = selectClientRefunds(database, scope);
  if (refunds.length === 0) return;
  const receipts = selectIncomeRows(database, { ...scope, counterpartyKeys: listCounterpartyKeys(refunds) });
  const matches = matchClientRefunds(refunds, receipts, context.taxRegimes);
  for (const refund of refunds)
    refreshDerivedFields(database, refund, context, { refundMatch: matches.get(refund.id) });
}

export function refreshCashDeposits(database: Database, profileId: string, context: DerivationContext): void {
  const deposits = selectCashDeposits(database, profileId);
  if (deposits.length === 0) return;
  const coveredAmounts = findCoveredDeposits(deposits, selectDailyCashIncomes(database, listCashSourceIds(profileId)));
  for (const deposit of deposits)
    refreshDerivedFields(database, deposit, context, { coveredMinor: coveredAmounts.get(deposit) });
}

/** Matches are computed from stored rows alone, so they do not depend on the order in which rows arrived. */
export function refreshMatches(database: Database, scope: MatchingScope, context: DerivationContext): void {
  // Reversals go first, because a credit that reverses a debit is no receipt that could be refunded.
  refreshReversals(database, scope, context);
  refreshClientRefunds(database, scope, context);
  refreshCashDeposits(database, scope.profileId, context);
}

/** Refreshes only the matches that adding, changing or removing `rows` can affect. */
export function refreshMatchesOfRows(
  database: Database,
  profileId: string,
  rows: readonly ChangedRow[],
  context: DerivationContext,
): void {
  refreshReversals(database, { profileId, similarRows: rows }, context);
  refreshClientRefunds(database, { profileId, counterpartyKeys: listCounterpartyKeys(rows) }, context);
  if (rows.some((row) => row.isCash || row.isCashDeposit)) refreshCashDeposits(database, profileId, context);
}

/** Run it in the write transaction that changed these rows' facts or manual choices. */
export function rederiveTransactions(database: Database, profileId: string, transactionIds: number[]): void {
  const rows = selectTransactions(database, transactionIds);
  // Their profile may have been deleted while the caller waited for a rate.
  if (rows.length === 0) return;
  const context = loadDerivationContext(database, profileId);
  for (const row of rows) refreshDerivedFields(database, row, context);
  refreshMatchesOfRows(database, profileId, rows, context);
}

/**
 * Updates the rows whose class or amount depends on other rows or on the owner's accounts. Run it in the write
 * transaction that added or removed statement rows or accounts. Rows after `lastStaleId` were derived with the
 * current accounts.
 */
export function reconcileTransactions(
  database: Database,
  profileId: string,
  lastStaleId = selectLastTransactionId(database),
): void {
  const context = loadDerivationContext(database, profileId);
  const affectedRows = selectRowsAffectedByIbans(database, profileId, [...context.owner.ibans], lastStaleId);
  for (const row of affectedRows) refreshDerivedFields(database, row, context);
  refreshMatches(database, { profileId }, context);
}
