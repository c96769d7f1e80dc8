import jwt from 'jsonwebtoken';
import { createAppStoreSigner } from '@/dev/account/backend/appStoreSigner';
import { FUNCTIONS_EMULATOR_URL } from '@/dev/account/emulators';
import { postJson } from '@/dev/account/postJson';
import {
  adminFirestore,
  createSignedInUser,
  createSubscription,
  EXPIRY,
  listAcknowledgedIds,
  listDocuments,
} from './support';

const FREE = { tier: 'free' };
const PAID = { tier: 'paid', until: EXPIRY };
const INVALID_RECEIPT = { code: 'account.errors.invalidReceipt' };

let client;
let uid;
let accountToken;

beforeEach(async () => {
  ({ client, uid, accountToken } = await createSignedInUser());
});

describe('App Store', () => {
  const store = 'appStore';

  it('accepts a sandbox purchase, as App Review makes', async () => {
    const { receipt } = await createSubscription({ store, transactionOverrides: { environment: 'Sandbox' } });

    expect(await client.verifyPurchase(receipt)).toEqual(PAID);
  });

  it('keeps access until the grace period ends', async () => {
    const { receipt } = await createSubscription({ store, status: 'gracePeriod' });

    expect(await client.verifyPurchase(receipt)).toEqual({ tier: 'paid', until: '2030-03-17T10:00:00.000Z' });
  });

  it.each([{ bundleId: 'com.example.other' }, { environment: 'Xcode' }, { environment: 'LocalTesting' }])(
    'refuses a transaction with %j',
    async (transactionOverrides) => {
      const { receipt } = await createSubscription({ store, transactionOverrides });

      await expect(client.verifyPurchase(receipt)).rejects.toMatchObject(INVALID_RECEIPT);
    },
  );

  it.each([
    ['signed under another root', (receipt) => createAppStoreSigner().signPayload(jwt.decode(receipt))],
    ['with no signature', (receipt) => jwt.sign(jwt.decode(receipt), null, { algorithm: 'none' })],
    [
      'with an edited payload',
      (receipt) => {
        const payload = Buffer.from(JSON.stringify({ ...jwt.decode(receipt), expiresDate: 4e12 })).toString(
          'base64url',
        );
        return receipt.replace(/\..+\./, `.${payload}.`);
      },
    ],
    ['that is not a JWS', () => 'not-a-receipt'],
  ])('refuses a transaction %s', async (_description, forgeReceipt) => {
    const { receipt } = (await createSubscription({ store })).receipt;

    await expect(client.verifyPurchase({ store, receipt: forgeReceipt(receipt) })).rejects.toMatchObject(
      INVALID_RECEIPT,
    );
    expect(await listDocuments('entitlements')).toEqual([]);
  });

  it('ignores a notification that Apple did not sign', async () => {
    const { receipt } = (await createSubscription({ store, accountToken })).receipt;
    const data = {
      bundleId: 'app.lichba',
      appAppleId: 1234567890,
      environment: 'Production',
      signedTransactionInfo: receipt,
    };

    await postJson(`${FUNCTIONS_EMULATOR_URL}/handleAppStoreNotification`, {
      signedPayload: createAppStoreSigner().signPayload({ data }),
    });

    expect(await listDocuments('entitlements')).toEqual([]);
  });

  it("asks for a later attempt when Apple's API fails", async () => {
    const { receipt } = await createSubscription({ store, status: 'pending' });

    await expect(client.verifyPurchase(receipt)).rejects.toMatchObject({ code: 'account.errors.verificationDelayed' });
  });

  it('moves a subscription to the account that bought it again', async () => {
    const subscription = await createSubscription({ store, accountToken });
    await client.verifyPurchase(subscription.receipt);
    const newOwner = await createSignedInUser();

    await subscription.update({ accountToken: newOwner.accountToken });

    expect([await client.fetchEntitlement(uid), await newOwner.client.fetchEntitlement(newOwner.uid)]).toEqual([
      FREE,
      PAID,
    ]);
  });

  it('does not overwrite a state that was read from the store later', async () => {
    const subscription = await createSubscription({ store, status: 'refunded' });
    await client.verifyPurchase(subscription.receipt);
    const [reference] = await adminFirestore.collection('purchases').listDocuments();
    await reference.update({ readTime: Date.now() + 3_600_000 });

    await subscription.update({ status: 'active' });

    expect(await client.fetchEntitlement(uid)).toEqual(FREE);
  });
});

describe('Google Play', () => {
  const store = 'googlePlay';

  it('refuses a token that Google does not know', async () => {
    await expect(client.verifyPurchase({ store, receipt: 'unknown-token' })).rejects.toMatchObject(INVALID_RECEIPT);
  });

  it('acknowledges a purchase once', async () => {
    const { id, receipt } = await createSubscription({ store, accountToken });
    await client.verifyPurchase(receipt);
    await client.verifyPurchase(receipt);

    expect((await listAcknowledgedIds()).filter((acknowledgedId) => acknowledgedId === id)).toHaveLength(1);
  });

  it('neither grants nor acknowledges a pending purchase', async () => {
    const { id, receipt } = await createSubscription({ store, accountToken, status: 'pending' });

    expect(await client.verifyPurchase(receipt)).toEqual(FREE);
    expect(await listAcknowledgedIds()).not.toContain(id);
  });

  it('does not acknowledge a purchase that has no owner', async () => {
    const subscription = await createSubscription({ store, status: 'pending' });
    await subscription.update({ status: 'active' });

    expect(await listAcknowledgedIds()).not.toContain(subscription.id);
  });

  it('keeps access in the grace period', async () => {
    const { receipt } = await createSubscription({ store, status: 'gracePeriod' });

    expect(await client.verifyPurchase(receipt)).toEqual(PAID);
  });

  it('grants nothing for a token that a newer purchase replaced', async () => {
    const oldSubscription = await createSubscription({ store, expiresAt: '2035-01-01T00:00:00.000Z' });
    const newSubscription = await createSubscription({
      store,
      purchaseOverrides: { linkedPurchaseToken: oldSubscription.id },
    });
    await client.verifyPurchase(newSubscription.receipt);

    expect(await client.verifyPurchase(oldSubscription.receipt)).toEqual(PAID);
  });

  it('finds the owner of a subscription renewed in the Play Store', async () => {
    const outOfAppPurchaseContext = {
      expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: accountToken },
    };
    const subscription = await createSubscription({
      store,
      status: 'pending',
      purchaseOverrides: { outOfAppPurchaseContext },
    });

    await subscription.update({ status: 'active' });

    expect(await client.fetchEntitlement(uid)).toEqual(PAID);
  });
});
