import { deleteExternalTotals, upsertExternalTotals } from '@/db/externalTotals';
import { updateFiling } from '@/db/filings';
import { getYear, type DateRange } from '@/domain/dates';
import { collectDeclarationFigures, type DeclarationFigures } from '@/domain/filings/declarationFigures';
import { matchesCalculation } from '@/domain/filings/declaredTotals';
import type { DeclarationOptions, Filing, FilingKey, TaxTotals, TotalsOrigin } from '@/domain/filings/types';
import { getPeakHeadcount } from '@/domain/payroll/employment';
import { getQuarter, getQuarterRange, type Quarter } from '@/domain/periods';
import { getRuleYear } from '@/domain/tax/ruleYears';
import type { AppDependencies, CoreDependencies } from '../dependencies';
import { listEmployees } from '../payroll/employees';
import { writeProfileData } from '../profiles/writeProfileData';
import { getTaxInput } from '../tax/taxInputs';
import { findEarlierTotals } from './getFiledTotals';
import { getDraftFiling } from './returns';

interface DeclarationInputs {
  figures: DeclarationFigures;
  options: Required<DeclarationOptions>;
  /** Where the previous-period rows come from. */
  previousOrigin: TotalsOrigin | 'calculated';
}

export function getDeclarationFigures(
  dependencies: CoreDependencies,
  profileId: string,
  period: DateRange,
): DeclarationFigures {
  const ruleYear = getRuleYear(getYear(period.endDate));
  if (!ruleYear) throw new Error(`getDeclarationFigures: no rule year for endDate=${period.endDate}`);
  return collectDeclarationFigures(getTaxInput(dependencies, profileId, ruleYear), period);
}

export function getDeclarationInputs(
  dependencies: CoreDependencies,
  { profileId, period, options }: Filing,
): DeclarationInputs {
  const figures = getDeclarationFigures(dependencies, profileId, period);
  const earlierTotals = findEarlierTotals(dependencies, profileId, getQuarter(period.endDate));
  const employeeCount = options.employeeCount ?? getPeakHeadcount(listEmployees(dependencies, profileId), period);
  return {
    figures,
    options: { ...options, employeeCount },
    previousOrigin:
      earlierTotals && earlierTotals.quarter === figures.previousQuarter?.quarter ? earlierTotals.origin : 'calculated',
  };
}

export function updateDeclarationOptions(
  dependencies: AppDependencies,
  key: FilingKey,
  changes: Partial<DeclarationOptions>,
): void {
  const options = { ...getDraftFiling(dependencies, key).options, ...changes };
  writeProfileData(dependencies, key.profileId, (database) => updateFiling(database, key, { options }));
}

/** Records rows 12 and 23 of the declaration that was filed for `quarter`. Home uses them too. */
export function saveManualTotals(
  dependencies: AppDependencies,
  profileId: string,
  quarter: Quarter,
  totals: TaxTotals,
): void {
  const figures = getDeclarationFigures(dependencies, profileId, getQuarterRange(quarter));
  // A declaration that equals today's calculation is presumed to quote today's previous totals too.
  const quotedTotals = matchesCalculation(totals, figures.totals) ? figures.previousTotals : null;
  writeProfileData(dependencies, profileId, (database) =>
    upsertExternalTotals(database, { profileId, ...quarter, ...totals, quotedTotals, origin: 'manual' }),
  );
}

export function removeManualTotals(dependencies: AppDependencies, profileId: string, quarter: Quarter): void {
  writeProfileData(dependencies, profileId, (database) => deleteExternalTotals(database, profileId, quarter));
}
