import fc from 'fast-check';
import { sumBy } from '@/domain/collections';
import { isWeekendDate, shiftDays } from '@/domain/dates';
import { calculateObligations } from '@/domain/tax/calculateObligations';
import { buildRegime, buildTaxInput, listAmounts } from './support';

const PROPERTY_OPTIONS = { seed: 2026, numRuns: 300 };
const GROUP_3_LIMIT_MINOR = 10_091_049_00;

const dateArbitrary = fc.integer({ min: 0, max: 364 }).map((dayIndex) => shiftDays('2026-01-01', dayIndex));
const incomesArbitrary = fc.array(
  fc.record({ date: dateArbitrary, amountMinor: fc.integer({ min: 1, max: 3_000_000_00 }) }),
);
const regimeArbitrary = fc.record({ group: fc.constantFrom(1, 2, 3), vatPayer: fc.boolean() });
const inputArbitrary = fc
  .tuple(incomesArbitrary, regimeArbitrary, regimeArbitrary, fc.oneof(fc.constant('2019-03-14'), dateArbitrary))
  .map(([dailyIncomes, first, second, regDate]) =>
    buildTaxInput({
      regDate,
      dailyIncomes,
      hasEmployees: true,
      taxRegimes: [buildRegime(first), buildRegime({ ...second, startDate: '2026-07-01' })],
    }),
  );

const assertProperty = (arbitrary, check) => fc.assert(fc.property(arbitrary, check), PROPERTY_OPTIONS);
const roundPercent = (amountMinor, percent) => Math.floor((amountMinor * percent + 50) / 100);

it('sums the quarters of the single tax to the tax on the year', () => {
  assertProperty(incomesArbitrary, (dailyIncomes) => {
    const totalMinor = sumBy(dailyIncomes, (income) => income.amountMinor);
    const excessMinor = Math.max(0, totalMinor - GROUP_3_LIMIT_MINOR);

    expect(sumBy(listAmounts('singleTax', { dailyIncomes }), Number)).toBe(
      roundPercent(totalMinor - excessMinor, 5) + roundPercent(excessMinor, 15),
    );
  });
});

it('sums the quarters of the levy to the levy on the year', () => {
  assertProperty(incomesArbitrary, (dailyIncomes) => {
    const totalMinor = sumBy(dailyIncomes, (income) => income.amountMinor);

    expect(sumBy(listAmounts('military', { dailyIncomes }), Number)).toBe(roundPercent(totalMinor, 1));
  });
});

it('does not depend on the order of incomes or regimes', () => {
  assertProperty(inputArbitrary, (input) => {
    const reversedInput = {
      ...input,
      dailyIncomes: input.dailyIncomes.toReversed(),
      taxRegimes: input.taxRegimes.toReversed(),
    };

    expect(calculateObligations(reversedInput)).toEqual(calculateObligations(input));
  });
});

it('gives each obligation a unique id', () => {
  assertProperty(inputArbitrary, (input) => {
    const ids = calculateObligations(input).map(({ id }) => id);

    expect(new Set(ids).size).toBe(ids.length);
  });
});

it('puts each safe date on a working day no later than the due date', () => {
  assertProperty(inputArbitrary, (input) => {
    const unsafeObligations = calculateObligations(input).filter(
      ({ safePaymentDate, dueDate }) => isWeekendDate(safePaymentDate) || safePaymentDate > dueDate,
    );

    expect(unsafeObligations).toEqual([]);
  });
});

it('keeps the periods before a change of regime as they were', () => {
  const listFirstHalf = (input) =>
    calculateObligations(input).filter(({ kind, periodEnd }) => kind !== 'declaration' && periodEnd < '2026-07-01');

  assertProperty(inputArbitrary, (input) => {
    expect(listFirstHalf(input)).toEqual(listFirstHalf({ ...input, taxRegimes: input.taxRegimes.slice(0, 1) }));
  });
});
