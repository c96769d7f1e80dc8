import { findCashRegister } from '@/db/cashRegisters';
import { countOutboxReceipts } from '@/db/fiscalOutbox';
import { selectRecentProducts } from '@/db/products';
import { selectProfile } from '@/db/profiles';
import { findReceipt, selectReceiptsByNumber, selectRefunds, selectShiftReceipts } from '@/db/receipts';
import { findOpenShift, selectShift, selectShifts } from '@/db/shifts';
import { getTaxRegime } from '@/domain/profiles/getTaxRegime';
import { calculateShiftTotals, getCashBalance } from '@/domain/register/totals';
import type { CashRegister, Product, Receipt, Shift, ShiftTotals } from '@/domain/register/types';
import type { CoreDependencies } from '../dependencies';
import { getToday } from '../getToday';
import { getShiftTotals } from './shiftRecords';

const MAX_SEARCH_RESULT_COUNT = 30;

export interface ShiftSummary {
  shift: Shift;
  totals: ShiftTotals;
}

export interface ShiftReport extends ShiftSummary {
  /** Newest first. */
  receipts: Receipt[];
  cashMinor: number;
}

export interface ReceiptDetails {
  receipt: Receipt;
  shift: Shift;
  refundedSale?: Receipt;
  refunds: Receipt[];
}

export function getRegister({ database }: CoreDependencies, profileId: string): CashRegister | undefined {
  return findCashRegister(database, profileId);
}

export function getOpenShift({ database }: CoreDependencies, profileId: string): Shift | undefined {
  return findOpenShift(database, profileId);
}

export function countUnsentReceipts({ database }: CoreDependencies, profileId: string): number {
  return countOutboxReceipts(database, profileId);
}

export function getShiftReport({ database }: CoreDependencies, shiftId: string): ShiftReport {
  const shift = selectShift(database, shiftId);
  const receipts = selectShiftReceipts(database, shiftId);
  const totals = shift.zTotals ?? calculateShiftTotals(receipts);
  return { shift, receipts, totals, cashMinor: getCashBalance(shift.openingCashMinor, totals) };
}

/** Newest first. */
export function listShifts({ database }: CoreDependencies, profileId: string, limit: number): ShiftSummary[] {
  return selectShifts(database, profileId, limit).map((shift) => ({ shift, totals: getShiftTotals(database, shift) }));
}

/** Undefined when the receipt was pending and the server has rejected it. */
export function getReceiptDetails({ database }: CoreDependencies, receiptId: string): ReceiptDetails | undefined {
  const receipt = findReceipt(database, receiptId);
  return (
    receipt && {
      receipt,
      shift: selectShift(database, receipt.shiftId),
      refundedSale: receipt.refundOf === null ? undefined : findReceipt(database, receipt.refundOf),
      refunds: selectRefunds(database, receiptId),
    }
  );
}

export function searchReceipts({ database }: CoreDependencies, profileId: string, numberPart: string): Receipt[] {
  // A Ukrainian decimal keypad has a comma where an offline number has a dot.
  const normalizedPart = numberPart.replace(/\s/g, '').replace(/,/g, '.');
  return selectReceiptsByNumber(database, profileId, normalizedPart, MAX_SEARCH_RESULT_COUNT);
}

export function isVatPayer(dependencies: CoreDependencies, profileId: string): boolean {
  return getTaxRegime(selectProfile(dependencies.database, profileId).taxRegimes, getToday(dependencies)).vatPayer;
}

/** Most recently sold first. Products from before a change of VAT status are left out, since their rate is wrong. */
export function listRecentProducts(
  dependencies: CoreDependencies,
  profileId: string,
  filter: { searchText: string; limit: number },
): Product[] {
  const seller = { profileId, isVatPayer: isVatPayer(dependencies, profileId) };
  return selectRecentProducts(dependencies.database, seller, filter);
}
