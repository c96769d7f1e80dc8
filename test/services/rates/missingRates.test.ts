import { sql } from 'drizzle-orm';
import { i18n } from '@/locales/i18n';
import { removeProfile } from '@/services/profiles/profiles';
import { fetchMissingRates, fetchOfficialRate, retryMissingRates } from '@/services/rates/applyOfficialRates';
import { setManualRate } from '@/services/transactions/editTransaction';
import { getErrorMessage } from '@/utils/errorMessages';
import { createTestEnvironment } from '../../support/environment';
import { buildRow, importRows } from '../../support/statements';
import { readTotalIncome, readTransaction } from '../../support/transactions';

async function importOffline(currency = 'USD') {
  const environment = await createTestEnvironment();
  environment.network.setOffline(true);
  await importRows(environment, [buildRow({ date: '2026-03-09', amountMinor: 100_00, currency })]);
  environment.network.setOffline(false);
  return environment;
}

it('stores a row without a hryvnia amount when the NBU is unreachable', async () => {
  expect(readTransaction(await importOffline())).toMatchObject({
    rateUsed: null,
    amountUahMinor: null,
    taxableMinor: null,
  });
});

it('fills in the rate at the next retry', async () => {
  const environment = await importOffline();

  await retryMissingRates(environment.dependencies);

  expect(readTotalIncome(environment)).toBe(4_372_92);
});

it('says so when the NBU has no rate of the currency', async () => {
  const { dependencies, profile } = await importOffline('ISK');

  await expect(fetchMissingRates(dependencies, profile.id)).rejects.toMatchObject({
    code: 'transactions.errors.rateNotPublished',
  });
});

it('ends quietly when the profile is deleted during a retry', async () => {
  const { dependencies, profile } = await importOffline();

  const retry = retryMissingRates(dependencies);
  await removeProfile(dependencies, profile.id);

  await expect(retry).resolves.toBeUndefined();
});

it('reports the error of a write that SQLite rolled back, as it does on a full disk', async () => {
  const { dependencies, profile } = await importOffline();
  dependencies.database.run(sql`
    create trigger fail_update before update on transactions
    begin select raise(rollback, 'database or disk is full'); end
  `);

  const error = await fetchMissingRates(dependencies, profile.id).catch((thrownError) => thrownError);

  expect(getErrorMessage(i18n.t, error)).toMatch(/закінчилося місце/);
});

it('keeps a typed rate through a retry', async () => {
  const environment = await importOffline();
  setManualRate(environment.dependencies, readTransaction(environment), '44');

  await retryMissingRates(environment.dependencies);

  expect(readTotalIncome(environment)).toBe(4_400_00);
});

it('replaces a typed rate on request', async () => {
  const environment = await importOffline();
  setManualRate(environment.dependencies, readTransaction(environment), '44');

  await fetchOfficialRate(environment.dependencies, readTransaction(environment));

  expect(readTransaction(environment)).toMatchObject({ rateDate: '2026-03-09', taxableMinor: 4_372_92 });
});
