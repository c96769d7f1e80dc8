import { selectProfile, updateProfile } from '@/db/profiles';
import { sortBy } from '@/domain/collections';
import type { IsoDate } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import { getQuarter, getQuarterRange } from '@/domain/periods';
import type { TaxRegime } from '@/domain/profiles/types';
import type { AppDependencies } from '../dependencies';
import { reclassifyProfile } from '../transactions/reclassifyProfile';
import { writeProfileData } from './writeProfileData';

function assertGroupsChangeByQuarter(taxRegimes: TaxRegime[]): void {
  for (const [index, { startDate, group }] of taxRegimes.entries()) {
    const isGroupChange = index > 0 && group !== taxRegimes[index - 1].group;
    if (isGroupChange && startDate !== getQuarterRange(getQuarter(startDate)).startDate) {
      throw new AppError(
        'profile.errors.groupChangeMidQuarter',
        `assertGroupsChangeByQuarter: startDate=${startDate} is not the first day of a quarter`,
      );
    }
  }
}

async function replaceTaxRegime(
  dependencies: AppDependencies,
  profileId: string,
  startDate: IsoDate,
  replacements: TaxRegime[],
): Promise<void> {
  writeProfileData(dependencies, profileId, (database) => {
    const otherRegimes = selectProfile(database, profileId).taxRegimes.filter(
      (regime) => regime.startDate !== startDate,
    );
    const taxRegimes = sortBy([...otherRegimes, ...replacements], (regime) => regime.startDate);
    assertGroupsChangeByQuarter(taxRegimes);
    updateProfile(database, profileId, { taxRegimes });
  });
  // The regime decides whether VAT is taken out of a receipt, and which refunds reduce income.
  await reclassifyProfile(dependencies, profileId);
}

/** Adds `regime`, or replaces the one with the same `startDate`. */
export function saveTaxRegime(dependencies: AppDependencies, profileId: string, regime: TaxRegime): Promise<void> {
  return replaceTaxRegime(dependencies, profileId, regime.startDate, [regime]);
}

/** `startDate` names a change, never the regime that starts at registration. */
export function removeTaxRegime(dependencies: AppDependencies, profileId: string, startDate: IsoDate): Promise<void> {
  return replaceTaxRegime(dependencies, profileId, startDate, []);
}
