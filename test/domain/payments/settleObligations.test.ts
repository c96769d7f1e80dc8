import { buildMark, buildTransfer, listSettledObligations, listStates } from './support';

const DECEMBER = 'singleTax:2025-12-01:2025-12-31';
const JANUARY = 'singleTax:2026-01-01:2026-01-31';
const FEBRUARY = 'singleTax:2026-02-01:2026-02-28';
const MARCH = 'singleTax:2026-03-01:2026-03-31';
const APRIL = 'singleTax:2026-04-01:2026-04-30';
const TAX_Q4 = 'singleTax:2025-10-01:2025-12-31';
const TAX_Q1 = 'singleTax:2026-01-01:2026-03-31';
const TAX_Q2 = 'singleTax:2026-04-01:2026-06-30';
const TAX_Q3 = 'singleTax:2026-07-01:2026-09-30';
const ESV_Q4 = 'esv:2025-10-01:2025-12-31';
const ESV_Q1 = 'esv:2026-01-01:2026-03-31';
const DECLARATION = 'declaration:2025-01-01:2025-12-31';
const PAID = ['paid', 0];

const buildTax = (date, amountMinor, ...rest) => buildTransfer('singleTax', date, amountMinor, ...rest);
const buildAdvance = (date, ...rest) => buildTax(date, 1_729_40, ...rest);

describe('statuses', () => {
  it.each([
    ['2026-01-20', 'due'],
    ['2026-01-21', 'overdue'],
  ])('on %s an unpaid January advance is %s', (today, status) => {
    expect(listStates([JANUARY], { today })).toEqual([[status, 1_729_40]]);
  });

  it.each([1, 2, 3])('shows nothing overdue or paid in group %i without a statement', (group) => {
    const statuses = listSettledObligations({ today: '2026-10-12', group, coverage: [] }).map(({ status }) => status);

    expect(new Set(statuses)).toEqual(new Set(['uncovered', 'due']));
  });

  it('is overdue without a statement when the deadline passed after the profile was created', () => {
    expect(listStates([JANUARY], { today: '2026-01-21', creationDate: '2026-01-10', coverage: [] })).toEqual([
      ['overdue', 1_729_40],
    ]);
  });

  it('is not overdue when the statement covers only part of the payment window', () => {
    expect(listStates([JANUARY], { today: '2026-02-01', statementStartDate: '2026-01-10' })).toEqual([
      ['uncovered', 1_729_40],
    ]);
  });

  it.each([
    [1_728_40, PAID],
    [1_728_39, ['partly', 1_01]],
    [1_600_00, ['partly', 129_40]],
  ])('applies a payment of %i to an advance of 172940', (amountMinor, expected) => {
    expect(listStates([JANUARY], { today: '2026-01-15', payments: [buildTax('2026-01-10', amountMinor)] })).toEqual([
      expected,
    ]);
  });

  it('does not call a running quarter paid', () => {
    const options = { group: 3, today: '2026-03-01', incomes: { '2026-01-15': 100_000_00 } };

    expect(
      listStates([TAX_Q1], { ...options, payments: [buildTax('2026-02-25', 5_000_00, 'за 1 квартал 2026')] }),
    ).toEqual([['partly', 0]]);
  });

  it.each([
    ['2026-04-12', 'partly'],
    ['2026-05-21', 'uncovered'],
  ])('on %s a quarter paid in February, with no statement for March, is %s', (today, status) => {
    const options = {
      group: 3,
      coverage: [{ startDate: '2026-01-01', endDate: '2026-02-28' }],
      incomes: { '2026-01-15': 100_000_00 },
      payments: [buildTax('2026-02-25', 5_000_00, 'за 1 квартал 2026')],
    };

    expect(listStates([TAX_Q1], { ...options, today })).toEqual([[status, 0]]);
  });

  it('closes a covered quarter without income and leaves an uncovered one unknown', () => {
    expect(listStates([TAX_Q4, TAX_Q1], { group: 3, today: '2026-06-01' })).toEqual([['uncovered', 0], PAID]);
  });

  it.each([
    ['2026-01-10', [], 'overdue'],
    ['2026-03-10', [], 'uncovered'],
    ['2026-01-10', [buildMark(DECLARATION, '2026-02-01', 0)], 'paid'],
  ])('gives a past return of a profile created on %s with marks %j the status %s', (creationDate, marks, status) => {
    expect(listStates([DECLARATION], { today: '2026-04-01', creationDate, marks })).toEqual([[status, 0]]);
  });
});

describe('periods', () => {
  it('adds up two transfers for one obligation', () => {
    const payments = [buildTax('2026-01-10', 1_600_00), buildTax('2026-01-19', 129_40)];

    expect(listStates([JANUARY, FEBRUARY], { today: '2026-02-01', payments })).toEqual([PAID, ['due', 1_729_40]]);
  });

  it.each(['', 'ЄП за січень-березень 2026', 'ЄП за I квартал'])(
    'splits one transfer over three months with purpose "%s"',
    (purpose) => {
      const payments = [buildTax('2026-01-10', 5_188_20, purpose)];

      expect(listStates([JANUARY, FEBRUARY, MARCH, APRIL], { today: '2026-04-01', payments })).toEqual([
        PAID,
        PAID,
        PAID,
        ['due', 1_729_40],
      ]);
    },
  );

  it('gives equal amounts in successive months one month each', () => {
    const payments = [buildAdvance('2026-01-15'), buildAdvance('2026-02-16')];

    expect(listStates([DECEMBER, JANUARY, FEBRUARY, MARCH], { today: '2026-03-21', payments })).toEqual([
      ['uncovered', 1_600_00],
      PAID,
      PAID,
      ['overdue', 1_729_40],
    ]);
  });

  it('pays the named month before an older debt', () => {
    const payments = [buildAdvance('2026-02-16', 'ЄП за лютий')];

    expect(listStates([JANUARY, FEBRUARY], { today: '2026-02-17', payments })).toEqual([['overdue', 1_729_40], PAID]);
  });

  it('does not settle the over-limit tax with a late advance for a month of its quarter', () => {
    const options = {
      today: '2026-04-10',
      statementStartDate: '2026-03-10',
      incomes: { '2026-03-15': 7_221_598_00 },
      payments: [buildAdvance('2026-04-05', 'за березень')],
    };

    expect(listStates([MARCH, TAX_Q1], options)).toEqual([PAID, ['due', 1_500_00]]);
  });

  it('pays the oldest covered debt when no period is named', () => {
    expect(listStates([JANUARY, FEBRUARY], { today: '2026-02-17', payments: [buildAdvance('2026-02-16')] })).toEqual([
      PAID,
      ['due', 1_729_40],
    ]);
  });

  it('gives a late payment to its month when the statement starts inside that month', () => {
    const options = { today: '2026-02-01', statementStartDate: '2026-01-25', payments: [buildAdvance('2026-01-30')] };

    expect(listStates([JANUARY, FEBRUARY], options)).toEqual([PAID, ['due', 1_729_40]]);
  });

  it.each([[['за грудень', 'за січень', 'за лютий', 'за березень']], [['', '', '', '']]])(
    'settles a quarter with monthly ЄСВ and purposes %j, with no debt before the statement',
    (purposes) => {
      const payments = purposes.map((purpose, index) =>
        buildTransfer('esv', `2026-0${index + 1}-15`, index === 0 ? 1_760_00 : 1_902_34, purpose),
      );

      expect(listStates([ESV_Q4, ESV_Q1], { today: '2026-05-01', payments })).toEqual([['uncovered', 3_520_00], PAID]);
    },
  );

  it('shows the remainder of ЄСВ paid at the previous year’s amount', () => {
    const payments = [buildTransfer('esv', '2026-04-15', 5_280_00)];

    expect(listStates([ESV_Q1], { today: '2026-05-01', statementStartDate: '2026-04-01', payments })).toEqual([
      ['overdue', 427_02],
    ]);
  });

  it.each(['payroll', 'other', 'unknown', 'military'])('settles no single tax with a payment of kind %s', (kind) => {
    const payments = [buildTransfer(kind, '2026-01-10', 1_729_40, 'за січень 2026')];

    expect(listStates([JANUARY], { today: '2026-01-15', payments })).toEqual([['due', 1_729_40]]);
  });
});

describe('surplus', () => {
  const incomes = { '2026-02-10': 200_000_00, '2026-05-10': 100_000_00 };

  it('carries forward', () => {
    const payments = [buildTax('2026-05-15', 12_000_00, 'за 1 квартал 2026')];

    expect(listStates([TAX_Q1, TAX_Q2], { group: 3, today: '2026-07-01', incomes, payments })).toEqual([
      PAID,
      ['partly', 3_000_00],
    ]);
  });

  it('does not carry the kopiykas of a rounded payment', () => {
    expect(listStates([FEBRUARY], { today: '2026-02-01', payments: [buildTax('2026-01-10', 1_730_00)] })).toEqual([
      ['due', 1_729_40],
    ]);
  });

  it.each(['', 'за 4 квартал 2025', 'за 2025 рік'])(
    'does not treat January’s payment for an unseen quarter, purpose "%s", as a prepayment',
    (purpose) => {
      const payments = [buildTax('2026-01-20', 15_000_00, purpose)];

      expect(listStates([TAX_Q4, TAX_Q1], { group: 3, today: '2026-04-01', incomes, payments })).toEqual([
        PAID,
        ['due', 10_000_00],
      ]);
    },
  );

  it.each([
    ['singleTax', '', 5_000_00],
    ['singleTax', 'за 4 кв. 2024', 5_000_00],
    ['esv', '', 5_280_00],
  ])('does not treat %s for 2024, purpose "%s", as a prepayment', (kind, purpose, amountMinor) => {
    const options = {
      group: 3,
      today: '2025-04-01',
      statementStartDate: '2025-01-01',
      incomes: { '2025-02-01': 100_000_00 },
    };
    const payments = [buildTransfer(kind, '2025-01-17', amountMinor, purpose)];

    expect(listStates([`${kind}:2025-01-01:2025-03-31`], { ...options, payments })).toEqual([['due', amountMinor]]);
  });

  it('does not apply a payment for 2027 to December 2026', () => {
    const options = {
      today: '2027-01-10',
      statementStartDate: '2026-12-01',
      payments: [buildAdvance('2027-01-05', 'за січень 2027')],
    };

    expect(listStates(['singleTax:2026-12-01:2026-12-31'], options)).toEqual([['overdue', 1_729_40]]);
  });

  it('prepays nothing with the payment of an old debt', () => {
    const payments = [buildAdvance('2026-01-10', '140 погашення боргу')];

    expect(listStates([JANUARY], { today: '2026-01-15', payments })).toEqual([['due', 1_729_40]]);
  });

  it('credits a negative quarter to the next one', () => {
    const options = {
      group: 3,
      today: '2026-10-01',
      incomes: { '2026-02-10': 20_000_00, '2026-05-10': -4_000_00, '2026-08-10': 10_000_00 },
    };

    expect(listStates([TAX_Q1, TAX_Q2, TAX_Q3], { ...options, payments: [buildTax('2026-05-05', 1_000_00)] })).toEqual([
      PAID,
      PAID,
      ['partly', 300_00],
    ]);
  });

  it('does not carry an overpayment that was refunded', () => {
    const transfers = { payments: [buildTax('2026-05-15', 12_000_00)], refunds: [buildTax('2026-06-20', 2_000_00)] };

    expect(listStates([TAX_Q1, TAX_Q2], { group: 3, today: '2026-07-01', incomes, ...transfers })).toEqual([
      PAID,
      ['due', 5_000_00],
    ]);
  });
});

describe('returned payments', () => {
  const refunds = [buildAdvance('2026-01-13')];

  it('reopens the obligation', () => {
    expect(listStates([JANUARY], { today: '2026-01-15', payments: [buildAdvance('2026-01-12')], refunds })).toEqual([
      ['due', 1_729_40],
    ]);
  });

  it('counts only the repeated payment', () => {
    const payments = [buildAdvance('2026-01-12'), buildAdvance('2026-01-14')];

    expect(listStates([JANUARY, FEBRUARY], { today: '2026-02-01', payments, refunds })).toEqual([
      PAID,
      ['due', 1_729_40],
    ]);
  });
});

describe('links', () => {
  it('overrides the named period', () => {
    const payments = [buildAdvance('2026-02-10', 'за січень', { linkedObligationId: FEBRUARY })];

    expect(listStates([JANUARY, FEBRUARY], { today: '2026-02-11', payments })).toEqual([['overdue', 1_729_40], PAID]);
  });

  it('settles nothing with an unlinked payment', () => {
    const payments = [buildAdvance('2026-01-10', 'за січень', { linkedObligationId: null })];

    expect(listSettledObligations({ today: '2026-01-11', payments }).flatMap(({ allocations }) => allocations)).toEqual(
      [],
    );
  });

  it('carries no surplus from a linked payment of another tax', () => {
    const payments = [buildTransfer('payroll', '2026-01-10', 9_000_00, '', { linkedObligationId: JANUARY })];

    expect(listStates([JANUARY, FEBRUARY], { today: '2026-02-01', payments })).toEqual([PAID, ['due', 1_729_40]]);
  });

  it('matches automatically when the linked obligation no longer exists', () => {
    const payments = [buildAdvance('2026-01-10', '', { linkedObligationId: TAX_Q1 })];

    expect(listStates([JANUARY], { today: '2026-01-11', payments })).toEqual([PAID]);
  });
});

describe('marks', () => {
  const marks = [buildMark(JANUARY, '2026-01-20', 1_729_40)];

  it.each([
    ['2026-01-12', ''],
    ['2026-01-30', ''],
    ['2026-02-03', 'за січень'],
  ])('does not count the statement row of %s, purpose "%s", on top of the mark', (date, purpose) => {
    const payments = [buildAdvance(date, purpose)];

    expect(listStates([JANUARY, FEBRUARY], { today: '2026-02-05', marks, payments })).toEqual([
      PAID,
      ['due', 1_729_40],
    ]);
  });

  it('leaves the next month’s payment to the next month', () => {
    expect(
      listStates([JANUARY, FEBRUARY], { today: '2026-02-05', marks, payments: [buildAdvance('2026-02-02')] }),
    ).toEqual([PAID, PAID]);
  });

  it('does not settle an older debt with the statement row of a marked payment', () => {
    const options = {
      today: '2026-02-25',
      marks: [buildMark(FEBRUARY, '2026-02-16', 1_729_40)],
      payments: [buildAdvance('2026-02-16')],
    };

    expect(listStates([JANUARY, FEBRUARY], options)).toEqual([['overdue', 1_729_40], PAID]);
  });

  it('replaces three marks with one transfer', () => {
    const threeMarks = [JANUARY, FEBRUARY, MARCH].map((id) => buildMark(id, '2026-01-10', 1_729_40));

    expect(
      listStates([MARCH, APRIL], {
        today: '2026-04-01',
        marks: threeMarks,
        payments: [buildTax('2026-01-10', 5_188_20)],
      }),
    ).toEqual([PAID, ['due', 1_729_40]]);
  });

  it('adds a marked half to the half that the statement already showed', () => {
    const options = {
      marks: [buildMark(JANUARY, '2026-01-12', 864_70, [1])],
      payments: [buildTax('2026-01-12', 864_70)],
    };

    expect(listStates([JANUARY], { today: '2026-01-15', ...options })).toEqual([PAID]);
  });

  it.each([
    ['no payment', [], ['partly', 500_00]],
    ['the marked payment', [buildTax('2026-04-10', 10_000_00, 'за 1 квартал')], ['partly', 500_00]],
    ['a top-up', [buildTax('2026-04-11', 500_00, 'за 1 квартал')], PAID],
  ])('handles an amount that grew after the mark, with %s in the statement', (_name, payments, expected) => {
    const options = {
      group: 3,
      today: '2026-04-15',
      incomes: { '2026-02-10': 210_000_00 },
      marks: [buildMark(TAX_Q1, '2026-04-10', 10_000_00)],
    };

    expect(listStates([TAX_Q1], { ...options, payments })).toEqual([expected]);
  });
});
