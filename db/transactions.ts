import { and, eq, gt, inArray, isNull, lte, max, ne, notInArray, or, type SQL } from 'drizzle-orm';
import { getRuleDirections, RULE_EXEMPT_REASONS } from '@/domain/transactions/counterpartyRules';
import { getDirection } from '@/domain/transactions/directions';
import type { Transaction } from '@/domain/transactions/types';
import { addDailyIncomes } from './dailyIncomes';
import type { Database } from './database';
import { HAS_SOURCE_ASSIGNED_ID, transactions } from './schema/transactions';
import { isVisibleTransaction } from './visibleTransactions';

export type NewTransaction = Omit<typeof transactions.$inferInsert, 'id'>;

export function selectTransactions(database: Database, transactionIds: number[]): Transaction[] {
  return database.select().from(transactions).where(inArray(transactions.id, transactionIds)).all();
}

export function selectTransaction(
  database: Database,
  profileId: string,
  transactionId: number,
): Transaction | undefined {
  return selectTransactions(database, [transactionId]).find((transaction) => transaction.profileId === profileId);
}

/** Includes the rows of a pending import, which must be current by the time they become visible. */
export function selectTransactionIds(database: Database, profileId: string, counterpartyKey: string | null): number[] {
  const hasCounterparty = counterpartyKey === null ? undefined : eq(transactions.counterpartyKey, counterpartyKey);
  const rows = database
    .select({ id: transactions.id })
    .from(transactions)
    .where(and(eq(transactions.profileId, profileId), hasCounterparty))
    .all();
  return rows.map((row) => row.id);
}

/** Ids only grow. Returns 0 when no profile has a row. */
export function selectLastTransactionId(database: Database): number {
  return (
    database
      .select({ id: max(transactions.id) })
      .from(transactions)
      .all()[0].id ?? 0
  );
}

export function selectRowsWithoutRate(database: Database, profileId: string) {
  return database
    .select({ id: transactions.id, currency: transactions.currency, date: transactions.date })
    .from(transactions)
    .where(and(isVisibleTransaction(profileId), isNull(transactions.amountUahMinor)))
    .all();
}

/** The number of other stored rows whose class would be set by a rule made from `transaction`, up to `maxCount`. */
export function countRuleTargets(database: Database, transaction: Transaction, maxCount: number): number {
  const { id, profileId, klass, counterpartyKey } = transaction;
  if (counterpartyKey === null) return 0;
  const directions = getRuleDirections(klass, getDirection(transaction));
  const signConditions = { credit: gt(transactions.amountMinor, 0), debit: lte(transactions.amountMinor, 0) };
  const rows = database
    .select({ id: transactions.id })
    .from(transactions)
    .where(
      and(
        isVisibleTransaction(profileId),
        eq(transactions.counterpartyKey, counterpartyKey),
        ne(transactions.id, id),
        or(...directions.map((direction) => signConditions[direction])),
        notInArray(transactions.reason, ['manual', ...RULE_EXEMPT_REASONS]),
      ),
    )
    .limit(maxCount)
    .all();
  return rows.length;
}

export function isFromCashSources(cashSourceIds: string[]): SQL | undefined {
  return and(inArray(transactions.sourceId, cashSourceIds), HAS_SOURCE_ASSIGNED_ID);
}

export function hasCashIncome(database: Database, cashSourceIds: string[]): boolean {
  const rows = database
    .select({ id: transactions.id })
    .from(transactions)
    .where(and(isFromCashSources(cashSourceIds), eq(transactions.klass, 'income')))
    .limit(1)
    .all();
  return rows.length > 0;
}

/** Returns the row's id. Call it in a transaction. */
export function insertTransaction(database: Database, transaction: NewTransaction): number {
  addDailyIncomes(database, transaction.profileId, [[transaction.date, transaction.taxableMinor ?? 0]]);
  return database.insert(transactions).values(transaction).returning({ id: transactions.id }).all()[0].id;
}

export function updateTransaction(database: Database, transactionId: number, changes: Partial<NewTransaction>): void {
  database.update(transactions).set(changes).where(eq(transactions.id, transactionId)).run();
}

export function deleteTransaction(database: Database, transactionId: number): void {
  database.delete(transactions).where(eq(transactions.id, transactionId)).run();
}
