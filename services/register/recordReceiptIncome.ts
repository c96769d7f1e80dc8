import { selectReceipt } from '@/db/receipts';
import { selectShift } from '@/db/shifts';
import { sumBy } from '@/domain/collections';
import { getKyivDate } from '@/domain/dates';
import { getSignedTotal } from '@/domain/register/receipts';
import { calculateVatTotals } from '@/domain/register/totals';
import type { Receipt } from '@/domain/register/types';
import { formatAmountInput } from '@/utils/format';
import type { CoreDependencies } from '../dependencies';
import { recordRegisterCash } from '../transactions/cashRows';
import { isVatPayer } from './queries';

/** Worded as a payment purpose, from which classification takes the VAT out of the taxable amount. */
function describeVat({ items }: Receipt): string {
  const vatMinor = sumBy(calculateVatTotals(items), (total) => total.vatMinor);
  return vatMinor > 0 ? `у т.ч. ПДВ ${formatAmountInput(vatMinor)} грн` : 'без ПДВ';
}

/** Card payments reach income through the bank statement, and test receipts never do. Idempotent. */
export function recordReceiptIncome(dependencies: CoreDependencies, receiptId: string): void {
  const receipt = selectReceipt(dependencies.database, receiptId);
  const { profileId, kind, payment, fiscalNo, issuedAt, refundOf } = receipt;
  if (payment !== 'cash' || (kind !== 'sale' && kind !== 'refund')) return;
  if (selectShift(dependencies.database, receipt.shiftId).isTest) return;

  const title = `${kind === 'sale' ? 'Чек' : 'Видатковий чек'} № ${fiscalNo}`;
  recordRegisterCash(dependencies, profileId, {
    externalId: receiptId,
    saleExternalId: refundOf ?? undefined,
    date: getKyivDate(issuedAt),
    amountMinor: getSignedTotal(receipt),
    description: isVatPayer(dependencies, profileId) ? `${title}, ${describeVat(receipt)}` : title,
  });
}
