import { compareBalances, findGroupMismatch } from '@/domain/cabinet/compareBalances';

const TODAY = '2026-08-21';
const FETCHED_AT = new Date('2026-08-21T07:00:00Z');
const ACCOUNT = { assessedMinor: 0, paidMinor: 0, debtMinor: 0, penaltyMinor: 0, overpayMinor: 0 };
const OBLIGATION = {
  periodStart: '2026-04-01',
  periodEnd: '2026-06-30',
  dueDate: '2026-08-19',
  status: 'paid',
  paidMinor: 0,
  remainingMinor: 0,
  allocations: [],
};
const OVERDUE = { status: 'overdue', remainingMinor: 500_00 };

const buildPaid = (date) => ({ paidMinor: 500_00, allocations: [{ origin: 'statement', date, amountMinor: 500_00 }] });

function compareTax(kind, accounts, obligations) {
  const snapshot = { fetchedAt: FETCHED_AT, items: accounts.map((account) => ({ ...ACCOUNT, kind, ...account })) };
  return compareBalances(
    snapshot,
    obligations.map((obligation) => ({ ...OBLIGATION, kind, ...obligation })),
    TODAY,
  ).find((comparison) => comparison.kind === kind);
}

it.each([
  ['matches', 0, 'singleTax', { debtMinor: 500_00 }, OVERDUE],
  ['cabinetHigher', 200_00, 'singleTax', { debtMinor: 700_00 }, OVERDUE],
  ['cabinetHigher', 500_00, 'singleTax', { debtMinor: 500_00 }, buildPaid('2026-08-01')],
  ['paymentInTransit', 500_00, 'singleTax', { debtMinor: 500_00 }, buildPaid('2026-08-19')],
  ['uncoveredPeriods', 500_00, 'singleTax', { debtMinor: 500_00 }, { ...OVERDUE, status: 'uncovered' }],
  ['appHigher', 500_00, 'military', {}, OVERDUE],
  ['penalty', 18_35, 'singleTax', { penaltyMinor: 18_35 }, {}],
  ['overpaid', 40_00, 'singleTax', { overpayMinor: 40_00 }, {}],
  ['esvReserved', 11_414_04, 'esv', { overpayMinor: 11_414_04 }, {}],
  ['esvUnassessed', 500_00, 'esv', {}, OVERDUE],
])('explains with %s of %i', (reason, amountMinor, kind, account, obligation) => {
  expect(compareTax(kind, [account], [obligation]).explanations).toEqual([{ reason, amountMinor }]);
});

it('separates an early payment from a real overpayment', () => {
  const obligation = { ...buildPaid('2026-08-10'), dueDate: '2026-09-20' };

  expect(compareTax('singleTax', [{ overpayMinor: 540_00 }], [obligation]).explanations).toEqual([
    { reason: 'paidEarly', amountMinor: 500_00 },
    { reason: 'overpaid', amountMinor: 40_00 },
  ]);
});

it('does not call a missing account a match', () => {
  expect(compareTax('military', [], []).explanations).toMatchObject([{ reason: 'noAccount' }]);
});

it("does not offset one tax office's debt with another's overpayment", () => {
  expect(compareTax('singleTax', [{ debtMinor: 500_00 }, { overpayMinor: 500_00 }], []).balance).toMatchObject({
    debtMinor: 500_00,
    overpayMinor: 500_00,
  });
});

it("counts this month's advance as upcoming, but not next month's", () => {
  const advance = { status: 'due', remainingMinor: 1_729_40 };
  const obligations = [
    { ...advance, periodStart: '2026-08-01', periodEnd: '2026-08-31', dueDate: TODAY },
    { ...advance, periodStart: '2026-09-01', periodEnd: '2026-09-30', dueDate: '2026-09-20' },
  ];

  expect(compareTax('singleTax', [{}], obligations).upcomingMinor).toBe(1_729_40);
});

it.each([
  [{ group: 2 }, undefined],
  [{}, undefined],
  [{ group: 3, groupStartDate: '2026-10-01' }, undefined],
  [
    { group: 3, groupStartDate: '2026-07-01' },
    { cabinetGroup: 3, profileGroup: 2 },
  ],
])('compares the card %j with a profile that moves to group 3 in October', (payerCard, expectedMismatch) => {
  const taxRegimes = [
    { startDate: '2020-01-01', group: 2 },
    { startDate: '2026-10-01', group: 3 },
  ];

  expect(findGroupMismatch({ fetchedAt: FETCHED_AT, payerCard }, taxRegimes)).toEqual(expectedMismatch);
});
