import { getShiftReport, listShifts } from '@/services/register/queries';
import { closeShift, openShift } from '@/services/register/shifts';
import { hasUnsentDocuments, syncRegister } from '@/services/register/syncRegister';
import { listStoredAmounts } from '../support/banks';
import { expectRecoveryAtEachStep, FAULT_NAMES } from '../support/interruptions';
import { createOpenShop, createShop, listServerDocuments, mockSignatures, sellItems } from '../support/register';

const ONE_SALE = {
  serverKinds: ['openShift', 'sale'],
  receipts: [{ status: 'fiscal', isOnServer: true }],
  amounts: [55_00],
};

beforeAll(mockSignatures);

const syncShop = ({ dependencies, profile }) => syncRegister(dependencies, profile.id);
const listOwnShifts = ({ dependencies, profile }) => listShifts(dependencies, profile.id, 5).map(({ shift }) => shift);
const listReceipts = (shop) => listOwnShifts(shop).flatMap(({ id }) => getShiftReport(shop.dependencies, id).receipts);

/** An interrupted sale may be registered in an offline session, under another number. */
function readState(shop) {
  const documents = listServerDocuments(shop).filter(
    ({ kind, isRevoked }) => !isRevoked && !kind.startsWith('offline'),
  );
  return {
    serverKinds: documents.map(({ kind }) => kind),
    receipts: listReceipts(shop).map(({ status, fiscalNo }) => ({
      status,
      isOnServer: documents.some((document) => document.fiscalNo === fiscalNo),
    })),
    shifts: listOwnShifts(shop).map(({ status, zNumber, zTotals }) => ({ status, zNumber, zTotals })),
    amounts: listStoredAmounts(shop),
    hasUnsentDocuments: hasUnsentDocuments(shop.dependencies, shop.profile.id),
  };
}

it.each(FAULT_NAMES)('opens one shift after %s at any step', async (faultName) => {
  const runAction = ({ dependencies, profile }) => openShift(dependencies, profile.id);

  expect(await expectRecoveryAtEachStep(await createShop(), faultName, { runAction, readState })).toMatchObject({
    serverKinds: ['openShift'],
    shifts: [{ status: 'open' }],
  });
});

it.each(FAULT_NAMES)('registers a sale once after %s at any step', async (faultName) => {
  /** The cashier enters the sale again after an error, or when the shift does not list it. */
  async function resumeAction(shop, { errorMessage }) {
    await syncShop(shop);
    if (errorMessage || listReceipts(shop).length === 0) await sellItems(shop);
  }

  expect(
    await expectRecoveryAtEachStep(await createOpenShop(), faultName, {
      runAction: sellItems,
      resumeAction,
      readState,
    }),
  ).toMatchObject(ONE_SALE);
});

it.each(FAULT_NAMES)(
  'uploads an offline sale once, under its printed number, after %s at any step',
  async (faultName) => {
    const shop = await createOpenShop();
    shop.network.setOffline(true);
    const { fiscalNo } = await sellItems(shop);
    shop.network.setOffline(false);
    const scenario = {
      runAction: syncShop,
      readState: (copy) => ({ ...readState(copy), fiscalNo: listReceipts(copy)[0].fiscalNo }),
    };

    expect(await expectRecoveryAtEachStep(shop, faultName, scenario)).toMatchObject({ ...ONE_SALE, fiscalNo });
  },
);

it.each(FAULT_NAMES)('closes a shift with one Z report after %s at any step', async (faultName) => {
  const shop = await createOpenShop();
  await sellItems(shop);
  const runAction = ({ dependencies }) => closeShift(dependencies, shop.shiftId);

  expect(await expectRecoveryAtEachStep(shop, faultName, { runAction, readState })).toMatchObject({
    serverKinds: ['openShift', 'sale', 'zReport', 'closeShift'],
    shifts: [{ status: 'closed', zTotals: { sales: { totalMinor: 55_00 } } }],
  });
});
