import { selectProfile } from '@/db/profiles';
import { sortBy } from '@/domain/collections';
import { getKyivDate } from '@/domain/dates';
import type { Obligation, ObligationStatus } from '@/domain/payments/types';
import type { CalculatedObligation } from '@/domain/tax/types';
import type { CoreDependencies } from '../dependencies';
import { getToday } from '../getToday';
import { getCalculatedObligations } from '../tax/taxInputs';

/** Every obligation of the profile with its status today, by due date. */
export function getObligations(dependencies: CoreDependencies, profileId: string): Obligation[] {
  const today = getToday(dependencies);
  const creationDate = getKyivDate(selectProfile(dependencies.database, profileId).createdAt);

  function getStatus({ dueDate }: CalculatedObligation): ObligationStatus {
    if (dueDate >= today) return 'due';
    return dueDate < creationDate ? 'uncovered' : 'overdue';
  }

  return sortBy(getCalculatedObligations(dependencies, profileId), ({ dueDate }) => dueDate).map((obligation) => ({
    ...obligation,
    profileId,
    paidMinor: 0,
    allocations: [],
    remainingMinor: Math.max(0, obligation.amountMinor),
    status: getStatus(obligation),
  }));
}
