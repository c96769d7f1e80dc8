import { calculateObligations } from '@/domain/tax/calculateObligations';
import { calculateLimitUsage } from '@/domain/tax/incomeLimit';
import { getRuleYear, RULE_YEARS } from '@/domain/tax/ruleYears';
import { buildRegime, buildTaxInput, listAmounts, listObligations } from './support';

describe('rule years', () => {
  it.each([2024, 2027])('has no rules for %i', (year) => {
    expect(getRuleYear(year)).toBeUndefined();
  });

  it.each(RULE_YEARS)('derives the limits, levy and ЄСВ cap of $year from the minimum wage', (ruleYear) => {
    const { minWage } = ruleYear;

    expect(ruleYear).toMatchObject({
      limits: { 1: 167 * minWage, 2: 834 * minWage, 3: 1167 * minWage },
      militaryFixed: minWage / 10,
      wages: { esvMaxBase: 20 * minWage },
    });
  });
});

describe('fixed amounts', () => {
  it.each([
    ['singleTax', 1, 2025, 302_80],
    ['singleTax', 1, 2026, 332_80],
    ['singleTax', 2, 2025, 1_600_00],
    ['singleTax', 2, 2026, 1_729_40],
    ['military', 1, 2025, 800_00],
    ['military', 1, 2026, 864_70],
    ['military', 2, 2025, 800_00],
    ['military', 2, 2026, 864_70],
  ])('charges %s of group %i in each month of %i at %i', (kind, group, year, expected) => {
    expect(listAmounts(kind, { year, regime: { group } })).toEqual(Array(12).fill(expected));
  });

  it.each([
    [2025, 5_280_00],
    [2026, 5_707_02],
  ])('charges ЄСВ in each quarter of %i with no income', (year, expected) => {
    expect(listAmounts('esv', { year })).toEqual(Array(4).fill(expected));
  });

  it.each([
    [15, 1_297_05],
    [12.5, 1_080_88],
    [0, 0],
  ])('applies a local council rate of %d%%', (localRatePercent, expected) => {
    expect(listAmounts('singleTax', { regime: { group: 2, localRatePercent } })[0]).toBe(expected);
  });

  it('caps the local council rate at the legal maximum', () => {
    expect(listAmounts('singleTax', { regime: { group: 1, localRatePercent: 20 } })[0]).toBe(332_80);
  });

  it('does not apply the local council rate to the levy', () => {
    expect(listAmounts('military', { regime: { group: 2, localRatePercent: 5 } })[0]).toBe(864_70);
  });
});

describe('group 3', () => {
  const incomes = { '2026-02-10': 200_000_00 };

  it('charges 5% single tax', () => {
    expect(listAmounts('singleTax', { incomes })).toEqual([10_000_00, 0, 0, 0]);
  });

  it('charges a VAT payer 3% single tax', () => {
    expect(listAmounts('singleTax', { incomes, regime: { vatPayer: true } })[0]).toBe(6_000_00);
  });

  it.each([false, true])('charges a 1%% levy when vatPayer is %s', (vatPayer) => {
    expect(listAmounts('military', { incomes, regime: { vatPayer } })).toEqual([2_000_00, 0, 0, 0]);
  });

  it.each([
    ['singleTax', [166_67, 166_66, 0, 0]],
    ['military', [33_33, 33_34, 0, 0]],
  ])('rounds the year-to-date %s once', (kind, expected) => {
    expect(listAmounts(kind, { incomes: { '2026-03-31': 3_333_33, '2026-04-01': 3_333_33 } })).toEqual(expected);
  });

  it('ignores income of other years', () => {
    expect(listAmounts('singleTax', { incomes: { '2025-12-31': 100_00, '2027-01-01': 100_00 } })).toEqual([0, 0, 0, 0]);
  });

  it('explains the amount in calcTrace', () => {
    const [, secondQuarter] = listObligations('singleTax', { incomes: { ...incomes, '2026-05-04': 50_000_00 } });

    expect(secondQuarter.calcTrace).toMatchObject({
      ruleYear: 2026,
      incomeRange: { startDate: '2026-01-01', endDate: '2026-06-30' },
      quarterIncomeMinor: 50_000_00,
      lines: [{ base: 'income', baseMinor: 250_000_00, ratePercent: 5, resultMinor: 12_500_00 }],
      previousMinor: 10_000_00,
    });
  });
});

describe('a filed quarter whose income later rose', () => {
  const overrides = {
    incomes: { '2026-02-10': 210_000_00, '2026-05-04': 100_000_00 },
    filedTotals: [{ quarter: 1, singleTaxMinor: 10_000_00, militaryMinor: 2_000_00 }],
  };

  it('keeps its filed amount, and the next quarter subtracts that amount', () => {
    expect(listAmounts('singleTax', overrides)).toEqual([10_000_00, 5_500_00, 0, 0]);
  });

  it('carries both figures in calcTrace', () => {
    expect(listObligations('military', overrides)[0].calcTrace).toMatchObject({
      yearToDateMinor: 2_100_00,
      filedYearToDateMinor: 2_000_00,
    });
  });
});

describe('income above the limit', () => {
  const group3Excess = { incomes: { '2026-08-03': 10_191_049_00 } };
  const group1Excess = { regime: { group: 1 }, incomes: { '2026-08-03': 1_454_049_00 } };

  it('taxes income equal to the limit at the normal rate', () => {
    expect(listAmounts('singleTax', { incomes: { '2026-08-03': 10_091_049_00 } })[2]).toBe(504_552_45);
  });

  it('taxes the group 3 excess at 15% on its own line', () => {
    expect(listObligations('singleTax', group3Excess)[2]).toMatchObject({
      amountMinor: 519_552_45,
      calcTrace: {
        lines: [{ resultMinor: 504_552_45 }, { base: 'excessIncome', baseMinor: 100_000_00, resultMinor: 15_000_00 }],
      },
    });
  });

  it('keeps the group 3 levy at 1% of all income', () => {
    expect(listAmounts('military', group3Excess)[2]).toBe(101_910_49);
  });

  it('adds a quarterly obligation for group 1 on the group 3 date', () => {
    const quarterlyTaxes = listObligations('singleTax', group1Excess).filter(
      ({ deadlineRule }) => deadlineRule === 'quarterlyTax',
    );

    expect(quarterlyTaxes).toMatchObject([{ periodStart: '2026-07-01', amountMinor: 1_500_00, dueDate: '2026-11-19' }]);
  });

  it('adds no levy for group 1', () => {
    expect(listAmounts('military', group1Excess)).toEqual(Array(12).fill(864_70));
  });

  it('adds a quarterly declaration before the annual one for group 1', () => {
    expect(listObligations('declaration', group1Excess)).toMatchObject([
      { dueDate: '2026-11-09' },
      { dueDate: '2027-03-01' },
    ]);
  });

  it('brings the last declaration forward when group 1 exceeds the limit in Q4', () => {
    const declarations = listObligations('declaration', {
      regime: { group: 1 },
      incomes: { '2026-12-01': 1_454_049_00 },
    });

    expect(declarations).toMatchObject([{ dueDate: '2027-02-09' }]);
  });

  it.each([
    [1_299_644_09, 'normal'],
    [1_299_644_10, 'warning'],
    [1_444_049_00, 'warning'],
    [1_444_049_01, 'exceeded'],
  ])('rates group 1 income of %i as %s', (amountMinor, expected) => {
    const input = buildTaxInput({ regime: { group: 1 }, incomes: { '2026-08-03': amountMinor } });

    expect(calculateLimitUsage(input, '2026-10-12').level).toBe(expected);
  });
});

describe('registration', () => {
  it('charges the full ЄСВ for the registration month', () => {
    expect(listAmounts('esv', { year: 2025, regDate: '2025-06-12' })).toEqual([1_760_00, 5_280_00, 5_280_00]);
  });

  it.each(['2026-06-01', '2026-06-30'])('starts advances in July after registration on %s', (regDate) => {
    expect(listObligations('singleTax', { regDate, regime: { group: 2 } })[0].periodStart).toBe('2026-07-01');
  });

  it('taxes group 3 income from the registration date', () => {
    const incomes = { '2026-08-09': 900_00, '2026-08-10': 1_000_00 };

    expect(listAmounts('singleTax', { regDate: '2026-08-10', incomes })).toEqual([50_00, 0]);
  });

  it('lists nothing for a year before registration', () => {
    expect(calculateObligations(buildTaxInput({ year: 2025, regDate: '2026-01-01', hasEmployees: true }))).toEqual([]);
  });
});

describe('a change of regime', () => {
  const incomes = { '2026-05-04': 300_000_00, '2026-08-03': 100_000_00 };
  const toGroup3 = { incomes, taxRegimes: [buildRegime({ group: 2 }), buildRegime({ startDate: '2026-07-01' })] };
  const toGroup2 = { incomes, taxRegimes: [buildRegime(), buildRegime({ startDate: '2026-07-01', group: 2 })] };

  it('taxes only the later income after a move to group 3', () => {
    expect(listAmounts('singleTax', toGroup3)).toEqual([...Array(6).fill(1_729_40), 5_000_00, 0]);
  });

  it('replaces the annual declaration after a move to group 3', () => {
    expect(listObligations('declaration', toGroup3)).toMatchObject([
      { dueDate: '2026-08-10' },
      { dueDate: '2026-11-09' },
      { dueDate: '2027-02-09' },
    ]);
  });

  it.each([
    [1, 2, '2026-04-01', ['2026-05-11', '2027-03-01']],
    [2, 3, '2027-01-01', ['2027-02-09']],
    [2, 1, '2026-04-01', ['2027-03-01']],
  ])('dates the declarations of a move from group %i to %i on %s', (previousGroup, group, startDate, expected) => {
    const taxRegimes = [buildRegime({ group: previousGroup }), buildRegime({ group, startDate })];

    expect(listObligations('declaration', { taxRegimes }).map(({ dueDate }) => dueDate)).toEqual(expected);
  });

  it('keeps the earlier quarters after a move to group 2', () => {
    expect(listAmounts('military', toGroup2).filter((amountMinor) => amountMinor !== 864_70)).toEqual([0, 3_000_00]);
  });

  it('keeps 5% on income from before VAT registration', () => {
    const taxRegimes = [buildRegime(), buildRegime({ startDate: '2026-07-01', vatPayer: true })];

    expect(listAmounts('singleTax', { incomes, taxRegimes })).toEqual([0, 15_000_00, 3_000_00, 0]);
  });

  it('keeps earlier months when the local rate changes', () => {
    const taxRegimes = [
      buildRegime({ group: 2 }),
      buildRegime({ startDate: '2026-02-01', group: 2, localRatePercent: 10 }),
    ];

    expect(listAmounts('singleTax', { taxRegimes }).slice(0, 2)).toEqual([1_729_40, 864_70]);
  });

  it('does not tax a group 2 excess again after the move to group 3', () => {
    const amounts = listAmounts('singleTax', {
      ...toGroup3,
      incomes: { '2026-05-04': 7_311_598_00, '2026-08-03': 100_000_00 },
    });

    expect(amounts.slice(6)).toEqual([15_000_00, 5_000_00, 0]);
  });
});
