import { upsertObligationMark } from '@/db/obligationMarks';
import { buildIsoDate, getMonth, getYear } from '@/domain/dates';
import { listUncalculatedAdvances, type UncalculatedAdvance } from '@/domain/payments/uncalculatedAdvances';
import { getRuleYear } from '@/domain/tax/ruleYears';
import type { AppDependencies, CoreDependencies } from '../dependencies';
import { getToday } from '../getToday';
import { getObligationMarks, getProfile } from '../profiles/profileFacts';
import { writeProfileData } from '../profiles/writeProfileData';
import { getObligations } from './getObligations';
import { getTaxTransfers } from './getTaxTransfers';

export function getUncalculatedAdvances(dependencies: CoreDependencies, profileId: string): UncalculatedAdvance[] {
  const { regDate, taxRegimes } = getProfile(dependencies, profileId);
  const allocations = getObligations(dependencies, profileId).flatMap((obligation) => obligation.allocations);
  const allocatedIds = new Set(allocations.map(({ transactionId }) => transactionId));
  return listUncalculatedAdvances({
    regDate,
    taxRegimes,
    today: getToday(dependencies),
    payments: getTaxTransfers(dependencies, profileId).payments.filter(
      ({ transactionId }) => !allocatedIds.has(transactionId),
    ),
    markedIds: getObligationMarks(dependencies, profileId).map(({ obligationId }) => obligationId),
  });
}

/** Undefined unless the current month owes advances and has no rule year. */
export function findCurrentAdvance(dependencies: CoreDependencies, profileId: string): UncalculatedAdvance | undefined {
  const today = getToday(dependencies);
  if (getRuleYear(getYear(today))) return undefined;
  const monthStart = buildIsoDate(getYear(today), getMonth(today), 1);
  return getUncalculatedAdvances(dependencies, profileId).find(({ windowStartDate }) => windowStartDate === monthStart);
}

/** Records the user's word that the month's advances are paid in full. `unmarkObligation` withdraws it. */
export function markAdvancePaid(dependencies: AppDependencies, profileId: string, advanceId: string): void {
  writeProfileData(dependencies, profileId, (database) =>
    upsertObligationMark(database, profileId, {
      obligationId: advanceId,
      origin: 'manual',
      date: getToday(dependencies),
      amountMinor: 0,
      priorTransactionIds: [],
    }),
  );
}
