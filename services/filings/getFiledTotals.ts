import { selectExternalTotals } from '@/db/externalTotals';
import { getYear } from '@/domain/dates';
import { includesMissingIncome } from '@/domain/filings/includesMissingIncome';
import type { TaxTotals, TotalsOrigin } from '@/domain/filings/types';
import { QUARTER_NUMBERS, type Quarter } from '@/domain/periods';
import { RULE_YEARS, type RuleYear } from '@/domain/tax/ruleYears';
import type { FiledQuarter } from '@/domain/tax/types';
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
}

type KnownTotals = SourcedTotals & { isIncomeMissing: boolean };

/** Rows 13 and 24 of the year's first declaration with a tax on income. */
const ZERO_TOTALS: TaxTotals = { singleTaxMinor: 0, militaryMinor: 0 };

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
    ...selectExternalTotals(dependencies.database, profileId).map((totals) => ({ ...totals, isExternal: true })),
    ...declarations.flatMap<SourcedTotals>(({ current, previous, source }) =>
      current ? { ...current, ...source, origin: 'filing', quotedTotals: previous ?? ZERO_TOTALS } : [],
    ),
    ...declarations.flatMap<SourcedTotals>(({ previous, source }) =>
      previous ? { ...previous, ...source, origin: 'nextFiling' } : [],
    ),
  ];
}

const getCandidates = cacheUntilDataChanges(listCandidates);

function listKnownTotals(dependencies: CoreDependencies, profileId: string, ruleYear: RuleYear): KnownTotals[] {
  const candidates = getCandidates(dependencies, profileId).filter(({ year }) => year === ruleYear.year);
  const { regDate, hasEmployees, taxRegimes } = getProfile(dependencies, profileId);
  const coverage = getCoverage(dependencies, profileId);
  const dailyIncomes = getDailyIncomes(dependencies, profileId);
  const input = { regDate, hasEmployees, taxRegimes, ruleYear, dailyIncomes };

  return QUARTER_NUMBERS.flatMap((quarter) => {
    const quarterCandidates = candidates.filter((candidate) => candidate.quarter === quarter);
    const totals = quarterCandidates.at(0);
    if (!totals) return [];
    const ownTotals = quarterCandidates.find(
      ({ isExternal, singleTaxMinor }) => !isExternal && singleTaxMinor === totals.singleTaxMinor,
    );
    return {
      ...totals,
      // Only an own declaration's correction can be recorded, so another program's rows 13 and 24 could stay outdated.
      quotedTotals: ownTotals?.quotedTotals,
      isIncomeMissing: !ownTotals && includesMissingIncome(totals, input, coverage),
    };
  });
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

/** The latest filed figures that are known for an earlier quarter of the same year, applied or not. */
export function findEarlierTotals(
  dependencies: CoreDependencies,
  profileId: string,
  { year, quarter }: Quarter,
): KnownTotals | undefined {
  const knownTotals = getKnownTotalsByYear(dependencies, profileId).get(year);
  return knownTotals?.findLast((totals) => totals.quarter < quarter);
}
