import { upsertExternalTotals } from '@/db/externalTotals';
import { updateFiling } from '@/db/filings';
import { sortBy } from '@/domain/collections';
import { getYear, type DateRange } from '@/domain/dates';
import { sumSingleTax } from '@/domain/filings/declarationFigures';
import { parseFormAmount, parseReturnForm } from '@/domain/filings/parseReturnForm';
import type { FilingKey } from '@/domain/filings/types';
import { getQuarter } from '@/domain/periods';
import type { AppDependencies, CoreDependencies } from '../dependencies';
import { findObligation, getObligations } from '../payments/getObligations';
import { getFilingSummaries } from '../profiles/profileFacts';
import { writeProfileData } from '../profiles/writeProfileData';
import { hasUnrecordedDays } from '../tax/getIncomeCompleteness';
import { getDeclarationFigures } from './declarationInputs';
import { getFiling } from './returns';

/** A filed declaration whose year-to-date income no longer equals that of the transactions. */
export interface IncomeChange extends FilingKey {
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

/** The declarations that this app generated and that need a correction, earliest first. */
export function listIncomeChanges(dependencies: CoreDependencies, profileId: string): IncomeChange[] {
  const filings = sortBy(getFilingSummaries(dependencies, profileId), ({ period }) => period.endDate);
  return filings.flatMap(({ obligationId, type, period, status, totals, isExternal }) => {
    if (type !== 'declaration' || !totals || isExternal) return [];
    if (status !== 'accepted' && findObligation(dependencies, profileId, obligationId)?.status !== 'paid') return [];
    const declaredMinor = totals.incomeMinor ?? readDeclaredIncome(dependencies, { profileId, obligationId });
    if (declaredMinor === undefined) return [];

    const { range, incomeMinor: currentMinor } = getDeclarationFigures(dependencies, profileId, period).totals;
    const isStatementMissing = currentMinor < declaredMinor && hasUnrecordedDays(dependencies, profileId, range);
    if (currentMinor === declaredMinor || isStatementMissing) return [];
    const hasLaterDeclaration = isLaterDeclarationFiled(dependencies, profileId, period);
    return { profileId, obligationId, period, declaredMinor, currentMinor, hasLaterDeclaration };
  });
}

/** Records the user's word that the cabinet accepted a correction with today's figures. They replace the filed ones. */
export function recordCorrection(dependencies: AppDependencies, change: IncomeChange): void {
  const { profileId, period } = change;
  const { totals } = getDeclarationFigures(dependencies, profileId, period);
  const declaredTotals = { ...getFiling(dependencies, change)?.totals, incomeMinor: totals.incomeMinor };
  writeProfileData(dependencies, profileId, (database) => {
    updateFiling(database, change, { totals: declaredTotals });
    if (!declaredTotals.current) return;
    upsertExternalTotals(database, {
      ...getQuarter(period.endDate),
      profileId,
      singleTaxMinor: sumSingleTax(totals),
      militaryMinor: totals.military.resultMinor,
      origin: 'manual',
    });
  });
}
