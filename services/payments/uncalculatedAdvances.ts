import { upsertObligationMark } from '@/db/obligationMarks';
import { buildIsoDate, getKyivDate, getMonth, getYear } from '@/domain/dates';
import {
  isAdvanceOpen,
  listUncalculatedAdvances,
  type UncalculatedAdvance,
} from '@/domain/payments/uncalculatedAdvances';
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

/** This month's advance, and the earlier ones that are still open or whose mark of today can be withdrawn. */
export function listCurrentAdvances(dependencies: CoreDependencies, profileId: string): UncalculatedAdvance[] {
  const today = getToday(dependencies);
  if (getRuleYear(getYear(today))) return [];
  const monthStart = buildIsoDate(getYear(today), getMonth(today), 1);
  const creationDate = getKyivDate(getProfile(dependencies, profileId).createdAt);
  const marks = getObligationMarks(dependencies, profileId);

  return getUncalculatedAdvances(dependencies, profileId).filter((advance) => {
    if (advance.windowStartDate >= monthStart) return advance.windowStartDate === monthStart;
    if (isAdvanceOpen(advance)) return advance.dueDate >= creationDate;
    return marks.some(({ obligationId, date }) => obligationId === advance.id && date === today);
  });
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
