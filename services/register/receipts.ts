import { replaceProduct } from '@/db/products';
import { selectReceipt, selectRefunds } from '@/db/receipts';
import { selectShift } from '@/db/shifts';
import { AppError } from '@/domain/errors';
import { buildCashMovement, buildSale, type SaleInput } from '@/domain/register/receipts';
import { buildRefund } from '@/domain/register/refunds';
import type { CashMovementKind, Receipt } from '@/domain/register/types';
import type { AppDependencies } from '../dependencies';
import { issueReceipt, type ReceiptKey } from './issueReceipt';
import { isVatPayer } from './queries';

export function issueSale(dependencies: AppDependencies, key: ReceiptKey, sale: SaleInput): Promise<Receipt> {
  return issueReceipt(dependencies, {
    ...key,
    buildContent(register) {
      const seller = { profileId: key.profileId, isVatPayer: isVatPayer(dependencies, key.profileId) };
      const content = buildSale(sale, register.roundingStepMinor);
      for (const item of content.items) replaceProduct(dependencies.database, seller, item);
      return content;
    },
  });
}

/** `quantities` is parallel to the sale's items. The money goes back the way it was paid. */
export function issueRefund(
  dependencies: AppDependencies,
  key: ReceiptKey,
  { saleId, quantities }: { saleId: string; quantities: readonly number[] },
): Promise<Receipt> {
  const { database } = dependencies;
  return issueReceipt(dependencies, {
    ...key,
    refundOf: saleId,
    buildContent(_register, shift) {
      const sale = selectReceipt(database, saleId);
      if (sale.kind !== 'sale') throw new Error(`issueRefund: saleId=${saleId} has kind=${sale.kind}`);
      if (selectShift(database, sale.shiftId).isTest !== shift.isTest) {
        const message = `issueRefund: saleId=${saleId} is not from a shift with isTest=${shift.isTest}`;
        throw new AppError('register.errors.refundModeMismatch', message);
      }
      return buildRefund(sale, selectRefunds(database, saleId), quantities);
    },
  });
}

export function issueCashMovement(
  dependencies: AppDependencies,
  key: ReceiptKey,
  { kind, amountMinor }: { kind: CashMovementKind; amountMinor: number },
): Promise<Receipt> {
  return issueReceipt(dependencies, { ...key, buildContent: () => buildCashMovement(kind, amountMinor) });
}
