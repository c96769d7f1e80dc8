import { updateCashRegister } from '@/db/cashRegisters';
import { selectReceipt, updateReceipt } from '@/db/receipts';
import type { FiscalDocument } from '@/domain/register/documents';
import type { CoreDependencies } from '../dependencies';
import { recordReceiptIncome } from './recordReceiptIncome';

/** Records that `document` is the receipt's, under `fiscalNo`. A number that this replaces is kept and reported. */
export function assignFiscalNumber(
  dependencies: CoreDependencies,
  receiptId: string,
  { issueTime, offline }: FiscalDocument,
  fiscalNo: string,
): void {
  const { database } = dependencies;
  const receipt = selectReceipt(database, receiptId);
  if (receipt.fiscalNo !== null && receipt.fiscalNo !== fiscalNo) {
    updateReceipt(database, receiptId, { replacedFiscalNos: [...receipt.replacedFiscalNos, receipt.fiscalNo] });
    updateCashRegister(database, receipt.profileId, { renumberedShiftId: receipt.shiftId });
  }
  updateReceipt(database, receiptId, {
    status: offline ? 'offline' : 'fiscal',
    fiscalNo,
    issuedAt: new Date(issueTime),
    isIssuedOffline: offline !== undefined,
    previousHash: offline?.previousHash ?? null,
  });
  recordReceiptIncome(dependencies, receiptId);
}
