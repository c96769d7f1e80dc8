import { upsertExternalTotals } from '@/db/externalTotals';
import { updateFiling } from '@/db/filings';
import { sortBy } from '@/domain/collections';
import { getYear, type DateRange } from '@/domain/dates';
import { sumSingleTax, type DeclarationFigures } from '@/domain/filings/declarationFigures';
import { parseFormAmount, parseReturnForm } from '@/domain/filings/parseReturnForm';
import type { DeclaredTotals, FilingKey } from '@/domain/filings/types';
import { getQuarter } from '@/domain/periods';
import type { AppDependencies, CoreDependencies } from '../dependencies';
import { findObligation, getObligations } from '../payments/getObligations';
import { getFilingSummaries } from '../profiles/profileFacts';
import { writeProfileData } from '../profiles/writeProfileData';
import { hasUnrecordedDays } from '../tax/getIncomeCompleteness';
import { getDeclarationFigures } from './declarationInputs';
import { getFiledTotals } from './getFiledTotals';
import { getFiling } from './returns';

/** A filed declaration that a change of income has outdated. */
export interface IncomeChange extends FilingKey {
  /** `income`: row 08 differs from the transactions. `previousTotals`: only rows 13 and 24 are outdated. */
  reason: 'income' | 'previousTotals';
  period: DateRange;
  declaredMinor: number;
  currentMinor: number;
  /** Rows 13 and 24 of a later filed declaration quote this one, so the tax office could count the difference twice. */
  hasLaterDeclaration: boolean;
}

/** Row 08 of the stored form, for totals that have no `incomeMinor`. */
function readDeclaredIncome(dependencies: CoreDependencies, key: FilingKey): number | undefined {
  const mainFile = getFiling(dependencies, key)?.files.at(0);
  return mainFile && parseFormAmount(parseReturnForm(mainFile.xml).fields.R008G3);
}

function isLaterDeclarationFiled(dependencies: CoreDependencies, profileId: string, { endDate }: DateRange): boolean {
  return getObligations(dependencies, profileId).some(
    ({ kind, status, periodEnd }) =>
      kind === 'declaration' && status === 'paid' && periodEnd > endDate && getYear(periodEnd) === getYear(endDate),
  );
}

function quotesOutdatedTotals(
  dependencies: CoreDependencies,
  profileId: string,
  { period, previousTotals }: DeclarationFigures,
): boolean {
  const { year, quarter } = getQuarter(period.endDate);
  const filedQuarter = getFiledTotals(dependencies, profileId, year).find((filed) => filed.quarter === quarter);
  if (!filedQuarter?.quotedTotals) return false;
  const { singleTaxMinor, militaryMinor } = filedQuarter.quotedTotals;
  return singleTaxMinor !== previousTotals.singleTaxMinor || militaryMinor !== previousTotals.militaryMinor;
}

/** The declarations that this app generated and that need a correction, earliest first. */
export function listIncomeChanges(dependencies: CoreDependencies, profileId: string): IncomeChange[] {
  const filings = sortBy(getFilingSummaries(dependencies, profileId), ({ period }) => period.endDate);
  return filings.flatMap<IncomeChange>(({ obligationId, type, period, status, totals, isExternal }) => {
    if (type !== 'declaration' || !totals || isExternal) return [];
    if (status !== 'accepted' && findObligation(dependencies, profileId, obligationId)?.status !== 'paid') return [];
    const declaredMinor = totals.incomeMinor ?? readDeclaredIncome(dependencies, { profileId, obligationId });
    if (declaredMinor === undefined) return [];

    const figures = getDeclarationFigures(dependencies, profileId, period);
    const { range, incomeMinor: currentMinor } = figures.totals;
    const change = { profileId, obligationId, period, declaredMinor, currentMinor };
    if (currentMinor === declaredMinor) {
      const isOutdated = quotesOutdatedTotals(dependencies, profileId, figures);
      return isOutdated ? { ...change, reason: 'previousTotals', hasLaterDeclaration: false } : [];
    }
    if (currentMinor < declaredMinor && hasUnrecordedDays(dependencies, profileId, range)) return [];
    const hasLaterDeclaration = isLaterDeclarationFiled(dependencies, profileId, period);
    return { ...change, reason: 'income', hasLaterDeclaration };
  });
}

/** Records the user's word that the cabinet accepted a correction with today's figures. They replace the filed ones. */
export function recordCorrection(dependencies: AppDependencies, change: IncomeChange): void {
  const { profileId, period } = change;
  const { year, quarter } = getQuarter(period.endDate);
  const { totals, previousQuarter, previousTotals } = getDeclarationFigures(dependencies, profileId, period);
  const taxTotals = { quarter, singleTaxMinor: sumSingleTax(totals), militaryMinor: totals.military.resultMinor };
  const declaredTotals: DeclaredTotals = {
    incomeMinor: totals.incomeMinor,
    current: getFiling(dependencies, change)?.totals?.current && taxTotals,
    previous: previousQuarter && { quarter: previousQuarter.quarter, ...previousTotals },
  };
  writeProfileData(dependencies, profileId, (database) => {
    updateFiling(database, change, { totals: declaredTotals });
    // The cabinet's copy of the original declaration would otherwise take precedence.
    if (declaredTotals.current) upsertExternalTotals(database, { ...taxTotals, profileId, year, origin: 'manual' });
  });
}
