import { DEMO_EMPLOYEES } from '@/dev/reports/demoData';
import { linkPayment, unlinkPayment } from '@/services/payments/corrections';
import { getTaxTransfers } from '@/services/payments/getTaxTransfers';
import { findPossiblePayment } from '@/services/payments/paymentMatches';
import { saveEmployee } from '@/services/payroll/employees';
import { getPayroll } from '@/services/payroll/payrolls';
import { createTestEnvironment } from '../../support/environment';
import { readObligation } from '../../support/payments';
import { buildTaxDebit, saveWages } from '../../support/payroll';
import { importRows } from '../../support/statements';

const OWN_LEVY_ID = 'military:2026-10-01:2026-10-31';

const buildLevy = (amountMinor, description = 'ВЗ з авансу') => buildTaxDebit('2026-10-15', amountMinor, description);
const buildIncomeTax = (amountMinor) => buildTaxDebit('2026-10-15', amountMinor, 'ПДФО з авансу');

/** In group 2, October owes an own levy of 864.70 and a payroll levy of 2,000. */
async function createEmployerEnvironment(rows, group = 2) {
  const environment = await createTestEnvironment({ group, hasEmployees: true, date: '2026-10-16' });
  saveEmployee(environment.dependencies, environment.profile.id, { ...DEMO_EMPLOYEES[0], hireDate: '2026-10-01' });
  saveWages(environment, '2026-10-01', [40_000_00]);
  await importRows(environment, rows);
  return environment;
}

const readPayrollRemainder = ({ dependencies, profile }) =>
  getPayroll(dependencies, profile.id, '2026-10-01').taxes.find(({ kind }) => kind === 'military').remainingMinor;

const readRemainders = (environment) => ({
  own: readObligation(environment, OWN_LEVY_ID).remainingMinor,
  payroll: readPayrollRemainder(environment),
});

const getLastPaymentId = ({ dependencies, profile }) =>
  getTaxTransfers(dependencies, profile.id).payments.at(-1).transactionId;

it.each([
  ['the own levy when it has that amount', [buildLevy(864_70)], { own: 0, payroll: 2_000_00 }],
  ['the own levy when it has two months’ amount', [buildLevy(1_729_40)], { own: 0, payroll: 2_000_00 }],
  ['the payroll levy when it has another amount', [buildLevy(1_000_00)], { own: 864_70, payroll: 1_000_00 }],
  [
    'the payroll levy when it comes with income tax on the same wages',
    [buildLevy(864_70), buildIncomeTax(3_112_92)],
    { own: 864_70, payroll: 1_135_30 },
  ],
  [
    'the payroll levy when its purpose also names wages',
    [buildLevy(864_70, 'ВЗ з авансу працівників')],
    { own: 864_70, payroll: 1_135_30 },
  ],
  [
    'the payroll levy when it has that budget code',
    [{ ...buildLevy(864_70), budgetCode: '11011000' }],
    { own: 864_70, payroll: 1_135_30 },
  ],
  [
    'the own levy when another debit pays the levy on that day’s wages',
    [buildLevy(864_70), buildLevy(1_000_00), buildIncomeTax(3_600_00)],
    { own: 0, payroll: 1_000_00 },
  ],
  [
    'one levy each when two equal debits come with income tax for one',
    [buildLevy(864_70), buildLevy(864_70), buildIncomeTax(3_112_92)],
    { own: 0, payroll: 1_135_30 },
  ],
  [
    'one levy each when the income tax accounts for the first and larger of two debits',
    [buildLevy(1_729_40), buildLevy(864_70), buildIncomeTax(6_225_84)],
    { own: 0, payroll: 270_60 },
  ],
  [
    'one levy each when the income tax accounts for the first and smaller of two debits',
    [buildLevy(864_70), buildLevy(1_729_40), buildIncomeTax(3_112_92)],
    { own: 0, payroll: 1_135_30 },
  ],
  [
    'the payroll levy that the income tax implies when an earlier month’s levy is paid that day',
    [buildLevy(864_70), buildLevy(1_000_00, 'ВЗ із зарплати за вересень 2026'), buildIncomeTax(3_112_92)],
    { own: 864_70, payroll: 1_135_30 },
  ],
])('«ВЗ з авансу» pays %s', async (_name, rows, expectedRemainders) => {
  expect(readRemainders(await createEmployerEnvironment(rows))).toEqual(expectedRemainders);
});

it('pays the payroll levy in group 3, which has no advances', async () => {
  expect(readPayrollRemainder(await createEmployerEnvironment([buildLevy(864_70)], 3))).toBe(1_135_30);
});

it('pays neither levy and is offered for linking when the income tax accounts for only a part', async () => {
  const environment = await createEmployerEnvironment([buildLevy(864_70), buildIncomeTax(1_800_00)]);

  expect(readRemainders(environment)).toEqual({ own: 864_70, payroll: 2_000_00 });
  expect(findPossiblePayment(environment.dependencies, environment.profile.id, OWN_LEVY_ID)).toBeDefined();
});

it.each(['ЄСВ з авансу', 'ПДФО та ЄСВ з авансу', 'Податок з авансу'])(
  'pays neither levy beside «%s», which implies no levy amount',
  async (description) => {
    const rows = [buildLevy(864_70), buildTaxDebit('2026-10-15', 3_804_68, description)];

    expect(readRemainders(await createEmployerEnvironment(rows))).toEqual({ own: 864_70, payroll: 2_000_00 });
  },
);

it('pays the payroll levy once the user unlinks it from the own one', async () => {
  const environment = await createEmployerEnvironment([buildLevy(864_70)]);
  unlinkPayment(environment.dependencies, environment.profile.id, getLastPaymentId(environment));

  expect(readRemainders(environment)).toEqual({ own: 864_70, payroll: 1_135_30 });
});

it('pays the own levy once the user links it', async () => {
  const environment = await createEmployerEnvironment([buildIncomeTax(3_112_92), buildLevy(864_70)]);
  linkPayment(environment.dependencies, environment.profile.id, getLastPaymentId(environment), OWN_LEVY_ID);

  expect(readRemainders(environment)).toEqual({ own: 0, payroll: 2_000_00 });
});
