import type { Database } from '@/db/database';
import { selectReceipt } from '@/db/receipts';
import { selectShift } from '@/db/shifts';
import type { DocumentBody, SaleReference } from '@/domain/register/documents';
import type { Shift } from '@/domain/register/types';

/** A document before it has a number. */
export interface DocumentDraft {
  shift: Pick<Shift, 'id' | 'profileId' | 'register' | 'isTest'>;
  body: DocumentBody;
  issueTime: number;
  receiptId?: string;
}

function getSaleReference(database: Database, saleId: string): SaleReference {
  const { shiftId, fiscalNo, issuedAt } = selectReceipt(database, saleId);
  if (fiscalNo === null) throw new Error(`getSaleReference: saleId=${saleId} has no fiscal number`);
  const registerNumber = selectShift(database, shiftId).register.fiscalNumber;
  return { registerNumber, fiscalNo, issueTime: issuedAt.getTime() };
}

export function getReceiptDraft(database: Database, receiptId: string): DocumentDraft {
  const receipt = selectReceipt(database, receiptId);
  const { kind, items, payment, totalMinor, roundingStepMinor, providedMinor, refundOf } = receipt;
  const refundedSale = refundOf === null ? undefined : getSaleReference(database, refundOf);
  return {
    shift: selectShift(database, receipt.shiftId),
    body: { kind, items, payment, totalMinor, roundingStepMinor, providedMinor, refundedSale },
    issueTime: receipt.issuedAt.getTime(),
    receiptId,
  };
}

/** The outbox entry of `draft`, without its XML. */
export function numberDraft({ shift, body, issueTime, receiptId }: DocumentDraft, localNumber: number, uid: string) {
  return {
    profileId: shift.profileId,
    shiftId: shift.id,
    receiptId: receiptId ?? null,
    document: { uid, register: shift.register, localNumber, issueTime, isTest: shift.isTest, body },
  };
}
