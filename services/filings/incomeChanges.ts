import { upsertExternalTotals } from '@/db/externalTotals';
import { updateFiling } from '@/db/filings';
import { sortBy } from '@/domain/collections';
import type { DateRange } from '@/domain/dates';
import { sumSingleTax } from '@/domain/filings/declarationFigures';
import type { FilingKey } from '@/domain/filings/types';
import { getQuarter } from '@/domain/periods';
import type { AppDependencies, CoreDependencies } from '../dependencies';
import { findObligation } from '../payments/getObligations';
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
}

/** The declarations that this app generated and that need a correction, earliest first. */
export function listIncomeChanges(dependencies: CoreDependencies, profileId: string): IncomeChange[] {
  const filings = sortBy(getFilingSummaries(dependencies, profileId), ({ period }) => period.endDate);
  return filings.flatMap(({ obligationId, period, status, totals, isExternal }) => {
    const declaredMinor = totals?.incomeMinor;
    if (declaredMinor === undefined || isExternal) return [];
    if (status !== 'accepted' && findObligation(dependencies, profileId, obligationId)?.status !== 'paid') return [];

    const { range, incomeMinor: currentMinor } = getDeclarationFigures(dependencies, profileId, period).totals;
    const isStatementMissing = currentMinor < declaredMinor && hasUnrecordedDays(dependencies, profileId, range);
    if (currentMinor === declaredMinor || isStatementMissing) return [];
    return { profileId, obligationId, period, declaredMinor, currentMinor };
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
