import { sql } from 'drizzle-orm';
import { updateProfile } from '@/db/profiles';
import { i18n } from '@/locales/i18n';
import { getActiveProfile } from '@/services/profiles/profiles';
import { writeProfileData } from '@/services/profiles/writeProfileData';
import { getErrorMessage } from '@/utils/errorMessages';
import { createTestEnvironment } from '../../support/environment';

describe('a write on a full disk', () => {
  let dependencies;
  let error;

  beforeEach(async () => {
    const environment = await createTestEnvironment();
    const profileId = environment.profile.id;
    ({ dependencies } = environment);
    dependencies.database.run(sql`PRAGMA max_page_count = 1`);
    try {
      writeProfileData(dependencies, profileId, (database) => {
        updateProfile(database, profileId, { hasEmployees: true });
        updateProfile(database, profileId, { name: 'x'.repeat(1_000_000) });
      });
    } catch (writeError) {
      error = writeError;
    }
  });

  it('tells the user that storage is full', () => {
    expect(getErrorMessage(i18n.t, error)).toMatch(/закінчилося місце/);
  });

  it('stores no part of the change', () => {
    expect(getActiveProfile(dependencies).hasEmployees).toBe(false);
  });
});
