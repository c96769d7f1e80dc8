import { sumBy } from '../collections';
import { getKyivDate, getLaterDate, shiftDays, type IsoDate } from '../dates';
import type { Obligation } from '../payments/types';
import { getTaxRegime } from '../profiles/getTaxRegime';
import type { TaxGroup, TaxRegime } from '../profiles/types';
import { TAX_KINDS, type TaxKind } from '../tax/kinds';
import type { CabinetSnapshot, TaxAccount, TaxBalance } from './types';

/** How long a payment is assumed to take to reach the cabinet, with a weekend. */
const TRANSIT_DAY_COUNT = 5;

export interface Explanation {
  reason:
    | 'matches'
    | 'penalty'
    | 'noAccount'
    | 'paymentInTransit'
    | 'uncoveredPeriods'
    | 'cabinetHigher'
    | 'appHigher'
    | 'paidEarly'
    | 'overpaid'
    | 'esvReserved'
    | 'esvUnassessed';
  amountMinor: number;
}

/** One tax, as the cabinet and the app each see it. */
export interface BalanceComparison {
  kind: TaxKind;
  /** Summed over tax offices. Absent while the cabinet has no account for the tax. */
  balance?: TaxBalance;
  overdueMinor: number;
  /** Unpaid amounts that are known but not due yet, which the cabinet does not count as debt. */
  upcomingMinor: number;
  /** Never empty. */
  explanations: Explanation[];
}

export const getOwedMinor = ({ debtMinor, penaltyMinor }: TaxBalance): number => debtMinor + penaltyMinor;

/** Debts and overpayments are summed apart: one tax office does not offset another's. */
function sumAccounts(accounts: TaxAccount[]): TaxBalance {
  const sumField = (field: keyof TaxBalance) => sumBy(accounts, (account) => account[field]);
  return {
    assessedMinor: sumField('assessedMinor'),
    paidMinor: sumField('paidMinor'),
    debtMinor: sumField('debtMinor'),
    penaltyMinor: sumField('penaltyMinor'),
    overpayMinor: sumField('overpayMinor'),
  };
}

/** An advance is due within its own period. Any other amount is known once its period ends. */
function isUpcoming({ periodStart, periodEnd, dueDate }: Obligation, today: IsoDate): boolean {
  return dueDate >= today && (dueDate <= periodEnd ? periodStart <= today : periodEnd < today);
}

function explainHigherDebt(amountMinor: number, obligations: Obligation[], snapshotDate: IsoDate): Explanation {
  const transitStartDate = shiftDays(snapshotDate, -TRANSIT_DAY_COUNT);
  const recentPayments = obligations
    .filter(({ dueDate }) => dueDate <= snapshotDate)
    .flatMap(({ allocations }) => allocations)
    .filter(({ origin, date }) => origin !== 'credit' && date >= transitStartDate);
  if (sumBy(recentPayments, (payment) => payment.amountMinor) >= amountMinor) {
    return { reason: 'paymentInTransit', amountMinor };
  }
  const hasUncoveredPeriods = obligations.some(({ status }) => status === 'uncovered');
  return { reason: hasUncoveredPeriods ? 'uncoveredPeriods' : 'cabinetHigher', amountMinor };
}

/** The cabinet assesses a tax on its due date, and ЄСВ only after the annual declaration. */
function explainOverpayment(
  kind: TaxKind,
  overpayMinor: number,
  obligations: Obligation[],
  snapshotDate: IsoDate,
): Explanation[] {
  if (kind === 'esv') return [{ reason: 'esvReserved', amountMinor: overpayMinor }];
  const unassessedObligations = obligations.filter(({ dueDate }) => dueDate >= snapshotDate);
  const earlyMinor = Math.min(
    overpayMinor,
    sumBy(unassessedObligations, ({ paidMinor }) => paidMinor),
  );
  return [
    { reason: 'paidEarly', amountMinor: earlyMinor },
    { reason: 'overpaid', amountMinor: overpayMinor - earlyMinor },
  ];
}

function compareTax(
  kind: TaxKind,
  snapshot: CabinetSnapshot,
  obligations: Obligation[],
  today: IsoDate,
): BalanceComparison {
  const accounts = snapshot.items.filter((account) => account.kind === kind);
  const balance = sumAccounts(accounts);
  const snapshotDate = getKyivDate(snapshot.fetchedAt);
  const sumRemaining = (isIncluded: (obligation: Obligation) => boolean) =>
    sumBy(obligations.filter(isIncluded), ({ remainingMinor }) => remainingMinor);
  const overdueMinor = sumRemaining(({ status }) => status === 'overdue');
  const upcomingMinor = sumRemaining((obligation) => isUpcoming(obligation, today));
  if (accounts.length === 0)
    return { kind, overdueMinor, upcomingMinor, explanations: [{ reason: 'noAccount', amountMinor: 0 }] };

  const differences: Explanation[] = [
    explainHigherDebt(balance.debtMinor - overdueMinor, obligations, snapshotDate),
    { reason: kind === 'esv' ? 'esvUnassessed' : 'appHigher', amountMinor: overdueMinor - balance.debtMinor },
    { reason: 'penalty', amountMinor: balance.penaltyMinor },
    ...explainOverpayment(kind, balance.overpayMinor, obligations, snapshotDate),
  ];
  const explanations = differences.filter(({ amountMinor }) => amountMinor > 0);
  if (explanations.length === 0) explanations.push({ reason: 'matches', amountMinor: 0 });
  return { kind, balance, overdueMinor, upcomingMinor, explanations };
}

export function compareBalances(
  snapshot: CabinetSnapshot,
  obligations: Obligation[],
  today: IsoDate,
): BalanceComparison[] {
  return TAX_KINDS.map((kind) =>
    compareTax(
      kind,
      snapshot,
      obligations.filter((obligation) => obligation.kind === kind),
      today,
    ),
  );
}

/** Compares on the day of the snapshot, or on the day from which a change of group is registered, if that is later. */
export function findGroupMismatch(
  { fetchedAt, payerCard }: CabinetSnapshot,
  taxRegimes: TaxRegime[],
): { cabinetGroup: TaxGroup; profileGroup: TaxGroup } | undefined {
  const snapshotDate = getKyivDate(fetchedAt);
  const { group: cabinetGroup, groupStartDate = snapshotDate } = payerCard;
  const profileGroup = getTaxRegime(taxRegimes, getLaterDate(snapshotDate, groupStartDate)).group;
  return cabinetGroup && cabinetGroup !== profileGroup ? { cabinetGroup, profileGroup } : undefined;
}
