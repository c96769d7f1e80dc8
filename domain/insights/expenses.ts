import { groupBy, sortBy, sumBy } from '../collections';
import { isDateInRange, type DateRange, type IsoDate } from '../dates';
import { isTaxRefund } from '../payments/identifyTaxPayment';
import type { TaxTransfer } from '../payments/types';
import { foldText } from '../text';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../transactions/expenseCategories';
import type { Transaction } from '../transactions/types';

/** Costs that come from rows of a class other than `expense`. */
export type DerivedExpenseGroup = 'withheldFees' | 'payrollTaxes' | 'otherTaxes' | 'clientRefunds' | 'supplierRefunds';

export type ExpenseGroup = ExpenseCategory | DerivedExpenseGroup;

export interface ExpenseTotal {
  group: ExpenseGroup;
  /** Negative for money that came back. */
  amountMinor: number;
}

export interface ExpenseEntry extends ExpenseTotal {
  date: IsoDate;
  /** Absent when the entry is the total of a day. */
  transactionId?: number;
}

const VAT_PATTERN = /(?<!без )пдв|додану вартість/;

export function isExpenseCategory(group: ExpenseGroup): group is ExpenseCategory {
  return EXPENSE_CATEGORIES.some((category) => category === group);
}

/** Undefined for a tax that is counted elsewhere: own taxes are accrued, and VAT is already outside income. */
function getTaxExpenseGroup({ kind, linkedObligationId, description }: TaxTransfer): ExpenseGroup | undefined {
  if (linkedObligationId) return undefined;
  if (kind === 'payroll') return 'payrollTaxes';
  const isOtherTax = kind === 'other' || (kind === 'unknown' && linkedObligationId === null);
  return isOtherTax && !VAT_PATTERN.test(foldText(description)) ? 'otherTaxes' : undefined;
}

export function listTaxExpenses({ payments, refunds }: Record<'payments' | 'refunds', TaxTransfer[]>): ExpenseEntry[] {
  const transfers = [...payments, ...refunds.map((refund) => ({ ...refund, amountMinor: -refund.amountMinor }))];
  return transfers.flatMap((transfer) => {
    const { date, amountMinor, transactionId } = transfer;
    const group = getTaxExpenseGroup(transfer);
    return group ? { group, date, amountMinor, transactionId } : [];
  });
}

function isSupplierRefund(refund: Transaction): boolean {
  // A credit is matched only to an expense.
  if (refund.matchedTransactionId !== null) return true;
  const { counterpartyIban, budgetCode } = refund;
  return !isTaxRefund({
    ...refund,
    counterpartyIban: counterpartyIban ?? undefined,
    budgetCode: budgetCode ?? undefined,
  });
}

/** What suppliers paid back, and the part of refunds to clients that did not reduce income. */
export function listRefundExpenses(refunds: readonly Transaction[]): ExpenseEntry[] {
  return refunds.flatMap((refund): ExpenseEntry | [] => {
    const { id: transactionId, date, amountUahMinor, taxableMinor, amountIssue } = refund;
    if (amountUahMinor === null || taxableMinor === null) return [];

    const entry = { transactionId, date, amountMinor: taxableMinor - amountUahMinor };
    if (amountUahMinor > 0) return isSupplierRefund(refund) ? { ...entry, group: 'supplierRefunds' } : [];
    const isDeductedInFull = taxableMinor !== 0 && amountIssue === null;
    return isDeductedInFull ? [] : { ...entry, group: 'clientRefunds' };
  });
}

/** Largest first. */
export function sumExpensesByGroup(entries: readonly ExpenseEntry[], range: DateRange): ExpenseTotal[] {
  const entriesByGroup = groupBy(
    entries.filter(({ date }) => isDateInRange(date, range)),
    ({ group }) => group,
  );
  const totals = [...entriesByGroup]
    .map(([group, groupEntries]) => ({ group, amountMinor: sumBy(groupEntries, (entry) => entry.amountMinor) }))
    .filter(({ amountMinor }) => amountMinor !== 0);
  return sortBy(totals, ({ amountMinor }) => -amountMinor);
}
