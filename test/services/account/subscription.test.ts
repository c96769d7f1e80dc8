import { TEST_LOGIN } from '@/dev/account/testLogins';
import { AppError } from '@/domain/errors';
import { hasPaidAccess } from '@/services/account/entitlement';
import { signInWithPassword, signOut, signUp } from '@/services/account/signIn';
import { refreshSubscription, restoreSubscription, startSubscription } from '@/services/account/subscription';
import { createTestEnvironment } from '../../support/environment';

let dependencies;
let client;
let storeBilling;

beforeEach(async () => {
  ({
    dependencies,
    account: { client, storeBilling },
  } = await createTestEnvironment());
  await signInWithPassword(dependencies, TEST_LOGIN);
});

it('finishes a purchase once the server has verified it', async () => {
  expect(await startSubscription(dependencies)).toBe('active');
  expect(storeBilling.getSubscription().isFinished).toBe(true);
});

it.each(['pending', 'cancelled'])('grants nothing for a %s payment', async (result) => {
  storeBilling.setPaymentResult(result);

  expect(await startSubscription(dependencies)).toBe(result);
  expect(hasPaidAccess(dependencies)).toBe(false);
});

it('does not charge an account that subscribed in the other store', async () => {
  jest.spyOn(client, 'fetchEntitlement').mockResolvedValue({ tier: 'paid', until: '2027-10-01T00:00:00.000Z' });

  expect(await startSubscription(dependencies)).toBe('active');
  expect(storeBilling.getSubscription()).toBeUndefined();
});

it("says that the store's subscription belongs to another account", async () => {
  await startSubscription(dependencies);
  await signOut(dependencies);
  await signUp(dependencies, { email: 'other@example.com', password: 'other-password' });

  await expect(startSubscription(dependencies)).rejects.toMatchObject({ code: 'account.errors.foreignPurchase' });
});

it('says when there is nothing to restore', async () => {
  await expect(restoreSubscription(dependencies)).rejects.toMatchObject({ code: 'account.errors.nothingToRestore' });
});

describe('a purchase whose verification lost the connection', () => {
  let error;

  beforeEach(async () => {
    jest.spyOn(client, 'verifyPurchase').mockRejectedValueOnce(new AppError('account.errors.unreachable', 'offline'));
    error = await startSubscription(dependencies).catch((reason) => reason);
  });

  it('tells the user not to pay again', () => {
    expect(error.code).toBe('account.errors.verificationDelayed');
  });

  it('stays unfinished', () => {
    expect(storeBilling.getSubscription().isFinished).toBe(false);
  });

  it.each([
    ['resume', refreshSubscription],
    ['restore', restoreSubscription],
  ])('is granted on %s', async (_trigger, recoverPurchase) => {
    jest.spyOn(client, 'fetchEntitlement').mockResolvedValue({ tier: 'free' });
    await recoverPurchase(dependencies);

    expect(hasPaidAccess(dependencies)).toBe(true);
  });
});
