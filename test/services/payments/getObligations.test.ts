import { linkPayment, markObligation, unlinkPayment, unmarkObligation } from '@/services/payments/corrections';
import { getChecklist } from '@/services/payments/getChecklist';
import { getObligations } from '@/services/payments/getObligations';
import { recordFiledReturn } from '@/services/payments/recordFiledReturn';
import { writeData } from '@/services/profiles/writeProfileData';
import { createTestEnvironment } from '../../support/environment';
import { buildPaymentRow, ESV_Q3, readObligation } from '../../support/payments';
import { buildRow, importFixture, importRows } from '../../support/statements';

const SEPTEMBER = 'singleTax:2026-09-01:2026-09-30';
const OCTOBER = 'singleTax:2026-10-01:2026-10-31';
const DECLARATION = 'declaration:2026-07-01:2026-09-30';

function listItems({ dependencies, profile }, groupName) {
  return getChecklist(dependencies, profile.id)[groupName].map(({ id, status, paidMinor, remainingMinor }) => [
    id,
    status,
    paidMinor,
    remainingMinor,
  ]);
}

it('ticks the three payments of the PrivatBank statement and invents no debt', async () => {
  const environment = await createTestEnvironment();

  await importFixture(environment, 'privatbank-cp1251.csv');

  expect(listItems(environment, 'done')).toEqual([
    ['military:2026-01-01:2026-03-31', 'paid', 2_000_00, 0],
    ['singleTax:2026-01-01:2026-03-31', 'paid', 10_000_00, 0],
    ['esv:2026-01-01:2026-03-31', 'paid', 5_707_02, 0],
  ]);
  expect(listItems(environment, 'open')).toEqual([
    [ESV_Q3, 'due', 0, 5_707_02],
    [DECLARATION, 'due', 0, 0],
    ['singleTax:2026-07-01:2026-09-30', 'due', 0, 0],
    ['military:2026-07-01:2026-09-30', 'due', 0, 0],
  ]);
});

it('does not apply the first quarter’s payment in the PrivatBank statement to the second', async () => {
  const environment = await createTestEnvironment({ date: '2026-07-05' });

  await importFixture(environment, 'privatbank-cp1251.csv');

  expect(readObligation(environment, 'singleTax:2026-04-01:2026-06-30')).toMatchObject({
    status: 'due',
    remainingMinor: 5_867_28,
  });
});

it('gives January’s payment in the basic statement to last year’s ЄСВ', async () => {
  const environment = await createTestEnvironment({ date: '2026-04-05' });

  await importFixture(environment, 'basic-20-rows.csv');

  expect(listItems(environment, 'done')).toEqual([['esv:2025-10-01:2025-12-31', 'paid', 5_280_00, 0]]);
  expect(listItems(environment, 'open')).toEqual([
    ['esv:2026-01-01:2026-03-31', 'due', 0, 5_707_02],
    ['declaration:2026-01-01:2026-03-31', 'due', 0, 0],
    ['singleTax:2026-01-01:2026-03-31', 'due', 0, 10_000_00],
    ['military:2026-01-01:2026-03-31', 'due', 0, 2_000_00],
  ]);
});

it('has no checklist and nothing overdue for an employer registered in 2019 who imported nothing', async () => {
  const { dependencies, profile } = await createTestEnvironment({ group: 2, hasEmployees: true });

  expect(getChecklist(dependencies, profile.id)).toBeUndefined();
  expect(getObligations(dependencies, profile.id).filter(({ status }) => status === 'overdue')).toEqual([]);
});

it('finds no debt in the statement of a foreign currency account', async () => {
  const environment = await createTestEnvironment({ group: 2 });

  await importRows(environment, [], { currency: 'USD', coverage: { startDate: '2026-01-01', endDate: '2026-10-11' } });

  expect(readObligation(environment, SEPTEMBER).status).toBe('uncovered');
});

it('follows the date when no data changed', async () => {
  const environment = await createTestEnvironment();
  expect(readObligation(environment, ESV_Q3).status).toBe('due');

  environment.clock.setDate('2026-10-20');

  expect(readObligation(environment, ESV_Q3).status).toBe('overdue');
});

it('matches a monobank debit that has only the recipient’s name', async () => {
  const environment = await createTestEnvironment({ group: 2 });

  await importRows(environment, [
    buildPaymentRow(environment, OCTOBER, '2026-10-05', {
      description: '',
      counterpartyIban: undefined,
      counterpartyTaxId: undefined,
    }),
  ]);

  expect(readObligation(environment, OCTOBER).status).toBe('paid');
});

it('settles no own ЄСВ with the employees’', async () => {
  const environment = await createTestEnvironment({ hasEmployees: true });

  await importRows(environment, [
    buildPaymentRow(environment, ESV_Q3, '2026-10-05', { description: '101 ЄСВ із зарплати за вересень 2026' }),
  ]);

  expect(readObligation(environment, ESV_Q3).paidMinor).toBe(0);
});

it('reopens an obligation whose payment the Treasury returned', async () => {
  const environment = await createTestEnvironment();
  const refund = buildRow({
    date: '2026-10-07',
    amountMinor: 5_707_02,
    counterparty: 'Казначейство України',
    description: 'Повернення платежу',
  });

  await importRows(environment, [buildPaymentRow(environment, ESV_Q3, '2026-10-05'), refund]);

  expect(readObligation(environment, ESV_Q3)).toMatchObject({ status: 'due', remainingMinor: 5_707_02 });
});

it('replaces a mark with the statement row of the same payment', async () => {
  const environment = await createTestEnvironment();
  const { dependencies, profile } = environment;
  markObligation(dependencies, profile.id, ESV_Q3, '2026-10-12');

  await importRows(environment, [buildPaymentRow(environment, ESV_Q3, '2026-10-05', { description: '' })]);

  expect(getObligations(dependencies, profile.id).flatMap(({ allocations }) => allocations)).toMatchObject([
    { origin: 'statement', amountMinor: 5_707_02 },
  ]);
});

it('keeps a late payment on its month when the next month is marked', async () => {
  const environment = await createTestEnvironment({ group: 2 });
  await importRows(environment, [buildPaymentRow(environment, SEPTEMBER, '2026-10-10', { description: '' })], {
    coverage: { startDate: '2026-09-01', endDate: '2026-10-11' },
  });

  markObligation(environment.dependencies, environment.profile.id, OCTOBER, '2026-10-12');

  expect([SEPTEMBER, OCTOBER].map((id) => readObligation(environment, id).status)).toEqual(['paid', 'paid']);
});

it('keeps a link when the statement is imported again', async () => {
  const environment = await createTestEnvironment({ group: 2 });
  const rows = [buildPaymentRow(environment, OCTOBER, '2026-10-05')];
  await importRows(environment, rows);
  const [{ transactionId }] = readObligation(environment, OCTOBER).allocations;
  unlinkPayment(environment.dependencies, environment.profile.id, transactionId);
  linkPayment(environment.dependencies, environment.profile.id, transactionId, SEPTEMBER);

  await importRows(environment, rows);

  expect([SEPTEMBER, OCTOBER].map((id) => readObligation(environment, id).status)).toEqual(['paid', 'due']);
});

it('does not let the user unmark a return that the tax service accepted', async () => {
  const environment = await createTestEnvironment();
  const { dependencies, profile } = environment;
  writeData(dependencies, (database) => recordFiledReturn(database, profile.id, DECLARATION, '2026-10-12'));

  unmarkObligation(dependencies, profile.id, DECLARATION);

  expect(readObligation(environment, DECLARATION).status).toBe('paid');
});
