import { TEST_LOGIN } from '@/dev/account/testLogins';
import { AppError } from '@/domain/errors';
import { getEntitlement, hasPaidAccess, refreshEntitlement } from '@/services/account/entitlement';
import { getAccountUser } from '@/services/account/session';
import { signInWithPassword, signOut } from '@/services/account/signIn';
import { refreshSubscription, startSubscription } from '@/services/account/subscription';
import { createTestEnvironment, restartEnvironment } from '../../support/environment';

const TRIAL = { tier: 'trial', until: '2026-07-15T07:00:00.000Z' };

let environment;
let dependencies;

beforeEach(async () => {
  environment = await createTestEnvironment({ date: '2026-06-15' });
  ({ dependencies } = environment);
  await signInWithPassword(dependencies, TEST_LOGIN);
  await startSubscription(dependencies);
});

it('starts offline with the cached entitlement', async () => {
  environment.network.setOffline(true);
  const restarted = (await restartEnvironment(environment)).dependencies;

  await expect(refreshSubscription(restarted)).rejects.toMatchObject({ code: 'account.errors.unreachable' });
  expect(getEntitlement(restarted)).toEqual(TRIAL);
});

it.each([
  ['09:59:59', true],
  ['10:00:00', false],
])('on the last day at %s has paid access: %s', (time, isExpectedPaid) => {
  environment.clock.setDate('2026-07-15', time);

  expect(hasPaidAccess(dependencies)).toBe(isExpectedPaid);
});

it.each(['{broken', '{"entitlement":{"tier":"paid"}}'])('starts free from the unreadable cache %s', async (json) => {
  await dependencies.cache.setItem('account.session', json);

  expect(hasPaidAccess((await restartEnvironment(environment)).dependencies)).toBe(false);
});

it('replaces the cached entitlement after a refund', async () => {
  await environment.account.storeBilling.changeStatus('refunded');
  await refreshSubscription(dependencies);

  expect(hasPaidAccess((await restartEnvironment(environment)).dependencies)).toBe(false);
});

it('drops the cached entitlement on an offline sign-out', async () => {
  environment.network.setOffline(true);
  await signOut(dependencies);

  expect(hasPaidAccess((await restartEnvironment(environment)).dependencies)).toBe(false);
});

it('ignores a read that finishes after a sign-out', async () => {
  jest.spyOn(environment.account.client, 'fetchEntitlement').mockImplementation(async () => {
    await signOut(dependencies);
    return TRIAL;
  });

  await refreshEntitlement(dependencies);

  expect(hasPaidAccess(dependencies)).toBe(false);
});

it('signs out a user whom the server no longer accepts', async () => {
  const error = new AppError('account.errors.sessionEnded', 'revoked');
  jest.spyOn(environment.account.client, 'fetchEntitlement').mockRejectedValue(error);

  await expect(refreshEntitlement(dependencies)).rejects.toBe(error);
  expect([getAccountUser(dependencies), await environment.account.client.getCurrentUser()]).toEqual([
    undefined,
    undefined,
  ]);
});

it('does not refresh the screens when nothing changed', async () => {
  const initialVersion = dependencies.dataChanges.getVersion();
  await refreshSubscription(dependencies);

  expect(dependencies.dataChanges.getVersion()).toBe(initialVersion);
});
