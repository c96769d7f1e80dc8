import { deleteExternalTotals, upsertExternalTotals } from '@/db/externalTotals';
import { updateFiling } from '@/db/filings';
import { getYear, type DateRange } from '@/domain/dates';
import { collectDeclarationFigures, type DeclarationFigures } from '@/domain/filings/declarationFigures';
import type { ManualTotals } from '@/domain/filings/declarationForms';
import type { DeclarationOptions, Filing, FilingKey, TotalsOrigin } from '@/domain/filings/types';
import { getPeakHeadcount } from '@/domain/payroll/employment';
import { getQuarter, type Quarter } from '@/domain/periods';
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

/** Records the totals of the declaration that was filed for `quarter`. Home uses them too. */
export function saveManualTotals(
  dependencies: AppDependencies,
  profileId: string,
  quarter: Quarter,
  totals: ManualTotals,
): void {
  writeProfileData(dependencies, profileId, (database) =>
    upsertExternalTotals(database, { profileId, ...quarter, ...totals, origin: 'manual' }),
  );
}

export function removeManualTotals(dependencies: AppDependencies, profileId: string, quarter: Quarter): void {
  writeProfileData(dependencies, profileId, (database) => deleteExternalTotals(database, profileId, quarter));
}
