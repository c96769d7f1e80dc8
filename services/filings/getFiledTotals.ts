import { selectExternalTotals } from '@/db/externalTotals';
import { getYear } from '@/domain/dates';
import { sumSingleTax } from '@/domain/filings/declarationFigures';
import { matchesCalculation, ZERO_TOTALS } from '@/domain/filings/declaredTotals';
import { includesMissingIncome } from '@/domain/filings/includesMissingIncome';
import type { TaxTotals, TotalsOrigin } from '@/domain/filings/types';
import { getQuarterRange, QUARTER_NUMBERS, type Quarter } from '@/domain/periods';
import { RULE_YEARS, type RuleYear } from '@/domain/tax/ruleYears';
import type { FiledQuarter, TaxInput } from '@/domain/tax/types';
import { calculateYearToDateTotals, type YearToDateTotals } from '@/domain/tax/yearToDateTotals';
import { cacheUntilDataChanges } from '../cacheUntilDataChanges';
import type { CoreDependencies } from '../dependencies';
import {
  getCoverage,
  getDailyIncomes,
  getFilingSummaries,
  getObligationMarks,
  getProfile,
} from '../profiles/profileFacts';

interface SourcedTotals extends FiledQuarter {
  year: number;
  origin: TotalsOrigin;
  /** False when this app generated the declaration from its own statements. */
  isExternal: boolean;
  /** Rows 12 and 23 before the first recorded correction. */
  originalTotals?: TaxTotals;
}

type KnownTotals = SourcedTotals & { isIncomeMissing: boolean };

/**
 * In order of precedence. Typed figures and the cabinet's copy come first, since a declaration can be replaced outside
 * the app; then the quarter's own accepted declaration; then the previous-period rows of the next one.
 */
function listCandidates(dependencies: CoreDependencies, profileId: string): SourcedTotals[] {
  // The user can withdraw the mark of an exported declaration, and its figures go with it.
  const filedIds = new Set(getObligationMarks(dependencies, profileId).map((mark) => mark.obligationId));
  const filings = getFilingSummaries(dependencies, profileId).filter(({ obligationId }) => filedIds.has(obligationId));
  const declarations = filings.map(({ totals, period, isExternal }) => ({
    ...totals,
    source: { year: getYear(period.endDate), isExternal },
  }));

  return [
    ...selectExternalTotals(dependencies.database, profileId).map((totals) => ({
      ...totals,
      quotedTotals: totals.quotedTotals ?? undefined,
      originalTotals: totals.originalTotals ?? undefined,
      isExternal: true,
    })),
    ...declarations.flatMap<SourcedTotals>(({ current, previous, source }) =>
      current ? { ...current, ...source, origin: 'filing', quotedTotals: previous ?? ZERO_TOTALS } : [],
    ),
    ...declarations.flatMap<SourcedTotals>(({ previous, source }) =>
      previous ? { ...previous, ...source, origin: 'nextFiling' } : [],
    ),
  ];
}

const getCandidates = cacheUntilDataChanges(listCandidates);

function calculateQuarterTotals(input: TaxInput, { quarter }: FiledQuarter): YearToDateTotals {
  return calculateYearToDateTotals(input, getQuarterRange({ year: input.ruleYear.year, quarter }).endDate);
}

/** Whether `quotedTotals` include a correction that `previous` lacks, judged by which is closer to the calculation. */
function hasUnrecordedCorrection(quotedTotals: TaxTotals, previous: KnownTotals, input: TaxInput): boolean {
  if (quotedTotals.singleTaxMinor === previous.originalTotals?.singleTaxMinor) return false;
  const calculatedMinor = sumSingleTax(calculateQuarterTotals(input, previous));
  return Math.abs(quotedTotals.singleTaxMinor - calculatedMinor) < Math.abs(previous.singleTaxMinor - calculatedMinor);
}

/**
 * Rows 13 and 24 of a declaration that another program filed. They matter only after `previous` was typed or corrected:
 * figures of another origin can lack a correction that those rows include.
 */
function getExternalQuotedTotals(
  totals: FiledQuarter,
  previous: KnownTotals | undefined,
  input: TaxInput,
): TaxTotals | undefined {
  if (previous?.origin !== 'manual' || previous.isIncomeMissing) return undefined;
  const { quotedTotals } = totals;
  // Subtracting a correction that `previous` lacks would leave its difference charged in neither quarter.
  if (quotedTotals) return hasUnrecordedCorrection(quotedTotals, previous, input) ? undefined : quotedTotals;
  const includesCorrection = matchesCalculation(totals, calculateQuarterTotals(input, totals));
  return includesCorrection ? undefined : previous.originalTotals;
}

function listKnownTotals(dependencies: CoreDependencies, profileId: string, ruleYear: RuleYear): KnownTotals[] {
  const candidates = getCandidates(dependencies, profileId).filter(({ year }) => year === ruleYear.year);
  const { regDate, hasEmployees, taxRegimes } = getProfile(dependencies, profileId);
  const coverage = getCoverage(dependencies, profileId);
  const dailyIncomes = getDailyIncomes(dependencies, profileId);
  const input = { regDate, hasEmployees, taxRegimes, ruleYear, dailyIncomes };

  const knownTotals: KnownTotals[] = [];
  for (const quarter of QUARTER_NUMBERS) {
    const quarterCandidates = candidates.filter((candidate) => candidate.quarter === quarter);
    const totals = quarterCandidates.at(0);
    if (!totals) continue;
    const ownTotals = quarterCandidates.find(
      ({ isExternal, singleTaxMinor }) => !isExternal && singleTaxMinor === totals.singleTaxMinor,
    );
    const previous = knownTotals.find((known) => known.quarter === quarter - 1);
    knownTotals.push({
      ...totals,
      quotedTotals: ownTotals?.quotedTotals ?? getExternalQuotedTotals(totals, previous, input),
      isIncomeMissing: !ownTotals && includesMissingIncome(totals, input, coverage),
    });
  }
  return knownTotals;
}

const getKnownTotalsByYear = cacheUntilDataChanges(
  (dependencies, profileId) =>
    new Map(RULE_YEARS.map((ruleYear) => [ruleYear.year, listKnownTotals(dependencies, profileId, ruleYear)])),
);

/**
 * The filed figures that the tax engine applies. Those that include income which the statements lack are left out:
 * subtracting them from the next quarter's incomplete total would understate its tax.
 */
export function getFiledTotals(dependencies: CoreDependencies, profileId: string, year: number): FiledQuarter[] {
  const knownTotals = getKnownTotalsByYear(dependencies, profileId).get(year) ?? [];
  return knownTotals.filter(({ isIncomeMissing }) => !isIncomeMissing);
}

/** The filed figures that are known for the quarter, applied or not. */
export function findKnownTotals(
  dependencies: CoreDependencies,
  profileId: string,
  { year, quarter }: Quarter,
): KnownTotals | undefined {
  const knownTotals = getKnownTotalsByYear(dependencies, profileId).get(year);
  return knownTotals?.find((totals) => totals.quarter === quarter);
}

/** Rows 13 and 24 of the quarter's declaration, if the user typed them or recorded its correction. */
export function findManualQuotedTotals(
  dependencies: CoreDependencies,
  profileId: string,
  { year, quarter }: Quarter,
): TaxTotals | undefined {
  return getCandidates(dependencies, profileId).find(
    (totals) => totals.origin === 'manual' && totals.year === year && totals.quarter === quarter,
  )?.quotedTotals;
}

/** The latest filed figures that are known for an earlier quarter of the same year, applied or not. */
export function findEarlierTotals(
  dependencies: CoreDependencies,
  profileId: string,
  { year, quarter }: Quarter,
): KnownTotals | undefined {
  const knownTotals = getKnownTotalsByYear(dependencies, profileId).get(year);
  return knownTotals?.findLast((totals) => totals.quarter < quarter);
}
