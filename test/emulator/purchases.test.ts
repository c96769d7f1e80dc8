import {
  createClient,
  createSignedInUser,
  createSubscription,
  EXPIRY,
  listDocuments,
  listOutcomes,
  PASSWORD,
} from './support';

const FREE = { tier: 'free' };
const PAID = { tier: 'paid', until: EXPIRY };
const LATER_EXPIRY = '2031-03-01T10:00:00.000Z';
const FOREIGN_PURCHASE = { code: 'account.errors.foreignPurchase' };

let buyer;

beforeEach(async () => {
  buyer = await createSignedInUser();
});

const fetchEntitlement = ({ client, uid } = buyer) => client.fetchEntitlement(uid);

async function buySubscription(fields) {
  const subscription = await createSubscription({ accountToken: buyer.accountToken, ...fields });
  await buyer.client.verifyPurchase(subscription.receipt);
  return subscription;
}

it('treats a user without a record as free', async () => {
  expect(await fetchEntitlement()).toEqual(FREE);
});

it('treats a refusal by the rules as free', async () => {
  await buySubscription({ store: 'appStore' });

  expect(await createClient().fetchEntitlement(buyer.uid)).toEqual(FREE);
});

it.each(['fetchEntitlement', 'fetchAccountToken'])('reports a lost connection in %s as unreachable', async (method) => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new TypeError('Network request failed'));

  await expect(buyer.client[method](buyer.uid)).rejects.toMatchObject({ code: 'account.errors.unreachable' });
});

it('applies the latest end date of several purchases', async () => {
  await buySubscription({ store: 'googlePlay', expiresAt: LATER_EXPIRY });
  await buySubscription({ store: 'appStore' });

  expect(await fetchEntitlement()).toEqual({ tier: 'paid', until: LATER_EXPIRY });
});

describe.each(['appStore', 'googlePlay'])('%s', (store) => {
  it('grants the free month as a trial', async () => {
    await buySubscription({ store, status: 'trial' });

    expect(await fetchEntitlement()).toEqual({ tier: 'trial', until: EXPIRY });
  });

  it('adds nothing when the owner sends a receipt again', async () => {
    const { receipt } = await buySubscription({ store });

    expect(await buyer.client.verifyPurchase(receipt)).toEqual(PAID);
    expect(await listDocuments('purchases')).toHaveLength(1);
  });

  it('follows a renewal', async () => {
    const subscription = await buySubscription({ store, status: 'trial' });
    await subscription.update({ status: 'active', expiresAt: LATER_EXPIRY });

    expect(await fetchEntitlement()).toEqual({ tier: 'paid', until: LATER_EXPIRY });
  });

  it.each([
    ['cancelled', PAID],
    ['onHold', FREE],
    ['expired', FREE],
    ['refunded', FREE],
  ])('follows a change to %s', async (status, expectedEntitlement) => {
    const subscription = await buySubscription({ store });
    await subscription.update({ status });

    expect(await fetchEntitlement()).toEqual(expectedEntitlement);
  });

  it('grants a delayed payment from its notification alone', async () => {
    const subscription = await createSubscription({ store, status: 'pending', accountToken: buyer.accountToken });
    await subscription.update({ status: 'active' });

    expect(await fetchEntitlement()).toEqual(PAID);
  });

  it('grants nothing for a receipt replayed after its refund', async () => {
    const subscription = await buySubscription({ store });
    await subscription.update({ status: 'refunded' });

    expect(await buyer.client.verifyPurchase(subscription.receipt)).toEqual(FREE);
  });

  it("refuses a receipt with another user's account token, in any case of letters", async () => {
    const { receipt } = await createSubscription({ store, accountToken: buyer.accountToken.toUpperCase() });
    const otherUser = await createSignedInUser();

    await expect(otherUser.client.verifyPurchase(receipt)).rejects.toMatchObject(FOREIGN_PURCHASE);
    expect(await fetchEntitlement(otherUser)).toEqual(FREE);
  });

  it('binds a purchase without an account token to one of two concurrent claimants', async () => {
    const { receipt } = await createSubscription({ store });
    const claimants = [buyer, await createSignedInUser()];

    const outcomes = await listOutcomes(claimants.map(({ client }) => client.verifyPurchase(receipt)));

    expect(outcomes).toEqual([FOREIGN_PURCHASE.code, 'fulfilled']);
    expect(await listDocuments('entitlements')).toEqual([PAID]);
  });

  it('refuses another product', async () => {
    await expect(buySubscription({ store, productId: 'other' })).rejects.toMatchObject({
      code: 'account.errors.invalidReceipt',
    });
  });

  it('refuses a signed-out caller', async () => {
    const { receipt } = await createSubscription({ store });

    await expect(createClient().verifyPurchase(receipt)).rejects.toMatchObject({ code: 'account.errors.sessionEnded' });
  });
});

describe('deleting an account', () => {
  let subscription;

  beforeEach(async () => {
    subscription = await buySubscription({ store: 'appStore' });
    await buyer.client.deleteAccount();
  });

  it('removes the user', async () => {
    const signIn = createClient().signInWithPassword({ email: buyer.email, password: PASSWORD });

    await expect(signIn).rejects.toMatchObject({ code: 'account.errors.wrongCredentials' });
  });

  it('leaves no record, even after a renewal', async () => {
    await subscription.update({ expiresAt: LATER_EXPIRY });

    expect(await Promise.all(['entitlements', 'purchases', 'accountTokens'].map(listDocuments))).toEqual([[], [], []]);
  });

  it('invalidates its ID token', async () => {
    await expect(buyer.client.verifyPurchase(subscription.receipt)).rejects.toMatchObject({
      code: 'account.errors.sessionEnded',
    });
  });

  it('lets a new account restore the subscription', async () => {
    const { client } = await createSignedInUser();

    expect(await client.verifyPurchase(subscription.receipt)).toEqual(PAID);
  });
});
