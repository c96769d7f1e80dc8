import { buildIsoDate, type DateRange } from '../dates';
import type { TaxGroup } from '../profiles/types';

/** One year's figures. Amounts are minor units and rates are percentages. */
export interface RuleYear {
  year: number;
  minWage: number;
  subsistenceMin: number;
  /** The maximum monthly single tax of group 1, as a percentage of `subsistenceMin`. */
  group1Rate: number;
  /** The maximum monthly single tax of group 2, as a percentage of `minWage`. */
  group2Rate: number;
  group3Rate: number;
  group3VatRate: number;
  /** The single tax on income above the group's limit. */
  excessRate: number;
  /** The monthly military levy of groups 1-2: `militaryFixedPct` of `minWage`. */
  militaryFixed: number;
  militaryFixedPct: number;
  /** The military levy of group 3, as a percentage of income. */
  militaryPct: number;
  esvPct: number;
  limits: Record<TaxGroup, number>;
  wages: {
    incomeTaxPct: number;
    militaryPct: number;
    esvPct: number;
    disabilityEsvPct: number;
    esvMaxBase: number;
  };
  employerReturnPeriod: 'month' | 'quarter';
  legalReferences: typeof STANDING_REFERENCES & { minWageAndSubsistence: string };
}

const STANDING_REFERENCES = {
  fixedSingleTax: 'ПКУ, п. 293.1, 293.2, 295.1',
  incomeSingleTax: 'ПКУ, п. 293.3, 293.4, 295.3',
  military: 'ПКУ, п. 16-1 підрозділу 10 розділу XX',
  esv: 'Закон № 2464-VI, ст. 7, 8, 9',
  limits: 'ПКУ, п. 291.4',
  declaration: 'ПКУ, п. 296.2, 296.3, 49.18, 49.20',
  employerReturn: 'ПКУ, п. 51.1, 49.18, 49.20',
  wages: 'ПКУ, п. 167.1; п. 16-1 підрозділу 10 розділу XX; Закон № 2464-VI, ст. 8',
};

export const RULE_YEARS: readonly RuleYear[] = [
  {
    year: 2025,
    minWage: 8_000_00,
    subsistenceMin: 3_028_00,
    group1Rate: 10,
    group2Rate: 20,
    group3Rate: 5,
    group3VatRate: 3,
    excessRate: 15,
    militaryFixed: 800_00,
    militaryFixedPct: 10,
    militaryPct: 1,
    esvPct: 22,
    limits: { 1: 1_336_000_00, 2: 6_672_000_00, 3: 9_336_000_00 },
    wages: {
      incomeTaxPct: 18,
      militaryPct: 5,
      esvPct: 22,
      esvMaxBase: 160_000_00,
      disabilityEsvPct: 8.41,
    },
    employerReturnPeriod: 'month',
    legalReferences: { ...STANDING_REFERENCES, minWageAndSubsistence: 'Закон № 4059-IX, ст. 7, 8' },
  },
  {
    year: 2026,
    minWage: 8_647_00,
    subsistenceMin: 3_328_00,
    group1Rate: 10,
    group2Rate: 20,
    group3Rate: 5,
    group3VatRate: 3,
    excessRate: 15,
    militaryFixed: 864_70,
    militaryFixedPct: 10,
    militaryPct: 1,
    esvPct: 22,
    limits: { 1: 1_444_049_00, 2: 7_211_598_00, 3: 10_091_049_00 },
    wages: {
      incomeTaxPct: 18,
      militaryPct: 5,
      esvPct: 22,
      esvMaxBase: 172_940_00,
      disabilityEsvPct: 8.41,
    },
    employerReturnPeriod: 'quarter',
    legalReferences: {
      ...STANDING_REFERENCES,
      minWageAndSubsistence: 'Закон № 4695-IX, ст. 7, 8',
      employerReturn: 'ПКУ, п. 51.1, 49.18, 49.20; Закон № 4536-IX',
    },
  },
];

export const LATEST_RULE_YEAR = RULE_YEARS[RULE_YEARS.length - 1];

/** The dates that have rules. */
export const RULE_YEARS_RANGE: DateRange = {
  startDate: buildIsoDate(RULE_YEARS[0].year, 1, 1),
  endDate: buildIsoDate(LATEST_RULE_YEAR.year, 12, 31),
};

export function getRuleYear(year: number): RuleYear | undefined {
  return RULE_YEARS.find((ruleYear) => ruleYear.year === year);
}

/** The highest single tax rate that a local council may set for `group`. */
export function getMaxLocalRate(ruleYear: RuleYear, group: 1 | 2): number {
  return group === 1 ? ruleYear.group1Rate : ruleYear.group2Rate;
}
