import { selectProfile } from '@/db/profiles';
import { getYear, type IsoDate } from '@/domain/dates';
import { isReportedAsPaid } from '@/domain/filings/employerAnnexes';
import type { Filing } from '@/domain/filings/types';
import { listUnpaidTaxes } from '@/domain/payroll/calculatePayroll';
import { WITHHELD_TAX_KINDS, type PayrollTax } from '@/domain/payroll/types';
import { foldText } from '@/domain/text';
import { isEncodableText } from '@/domain/xml';
import { getPayerCard } from '../cabinet/snapshot';
import type { CoreDependencies } from '../dependencies';
import { getToday } from '../getToday';
import { listPeriodPayrolls, type Payroll } from '../payroll/payrolls';
import { getIncomeCompleteness, hasUnrecordedDays } from '../tax/getIncomeCompleteness';
import { getDeclarationInputs } from './declarationInputs';
import { listReturns } from './returns';

interface DraftWarning {
  name:
    | 'filerName'
    | 'incompleteIncome'
    | 'cashOnly'
    | 'zeroIncome'
    | 'previousUnfiled'
    | 'vatPayer'
    | 'noHeadcount'
    | 'unpaidWages'
    | 'unpaidTaxes'
    | 'partlyPaidTaxes'
    | 'zeroWage';
  /** The first days of the payroll months that the warning is about. */
  monthStarts: IsoDate[];
}

function hasOverdueEarlierDeclaration(
  dependencies: CoreDependencies,
  { profileId, period: { endDate } }: Filing,
): boolean {
  return listReturns(dependencies, profileId)
    .filter(({ period }) => period.endDate < endDate && getYear(period.endDate) === getYear(endDate))
    .some(({ type, obligation }) => type === 'declaration' && obligation?.status === 'overdue');
}

function listDeclarationWarnings(dependencies: CoreDependencies, filing: Filing): DraftWarning[] {
  const { figures, options } = getDeclarationInputs(dependencies, filing);
  const { range, incomeMinor, vatPayerTax } = figures.totals;
  const { gaps, missingRateCount, unreviewedCount } = getIncomeCompleteness(dependencies, filing.profileId, range);
  const { hasEmployees } = selectProfile(dependencies.database, filing.profileId);

  const names: DraftWarning['name'][] = [];
  if (missingRateCount + unreviewedCount > 0 || hasUnrecordedDays(dependencies, filing.profileId, range))
    names.push('incompleteIncome');
  else if (gaps.length > 0) names.push('cashOnly');
  if (incomeMinor === 0) names.push('zeroIncome');
  if (hasOverdueEarlierDeclaration(dependencies, filing)) names.push('previousUnfiled');
  if (vatPayerTax.baseMinor > 0) names.push('vatPayer');
  if (hasEmployees && options.employeeCount === 0 && filing.options.employeeCount === undefined)
    names.push('noHeadcount');
  return names.map((name) => ({ name, monthStarts: [] }));
}

function listUnremittedTaxes(payroll: Payroll): PayrollTax[] {
  return listUnpaidTaxes(payroll).filter(({ kind }) => WITHHELD_TAX_KINDS.includes(kind));
}

function listEmployerWarnings(dependencies: CoreDependencies, { profileId, period }: Filing): DraftWarning[] {
  const payrolls = listPeriodPayrolls(dependencies, profileId, period);
  const today = getToday(dependencies);

  function buildWarning(name: DraftWarning['name'], isAffected: (payroll: Payroll) => boolean): DraftWarning {
    return { name, monthStarts: payrolls.filter(isAffected).map((payroll) => payroll.period.startDate) };
  }

  return [
    buildWarning('unpaidWages', (payroll) => payroll.grossMinor > 0 && !isReportedAsPaid(payroll, today)),
    buildWarning('unpaidTaxes', (payroll) => listUnremittedTaxes(payroll).some((tax) => tax.paidMinor === 0)),
    buildWarning('partlyPaidTaxes', (payroll) => listUnremittedTaxes(payroll).some((tax) => tax.paidMinor > 0)),
    buildWarning('zeroWage', (payroll) => payroll.wages.some((wage) => wage.grossMinor === 0)),
  ].filter(({ monthStarts }) => monthStarts.length > 0);
}

/** True when the file cannot hold the profile's name, or the cabinet has a different one. */
function isNameDoubtful(dependencies: CoreDependencies, profileId: string): boolean {
  const { name } = selectProfile(dependencies.database, profileId);
  const registeredName = getPayerCard(dependencies, profileId)?.fullName ?? name;
  return !isEncodableText(name) || foldText(name) !== foldText(registeredName);
}

/** What may make the draft wrong. None of it stops the user from signing. */
export function listDraftWarnings(dependencies: CoreDependencies, filing: Filing): DraftWarning[] {
  const warnings =
    filing.type === 'declaration'
      ? listDeclarationWarnings(dependencies, filing)
      : listEmployerWarnings(dependencies, filing);
  return isNameDoubtful(dependencies, filing.profileId)
    ? [...warnings, { name: 'filerName', monthStarts: [] }]
    : warnings;
}
