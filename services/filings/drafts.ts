import { insertFilingIfAbsent, updateFiling } from '@/db/filings';
import { AppError } from '@/domain/errors';
import { buildDeclaration } from '@/domain/filings/buildDeclaration';
import { buildEmployerReturn } from '@/domain/filings/buildEmployerReturn';
import { canResend, isPending } from '@/domain/filings/filingStatus';
import { EMPLOYER_FORM_START_DATE, isAnnualPeriod } from '@/domain/filings/formCodes';
import { DEFAULT_DECLARATION_OPTIONS, type FilingKey, type ReturnFile } from '@/domain/filings/types';
import { isHiredOrDismissedIn } from '@/domain/payroll/employment';
import { WITHHELD_TAX_KINDS } from '@/domain/payroll/types';
import { getQuarter, getQuarterRange, getYearRange } from '@/domain/periods';
import { getObligationId } from '@/domain/tax/obligation';
import type { AppDependencies, CoreDependencies } from '../dependencies';
import { getToday } from '../getToday';
import { listPeriodPayrolls } from '../payroll/payrolls';
import { getFilingSummaries, getObligationMarks } from '../profiles/profileFacts';
import { writeProfileData } from '../profiles/writeProfileData';
import { getDeclarationFigures, getDeclarationInputs } from './declarationInputs';
import { getFiler } from './filingDetails';
import { findEarlierTotals } from './getFiledTotals';
import { getDraftFiling, getFiling, type TaxReturn } from './returns';

/** Why a return cannot be generated. */
export type ReturnBlocker =
  | 'missingIncome'
  | 'uncorrectedDeclaration'
  | 'yearFiled'
  | 'oldForm'
  | 'staffChange'
  | 'noEmployees'
  | 'missingWages'
  | 'unknownRemainder'
  | 'noAccruals';

/** Income over the limit or a change of group swaps the annual and the Q4 declaration, even after one is sent. */
function isYearFiledOnOtherForm(dependencies: CoreDependencies, { profileId, period }: TaxReturn): boolean {
  const { year, quarter } = getQuarter(period.endDate);
  if (quarter !== 4) return false;
  const otherPeriod = isAnnualPeriod(period) ? getQuarterRange({ year, quarter }) : getYearRange(year);
  const otherId = getObligationId('declaration', otherPeriod);
  const pendingFilings = getFilingSummaries(dependencies, profileId).filter(isPending);
  return [...getObligationMarks(dependencies, profileId), ...pendingFilings].some(
    ({ obligationId }) => obligationId === otherId,
  );
}

export function getReturnBlocker(dependencies: CoreDependencies, taxReturn: TaxReturn): ReturnBlocker | undefined {
  const { profileId, type, period } = taxReturn;
  if (type === 'declaration') {
    if (isYearFiledOnOtherForm(dependencies, taxReturn)) return 'yearFiled';
    const earlierTotals = findEarlierTotals(dependencies, profileId, getQuarter(period.endDate));
    if (earlierTotals?.isIncomeMissing) return 'missingIncome';
    const { hasOmittedCorrection } = getDeclarationFigures(dependencies, profileId, period);
    return hasOmittedCorrection ? 'uncorrectedDeclaration' : undefined;
  }
  if (period.startDate < EMPLOYER_FORM_START_DATE) return 'oldForm';

  const payrolls = listPeriodPayrolls(dependencies, profileId, period);
  const employees = payrolls.flatMap((payroll) => payroll.employees);
  if (employees.length === 0) return 'noEmployees';
  // Such a return needs annex Д5, whose schema is not available.
  if (employees.some((employee) => isHiredOrDismissedIn(employee, period))) return 'staffChange';
  if (payrolls.some((payroll) => !payroll.isComplete)) return 'missingWages';
  const taxes = payrolls.flatMap((payroll) => payroll.taxes);
  if (taxes.some((tax) => tax.uncertainty && WITHHELD_TAX_KINDS.includes(tax.kind))) return 'unknownRemainder';
  return payrolls.every((payroll) => payroll.grossMinor === 0) ? 'noAccruals' : undefined;
}

export function createDraft(dependencies: AppDependencies, { profileId, obligationId, type, period }: TaxReturn): void {
  writeProfileData(dependencies, profileId, (database) =>
    insertFilingIfAbsent(database, {
      profileId,
      obligationId,
      type,
      period,
      status: 'draft',
      options: DEFAULT_DECLARATION_OPTIONS,
      files: [],
      receipts: [],
    }),
  );
}

/** The draft's files as of today. Undefined without a draft, while details are missing, or while it is blocked. */
export function generateDraftFiles(dependencies: CoreDependencies, key: FilingKey): ReturnFile[] | undefined {
  const filing = getFiling(dependencies, key);
  if (filing?.status !== 'draft') return undefined;
  const { profileId, type, period } = filing;
  const filer = getFiler(dependencies, profileId, type);
  if (!filer || getReturnBlocker(dependencies, filing)) return undefined;

  const context = { filer, fillDate: getToday(dependencies), resendCount: filing.resendCount };
  if (type === 'declaration') return buildDeclaration({ ...context, ...getDeclarationInputs(dependencies, filing) });
  const payrolls = listPeriodPayrolls(dependencies, profileId, period);
  return buildEmployerReturn({ ...context, period, payrolls, ruleYear: payrolls[0].ruleYear });
}

/** Throws unless the period has ended and `previewedFiles` are exactly what the draft generates now. */
export function assertReadyToFile(dependencies: CoreDependencies, key: FilingKey, previewedFiles: ReturnFile[]): void {
  const { endDate } = getDraftFiling(dependencies, key).period;
  if (getToday(dependencies) <= endDate) {
    throw new AppError('reports.errors.periodNotEnded', `assertReadyToFile: endDate=${endDate} has not passed`);
  }
  if (JSON.stringify(generateDraftFiles(dependencies, key)) !== JSON.stringify(previewedFiles)) {
    throw new AppError(
      'reports.errors.draftChanged',
      'assertReadyToFile: previewedFiles differ from the current draft',
    );
  }
}

/** Turns a rejected return, or one that the cabinet has no trace of, back into a draft. */
export function reopenDraft(dependencies: AppDependencies, key: FilingKey): void {
  const filing = getFiling(dependencies, key);
  if (!filing || !canResend(filing)) {
    throw new AppError('reports.errors.notDraft', `reopenDraft: obligationId=${key.obligationId} may have been filed`);
  }
  writeProfileData(dependencies, key.profileId, (database) =>
    updateFiling(database, key, {
      status: 'draft',
      files: [],
      receipts: [],
      resendCount: filing.resendCount + 1,
      submittedAt: null,
      submissionId: null,
    }),
  );
}
