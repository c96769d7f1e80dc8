import fc from 'fast-check';
import { sortBy, sumBy } from '@/domain/collections';
import { shiftDays } from '@/domain/dates';
import { buildMark, buildTransfer, listSettledObligations } from './support';

const date = fc.integer({ min: 0, max: 780 }).map((dayCount) => shiftDays('2025-01-01', dayCount));
const amount = fc.oneof(
  fc.constantFrom(1_729_40, 864_70, 1_902_34, 5_707_02, 1_600_00),
  fc.integer({ min: 1, max: 30_000_00 }),
);
const obligationId = fc.constantFrom(
  'singleTax:2026-01-01:2026-01-31',
  'singleTax:2026-01-01:2026-03-31',
  'military:2026-05-01:2026-05-31',
  'esv:2026-01-01:2026-03-31',
);
const transfer = fc
  .tuple(
    fc.constantFrom('singleTax', 'military', 'esv', 'payroll', 'unknown'),
    date,
    amount,
    fc.constantFrom('', 'за січень', 'за 1 квартал 2026', 'за 2025 рік', 'за 4 кв 2024', '140 борг'),
    fc.record({ linkedObligationId: fc.oneof(fc.constantFrom(undefined, undefined, null), obligationId) }),
  )
  .map((args) => buildTransfer(...args));
const buildTransferList = (maxLength) =>
  fc.array(transfer, { maxLength, size: 'max' }).map((transfers) => sortBy(transfers, (item) => item.date));

const scenario = fc.record({
  today: fc.constant('2027-03-01'),
  group: fc.constantFrom(1, 2, 3),
  statementStartDate: date,
  incomes: fc.dictionary(date, fc.integer({ min: -50_000_00, max: 900_000_00 })),
  payments: buildTransferList(30),
  refunds: buildTransferList(3),
  marks: fc.array(
    fc.tuple(obligationId, date, amount).map((args) => buildMark(...args)),
    { maxLength: 3 },
  ),
});

function assertProperty(check) {
  fc.assert(
    fc.property(scenario, (options) => check(listSettledObligations(options), options)),
    { seed: 2026, numRuns: 200 },
  );
}

it('never allocates more than a payment holds', () => {
  assertProperty((obligations, { payments }) => {
    const allocations = obligations.flatMap((obligation) => obligation.allocations);
    const overallocatedPayments = payments.filter(
      (payment, index) =>
        sumBy(allocations, ({ transactionId, amountMinor }) => (transactionId === index + 1 ? amountMinor : 0)) >
        payment.amountMinor,
    );

    expect(overallocatedPayments).toEqual([]);
  });
});

it('never allocates a payment to two taxes', () => {
  assertProperty((obligations, { payments }) => {
    for (const index of payments.keys()) {
      const settled = obligations.filter(({ allocations }) =>
        allocations.some(({ transactionId }) => transactionId === index + 1),
      );

      expect(new Set(settled.map(({ kind }) => kind)).size).toBeLessThanOrEqual(1);
    }
  });
});

it('never hides more than one hryvnia of an amount', () => {
  assertProperty((obligations) => {
    const understated = obligations.filter(
      ({ allocations, amountMinor, remainingMinor }) =>
        sumBy(allocations, (allocation) => allocation.amountMinor) + remainingMinor < amountMinor - 1_00,
    );

    expect(understated).toEqual([]);
  });
});

it('never calls an obligation with a remainder paid', () => {
  assertProperty((obligations) => {
    expect(obligations.filter(({ status, remainingMinor }) => status === 'paid' && remainingMinor !== 0)).toEqual([]);
  });
});
