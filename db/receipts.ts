import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Receipt } from '@/domain/register/types';
import type { Database } from './database';
import { receipts } from './schema/receipts';

function queryNewestFirst(database: Database, ...conditions: SQL[]) {
  return database
    .select()
    .from(receipts)
    .where(and(...conditions))
    .orderBy(sql`rowid desc`);
}

export function findReceipt(database: Database, receiptId: string): Receipt | undefined {
  return queryNewestFirst(database, eq(receipts.id, receiptId)).all().at(0);
}

export function selectReceipt(database: Database, receiptId: string): Receipt {
  const receipt = findReceipt(database, receiptId);
  if (!receipt) throw new Error(`selectReceipt: no receipt with receiptId=${receiptId}`);
  return receipt;
}

/** Newest first. */
export function selectShiftReceipts(database: Database, shiftId: string): Receipt[] {
  return queryNewestFirst(database, eq(receipts.shiftId, shiftId)).all();
}

export function selectRefunds(database: Database, saleId: string): Receipt[] {
  return queryNewestFirst(database, eq(receipts.refundOf, saleId)).all();
}

export function selectReceiptsByNumber(
  database: Database,
  profileId: string,
  numberPart: string,
  limit: number,
): Receipt[] {
  const hasNumberPart = sql`instr(${receipts.fiscalNo} || ${receipts.replacedFiscalNos}, ${numberPart}) > 0`;
  return queryNewestFirst(database, eq(receipts.profileId, profileId), hasNumberPart).limit(limit).all();
}

export function insertReceipt(database: Database, receipt: typeof receipts.$inferInsert): void {
  database.insert(receipts).values(receipt).run();
}

export function updateReceipt(database: Database, receiptId: string, changes: Partial<Receipt>): void {
  database.update(receipts).set(changes).where(eq(receipts.id, receiptId)).run();
}

export function deleteReceipt(database: Database, receiptId: string): void {
  database.delete(receipts).where(eq(receipts.id, receiptId)).run();
}
