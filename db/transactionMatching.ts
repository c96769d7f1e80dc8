import { and, eq, exists, gt, inArray, isNotNull, lt, ne, notInArray, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Receipt } from '@/domain/transactions/matchClientRefunds';
import type { Transaction } from '@/domain/transactions/types';
import type { Database } from './database';
import { transactions } from './schema/transactions';
import { isVisibleTransaction } from './visibleTransactions';

export interface MatchingScope {
  profileId: string;
  /** Absent for all counterparties. */
  counterpartyKeys?: string[];
}

function isInScope({ profileId, counterpartyKeys }: MatchingScope): SQL | undefined {
  return and(
    isVisibleTransaction(profileId),
    counterpartyKeys && inArray(transactions.counterpartyKey, counterpartyKeys),
  );
}

function selectInScope(database: Database, scope: MatchingScope, ...conditions: (SQL | undefined)[]): Transaction[] {
  return database
    .select()
    .from(transactions)
    .where(and(isInScope(scope), ...conditions))
    .all();
}

/** Expenses and automatically classified credits whose counterparty has a row with the opposite amount. */
export function selectReversalCandidates(database: Database, scope: MatchingScope): Transaction[] {
  const opposite = alias(transactions, 'opposite');
  const oppositeRows = database
    .select({ id: opposite.id })
    .from(opposite)
    .where(
      and(
        eq(opposite.profileId, scope.profileId),
        eq(opposite.counterpartyKey, transactions.counterpartyKey),
        eq(opposite.amountMinor, sql`-${transactions.amountMinor}`),
      ),
    );
  const isPossibleReversal = or(
    and(eq(transactions.klass, 'income'), eq(transactions.klassManual, false)),
    and(eq(transactions.klass, 'refund'), gt(transactions.amountMinor, 0)),
  );
  return selectInScope(
    database,
    scope,
    isNotNull(transactions.counterpartyKey),
    exists(oppositeRows),
    or(eq(transactions.klass, 'expense'), isPossibleReversal),
  );
}

export function selectMatchedRows(database: Database, scope: MatchingScope): Transaction[] {
  return selectInScope(database, scope, isNotNull(transactions.matchedTransactionId));
}

export function selectClientRefunds(database: Database, scope: MatchingScope): Transaction[] {
  return selectInScope(database, scope, eq(transactions.klass, 'refund'), lt(transactions.amountMinor, 0));
}

export function selectReceipts(database: Database, scope: MatchingScope): Receipt[] {
  const { id, externalId, date, amountMinor, currency, counterpartyKey, amountUahMinor, feeMinor, taxableMinor } =
    transactions;
  return database
    .select({ id, externalId, date, amountMinor, currency, counterpartyKey, amountUahMinor, feeMinor, taxableMinor })
    .from(transactions)
    .where(and(isInScope(scope), eq(transactions.klass, 'income')))
    .all();
}

/** Rows whose class may have been decided with a list of own accounts other than `ownIbans`. */
export function selectRowsAffectedByIbans(database: Database, profileId: string, ownIbans: string[]): Transaction[] {
  const { counterpartyIban, reason, klassManual } = transactions;
  return selectInScope(
    database,
    { profileId },
    eq(klassManual, false),
    or(
      and(inArray(counterpartyIban, ownIbans), ne(reason, 'ownIban')),
      and(notInArray(counterpartyIban, ownIbans), eq(reason, 'ownIban')),
    ),
  );
}

export function selectCashDeposits(database: Database, profileId: string): Transaction[] {
  return selectInScope(database, { profileId }, eq(transactions.reason, 'cashDeposit'));
}
