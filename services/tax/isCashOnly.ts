import type { IsoDate } from '@/domain/dates';
import type { CoreDependencies } from '../dependencies';
import { getDailyIncomes, getSources } from '../profiles/profileFacts';

/** The date of the earliest income. Undefined unless the profile has income and all its rows are manual entries. */
export function findCashOnlyStartDate(dependencies: CoreDependencies, profileId: string): IsoDate | undefined {
  const hasOtherSources = getSources(dependencies, profileId).some(({ provider }) => provider !== 'manual');
  return hasOtherSources ? undefined : getDailyIncomes(dependencies, profileId).at(0)?.date;
}

/** Whether the profile records its income by hand, so that it may have no statement to add. */
export function isCashOnly(dependencies: CoreDependencies, profileId: string): boolean {
  return findCashOnlyStartDate(dependencies, profileId) !== undefined;
}
