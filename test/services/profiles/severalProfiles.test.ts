import { sql } from 'drizzle-orm';
import { selectSecretKeys } from '@/db/secretKeys';
import { connectDemoBank } from '@/dev/banks/connectDemoBank';
import { FREELANCER, SHOP_OWNER } from '@/dev/demo/profiles';
import { setUpDemoRegister } from '@/dev/register/setUpDemoRegister';
import { markObligation } from '@/services/payments/corrections';
import { createProfile, listProfiles, removeProfile, updateProfileDetails } from '@/services/profiles/profiles';
import { getDailyIncomes } from '@/services/profiles/profileFacts';
import { addManualEntry } from '@/services/transactions/manualEntries';
import { createTestEnvironment } from '../../support/environment';
import { buildRow, importRows } from '../../support/statements';

const GROUP_2 = { group: 2, vatPayer: false };
const CASH_ENTRY = { klass: 'income', date: '2026-10-01', amountMinor: 100_00, description: '' };

/** `profile` is the second profile; `firstProfile` is the free one. */
async function createTwoProfiles() {
  const environment = await createTestEnvironment();
  await environment.account.setPaidAccess(true);
  const profile = createProfile(environment.dependencies, { ...SHOP_OWNER, regDate: '2026-09-01' }, GROUP_2);
  return { ...environment, profile, firstProfile: environment.profile };
}

function listFilledTables({ database }) {
  const names = database
    .values(sql`SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'`)
    .flat();
  return names.filter((name) => database.values(sql`SELECT 1 FROM ${sql.identifier(name)} LIMIT 1`).length > 0).sort();
}

it('refuses a second profile without the paid package', async () => {
  const { dependencies } = await createTestEnvironment();

  expect(() => createProfile(dependencies, SHOP_OWNER, GROUP_2)).toThrow(/requires paid access/);
});

it('refuses a second profile with the same tax ID', async () => {
  const { dependencies } = await createTwoProfiles();

  expect(() => createProfile(dependencies, FREELANCER, GROUP_2)).toThrow(/has this taxId/);
});

it('does not take the rows of one profile for duplicates in another', async () => {
  const environment = await createTwoProfiles();
  await importRows({ ...environment, profile: environment.firstProfile }, [buildRow()]);

  expect(await importRows(environment, [buildRow()])).toMatchObject({ newCount: 1 });
});

describe('a second profile with a bank, a key and a cash register', () => {
  let environment;
  let dependencies;

  beforeEach(async () => {
    environment = await createTwoProfiles();
    ({ dependencies } = environment);
    await connectDemoBank(environment, environment.profile.id, 'privatbank');
    await setUpDemoRegister(environment, environment.profile.id);
  });

  it('gives the first profile no income', () => {
    expect(getDailyIncomes(dependencies, environment.firstProfile.id)).toEqual([]);
  });

  it('gives the first profile no token or key', () => {
    expect(selectSecretKeys(dependencies.database, environment.firstProfile.id)).toEqual([]);
  });

  it('leaves no row in any table when it is deleted', async () => {
    await removeProfile(dependencies, environment.profile.id);

    expect(listFilledTables(dependencies)).toEqual(['profiles', 'settings']);
  });

  it('leaves neither its token nor its key when it is deleted', async () => {
    const keys = selectSecretKeys(dependencies.database, environment.profile.id);
    await removeProfile(dependencies, environment.profile.id);

    expect(await Promise.all(keys.map(dependencies.secureStore.getItem))).toEqual([null, null]);
  });
});

describe('after the paid package expires', () => {
  let environment;

  beforeEach(async () => {
    environment = await createTwoProfiles();
    await environment.account.setPaidAccess(false);
  });

  it('keeps both profiles', () => {
    expect(listProfiles(environment.dependencies)).toHaveLength(2);
  });

  it('still writes to the first profile', async () => {
    expect(await importRows({ ...environment, profile: environment.firstProfile }, [buildRow()])).toMatchObject({
      newCount: 1,
    });
  });

  it.each([
    ['a file import', () => importRows(environment, [buildRow()])],
    ['a bank connection', (_dependencies, id) => connectDemoBank(environment, id, 'privatbank')],
    ['a cash entry', async (dependencies, id) => addManualEntry(dependencies, id, CASH_ENTRY)],
    [
      'a paid mark',
      async (dependencies, id) => markObligation(dependencies, id, 'esv:2026-07-01:2026-09-30', '2026-10-12'),
    ],
    ['a change of details', (dependencies, id) => updateProfileDetails(dependencies, id, SHOP_OWNER)],
  ])('refuses %s in the second profile', async (_change, applyChange) => {
    await expect(applyChange(environment.dependencies, environment.profile.id)).rejects.toMatchObject({
      code: 'profile.errors.readOnly',
    });
  });
});
