import { millisecondsInHour } from 'date-fns/constants';
import { updateCashRegister } from '@/db/cashRegisters';
import { transactions } from '@/db/schema/transactions';
import { SHOP_OWNER } from '@/dev/demo/profiles';
import { createNodeEnvironment } from '@/dev/node/environment';
import { createProfile } from '@/services/profiles/profiles';
import { getOpenShift, getRegister, getShiftReport, searchReceipts } from '@/services/register/queries';
import { connectRegister } from '@/services/register/setup';
import { closeShift, openShift } from '@/services/register/shifts';
import { syncRegister } from '@/services/register/syncRegister';
import { restartEnvironment } from '../../support/environment';
import {
  createOpenShop,
  createShop,
  interceptRequests,
  listServerKinds,
  mockSignatures,
  reloadReceipt,
  sellItems,
} from '../../support/register';

const SALE_MARKER = '<CHECKBODY>';
const OFFLINE_BEGIN_MARKER = '<DOCTYPE>102';
const OFFLINE_END_MARKER = '<DOCTYPE>103';
const OFFLINE_SALE = ['offlineBegin', 'sale', 'offlineEnd'];

beforeAll(mockSignatures);

/** Fails the next request whose body contains `marker`. */
function failRequest(shop, marker, { isDelivered, staysOffline }) {
  interceptRequests(shop, async (forwardRequest, bodyText) => {
    if (!bodyText.includes(marker)) return forwardRequest();
    if (isDelivered) await forwardRequest();
    interceptRequests(shop, (forwardNextRequest) => forwardNextRequest());
    shop.network.setOffline(staysOffline);
    throw new TypeError('Network request failed');
  });
}

function reconnectShop({ network, dependencies, profile }, onProgress = undefined) {
  network.setOffline(false);
  return syncRegister(dependencies, profile.id, onProgress);
}

async function createOfflineShop(options = {}) {
  const shop = await createOpenShop(options);
  shop.network.setOffline(true);
  return shop;
}

/** A second phone with the same key and register, which has joined the open shift. */
async function createOtherPhone(shop) {
  const environment = await createNodeEnvironment();
  const { dependencies } = environment;
  const profile = createProfile(dependencies, SHOP_OWNER, { group: 2, vatPayer: false });
  interceptRequests({ network: environment.network, register: shop.register }, (forwardRequest) => forwardRequest());
  connectRegister(dependencies, profile.id, {
    details: getRegister(shop.dependencies, shop.profile.id).details,
    isTestMode: false,
  });
  await openShift(dependencies, profile.id);
  return { ...environment, profile, shiftId: getOpenShift(dependencies, profile.id).id };
}

describe('offline work', () => {
  it.each([false, true])('keeps the offline number when the server confirms it (isTestMode=%s)', async (isTestMode) => {
    const shop = await createOfflineShop({ isTestMode });
    const receipt = await sellItems(shop);

    await reconnectShop(shop);

    expect(receipt).toMatchObject({ status: 'offline', fiscalNo: expect.stringMatching(/^70001\.2\.\d+$/) });
    expect(reloadReceipt(shop, receipt)).toMatchObject({ status: 'fiscal', fiscalNo: receipt.fiscalNo });
  });

  it('starts on HTTP 503', async () => {
    const shop = await createOpenShop();
    shop.register.server.setSwitches({ outage: 'status503' });

    expect((await sellItems(shop)).status).toBe('offline');
  });

  it('uploads several packages with progress, and takes a sale made meanwhile', async () => {
    const shop = await createOfflineShop();
    for (let index = 0; index < 120; index += 1) await sellItems(shop, { payment: 'card' });
    const progressEvents = [];

    await reconnectShop(shop, (progress) => {
      if (progressEvents.push(progress) === 50) void sellItems(shop);
    });

    expect(progressEvents.at(-1)).toEqual({ signedCount: 121, receiptCount: 121 });
    expect(listServerKinds(shop)).toEqual(['openShift', 'offlineBegin', ...Array(121).fill('sale'), 'offlineEnd']);
  });

  it('does not close a shift with unsent receipts', async () => {
    const shop = await createOfflineShop();
    await sellItems(shop);

    await expect(closeShift(shop.dependencies, shop.shiftId)).rejects.toMatchObject({
      code: 'register.errors.unsentReceipts',
    });
  });

  it('stops sales at the monthly limit until the connection returns', async () => {
    const shop = await createOfflineShop();
    updateCashRegister(shop.dependencies.database, shop.profile.id, {
      offlineUsage: { month: '2026-10', durationMs: 167 * millisecondsInHour },
    });
    await sellItems(shop);
    shop.clock.advanceTime(millisecondsInHour);

    await expect(sellItems(shop)).rejects.toMatchObject({ code: 'register.errors.offlineLimitReached' });
    await reconnectShop(shop);
    expect((await sellItems(shop)).status).toBe('fiscal');
  });

  it('is refused when the server issued no seed', async () => {
    const shop = await createShop();
    shop.register.server.setSwitches({ barsOfflineWork: true });
    await openShift(shop.dependencies, shop.profile.id);
    shop.network.setOffline(true);

    await expect(sellItems(shop)).rejects.toMatchObject({ code: 'register.errors.offlineBarred' });
  });

  it('keeps receipt times in order when the phone’s clock is set back', async () => {
    const shop = await createOfflineShop();
    const firstReceipt = await sellItems(shop);
    shop.clock.advanceTime(-millisecondsInHour);

    expect((await sellItems(shop)).issuedAt).toEqual(firstReceipt.issuedAt);
  });
});

describe('a receipt with no reply', () => {
  it.each([true, false])(
    'is registered once when the server is still reachable (isDelivered=%s)',
    async (isDelivered) => {
      const shop = await createOpenShop();
      failRequest(shop, SALE_MARKER, { isDelivered, staysOffline: false });

      expect(await sellItems(shop)).toMatchObject({ status: 'fiscal', fiscalNo: '9000000002' });
      expect(listServerKinds(shop)).toEqual(['openShift', 'sale']);
    },
  );

  it.each([true, false])('is repeated offline and its original revoked (isDelivered=%s)', async (isDelivered) => {
    const shop = await createOpenShop();
    failRequest(shop, SALE_MARKER, { isDelivered, staysOffline: true });
    const receipt = await sellItems(shop);

    await reconnectShop(shop);

    expect(reloadReceipt(shop, receipt)).toMatchObject({ status: 'fiscal', fiscalNo: receipt.fiscalNo });
    expect(listServerKinds(shop)).toEqual(['openShift', 'revoked sale', ...OFFLINE_SALE]);
  });

  it.each([true, false])(
    'after a long outage keeps its number only if the server accepts the gap (%s)',
    async (acceptsNumberGap) => {
      const shop = await createOpenShop();
      shop.register.server.setSwitches({ acceptsNumberGap });
      failRequest(shop, SALE_MARKER, { isDelivered: false, staysOffline: true });
      const receipt = await sellItems(shop);
      shop.clock.advanceTime(millisecondsInHour);

      await reconnectShop(shop);

      expect(reloadReceipt(shop, receipt).fiscalNo === receipt.fiscalNo).toBe(acceptsNumberGap);
      expect(listServerKinds(shop)).toEqual(['openShift', ...OFFLINE_SALE]);
    },
  );

  it('stays pending when offline work is barred, and is sent after a restart', async () => {
    const shop = await createShop();
    shop.register.server.setSwitches({ barsOfflineWork: true });
    await openShift(shop.dependencies, shop.profile.id);
    failRequest(shop, SALE_MARKER, { isDelivered: false, staysOffline: true });
    const receipt = await sellItems(shop);
    shop.clock.advanceTime(millisecondsInHour);

    await reconnectShop(await restartEnvironment(shop));

    expect(receipt).toMatchObject({ status: 'pending', fiscalNo: null });
    expect(reloadReceipt(shop, receipt)).toMatchObject({ status: 'fiscal', fiscalNo: '9000000002' });
  });
});

describe('other documents with no reply', () => {
  it.each([
    [true, ['openShift', 'offlineBegin', 'sale', 'sale', 'offlineEnd']],
    [false, ['openShift', ...OFFLINE_SALE, ...OFFLINE_SALE]],
  ])('keeps selling after a session’s end (rollsBackSessionEnd=%s)', async (rollsBackSessionEnd, expectedKinds) => {
    const shop = await createOfflineShop();
    shop.register.server.setSwitches({ rollsBackSessionEnd });
    await sellItems(shop);
    failRequest(shop, OFFLINE_END_MARKER, { isDelivered: true, staysOffline: true });
    await expect(reconnectShop(shop)).rejects.toMatchObject({ code: 'common.errors.offline' });

    await sellItems(shop);
    await reconnectShop(shop);

    expect(listServerKinds(shop)).toEqual(expectedKinds);
  });

  it('allows no sale after a Z report, and does not send it twice', async () => {
    const shop = await createOpenShop();
    failRequest(shop, '<ZREPHEAD>', { isDelivered: true, staysOffline: true });
    await expect(closeShift(shop.dependencies, shop.shiftId)).rejects.toMatchObject({ code: 'common.errors.offline' });

    await expect(sellItems(shop)).rejects.toMatchObject({ code: 'register.errors.shiftClosing' });
    shop.network.setOffline(false);
    await closeShift(shop.dependencies, shop.shiftId);

    expect(listServerKinds(shop)).toEqual(['openShift', 'zReport', 'closeShift']);
  });
});

describe('renumbering', () => {
  /** The sale never reached the server, and is now too old to be registered online. */
  async function createShopWithGap() {
    const shop = await createOpenShop();
    failRequest(shop, SALE_MARKER, { isDelivered: false, staysOffline: true });
    const receipt = await sellItems(shop);
    shop.clock.advanceTime(millisecondsInHour);
    return { shop, receipt };
  }

  it('is reported, and keeps the receipt searchable by the number that the customer holds', async () => {
    const { shop, receipt } = await createShopWithGap();

    await reconnectShop(shop);

    expect(getRegister(shop.dependencies, shop.profile.id).renumberedShiftId).toBe(shop.shiftId);
    expect(searchReceipts(shop.dependencies, shop.profile.id, receipt.fiscalNo)).toMatchObject([
      { id: receipt.id, status: 'fiscal', replacedFiscalNos: [receipt.fiscalNo] },
    ]);
  });

  it('leaves one income row, with the registered number', async () => {
    const { shop, receipt } = await createShopWithGap();

    await reconnectShop(shop);

    expect(shop.dependencies.database.select().from(transactions).all()).toMatchObject([
      { taxableMinor: 55_00, description: `Чек № ${reloadReceipt(shop, receipt).fiscalNo}` },
    ]);
  });

  it.each([
    [OFFLINE_BEGIN_MARKER, 'Код помилки: 2 OperatorAccessToTransactionsRegistrarNotGranted'],
    [OFFLINE_BEGIN_MARKER, 'Bad Request'],
    ['<ORDERTAXNUM>70001.2.', 'Код помилки: 10 PackageValidationError'],
    ['<ORDERNUM>2<', 'Bad Request'],
  ])('does not follow a refusal that new numbers cannot fix (%s, %s)', async (marker, replyText) => {
    const { shop, receipt } = await createShopWithGap();
    shop.register.server.setSwitches({ acceptsNumberGap: true });
    interceptRequests(shop, async (forwardRequest, bodyText) =>
      bodyText.includes(marker) ? new Response(replyText, { status: 400 }) : forwardRequest(),
    );

    await expect(reconnectShop(shop)).rejects.toThrow('fiscal server');

    expect(reloadReceipt(shop, receipt)).toMatchObject({ status: 'offline', fiscalNo: receipt.fiscalNo });
  });

  it('is avoided by asking about an unanswered session end before the next sale', async () => {
    const shop = await createOfflineShop();
    shop.register.server.setSwitches({ rollsBackSessionEnd: false });
    await sellItems(shop);
    failRequest(shop, OFFLINE_END_MARKER, { isDelivered: true, staysOffline: false });
    await expect(reconnectShop(shop)).rejects.toMatchObject({ code: 'common.errors.offline' });

    expect(await sellItems(shop)).toMatchObject({ status: 'fiscal', fiscalNo: '9000000005' });
  });
});

describe('a rejection', () => {
  it.each([false, true])(
    'leaves no receipt and frees its number (sendsErrorsAsTickets=%s)',
    async (sendsErrorsAsTickets) => {
      const shop = await createOpenShop();
      shop.register.server.setSwitches({ requiresTimestamp: true, sendsErrorsAsTickets });

      await expect(sellItems(shop)).rejects.toMatchObject({ params: { reason: 'Підпис не містить позначки часу' } });
      shop.register.server.setSwitches({ requiresTimestamp: false });
      await sellItems(shop);

      expect(getShiftReport(shop.dependencies, shop.shiftId).receipts).toMatchObject([{ fiscalNo: '9000000002' }]);
    },
  );

  it('is avoided on a phone whose clock is wrong', async () => {
    const shop = await createOpenShop();
    const clock = { ...shop.clock, getNow: () => new Date('2026-10-12T13:00:00+03:00') };

    const receipt = await sellItems({ ...shop, dependencies: { ...shop.dependencies, clock } });

    expect(receipt).toMatchObject({ status: 'fiscal', issuedAt: new Date('2026-10-12T10:00:00+03:00') });
  });
});

describe('another device', () => {
  it('can close the shift of a lost phone with its totals', async () => {
    const shop = await createOpenShop();
    await sellItems(shop);
    const { dependencies, shiftId } = await createOtherPhone(shop);

    await closeShift(dependencies, shiftId);

    expect(getShiftReport(dependencies, shiftId).totals.sales.totalMinor).toBe(55_00);
  });

  it('costs one retry when it has taken the next number', async () => {
    const shop = await createOpenShop();
    await sellItems(await createOtherPhone(shop));

    await expect(sellItems(shop)).rejects.toMatchObject({ code: 'register.errors.stateConflict' });
    expect((await sellItems(shop)).fiscalNo).toBe('9000000003');
  });

  it('closes the shift here too', async () => {
    const shop = await createOpenShop();
    const otherPhone = await createOtherPhone(shop);
    await closeShift(otherPhone.dependencies, otherPhone.shiftId);

    await expect(sellItems(shop)).rejects.toMatchObject({ code: 'register.errors.stateConflict' });
    expect(getOpenShift(shop.dependencies, shop.profile.id)).toBeUndefined();
  });

  it('does not lose the offline receipts of a shift that it closed', async () => {
    const shop = await createOfflineShop();
    await sellItems(shop);
    const otherPhone = await createOtherPhone(shop);
    await closeShift(otherPhone.dependencies, otherPhone.shiftId);

    await reconnectShop(shop);

    expect(listServerKinds(shop).slice(3)).toEqual(['offlineBegin', 'openShift', 'sale', 'offlineEnd']);
  });
});
