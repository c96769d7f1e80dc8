import { listObligations } from './support';

function findObligation(kind, periodStart, overrides = {}) {
  const year = Number(periodStart.slice(0, 4));
  return listObligations(kind, { year, ...overrides }).find((obligation) => obligation.periodStart === periodStart);
}

describe.each([
  ['2025-01-01', '2025-04-21', '2025-04-18', '2025-05-12', '2025-05-20'],
  ['2025-04-01', '2025-07-21', '2025-07-18', '2025-08-11', '2025-08-19'],
  ['2025-07-01', '2025-10-20', '2025-10-17', '2025-11-10', '2025-11-19'],
  ['2025-10-01', '2026-01-19', '2026-01-19', '2026-02-09', '2026-02-19'],
  ['2026-01-01', '2026-04-20', '2026-04-17', '2026-05-11', '2026-05-20'],
  ['2026-04-01', '2026-07-20', '2026-07-17', '2026-08-10', '2026-08-19'],
  ['2026-07-01', '2026-10-19', '2026-10-19', '2026-11-09', '2026-11-19'],
  ['2026-10-01', '2027-01-19', '2027-01-19', '2027-02-09', '2027-02-19'],
])('the quarter from %s', (periodStart, esvDueDate, esvSafeDate, declarationDueDate, taxDueDate) => {
  it(`has ЄСВ due on ${esvDueDate}, safely ${esvSafeDate}`, () => {
    expect(findObligation('esv', periodStart)).toMatchObject({ dueDate: esvDueDate, safePaymentDate: esvSafeDate });
  });

  it(`has the group 3 declaration due on ${declarationDueDate}`, () => {
    expect(findObligation('declaration', periodStart).dueDate).toBe(declarationDueDate);
  });

  it.each(['singleTax', 'military'])(`has group 3 %s due on ${taxDueDate}`, (kind) => {
    expect(findObligation(kind, periodStart)).toMatchObject({ dueDate: taxDueDate, safePaymentDate: taxDueDate });
  });
});

describe.each(['singleTax', 'military'])('%s advances', (kind) => {
  const advances = [2025, 2026].flatMap((year) => listObligations(kind, { year, regime: { group: 2 } }));

  it('are due on the 20th of their own month', () => {
    expect(advances.map(({ dueDate }) => dueDate)).toEqual(
      advances.map(({ periodStart }) => `${periodStart.slice(0, 7)}-20`),
    );
  });

  it('have an earlier safe date when the 20th is a weekend day', () => {
    const earlierDates = advances
      .filter((advance) => advance.safePaymentDate !== advance.dueDate)
      .map((advance) => advance.safePaymentDate);

    expect(earlierDates).toEqual([
      '2025-04-18',
      '2025-07-18',
      '2025-09-19',
      '2025-12-19',
      '2026-06-19',
      '2026-09-18',
      '2026-12-18',
    ]);
  });
});

it.each([
  [2025, '2026-03-02'],
  [2026, '2027-03-01'],
])('has one group 2 declaration for %i, due on %s', (year, dueDate) => {
  expect(listObligations('declaration', { year, regime: { group: 2 } })).toMatchObject([{ dueDate }]);
});

describe('employer returns', () => {
  const listDueDates = (year) =>
    listObligations('employerReturn', { year, hasEmployees: true }).map(({ dueDate }) => dueDate);

  it('are monthly in 2025', () => {
    expect(listDueDates(2025)).toEqual([
      '2025-02-20',
      '2025-03-20',
      '2025-04-21',
      '2025-05-20',
      '2025-06-20',
      '2025-07-21',
      '2025-08-20',
      '2025-09-22',
      '2025-10-20',
      '2025-11-20',
      '2025-12-22',
      '2026-01-20',
    ]);
  });

  it('are quarterly in 2026', () => {
    expect(listDueDates(2026)).toEqual(['2026-05-11', '2026-08-10', '2026-11-09', '2027-02-09']);
  });

  it('are not listed without employees', () => {
    expect(listObligations('employerReturn')).toEqual([]);
  });
});

it('opens the window of a quarterly payment on the first day of the next quarter', () => {
  expect(findObligation('esv', '2026-10-01').windowStartDate).toBe('2027-01-01');
});
