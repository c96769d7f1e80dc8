import { screen } from '@testing-library/react-native';
import { getRecipient } from '@/services/payments/recipients';
import { createTestEnvironment } from '../support/environment';
import { buildPaymentRow, ESV_Q2, ESV_Q3, readObligation } from '../support/payments';
import { fillField, openScreen, pressControl, renderApp } from '../support/screens';
import { importRows } from '../support/statements';

const QR_LABEL = 'QR-код для сплати';
const PAST_PAYMENT = [ESV_Q2, '2026-07-15'];

/** `payments` are the arguments of `buildPaymentRow`. */
async function openObligation(routeName, { obligationId = ESV_Q3, payments = [PAST_PAYMENT], ...options } = {}) {
  const environment = await createTestEnvironment(options);
  if (payments.length > 0)
    await importRows(
      environment,
      payments.map((args) => buildPaymentRow(environment, ...args)),
    );
  await renderApp(environment);
  await openScreen(routeName, { obligationId });
  return environment;
}

describe('Pay', () => {
  it('opens the bank with the edited amount', async () => {
    const { phone } = await openObligation('Pay');

    await fillField('Сума до сплати', '1 902,34');
    await pressControl('Сплатити в monobank');

    const payload = phone.openedUrls[0].replace('https://mbnk.app/qr/', '');
    expect(Buffer.from(payload, 'base64url').toString('latin1')).toContain('\nUAH1902.34\n');
  });

  it('offers the remainder after a short payment', async () => {
    await openObligation('Pay', { payments: [[ESV_Q3, '2026-10-05', { amountMinor: -5_280_00 }]] });

    expect(screen.getByLabelText('Сума до сплати')).toHaveDisplayValue('427,02');
  });

  it('withholds the code while the amount is invalid', async () => {
    await openObligation('Pay');

    await fillField('Сума до сплати', '0');

    expect(screen.getByText(/з’являться, щойно ви введете суму/)).toBeOnTheScreen();
    expect(await screen.findByText('Сума має бути більшою за нуль')).toBeOnTheScreen();
    expect(screen.queryByLabelText(QR_LABEL)).toBeNull();
  });

  it('offers the details when the bank does not open', async () => {
    const { phone } = await openObligation('Pay');
    phone.canOpenUrls = false;

    await pressControl('Сплатити в Приват24');
    await pressControl(/Застосунок банку не відкрився/);

    expect(phone.clipboardText).toContain('IBAN: UA638999980000999999999000003');
  });

  it('copies the IBAN alone, without spaces', async () => {
    const { phone } = await openObligation('Pay');

    await pressControl(/^Скопіювати: IBAN/);

    expect(phone.clipboardText).toBe('UA638999980000999999999000003');
  });

  it('offers an expired levy account only after confirmation', async () => {
    await openObligation('Pay', {
      group: 2,
      obligationId: 'military:2026-10-01:2026-10-31',
      payments: [['military:2026-06-01:2026-06-30', '2026-06-15']],
    });
    expect(screen.queryByLabelText(QR_LABEL)).toBeNull();

    await pressControl('У кабінеті той самий');

    expect(screen.getByLabelText(QR_LABEL)).toBeOnTheScreen();
  });

  it('warns that an overdue tax may be paid when no statement covers its deadline', async () => {
    const environment = await createTestEnvironment();
    environment.clock.setDate('2026-10-25');
    await renderApp(environment);

    await openScreen('Pay', { obligationId: ESV_Q3 });

    expect(screen.getByText(/можливо, ви вже сплатили/)).toBeOnTheScreen();
  });

  it('offers no second payment of a paid obligation', async () => {
    await openObligation('Pay', { obligationId: ESV_Q2 });

    expect(screen.getByText('Уже сплачено')).toBeOnTheScreen();
    expect(screen.queryByLabelText(QR_LABEL)).toBeNull();
  });
});

describe('RecipientAccount', () => {
  async function savePastedAccount(iban) {
    const environment = await openObligation('Pay', { payments: [] });
    environment.phone.clipboardText = `Отримувач: ГУ ДПС у Тестовій області\nЄДРПОУ 99000519\nРахунок ${iban}`;
    await pressControl('Додати реквізити');
    await pressControl('Вставити реквізити');
    await pressControl('Зберегти');
    return environment;
  }

  it('returns to a payable sheet after a pasted block is saved', async () => {
    await savePastedAccount('UA638999980000999999999000003');

    expect(await screen.findByText('Ви ввели цей рахунок 12.10.2026')).toBeOnTheScreen();
    expect(screen.getByLabelText(QR_LABEL)).toBeOnTheScreen();
  });

  it('refuses the account of another tax', async () => {
    const { dependencies, profile } = await savePastedAccount('UA678999980314010699000013933');

    expect(await screen.findByText(/Це рахунок іншого податку/)).toBeOnTheScreen();
    expect(getRecipient(dependencies, profile.id, 'esv')).toBeUndefined();
  });
});

describe('Settlement', () => {
  it('links a payment whose tax the statement does not name', async () => {
    const bareRow = { counterparty: 'Казначейство України', description: '', counterpartyIban: undefined };
    const environment = await openObligation('Settlement', { payments: [[ESV_Q3, '2026-10-05', bareRow]] });

    await pressControl(/Можливо, уже сплачено/);
    await pressControl(/Ще нікуди не зараховано/);

    expect(readObligation(environment, ESV_Q3).status).toBe('paid');
  });

  it('unlinks a payment after confirmation', async () => {
    const environment = await openObligation('Settlement', { obligationId: ESV_Q2 });

    await pressControl('Відв’язати');
    await pressControl('Відв’язати');

    expect(readObligation(environment, ESV_Q2).status).toBe('overdue');
  });

  it('marks a tax as paid from another account', async () => {
    await openObligation('Settlement');

    await pressControl(/Сплатили з іншого рахунку/);
    await fillField('Дата сплати', '08102026');
    await pressControl('Позначити сплаченим');

    expect(await screen.findByText('З іншого рахунку 08.10.2026')).toBeOnTheScreen();
  });

  it('explains the deadline of a declaration without a zero amount', async () => {
    await openObligation('Settlement', { obligationId: 'declaration:2026-07-01:2026-09-30' });

    await pressControl(/Як розраховано/);

    expect(screen.getByText(/40 днів після кінця кварталу/)).toBeOnTheScreen();
    expect(screen.queryByText('Сума за період')).toBeNull();
  });

  it('marks a declaration as filed elsewhere', async () => {
    const obligationId = 'declaration:2026-07-01:2026-09-30';
    const environment = await openObligation('Settlement', { obligationId });

    await pressControl(/Подали поза Лічбою/);
    await pressControl('Позначити поданим');

    expect(readObligation(environment, obligationId).status).toBe('paid');
  });
});
