import { groupBy, sumBy } from '../collections';
import { getLaterDate, getYear, type IsoDate } from '../dates';
import { multiplyAmount } from '../money';
import { getQuarter, getQuarterRange, getYearRange } from '../periods';
import { getTaxRegime } from '../profiles/getTaxRegime';
import type { TaxRegime } from '../profiles/types';
import { sortForMatching, type SortableRow } from './sortForMatching';
import type { Transaction } from './types';

type MatchableRow = SortableRow & Pick<Transaction, 'currency' | 'counterpartyKey'>;

export type IncomeRow = MatchableRow & Pick<Transaction, 'amountUahMinor' | 'feeMinor' | 'taxableMinor'>;

export interface RefundMatch {
  receiptId: number;
  /** Zero or negative. Null while a matched receipt has no exchange rate. */
  taxableMinor: number | null;
  /** Some of the money was received in an earlier reporting period, and that part is not deducted. */
  includesEarlierPeriod: boolean;
}

/** Amounts are in the receipt's currency. */
interface ReceiptBalance {
  receipt: IncomeRow;
  grossMinor: number;
  remainingMinor: number;
}

interface Allocation {
  balance: ReceiptBalance;
  amountMinor: number;
}

/** Group 3 reports by quarter and groups 1-2 by year. Income before registration is in no reporting period. */
function getReportingPeriodStart(taxRegimes: readonly TaxRegime[], date: IsoDate): IsoDate {
  const isQuarterly = getTaxRegime(taxRegimes, date).group === 3;
  const { startDate } = isQuarterly ? getQuarterRange(getQuarter(date)) : getYearRange(getYear(date));
  return getLaterDate(startDate, taxRegimes[0].startDate);
}

/** The customer is refunded what they paid, which includes the fee that the acquirer withheld. */
function createBalance(receipt: IncomeRow): ReceiptBalance {
  const { amountMinor, amountUahMinor, feeMinor } = receipt;
  const grossMinor =
    feeMinor && amountUahMinor ? multiplyAmount(amountMinor, amountUahMinor + feeMinor, amountUahMinor) : amountMinor;
  return { receipt, grossMinor, remainingMinor: grossMinor };
}

/** Takes the latest receipt of exactly the refunded amount, else the latest receipts that add up to it, else none. */
function allocateRefund(refund: MatchableRow, balancesNewestFirst: ReceiptBalance[]): Allocation[] {
  const isOpen = ({ receipt, remainingMinor }: ReceiptBalance) => remainingMinor > 0 && receipt.date <= refund.date;
  let unallocatedMinor = -refund.amountMinor;
  const exactBalance = balancesNewestFirst.find(
    (balance) => balance.remainingMinor === unallocatedMinor && isOpen(balance),
  );
  if (exactBalance) return [{ balance: exactBalance, amountMinor: unallocatedMinor }];

  const allocations: Allocation[] = [];
  for (const balance of balancesNewestFirst) {
    if (!isOpen(balance)) continue;
    const amountMinor = Math.min(balance.remainingMinor, unallocatedMinor);
    allocations.push({ balance, amountMinor });
    unallocatedMinor -= amountMinor;
    if (unallocatedMinor === 0) return allocations;
  }
  return [];
}

/** A refund takes back its share of what each receipt added, so the receipt's exchange rate and VAT carry over. */
function sumTaxableShares(allocations: Allocation[]): number | null {
  if (allocations.some(({ balance }) => balance.receipt.taxableMinor === null)) return null;
  return sumBy(allocations, ({ balance, amountMinor }) =>
    multiplyAmount(-(balance.receipt.taxableMinor ?? 0), amountMinor, balance.grossMinor),
  );
}

/** Maps the id of each refund to a client to the receipts that it returns. No part of a receipt is returned twice. */
export function matchClientRefunds(
  refunds: readonly MatchableRow[],
  receipts: readonly IncomeRow[],
  taxRegimes: readonly TaxRegime[],
): Map<number, RefundMatch> {
  const getClientKey = (row: MatchableRow) => `${row.currency}|${row.counterpartyKey}`;
  const balances = sortForMatching(receipts).reverse().map(createBalance);
  const balancesByClient = groupBy(balances, ({ receipt }) => getClientKey(receipt));
  const matches = new Map<number, RefundMatch>();

  for (const refund of sortForMatching(refunds)) {
    if (refund.counterpartyKey === null) continue;
    const allocations = allocateRefund(refund, balancesByClient.get(getClientKey(refund)) ?? []);
    if (allocations.length === 0) continue;
    for (const { balance, amountMinor } of allocations) balance.remainingMinor -= amountMinor;

    const periodStart = getReportingPeriodStart(taxRegimes, refund.date);
    const deductibleAllocations = allocations.filter(({ balance }) => balance.receipt.date >= periodStart);
    matches.set(refund.id, {
      receiptId: allocations[0].balance.receipt.id,
      taxableMinor: sumTaxableShares(deductibleAllocations),
      includesEarlierPeriod: deductibleAllocations.length < allocations.length,
    });
  }
  return matches;
}
