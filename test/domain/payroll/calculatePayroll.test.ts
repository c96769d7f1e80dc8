import { DEMO_EMPLOYEES } from '@/dev/reports/demoData';
import { calculatePayroll } from '@/domain/payroll/calculatePayroll';
import { getMonthRange } from '@/domain/periods';
import { getRuleYear } from '@/domain/tax/ruleYears';

function buildPayroll({
  grossMinor = 25_000_00,
  terms = {},
  details = {},
  year = 2026,
  month = 10,
  paymentDate = null,
} = {}) {
  const employee = { ...DEMO_EMPLOYEES[0], id: 'employee', ...details };
  const wages = [{ employee, grossMinor, terms: { ...employee.terms, ...terms } }];
  return calculatePayroll(
    { period: getMonthRange(year, month), paymentDate, areTaxesPaid: false, wages },
    getRuleYear(year),
  );
}

const getTax = (kind, overrides) => buildPayroll(overrides).taxes.find((tax) => tax.kind === kind);

it('withholds 18% and 5%, and adds 22% ЄСВ', () => {
  const { taxes, wages } = buildPayroll();

  expect(taxes.map((tax) => tax.amountMinor)).toEqual([4_500_00, 1_250_00, 5_500_00]);
  expect(wages[0].netMinor).toBe(19_250_00);
});

it.each([
  ['a low wage at the main job', { grossMinor: 5_000_00 }, 1_902_34],
  ['a low wage in 2025', { grossMinor: 5_000_00, year: 2025 }, 1_760_00],
  ['a low wage at a second job', { grossMinor: 5_000_00, terms: { isPrimaryJob: false } }, 1_100_00],
  ['a low wage in the month of hiring', { grossMinor: 5_000_00, details: { hireDate: '2026-10-15' } }, 1_100_00],
  ['a low wage in the month of leaving', { grossMinor: 5_000_00, details: { dismissalDate: '2026-10-15' } }, 1_100_00],
  ['an employee with a disability', { grossMinor: 5_000_00, terms: { hasDisability: true } }, 420_50],
  ['a wage above the maximum base', { grossMinor: 200_000_00 }, 38_046_80],
  ['no wage', { grossMinor: 0 }, 0],
])('calculates ЄСВ for %s', (_name, overrides, expectedMinor) => {
  expect(getTax('esv', overrides).amountMinor).toBe(expectedMinor);
});

it.each([
  ['esv', 8, '2026-09-21', '2026-09-18'],
  ['esv', 12, '2027-01-20', '2027-01-20'],
  ['incomeTax', 1, '2026-03-02', '2026-03-02'],
  ['military', 7, '2026-08-30', '2026-08-28'],
])('dates %s on unpaid wages of month %i', (kind, month, dueDate, safePaymentDate) => {
  expect(getTax(kind, { month })).toMatchObject({ dueDate, safePaymentDate });
});

it('makes each tax due on the day of the wage payment, unless its own deadline comes first', () => {
  const { taxes } = buildPayroll({ paymentDate: '2026-11-25' });

  expect(taxes.map((tax) => tax.dueDate)).toEqual(['2026-11-25', '2026-11-25', '2026-11-20']);
});

it('gives the Friday before as the safe date when wages are paid out on a weekend', () => {
  expect(getTax('incomeTax', { paymentDate: '2026-11-07' })).toMatchObject({
    dueDate: '2026-11-07',
    safePaymentDate: '2026-11-06',
  });
});
