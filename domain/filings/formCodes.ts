import { getMonth, type DateRange } from '../dates';
import type { ReturnKind } from '../tax/kinds';

export const FORM_CODES = {
  quarterlyDeclaration: 'F0103309',
  quarterlyEsvAnnex: 'F0133109',
  annualDeclaration: 'F0103407',
  annualEsvAnnex: 'F0134107',
  employerReturn: 'F0500111',
  /** Д1 */
  wageEsvAnnex: 'F0510111',
  /** 4ДФ */
  withholdingAnnex: 'F0510411',
} as const;

export type FormCode = (typeof FORM_CODES)[keyof typeof FORM_CODES];

/** Earlier periods of the employer return were filed on a form that has been withdrawn. */
export const EMPLOYER_FORM_START_DATE = '2026-07-01';

/** The obligation of groups 1-2 spans the year. That of group 3 spans a quarter, even at the year's end. */
export function isAnnualPeriod({ startDate, endDate }: DateRange): boolean {
  return getMonth(startDate) === 1 && getMonth(endDate) === 12;
}

export function getMainFormCode(kind: ReturnKind, period: DateRange): FormCode {
  if (kind === 'employerReturn') return FORM_CODES.employerReturn;
  return isAnnualPeriod(period) ? FORM_CODES.annualDeclaration : FORM_CODES.quarterlyDeclaration;
}
