import { upsertExternalTotals } from '@/db/externalTotals';
import { updateFiling } from '@/db/filings';
import { getYear, type DateRange } from '@/domain/dates';
import { sumSingleTax } from '@/domain/filings/declarationFigures';
import { ZERO_TOTALS } from '@/domain/filings/declaredTotals';
import { isAnnualPeriod } from '@/domain/filings/formCodes';
import { parseFormAmount, parseReturnForm } from '@/domain/filings/parseReturnForm';
import type { DeclaredTotals, FilingKey, TaxTotals } from '@/domain/filings/types';
import { getQuarter } from '@/domain/periods';
import type { AppDependencies, CoreDependencies } from '../dependencies';
import { getFilingSummaries } from '../profiles/profileFacts';
import { writeProfileData } from '../profiles/writeProfileData';
import { hasUnrecordedDays } from '../tax/getIncomeCompleteness';
import { getDeclarationFigures } from './declarationInputs';
import { findKnownTotals } from './getFiledTotals';
import { getFiling, listReturns, type TaxReturn } from './returns';

/** A filed declaration that a change of income has outdated. */
export interface IncomeChange extends FilingKey {
  /** `income`: row 08 differs from the transactions. `previousTotals`: rows 13 and 24 are outdated. */
  reason: 'income' | 'previousTotals';
  period: DateRange;
  /** Equals `currentMinor` for another program's declaration, whose income is not compared. */
  declaredMinor: number;
  currentMinor: number;
  /** Rows 13 and 24 of a later filed declaration quote this one, so the tax office could count the difference twice. */
  hasLaterDeclaration: boolean;
}

function listFiledDeclarations(dependencies: CoreDependencies, profileId: string): TaxReturn[] {
  return listReturns(dependencies, profileId).filter(
    ({ type, status, obligation }) =>
      type === 'declaration' && (status === 'accepted' || obligation?.status === 'paid'),
  );
}

/** Row 08 of a declaration that this app generated. */
function findDeclaredIncome(dependencies: CoreDependencies, key: FilingKey): number | undefined {
  const filing = getFilingSummaries(dependencies, key.profileId).find(
    ({ obligationId }) => obligationId === key.obligationId,
  );
  if (!filing?.totals || filing.isExternal) return undefined;
  if (filing.totals.incomeMinor !== undefined) return filing.totals.incomeMinor;
  const mainFile = getFiling(dependencies, key)?.files.at(0);
  return mainFile && parseFormAmount(parseReturnForm(mainFile.xml).fields.R008G3);
}

function areSameTotals(left: TaxTotals, right: TaxTotals): boolean {
  return left.singleTaxMinor === right.singleTaxMinor && left.militaryMinor === right.militaryMinor;
}

function findIncomeChange(dependencies: CoreDependencies, declaration: TaxReturn): IncomeChange | undefined {
  const { profileId, obligationId, period } = declaration;
  const ownIncomeMinor = findDeclaredIncome(dependencies, declaration);
  const filedTotals = findKnownTotals(dependencies, profileId, getQuarter(period.endDate));
  const quotedTotals = filedTotals?.isIncomeMissing ? undefined : filedTotals?.quotedTotals;
  if (ownIncomeMinor === undefined && !quotedTotals) return undefined;

  const { totals, previousTotals } = getDeclarationFigures(dependencies, profileId, period);
  const currentMinor = totals.incomeMinor;
  const declaredMinor = ownIncomeMinor ?? currentMinor;
  const change = { profileId, obligationId, period, declaredMinor, currentMinor };
  if (currentMinor === declaredMinor) {
    const isOutdated = quotedTotals && !areSameTotals(quotedTotals, previousTotals);
    return isOutdated ? { ...change, reason: 'previousTotals', hasLaterDeclaration: false } : undefined;
  }
  if (currentMinor < declaredMinor && hasUnrecordedDays(dependencies, profileId, totals.range)) return undefined;
  const hasLaterDeclaration = listFiledDeclarations(dependencies, profileId).some(
    ({ period: { endDate } }) => endDate > period.endDate && getYear(endDate) === getYear(period.endDate),
  );
  return { ...change, reason: 'income', hasLaterDeclaration };
}

/** The filed declarations that need a correction, earliest first. */
export function listIncomeChanges(dependencies: CoreDependencies, profileId: string): IncomeChange[] {
  return listFiledDeclarations(dependencies, profileId).flatMap(
    (declaration) => findIncomeChange(dependencies, declaration) ?? [],
  );
}

/** Records the user's word that the cabinet accepted a correction with today's figures. They replace the filed ones. */
export function recordCorrection(dependencies: AppDependencies, change: IncomeChange): void {
  const { profileId, period } = change;
  const { year, quarter } = getQuarter(period.endDate);
  const filedTotals = findKnownTotals(dependencies, profileId, { year, quarter });
  const { totals, previousQuarter, previousTotals } = getDeclarationFigures(dependencies, profileId, period);
  const taxTotals = { quarter, singleTaxMinor: sumSingleTax(totals), militaryMinor: totals.military.resultMinor };
  const chargesQuarter = !isAnnualPeriod(period) && (filedTotals !== undefined || taxTotals.singleTaxMinor > 0);
  const declaredTotals: DeclaredTotals = {
    incomeMinor: totals.incomeMinor,
    current: chargesQuarter ? taxTotals : undefined,
    previous: previousQuarter && { quarter: previousQuarter.quarter, ...previousTotals },
  };
  const isOwnDeclaration = findDeclaredIncome(dependencies, change) !== undefined;
  const { singleTaxMinor, militaryMinor } = filedTotals?.originalTotals ?? filedTotals ?? ZERO_TOTALS;

  writeProfileData(dependencies, profileId, (database) => {
    if (isOwnDeclaration) updateFiling(database, change, { totals: declaredTotals });
    if (!chargesQuarter) return;
    // The cabinet's copy of the original declaration would otherwise take precedence.
    upsertExternalTotals(database, {
      ...taxTotals,
      profileId,
      year,
      origin: 'manual',
      quotedTotals: previousTotals,
      originalTotals: { singleTaxMinor, militaryMinor },
    });
  });
}
