import { buildMark, buildTransfer, listSettledObligations, listStates } from './support';

const MAY = 'singleTax:2026-05-01:2026-05-31';
const JUNE = 'singleTax:2026-06-01:2026-06-30';
const JULY = 'singleTax:2026-07-01:2026-07-31';
const AUGUST = 'singleTax:2026-08-01:2026-08-31';
const SEPTEMBER = 'singleTax:2026-09-01:2026-09-30';
const ESV_Q2 = 'esv:2026-04-01:2026-06-30';
const ESV_Q3 = 'esv:2026-07-01:2026-09-30';
const PAID = ['paid', 0];
const ADVANCE_DUE = ['due', 1_729_40];

describe('three advances in one transfer at the start of the first statement', () => {
  const buildOptions = (purpose = '', overrides = {}) => ({
    today: '2026-08-03',
    statementStartDate: '2026-07-01',
    payments: [buildTransfer('singleTax', '2026-07-06', 5_188_20, purpose, overrides)],
  });

  it.each([
    ['no period', '', {}],
    ['an earlier month in the purpose', 'за травень', {}],
    ['a link to an earlier month', '', { linkedObligationId: MAY }],
  ])('tick no later month with %s', (_name, purpose, overrides) => {
    expect(listStates([JULY, AUGUST], buildOptions(purpose, overrides))).toEqual([PAID, ADVANCE_DUE]);
  });

  it('are offered on the next month', () => {
    expect(listSettledObligations(buildOptions()).filter(({ unconfirmedSurplus }) => unconfirmedSurplus)).toMatchObject(
      [{ id: AUGUST, unconfirmedSurplus: { date: '2026-07-06', amountMinor: 3_458_80 } }],
    );
  });

  it.each([
    ['the purpose names them', buildOptions('за 3 квартал')],
    ['the user links the transfer to one of them', buildOptions('', { linkedObligationId: AUGUST })],
    ['the month before is marked as paid', { ...buildOptions(), marks: [buildMark(JUNE, '2026-06-19', 1_729_40)] }],
    ['nothing was owed before', { ...buildOptions(), regDate: '2026-06-10' }],
  ])('tick the later months when %s', (_name, options) => {
    expect(listStates([JULY, AUGUST, SEPTEMBER], options)).toEqual([PAID, PAID, PAID]);
  });
});

it.each([2025, 2026])('prepays no quarter of %i with what may be the tax on the unseen quarter before it', (year) => {
  const options = {
    group: 3,
    today: `${year}-07-01`,
    statementStartDate: `${year}-01-01`,
    incomes: { [`${year}-02-10`]: 200_000_00, [`${year}-05-10`]: 100_000_00 },
    payments: [buildTransfer('singleTax', `${year}-05-15`, 18_340_00)],
  };

  expect(listStates([`singleTax:${year}-04-01:${year}-06-30`], options)).toEqual([['due', 5_000_00]]);
});

it.each([
  [6_000_00, 'за 2 квартал', ['partly', 5_414_04]],
  [7_000_00, '', ['partly', 4_414_04]],
  [11_414_04, 'за 2 квартал', PAID],
])('carries forward the surplus of a ЄСВ payment of %i with purpose "%s"', (amountMinor, purpose, expected) => {
  const payments = [buildTransfer('esv', '2026-07-10', amountMinor, purpose)];

  expect(listStates([ESV_Q2, ESV_Q3], { today: '2026-10-12', regDate: '2026-04-01', payments })).toEqual([
    PAID,
    expected,
  ]);
});
