import { act, screen, waitFor, within } from '@testing-library/react-native';
import { SHOP_OWNER } from '@/dev/demo/profiles';
import { getShiftReport } from '@/services/register/queries';
import { syncRegister } from '@/services/register/syncRegister';
import { createTestEnvironment } from '../support/environment';
import { COFFEE, createOpenShop, createShop, listServerKinds, sellItems } from '../support/register';
import { fillField, openScreen, pressControl, renderApp } from '../support/screens';

async function createKeyOwner() {
  const environment = await createTestEnvironment(SHOP_OWNER);
  await environment.cabinet.installTestKey(environment.profile.id);
  return environment;
}

async function openRegisterTab(environment) {
  await renderApp(environment);
  await openScreen('Tabs', { screen: 'Register' });
}

/** The register tab after one sale of coffee. */
async function openAfterSale(saleOverrides = {}) {
  const shop = await createOpenShop();
  await sellItems(shop, saleOverrides);
  await openRegisterTab(shop);
  return shop;
}

function getLastReceipt({ dependencies, shiftId }) {
  return getShiftReport(dependencies, shiftId).receipts[0];
}

describe('set-up', () => {
  it('connects the chosen register in test mode', async () => {
    await openRegisterTab(await createKeyOwner());

    await pressControl('Обрати касу');
    await pressControl(/Кіоск/, 'radio');
    await pressControl('Тестовий режим', 'switch');
    await pressControl('Підключити касу');
    await screen.findByText('Касу підключено');

    expect(screen.getByText('Кіоск «Ґанок у парку»')).toBeOnTheScreen();
    expect(screen.getByText('Чеки нефіскальні. Не видавайте їх покупцям.')).toBeOnTheScreen();
  });

  it('says what to register when the key has no registers', async () => {
    const environment = await createKeyOwner();
    environment.register.server.setSwitches({ hasNoRegisters: true });
    await openRegisterTab(environment);

    await pressControl('Обрати касу');

    expect(await screen.findByText('Кас для цього КЕП немає')).toBeOnTheScreen();
  });
});

it('schedules the closing reminder when a shift opens', async () => {
  const shop = await createShop();
  await openRegisterTab(shop);

  await pressControl('Відкрити зміну');
  await screen.findByText('Зміну відкрито');

  await waitFor(async () => expect(await shop.notifier.getPendingIds()).toContain(`shift:${shop.profile.id}`));
});

it.each([
  [false, 'fiscal'],
  [true, 'offline'],
])('sells a repeat item in three taps (isOffline=%s)', async (isOffline, status) => {
  const shop = await openAfterSale();
  shop.network.setOffline(isOffline);

  await pressControl('Новий чек');
  await pressControl('Кава, 55,00 ₴');
  await pressControl('Картка');

  expect(getLastReceipt(shop)).toMatchObject({ payment: 'card', totalMinor: 55_00, status });
  expect(screen.getByLabelText('QR-код для перевірки чека')).toBeOnTheScreen();
});

it('shows the change on the issued receipt', async () => {
  await openAfterSale();
  await pressControl('Новий чек');
  await pressControl('Кава, 55,00 ₴');

  await pressControl('200 ₴');
  await pressControl('Готівка');

  expect(within(screen.getByTestId('receipt-summary')).getByText('145,00 ₴')).toBeOnTheScreen();
});

it('does not call the number of a test receipt fiscal', async () => {
  const shop = await createOpenShop({ isTestMode: true });
  const { id: receiptId, fiscalNo } = await sellItems(shop);
  await renderApp(shop);

  await openScreen('Receipt', { receiptId });

  expect(screen.getByText(`Тестовий № ${fiscalNo}`)).toBeOnTheScreen();
  expect(screen.queryByText(/^Фіскальний №/)).toBeNull();
});

it('lets a VAT payer choose the rate of an item', async () => {
  const shop = await createOpenShop({ vatPayer: true });
  await openRegisterTab(shop);
  await pressControl('Новий чек');
  await pressControl('Додати товар');

  await fillField('Назва', 'Бинт');
  await fillField('Ціна', '107');
  await pressControl('7%', 'radio');
  await pressControl('Додати в чек');
  await pressControl('Картка');

  expect(screen.getByText('ПДВ В 7%')).toBeOnTheScreen();
});

it('keeps a half-typed item when its sheet is closed', async () => {
  await openRegisterTab(await createOpenShop());
  await pressControl('Новий чек');
  await pressControl('Додати товар');
  await fillField('Назва', 'Лате');

  await pressControl('Закрити');
  await pressControl('Додати товар');

  expect(screen.getByLabelText('Назва')).toHaveDisplayValue('Лате');
});

it('keeps the cart after a rejection, so that one more tap completes the sale', async () => {
  const shop = await openAfterSale();
  await pressControl('Новий чек');
  await pressControl('Кава, 55,00 ₴');
  shop.register.server.setSwitches({ requiresTimestamp: true });
  shop.cabinet.server.updateSettings({ authorityFault: 'unreachable' });
  await pressControl('Картка');
  await screen.findByText(/Податкова не прийняла документ/);

  shop.register.server.setSwitches({ requiresTimestamp: false });
  await pressControl('Картка');

  expect(listServerKinds(shop)).toEqual(['openShift', 'sale', 'sale']);
});

it('refunds a part of a receipt, and no more than was sold', async () => {
  await openAfterSale({ items: [{ ...COFFEE, qty: 3 }] });
  await pressControl(/Кава/);
  await pressControl('Оформити повернення');

  await fillField('Кава', '4');
  expect(screen.getByText('Введіть від 0 до 3 шт')).toBeOnTheScreen();
  await fillField('Кава', '2');
  await pressControl('Повернути 110,00 ₴');

  expect(screen.getByText('ВИДАТКОВИЙ ЧЕК')).toBeOnTheScreen();
});

describe('a double tap', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
  afterEach(() => jest.useRealTimers());

  async function expectTemporaryGuard() {
    expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
    await act(async () => jest.advanceTimersByTime(400));
    expect(screen.queryByTestId('double-tap-guard')).toBeNull();
  }

  it('on “add to receipt” does not reach the payment buttons', async () => {
    await openRegisterTab(await createOpenShop());
    await pressControl('Новий чек');
    await pressControl('Додати товар');
    await fillField('Назва', 'Лате');
    await fillField('Ціна', '70');

    await pressControl('Додати в чек');

    await expectTemporaryGuard();
  });

  it('on a payment button does not leave the issued receipt, while a chip delays nothing', async () => {
    await openAfterSale();
    await pressControl('Новий чек');
    await pressControl('Кава, 55,00 ₴');
    expect(screen.queryByTestId('double-tap-guard')).toBeNull();

    await pressControl('Картка');

    await expectTemporaryGuard();
  });

  it('on “make a refund” does not submit the refund', async () => {
    await openAfterSale();
    await pressControl(/Кава/);

    await pressControl('Оформити повернення');

    await expectTemporaryGuard();
  });
});

it('refuses an item name that would be empty in the document', async () => {
  await openRegisterTab(await createOpenShop());
  await pressControl('Новий чек');
  await pressControl('Додати товар');

  await fillField('Назва', '\ufe0f');
  await pressControl('Додати в чек');

  expect(screen.getByText('Введіть назву літерами або цифрами')).toBeOnTheScreen();
});

it('tells the cashier which receipts got new numbers', async () => {
  const shop = await createOpenShop();
  shop.register.server.setSwitches({ connectionDrop: 'beforeRegistering' });
  const { fiscalNo } = await sellItems(shop);
  shop.clock.setDate('2026-10-12', '11:00:00');
  shop.register.server.setSwitches({ connectionDrop: 'none' });
  await syncRegister(shop.dependencies, shop.profile.id);
  await openRegisterTab(shop);

  await pressControl(/Номери чеків змінилися/);
  await pressControl(/Новий номер/);

  expect(screen.getByText(`Замість чека № ${fiscalNo}`)).toBeOnTheScreen();
  expect(screen.queryByText('Номери чеків змінилися', { includeHiddenElements: true })).toBeNull();
});

it('withdraws all the cash', async () => {
  const shop = await openAfterSale();

  await pressControl('Видача');
  await pressControl('Уся готівка');
  await pressControl('Видати з каси');

  expect(getLastReceipt(shop)).toMatchObject({ kind: 'withdrawal', totalMinor: 55_00 });
});

it('shares a receipt as a PDF with its QR code', async () => {
  const { phone } = await openAfterSale();
  await pressControl(/Кава/);

  await pressControl('Поділитися');

  expect(phone.sharedFiles).toMatchObject([{ name: 'receipt-9000000002.pdf' }]);
  expect(Buffer.from(phone.sharedFiles[0].bytes).toString()).toMatch(/ЧЕК № 9000000002.*<svg/);
});

it('sends offline receipts with no tap once the network is back', async () => {
  const shop = await createOpenShop();
  shop.network.setOffline(true);
  await sellItems(shop);
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  await openRegisterTab(shop);
  expect(screen.getByText('36 год')).toBeOnTheScreen();

  shop.network.setOffline(false);
  await act(async () => setIntervalSpy.mock.calls.forEach(([onInterval]) => onInterval()));

  await waitFor(() => expect(listServerKinds(shop)).toContain('offlineEnd'));
  expect(screen.queryByText('Каса працює офлайн')).toBeNull();
});

it('explains why sales stop after 24 hours', async () => {
  const shop = await createOpenShop();
  shop.clock.setDate('2026-10-13');

  await openRegisterTab(shop);

  expect(screen.getByText(/Зміна триває понад 24 години/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Новий чек' })).toBeNull();
});
