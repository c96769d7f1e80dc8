import { and, eq, exists, inArray, isNotNull, lt, lte, ne, notInArray, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { DailyIncome } from '@/domain/tax/types';
import type { IncomeRow } from '@/domain/transactions/matchClientRefunds';
import type { Transaction } from '@/domain/transactions/types';
import type { Database } from './database';
import { isInList, toJsonTable } from './jsonTable';
import { transactions } from './schema/transactions';
import { isFromCashSources } from './transactions';
import { isVisibleTransaction } from './visibleTransactions';

export interface MatchingScope {
  profileId: string;
  /** Absent for all counterparties. */
  counterpartyKeys?: string[];
  /** Limits the scope to the counterparty and amount, in either direction, of each of these. */
  similarRows?: readonly Pick<Transaction, 'counterpartyKey' | 'amountMinor'>[];
}

function isInScope({ profileId, counterpartyKeys, similarRows }: MatchingScope): SQL | undefined {
  const { counterpartyKey, amountMinor } = transactions;
  const pairs = similarRows?.flatMap((row) => [1, -1].map((sign) => [row.counterpartyKey, sign * row.amountMinor]));
  return and(
    isVisibleTransaction(profileId),
    counterpartyKeys && isInList(counterpartyKey, counterpartyKeys),
    pairs && sql`(${counterpartyKey}, ${amountMinor}) in (select value ->> 0, value ->> 1 from ${toJsonTable(pairs)})`,
  );
}

function selectInScope(database: Database, scope: MatchingScope, ...conditions: (SQL | undefined)[]): Transaction[] {
  return database
    .select()
    .from(transactions)
    .where(and(isInScope(scope), ...conditions))
    .all();
}

/** The expenses, and the credits that may be refunds, whose counterparty has a row with the opposite amount. */
export function selectReversalCandidates(database: Database, scope: MatchingScope): Transaction[] {
  const { counterpartyKey, amountMinor, klass, klassManual, isCashDeposit } = transactions;
  const credit = alias(transactions, 'credit');
  const oppositeCredits = database
    .select({ id: credit.id })
    .from(credit)
    .where(
      and(
        eq(credit.profileId, scope.profileId),
        eq(credit.counterpartyKey, counterpartyKey),
        eq(credit.amountMinor, sql`-${amountMinor}`),
      ),
    );

  function isPaired(sign: 1 | -1): SQL {
    // This subquery reads only the counterparty index, so the table is read for the few paired rows alone.
    const pairs = database
      .select({ counterpartyKey, amountMinor: sql`${sign} * abs(${amountMinor})` })
      .from(transactions)
      .where(and(isInScope(scope), lt(amountMinor, 0), exists(oppositeCredits)));
    return sql`(${counterpartyKey}, ${amountMinor}) in ${pairs}`;
  }

  const profileScope = { profileId: scope.profileId };
  const expenses = selectInScope(database, profileScope, isPaired(-1), eq(klass, 'expense'));
  if (expenses.length === 0) return [];
  const mayBeRefund = or(eq(klass, 'refund'), and(eq(klass, 'income'), eq(klassManual, false)));
  return [...expenses, ...selectInScope(database, profileScope, isPaired(1), mayBeRefund, eq(isCashDeposit, false))];
}

export function selectMatchedRows(database: Database, scope: MatchingScope): Transaction[] {
  return selectInScope(database, scope, isNotNull(transactions.matchedTransactionId));
}

export function selectClientRefunds(database: Database, { profileId, counterpartyKeys }: MatchingScope): Transaction[] {
  const { klass, amountMinor, counterpartyKey } = transactions;
  // The unary plus makes SQLite use the small index of refunds instead of reading all of a counterparty's debits.
  const hasCounterparty = counterpartyKeys && isInList(sql`+${counterpartyKey}`, counterpartyKeys);
  return selectInScope(database, { profileId }, eq(klass, 'refund'), lt(amountMinor, 0), hasCounterparty);
}

export function selectIncomeRows(database: Database, scope: MatchingScope): IncomeRow[] {
  const { id, date, description, amountMinor, currency, counterpartyKey, amountUahMinor, feeMinor, taxableMinor } =
    transactions;
  return database
    .select({ id, date, description, amountMinor, currency, counterpartyKey, amountUahMinor, feeMinor, taxableMinor })
    .from(transactions)
    .where(and(isInScope(scope), eq(transactions.klass, 'income')))
    .all();
}

/** Rows up to `lastStaleId` whose class may have been decided with a list of own accounts other than `ownIbans`. */
export function selectRowsAffectedByIbans(
  database: Database,
  profileId: string,
  ownIbans: string[],
  lastStaleId: number,
): Transaction[] {
  const { id, counterpartyIban, reason, klassManual } = transactions;
  const isAffected = or(
    and(inArray(counterpartyIban, ownIbans), ne(reason, 'ownIban')),
    and(notInArray(counterpartyIban, ownIbans), eq(reason, 'ownIban')),
  );
  // No index holds the IBAN. Without the profile condition, SQLite scans the table in order instead of at random.
  const affectedRows = database
    .select({ id })
    .from(transactions)
    .where(and(lte(id, lastStaleId), isAffected))
    .all();
  if (affectedRows.length === 0) return [];
  const affectedIds = affectedRows.map((row) => row.id);
  return selectInScope(database, { profileId }, isInList(id, affectedIds), eq(klassManual, false));
}

export function selectCashDeposits(database: Database, profileId: string): Transaction[] {
  return selectInScope(database, { profileId }, eq(transactions.isCashDeposit, true));
}

/** Cash received less cash refunded, by day. */
export function selectDailyCashIncomes(database: Database, cashSourceIds: string[]): DailyIncome[] {
  return database
    .select({ date: transactions.date, amountMinor: sql<number>`sum(${transactions.amountMinor})` })
    .from(transactions)
    .where(and(isFromCashSources(cashSourceIds), inArray(transactions.klass, ['income', 'refund'])))
    .groupBy(transactions.date)
    .all();
}
