import type { Database } from '@/db/database';
import { deleteProfile, insertProfile, selectProfile, selectProfiles, updateProfile } from '@/db/profiles';
import { selectSecretKeys } from '@/db/secretKeys';
import { upsertSettings } from '@/db/settings';
import { AppError } from '@/domain/errors';
import type { ProfileDetails, TaxSettings } from '@/domain/profiles/profileForm';
import type { Profile } from '@/domain/profiles/types';
import { hasPaidAccess } from '../account/entitlement';
import { createShortId } from '../createShortId';
import type { AppDependencies, CoreDependencies } from '../dependencies';
import { getSettings, updateSettings } from '../settings';
import { reclassifyProfile } from '../transactions/reclassifyProfile';
import { removeProfileSecret } from './secrets';
import { writeData, writeProfileData } from './writeProfileData';

/** The fields that automatic classification reads. */
const CLASSIFICATION_FIELDS = ['name', 'taxId', 'regDate'] as const;

export function listProfiles({ database }: CoreDependencies): Profile[] {
  return selectProfiles(database);
}

/** Undefined until onboarding is complete. */
export function getActiveProfile(dependencies: CoreDependencies): Profile | undefined {
  const profiles = listProfiles(dependencies);
  const { activeProfileId } = getSettings(dependencies);
  return profiles.find((profile) => profile.id === activeProfileId) ?? profiles.at(0);
}

export function switchProfile(dependencies: CoreDependencies, profileId: string): void {
  updateSettings(dependencies, { activeProfileId: profileId });
}

function assertUniqueTaxId(database: Database, profileId: string, taxId: string): void {
  const duplicate = selectProfiles(database).find((profile) => profile.taxId === taxId && profile.id !== profileId);
  if (duplicate) {
    throw new AppError('profile.errors.duplicateTaxId', `assertUniqueTaxId: profileId=${duplicate.id} has this taxId`);
  }
}

/** Creates the profile and makes it the active one. */
export function createProfile(
  dependencies: AppDependencies,
  details: ProfileDetails,
  taxSettings: TaxSettings,
): Profile {
  if (listProfiles(dependencies).length > 0 && !hasPaidAccess(dependencies)) {
    throw new AppError('profile.errors.paidPackageRequired', 'createProfile: a second profile requires paid access');
  }
  const profile: Profile = {
    ...details,
    id: createShortId(dependencies.random),
    taxRegimes: [{ ...taxSettings, startDate: details.regDate }],
    createdAt: dependencies.clock.getNow(),
  };
  writeData(dependencies, (database) => {
    assertUniqueTaxId(database, profile.id, profile.taxId);
    insertProfile(database, profile);
    upsertSettings(database, { activeProfileId: profile.id });
  });
  return profile;
}

export async function updateProfileDetails(
  dependencies: AppDependencies,
  profileId: string,
  details: ProfileDetails,
): Promise<void> {
  const previous = selectProfile(dependencies.database, profileId);
  writeProfileData(dependencies, profileId, (database) => {
    assertUniqueTaxId(database, profileId, details.taxId);
    const [firstRegime, ...laterRegimes] = previous.taxRegimes;
    if (laterRegimes.some((regime) => regime.startDate <= details.regDate)) {
      throw new AppError(
        'profile.errors.regDateAfterChange',
        `updateProfileDetails: regDate=${details.regDate} is not before every regime change`,
      );
    }
    const taxRegimes = [{ ...firstRegime, startDate: details.regDate }, ...laterRegimes];
    updateProfile(database, profileId, { ...details, taxRegimes });
  });
  if (CLASSIFICATION_FIELDS.some((field) => previous[field] !== details[field]))
    await reclassifyProfile(dependencies, profileId);
}

/** Removes the profile with its rows, secrets and notifications. Secrets go first, so that none is orphaned. */
export async function removeProfile(dependencies: AppDependencies, profileId: string): Promise<void> {
  for (const key of selectSecretKeys(dependencies.database, profileId)) await removeProfileSecret(dependencies, key);
  writeData(dependencies, (database) => deleteProfile(database, profileId));
  for (const id of await dependencies.notifier.getPendingIds()) {
    if (id.includes(profileId)) await dependencies.notifier.cancelNotification(id);
  }
}
