import { transactions } from '@/db/schema/transactions';
import {
  getReceiptDetails,
  getShiftReport,
  listRecentProducts,
  listShifts,
  searchReceipts,
} from '@/services/register/queries';
import { sendToPrinter } from '@/services/register/printouts';
import { buildReceiptPrintout } from '@/services/register/receiptPrintout';
import { issueCashMovement, issueRefund, issueSale } from '@/services/register/receipts';
import { updateRegisterSettings } from '@/services/register/setup';
import { closeShift, openShift } from '@/services/register/shifts';
import { rescheduleReminders } from '@/services/reminders/rescheduleReminders';
import { updateSettings } from '@/services/settings';
import {
  COFFEE,
  COOKIES,
  createOpenShop,
  createReceiptKey,
  listServerKinds,
  mockSignatures,
  sellItems,
} from '../../support/register';
import { buildRow, importRows } from '../../support/statements';

beforeAll(mockSignatures);

function listTransactions({ dependencies }) {
  return dependencies.database.select().from(transactions).all();
}

function refundItems(shop, sale, quantities = [1]) {
  return issueRefund(shop.dependencies, createReceiptKey(shop), { saleId: sale.id, quantities });
}

function moveCash(shop, kind, amountMinor) {
  return issueCashMovement(shop.dependencies, createReceiptKey(shop), { kind, amountMinor });
}

function getPrintout({ dependencies }, receipt) {
  return buildReceiptPrintout(getReceiptDetails(dependencies, receipt.id));
}

describe('a shift', () => {
  it.each([false, true])('closes with a Z report of its receipts (quotesNumbers=%s)', async (quotesNumbers) => {
    const shop = await createOpenShop();
    shop.register.server.setSwitches({ quotesNumbers });
    await moveCash(shop, 'deposit', 500_00);
    await sellItems(shop, { items: [COFFEE, COOKIES] });
    await refundItems(shop, await sellItems(shop, { payment: 'card' }));
    await moveCash(shop, 'withdrawal', 600_00);

    await closeShift(shop.dependencies, shop.shiftId);

    expect(getShiftReport(shop.dependencies, shop.shiftId)).toMatchObject({
      shift: { status: 'closed', zNumber: '9000000007' },
      totals: { sales: { receiptCount: 2, totalMinor: 171_50, roundingMinor: -12 }, refunds: { totalMinor: 55_00 } },
      cashMinor: 16_50,
    });
  });

  it('starts with the cash that the previous one left', async () => {
    const shop = await createOpenShop();
    await sellItems(shop);
    await closeShift(shop.dependencies, shop.shiftId);

    await openShift(shop.dependencies, shop.profile.id);

    expect(listShifts(shop.dependencies, shop.profile.id, 1)[0].shift.openingCashMinor).toBe(55_00);
  });

  it('refuses a sale after 24 hours, and still closes', async () => {
    const shop = await createOpenShop();
    shop.clock.setDate('2026-10-13');

    await expect(sellItems(shop)).rejects.toMatchObject({ code: 'register.errors.shiftExpired' });
    await closeShift(shop.dependencies, shop.shiftId);
    expect(listServerKinds(shop)).toEqual(['openShift', 'zReport', 'closeShift']);
  });

  it('has a reminder an hour before its end, until it closes', async () => {
    const { dependencies, notifier, shiftId } = await createOpenShop();
    notifier.setPermission('granted');
    updateSettings(dependencies, { remindersOn: false });

    await rescheduleReminders(dependencies);
    expect(notifier.listNotifications()).toMatchObject([
      { fireAt: new Date('2026-10-13T09:00:00+03:00'), target: { screen: 'register' } },
    ]);

    await closeShift(dependencies, shiftId);
    await rescheduleReminders(dependencies);
    expect(notifier.listNotifications()).toEqual([]);
  });

  it('has its reminder within the limit of 50 pending notifications', async () => {
    const { dependencies, notifier, profile } = await createOpenShop({ group: 2, date: '2025-01-02' });
    notifier.setPermission('granted');

    await rescheduleReminders(dependencies);

    const pendingIds = await notifier.getPendingIds();
    expect(pendingIds).toHaveLength(50);
    expect(pendingIds).toContain(`shift:${profile.id}`);
  });

  it('keeps its mode while it is open', async () => {
    const { dependencies, profile } = await createOpenShop();

    expect(() => updateRegisterSettings(dependencies, profile.id, { isTestMode: true })).toThrow('is in a shift');
  });
});

describe('receipts', () => {
  it('issues one receipt for a double tap', async () => {
    const shop = await createOpenShop();
    const key = createReceiptKey(shop);
    const pressPay = () => issueSale(shop.dependencies, key, { items: [COFFEE], payment: 'cash' });

    await Promise.all([pressPay(), pressPay()]);

    expect(listServerKinds(shop)).toEqual(['openShift', 'sale']);
  });

  it('accepts only one of two simultaneous refunds of the same item', async () => {
    const shop = await createOpenShop();
    const sale = await sellItems(shop, { payment: 'card' });

    const results = await Promise.allSettled([refundItems(shop, sale), refundItems(shop, sale)]);

    expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'register.errors.refundTooLarge' } }]);
  });

  it('refuses a fiscal refund of a test sale', async () => {
    const shop = await createOpenShop({ isTestMode: true });
    const sale = await sellItems(shop, { payment: 'card' });
    await closeShift(shop.dependencies, shop.shiftId);
    updateRegisterSettings(shop.dependencies, shop.profile.id, { isTestMode: false });
    await openShift(shop.dependencies, shop.profile.id);

    await expect(refundItems(shop, sale)).rejects.toMatchObject({ code: 'register.errors.refundModeMismatch' });
  });

  it('refuses to pay out more cash than the drawer holds', async () => {
    const shop = await createOpenShop();
    await sellItems(shop);

    await expect(moveCash(shop, 'withdrawal', 55_01)).rejects.toMatchObject({ code: 'register.errors.notEnoughCash' });
  });

  it('remembers each product at its latest price', async () => {
    const shop = await createOpenShop();
    await sellItems(shop, { items: [COFFEE, COOKIES] });
    await sellItems(shop, { items: [{ ...COFFEE, priceMinor: 60_00 }] });

    expect(listRecentProducts(shop.dependencies, shop.profile.id, { searchText: 'КАВ', limit: 9 })).toMatchObject([
      { name: 'Кава', priceMinor: 60_00 },
    ]);
  });

  it('finds a receipt by the end of its number', async () => {
    const shop = await createOpenShop();
    await sellItems(shop);
    await sellItems(shop);

    expect(searchReceipts(shop.dependencies, shop.profile.id, '003')).toMatchObject([{ fiscalNo: '9000000003' }]);
  });
});

describe('income', () => {
  it('rises by a cash sale and falls by its refund', async () => {
    const shop = await createOpenShop();

    await refundItems(shop, await sellItems(shop, { items: [COFFEE, COOKIES] }), [1, 0]);

    expect(listTransactions(shop)).toMatchObject([
      { date: '2026-10-12', taxableMinor: 116_50, description: 'Чек № 9000000002', needsReview: false },
      { taxableMinor: -55_00, needsReview: false },
    ]);
  });

  it('leaves out a VAT payer’s VAT', async () => {
    const shop = await createOpenShop({ vatPayer: true });

    await sellItems(shop, { items: [{ ...COFFEE, priceMinor: 120_00, vatPercent: 20 }, COFFEE] });

    expect(listTransactions(shop)).toMatchObject([{ amountMinor: 175_00, taxableMinor: 155_00, needsReview: false }]);
  });

  it('falls by a VAT payer’s refund without the VAT of the returned item', async () => {
    const shop = await createOpenShop({ vatPayer: true });
    const sale = await sellItems(shop, { items: [{ ...COFFEE, priceMinor: 120_00, vatPercent: 20 }, COFFEE] });

    await refundItems(shop, sale, [1, 0]);

    expect(listTransactions(shop)[1].taxableMinor).toBe(-100_00);
  });

  it('does not count the takings again when they are banked', async () => {
    const shop = await createOpenShop();
    await sellItems(shop);

    await importRows(shop, [
      buildRow({
        date: '2026-10-12',
        amountMinor: 55_00,
        counterparty: '',
        description: 'Внесення готівки, торгова виручка',
      }),
    ]);

    expect(listTransactions(shop).map((row) => row.taxableMinor)).toEqual([55_00, 0]);
  });

  it('ignores card sales and service receipts', async () => {
    const shop = await createOpenShop();

    await sellItems(shop, { payment: 'card' });
    await moveCash(shop, 'deposit', 500_00);

    expect(listTransactions(shop)).toEqual([]);
  });

  it('ignores test receipts', async () => {
    const shop = await createOpenShop({ isTestMode: true });

    await sellItems(shop);

    expect(listTransactions(shop)).toEqual([]);
  });
});

describe('the customer’s receipt', () => {
  const listLines = ({ sections, footer }) =>
    [...sections.flat(), ...footer].map(({ text, value }) => (value ? `${text} | ${value}` : text));

  it('has the mandatory lines and the verification link', async () => {
    const shop = await createOpenShop({ vatPayer: true });

    const printout = getPrintout(
      shop,
      await sellItems(shop, { items: [{ ...COOKIES, vatPercent: 20 }], providedMinor: 100_00 }),
    );

    expect(listLines(printout)).toEqual([
      'ФОП Умовна Мар’яна Євгенівна',
      'Кав’ярня «Ґанок»',
      'м. Київ, вул. Вигадана, 1',
      'ПН 9900010220',
      '0,33 кг × 186,00',
      'Печиво | 61,38 А',
      'ГОТІВКА | 100,00 грн',
      'СУМА | 61,38',
      'ПДВ А 20% | 10,23',
      'ЗАОКРУГЛЕННЯ | 0,12',
      'ДО СПЛАТИ | 61,50 грн',
      'РЕШТА | 38,50 грн',
      'ЧЕК № 9000000002',
      '12.10.2026 10:00:00',
      'ОНЛАЙН',
      'ФН ПРРО 4000102201',
      'ФІСКАЛЬНИЙ ЧЕК',
      'Лічба',
    ]);
    expect(printout.verificationUrl).toBe(
      'https://cabinet.tax.gov.ua/cashregs/check?id=9000000002&date=20261012&time=100000&fn=4000102201&sm=61.50',
    );
  });

  it('shows the control number and links the previous hash when issued offline', async () => {
    const shop = await createOpenShop();
    shop.network.setOffline(true);
    await sellItems(shop);

    const printout = getPrintout(shop, await sellItems(shop));

    expect(listLines(printout).join('\n')).toMatch(/ЧЕК № 70001\.3\.(\d+)\n.*\nОФЛАЙН\nКонтрольне число \1\n/);
    expect(printout.verificationUrl).toMatch(/&mac=[0-9a-f]{64}$/);
  });

  it('never calls a test receipt fiscal', async () => {
    const shop = await createOpenShop({ isTestMode: true });

    const lines = listLines(getPrintout(shop, await sellItems(shop)));

    expect(lines).toContain('ТЕСТОВИЙ НЕФІСКАЛЬНИЙ ДОКУМЕНТ');
    expect(lines).not.toContain('ФІСКАЛЬНИЙ ЧЕК');
  });

  it('prints markup in an item name as text', async () => {
    const shop = await createOpenShop();
    const receipt = await sellItems(shop, { items: [{ ...COFFEE, name: '<b>Кава' }] });

    await sendToPrinter(shop.dependencies, getPrintout(shop, receipt));

    expect(shop.phone.printedPages[0]).toContain('&#60;b&#62;Кава');
  });
});
