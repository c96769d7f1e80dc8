import { screen } from '@testing-library/react-native';
import { markObligation } from '@/services/payments/corrections';
import { getChecklist } from '@/services/payments/getChecklist';
import { addManualEntry } from '@/services/transactions/manualEntries';
import { createTestEnvironment } from '../support/environment';
import { chooseQuarter, getHero, getPeriodRow } from '../support/home';
import { buildPaymentRow, ESV_Q2 } from '../support/payments';
import { openScreen, pressControl, renderApp, resumeApp } from '../support/screens';
import { buildRow, importFixture, importRows } from '../support/statements';
import { payObligations } from '../support/taxPayments';

const SINCE_JULY = { coverage: { startDate: '2026-07-01', endDate: '2026-10-12' } };

describe('the hero card', () => {
  it('shows the nearest payment with its date and the days left', async () => {
    await renderApp(await createTestEnvironment());

    expect(getHero()).toHaveTextContent(/Залишилося 7 днів5 707,02 ₴ЄСВ за III квартал 2026До 19 жовтня/);
  });

  it('counts down to the Friday before a weekend deadline', async () => {
    await renderApp(await createTestEnvironment({ group: 2, date: '2026-12-15' }));

    expect(getHero()).toHaveTextContent(/Залишилося 3 дні/);
  });

  it('turns overdue when the app resumes after the deadline', async () => {
    const environment = await createTestEnvironment();
    await renderApp(environment);
    environment.clock.setDate('2026-10-20', '00:00:01');
    await resumeApp();

    expect(getHero()).toHaveTextContent(/Прострочений платіж.*На 1 день/);
  });

  it('asks for a recent statement when a deadline passes after the last one ends', async () => {
    const environment = await createTestEnvironment();
    await importRows(environment, [], SINCE_JULY);
    markObligation(environment.dependencies, environment.profile.id, ESV_Q2, '2026-07-10');
    environment.clock.setDate('2026-10-20');
    await renderApp(environment);
    expect(getHero()).toHaveTextContent(/Виписки за ці дні немає/);

    await pressControl('Уже сплатили?');

    expect(screen.getByText(/додайте свіжу виписку або позначте сплату вручну/)).toBeOnTheScreen();
  });

  it('says that all is paid and names the next date', async () => {
    const environment = await createTestEnvironment({ group: 2, regDate: '2026-09-10' });
    await payObligations(environment, ({ windowStartDate }) => windowStartDate === '2026-10-01');
    await renderApp(environment);

    expect(getHero()).toHaveTextContent(/Усе сплачено.*листопад 2026, до 20 листопада/);
  });

  it('does not claim that all is paid when no statement shows it', async () => {
    await renderApp(await createTestEnvironment({ date: '2026-11-02' }));

    expect(getHero()).toHaveTextContent(/^Додайте виписку/);
  });
});

describe('with only cash', () => {
  async function createCashEnvironment(options) {
    const environment = await createTestEnvironment(options);
    const entry = { klass: 'income', date: '2026-09-10', amountMinor: 20_000_00, description: 'Виручка' };
    addManualEntry(environment.dependencies, environment.profile.id, entry);
    return environment;
  }

  it('asks group 1 for no statement once every item is marked as paid', async () => {
    const environment = await createCashEnvironment({ group: 1 });
    const { dependencies, profile } = environment;
    for (const { id } of getChecklist(dependencies, profile.id).open)
      markObligation(dependencies, profile.id, id, '2026-10-12');
    await renderApp(environment);

    expect(getHero()).toHaveTextContent(/^Зараз платити нічого.*листопад 2026, до 20 листопада$/);
  });

  it('tells group 3 that its tax counts only cash', async () => {
    await renderApp(await createCashEnvironment({ date: '2026-11-02' }));

    expect(getHero()).toHaveTextContent(/1 000,00 ₴Єдиний податок.*Враховано лише готівку/);
  });
});

it('lists the unknown and the unverified tax after a statement that ends in March', async () => {
  const environment = await createTestEnvironment();
  await importFixture(environment, 'basic-20-rows.csv');
  await renderApp(environment);

  expect(screen.getByTestId('checklist')).toHaveTextContent(
    /до 19 листопадаДохід ще невідомий.*Єдиний податок10 000,00 ₴I квартал 2026 · до 20 травняНемає виписки/,
  );
});

it('offers the excess of an earlier advance on the Pay sheet', async () => {
  const environment = await createTestEnvironment({ group: 2 });
  await importRows(environment, [
    buildPaymentRow(environment, 'singleTax:2026-07-01:2026-07-31', '2026-07-10', {
      amountMinor: -5_188_20,
      description: '101 єдиний податок',
    }),
  ]);
  await renderApp(environment);
  await openScreen('Pay', { obligationId: 'singleTax:2026-08-01:2026-08-31' });

  expect(screen.getByText(/Від платежу 10.07.2026 лишилося 3 458,80 ₴/)).toBeOnTheScreen();
});

describe('in January 2027', () => {
  it('shows what is owed for Q4 2026', async () => {
    await renderApp(await createTestEnvironment({ date: '2027-01-07' }));

    expect(getHero()).toHaveTextContent(/5 707,02 ₴ЄСВ за IV квартал 2026До 19 січня/);
  });

  it('tells group 2 that its advances are owed although 2027 has no rules', async () => {
    await renderApp(await createTestEnvironment({ date: '2027-01-07', group: 2 }));

    expect(screen.getByText(/не рахує періоди 2027 року.*щомісяця до 20 числа/)).toBeOnTheScreen();
  });

  it('calculates nothing for Q1 2027', async () => {
    await renderApp(await createTestEnvironment({ date: '2027-01-07' }));
    await chooseQuarter('I квартал 2027');

    expect(screen.getByTestId('period-card')).not.toHaveTextContent(/₴/);
  });
});

it('shows no debt for a past quarter to someone who has imported nothing', async () => {
  await renderApp(await createTestEnvironment());
  await chooseQuarter('II квартал 2025');

  expect(getPeriodRow('esv:2025-04-01:2025-06-30')).toHaveTextContent(/Немає виписки за цей період/);
  expect(screen.queryByText(/Простроч/)).toBeNull();
});

it('names the dates that the statement of a quarter lacks', async () => {
  const environment = await createTestEnvironment();
  await importRows(environment, [buildRow({ date: '2026-08-03' })], {
    coverage: { startDate: '2026-07-01', endDate: '2026-08-31' },
  });
  await renderApp(environment);

  expect(screen.getByText('Немає виписки за 01.09.2026 – 30.09.2026.')).toBeOnTheScreen();
});

it('adds the acquiring fee back to the income of a PrivatBank statement', async () => {
  const environment = await createTestEnvironment();
  await importFixture(environment, 'privatbank-cp1251.csv');
  await renderApp(environment);
  await chooseQuarter('II квартал 2026');

  expect(screen.getByTestId('quarter-income')).toHaveTextContent(/117 345,67 ₴/);
});

it('reports income that is dated before registration', async () => {
  const environment = await createTestEnvironment({ regDate: '2026-08-10' });
  await importRows(environment, [buildRow({ date: '2026-08-03', amountMinor: 900_00 })]);
  await renderApp(environment);

  expect(screen.getByText(/900,00 ₴ датовано раніше за реєстрацію/)).toBeOnTheScreen();
});

describe('the income limit', () => {
  async function renderGroup1Income(amountMinor) {
    const environment = await createTestEnvironment({ group: 1 });
    await importRows(environment, [buildRow({ date: '2026-08-03', amountMinor })], SINCE_JULY);
    await renderApp(environment);
  }

  it('warns at 90%', async () => {
    await renderGroup1Income(1_400_000_00);

    expect(screen.getByText(/До ліміту залишилося 44 049,00 ₴/)).toBeOnTheScreen();
  });

  it('alerts above the limit', async () => {
    await renderGroup1Income(1_454_049_00);

    expect(screen.getByText('Ліміт перевищено на 10 000,00 ₴')).toBeOnTheScreen();
  });

  it('explains the tax on the excess', async () => {
    await renderGroup1Income(1_454_049_00);
    await openScreen('HowCalculated', { obligationId: 'singleTax:2026-07-01:2026-09-30' });

    expect(screen.getByTestId('formula')).toHaveTextContent(
      /Дохід понад ліміт10 000,00 ₴.*Ставка× 15%Сума за період1 500,00 ₴/,
    );
  });
});
