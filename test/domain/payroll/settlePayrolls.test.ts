import { DEMO_EMPLOYEES } from '@/dev/reports/demoData';
import { calculatePayroll } from '@/domain/payroll/calculatePayroll';
import { settlePayrolls } from '@/domain/payroll/settlePayrolls';
import { getMonthRange } from '@/domain/periods';
import { getRuleYear } from '@/domain/tax/ruleYears';
import { buildTransfer } from '../payments/support';

const [EMPLOYEE] = DEMO_EMPLOYEES;

/** A complete month owes income tax of 3,600, a levy of 1,000 and ЄСВ of 4,400. */
function buildPayroll(month, { paymentDate = null, isComplete = true, areTaxesPaid = false } = {}) {
  const wages = isComplete ? [{ employee: EMPLOYEE, grossMinor: 20_000_00, terms: EMPLOYEE.terms }] : [];
  const payrollMonth = { period: getMonthRange(2026, month), paymentDate, areTaxesPaid, wages };
  return { ...calculatePayroll(payrollMonth, getRuleYear(2026)), isComplete };
}

const buildPayment = (...fields) => buildTransfer('payroll', ...fields);

/** The unpaid income tax of September and October. */
function listRemainders(payments, { september, october, statementStartDate = '2026-09-01' } = {}) {
  const coverage = [{ startDate: statementStartDate, endDate: '2026-11-30' }];
  const payrolls = settlePayrolls([buildPayroll(9, september), buildPayroll(10, october)], payments, coverage);
  return payrolls.map(({ taxes }) => taxes[0].remainingMinor);
}

it.each([
  [['incomeTax'], '', { budgetCode: '11010100' }],
  [['military'], '', { counterparty: 'ГУК у Тестовій обл./11011000' }],
  [['esv'], '', { counterpartyIban: 'UA008999980000355609201099001' }],
  [['incomeTax'], 'Податок на доходи фізичних осіб', {}],
  [['military'], 'ВЗ із зарплати', {}],
  [['esv'], 'ЄСВ за найманих працівників', {}],
  [[], 'ПДФО та військовий збір із зарплати', {}],
  [[], 'Податки із зарплати', {}],
  [[], 'ЄСВ', { kind: 'esv' }],
  [[], 'ЄСВ із зарплати', { linkedObligationId: 'esv:2026-07-01:2026-09-30' }],
])('settles %j with purpose "%s" and %j', (expectedKinds, description, overrides) => {
  const payments = [buildPayment('2026-09-30', 9_000_00, description, overrides)];
  const [{ taxes }] = settlePayrolls([buildPayroll(9)], payments, []);

  expect(taxes.filter((tax) => tax.remainingMinor === 0).map((tax) => tax.kind)).toEqual(expectedKinds);
});

it.each([
  ['the named month', '2026-10-15', 3_600_00, 'ПДФО за жовтень 2026', [3_600_00, 0]],
  ['each month of a named range', '2026-11-05', 7_200_00, 'ПДФО за вересень-жовтень', [0, 0]],
  ['no other month with a named surplus', '2026-10-05', 7_200_00, 'ПДФО за вересень', [0, 3_600_00]],
  ['the oldest month when none is named', '2026-10-05', 3_600_00, 'ПДФО', [0, 3_600_00]],
  ['no month that has not begun', '2026-09-30', 7_200_00, 'ПДФО', [0, 3_600_00]],
  ['the current month once the previous deadline is long past', '2026-11-10', 3_600_00, 'ПДФО', [3_600_00, 0]],
  ['the current month when only the year is named', '2026-11-10', 3_600_00, 'ПДФО за 2026 р.', [3_600_00, 0]],
  ['no month outside the named year', '2026-10-05', 3_600_00, 'ПДФО за 2025 р.', [3_600_00, 3_600_00]],
  ['no current month with a debt payment', '2026-11-10', 3_600_00, '140 ПДФО', [3_600_00, 3_600_00]],
  ['a tax with a payment that is 1 UAH short', '2026-10-05', 3_599_00, 'ПДФО', [0, 3_600_00]],
  ['nothing more with a payment that is rounded up', '2026-10-05', 3_600_50, 'ПДФО', [0, 3_600_00]],
  ['a part of the tax', '2026-09-15', 1_500_00, 'ПДФО з авансу', [2_100_00, 3_600_00]],
])('settles %s', (_name, date, amountMinor, description, expectedRemainders) => {
  expect(listRemainders([buildPayment(date, amountMinor, description)])).toEqual(expectedRemainders);
});

it('adds up the payments made with an advance and with the final wage', () => {
  const payments = [buildPayment('2026-09-15', 1_500_00, 'ПДФО'), buildPayment('2026-10-05', 2_100_00, 'ПДФО')];

  expect(listRemainders(payments)).toEqual([0, 3_600_00]);
});

it('prefers the month whose wages were paid out on the day of the payment', () => {
  const payments = [buildPayment('2026-10-28', 3_600_00, 'ПДФО')];

  expect(listRemainders(payments, { october: { paymentDate: '2026-10-28' } })).toEqual([3_600_00, 0]);
});

it('does not settle October with a payment that can be for a September with no entered wages', () => {
  const payments = [buildPayment('2026-10-05', 3_600_00, 'ПДФО')];

  expect(listRemainders(payments, { september: { isComplete: false } })).toEqual([0, 3_600_00]);
});

it('keeps October’s advance in October after an August with no entered wages took September’s', () => {
  const payrolls = [
    buildPayroll(8, { isComplete: false }),
    buildPayroll(9, { paymentDate: '2026-09-30' }),
    buildPayroll(10, { paymentDate: '2026-10-30' }),
  ];
  const dates = ['2026-09-15', '2026-09-30', '2026-10-15', '2026-10-30'];
  const payments = dates.map((date) => buildPayment(date, 1_800_00, 'ПДФО'));
  const coverage = [{ startDate: '2026-09-01', endDate: '2026-10-31' }];

  expect(settlePayrolls(payrolls, payments, coverage).map(({ taxes }) => taxes[0].remainingMinor)).toEqual([
    0, 1_800_00, 0,
  ]);
});

describe('with wages paid out on the 5th of the next month', () => {
  const september = { paymentDate: '2026-10-05' };
  const october = { paymentDate: '2026-11-05' };
  const COVERED = { september, october };
  const MARKED = { september: { ...september, areTaxesPaid: true }, october };
  const UNCOVERED = { september, october, statementStartDate: '2026-10-01' };

  const buildPayments = (amountsByDate, description = 'ПДФО') =>
    Object.entries(amountsByDate).map(([date, amountMinor]) => buildPayment(date, amountMinor, description));

  it.each([
    ['is marked as paid', MARKED, { '2026-10-20': 1_500_00 }, [0, 2_100_00]],
    ['has no statement', UNCOVERED, { '2026-10-20': 1_500_00 }, [3_600_00, 2_100_00]],
    [
      'had an equal advance before the statement begins',
      UNCOVERED,
      { '2026-10-05': 1_800_00, '2026-10-20': 1_800_00, '2026-11-05': 1_800_00 },
      [1_800_00, 0],
    ],
    [
      'is not entered',
      { october, september: { isComplete: false } },
      { '2026-10-05': 2_100_00, '2026-10-20': 1_500_00 },
      [0, 2_100_00],
    ],
    [
      'has no payment date',
      { ...UNCOVERED, september: {} },
      { '2026-10-05': 2_100_00, '2026-10-20': 1_500_00 },
      [1_500_00, 2_100_00],
    ],
    ['is paid by the same transfer', COVERED, { '2026-09-21': 1_500_00, '2026-10-05': 3_600_00 }, [0, 2_100_00]],
  ])('gives October the tax on its advance when September %s', (_name, options, amountsByDate, expectedRemainders) => {
    expect(listRemainders(buildPayments(amountsByDate), options)).toEqual(expectedRemainders);
  });

  it.each([
    ['is marked as paid', MARKED, { '2026-10-20': 3_600_00 }],
    ['is marked after a short payment', MARKED, { '2026-10-05': 3_200_00, '2026-10-20': 400_00 }],
    ['has no statement', UNCOVERED, { '2026-10-20': 3_600_00 }],
    [
      'has a statement from before its advance',
      { ...COVERED, statementStartDate: '2026-09-15' },
      { '2026-09-21': 1_800_00, '2026-10-20': 1_800_00 },
    ],
    ['lacks a wage', { ...UNCOVERED, september: { ...september, isComplete: false } }, { '2026-10-20': 3_600_00 }],
  ])('does not settle October with a late payment for a September that %s', (_name, options, amountsByDate) => {
    expect(listRemainders(buildPayments(amountsByDate), options)).toEqual([0, 3_600_00]);
  });

  it.each([
    ['is marked as paid', MARKED],
    ['has no statement', UNCOVERED],
  ])('adds up one day’s late transfers for a September that %s', (_name, options) => {
    const payments = [buildPayment('2026-10-19', 2_000_00, 'ПДФО'), buildPayment('2026-10-19', 1_600_00, 'ПДФО')];

    expect(listRemainders(payments, options)).toEqual([0, 3_600_00]);
  });

  it('keeps one day’s transfers for different months apart', () => {
    const payments = [
      buildPayment('2026-10-19', 2_000_00, 'ПДФО за вересень'),
      buildPayment('2026-10-19', 1_500_00, 'ПДФО за жовтень'),
    ];

    expect(listRemainders(payments, COVERED)).toEqual([1_600_00, 2_100_00]);
  });

  it('gives October the tax on its advance when no earlier month is entered', () => {
    const payrolls = [
      buildPayroll(8, { isComplete: false }),
      buildPayroll(9, { isComplete: false }),
      buildPayroll(10, october),
    ];
    const payments = buildPayments({ '2026-10-05': 2_100_00, '2026-10-20': 1_500_00 });

    expect(settlePayrolls(payrolls, payments, [])[2].taxes[0].paidMinor).toBe(1_500_00);
  });

  it('first settles a September that complete statements show as unpaid', () => {
    expect(listRemainders(buildPayments({ '2026-10-20': 1_500_00 }), COVERED)).toEqual([2_100_00, 3_600_00]);
  });

  it('chooses among the months of a named range by the date of the payment', () => {
    const payments = buildPayments({ '2026-11-05': 3_600_00 }, 'ПДФО за вересень-жовтень');

    expect(listRemainders(payments, UNCOVERED)).toEqual([3_600_00, 0]);
  });

  it('settles the oldest month of a named range when the date points to none', () => {
    const payments = buildPayments({ '2026-12-21': 3_600_00 }, 'ПДФО за вересень-жовтень');

    expect(listRemainders(payments, COVERED)).toEqual([0, 3_600_00]);
  });
});
