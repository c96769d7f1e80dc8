import { DEMO_EMPLOYEES } from '@/dev/reports/demoData';
import { getReturnBlocker } from '@/services/filings/drafts';
import { saveEmployee } from '@/services/payroll/employees';
import { listPayrollPayments } from '@/services/payroll/listPayrollPayments';
import { listReminderItems } from '@/services/reminders/listReminderItems';
import { createTestEnvironment } from '../../support/environment';
import { findReturn, Q3_EMPLOYER_RETURN_ID } from '../../support/filings';
import { buildTaxDebit, saveWages } from '../../support/payroll';
import { importRows } from '../../support/statements';

const HALF_MONTH_TAXES = { ПДФО: 1_800_00, ВЗ: 500_00, ЄСВ: 2_200_00 };

let environment;

/** On each of `dates`, pays 4,500: the taxes on half of a wage of 20,000. */
function importTaxes(dates) {
  const rows = dates.flatMap((date) =>
    Object.entries(HALF_MONTH_TAXES).map(([name, amountMinor]) =>
      buildTaxDebit(date, amountMinor, `${name} із зарплати`),
    ),
  );
  return importRows(environment, rows);
}

const saveMonth = (monthStart, paymentDate, areTaxesPaid = false) =>
  saveWages(environment, monthStart, [20_000_00], { paymentDate, areTaxesPaid });

const listPayments = () => listPayrollPayments(environment.dependencies, environment.profile.id);

beforeEach(async () => {
  environment = await createTestEnvironment({ hasEmployees: true });
  saveEmployee(environment.dependencies, environment.profile.id, DEMO_EMPLOYEES[0]);
});

it('lists nothing when the statement shows the final payment of an August that is not entered', async () => {
  saveMonth('2026-09-01', '2026-09-30');
  await importTaxes(['2026-08-14', '2026-08-31', '2026-09-15', '2026-09-30']);

  expect(listPayments()).toEqual([]);
});

it('lists the whole tax when August took only a payment that is too early for an advance', async () => {
  saveMonth('2026-09-01', '2026-10-10');
  await importTaxes(['2026-09-10']);

  expect(listPayments()).toMatchObject([{ amountMinor: 9_000_00, missingMonthStart: undefined }]);
});

it('does not count August’s final payment for a September that was paid out early', async () => {
  saveMonth('2026-09-01', '2026-09-21');
  await importTaxes(['2026-08-20', '2026-09-07', '2026-09-21']);

  expect(listPayments()).toMatchObject([{ amountMinor: 4_500_00, missingMonthStart: undefined }]);
});

it('names an entered month whose missing payment date shifts the payments', async () => {
  saveMonth('2026-08-01', null);
  saveMonth('2026-09-01', null);
  await importTaxes(['2026-08-14', '2026-08-31', '2026-09-15', '2026-09-30']);

  expect(listPayments()[0]).toMatchObject({ monthStart: '2026-09-01', missingMonthStart: '2026-08-01' });
});

describe('a payment that can be for an August that is not entered, or for September’s advance', () => {
  beforeEach(async () => {
    saveMonth('2026-09-01', '2026-09-30');
    await importTaxes(['2026-09-15']);
  });

  it('names August, and lists the part that is owed either way', () => {
    expect(listPayments()).toMatchObject([{ amountMinor: 4_500_00, missingMonthStart: '2026-08-01' }]);
  });

  it('leaves no known debt after the final payment', async () => {
    await importTaxes(['2026-09-30']);

    expect(listPayments()).toMatchObject([{ amountMinor: 0, missingMonthStart: '2026-08-01' }]);
  });

  it('counts for September once August is entered', () => {
    saveMonth('2026-08-01', '2026-08-31', true);

    expect(listPayments()).toMatchObject([{ amountMinor: 4_500_00, missingMonthStart: undefined }]);
  });

  it('still names August when it is entered without a payment date', () => {
    saveMonth('2026-08-01', null, true);

    expect(listPayments()).toMatchObject([{ missingMonthStart: '2026-08-01' }]);
  });

  it('leaves nothing to list once September is marked as paid', () => {
    saveMonth('2026-09-01', '2026-09-30', true);

    expect(listPayments()).toEqual([]);
  });

  it('leaves the amount out of the reminder', () => {
    saveMonth('2026-09-01', '2026-10-15');
    const items = listReminderItems(environment.dependencies, environment.profile.id, 'uk');

    expect(items.at(-1).wording).toBe('unknownPayrollPayment');
  });
});

it.each([
  ['unknownRemainder', false],
  [undefined, true],
])('gives the return the blocker %s when June is not entered and July’s mark is %s', async (expected, areTaxesPaid) => {
  saveMonth('2026-07-01', '2026-07-31', areTaxesPaid);
  saveMonth('2026-08-01', '2026-08-31', true);
  saveMonth('2026-09-01', '2026-09-30', true);
  await importTaxes(['2026-07-15', '2026-07-31']);

  expect(getReturnBlocker(environment.dependencies, findReturn(environment, Q3_EMPLOYER_RETURN_ID))).toBe(expected);
});
