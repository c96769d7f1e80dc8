import type { PayrollTaxKind } from '../payroll/types';
import { TAX_KINDS, type TaxKind } from '../tax/kinds';

/**
 * `payroll` is a tax on employees' wages; `other` is a fine or a tax that the app does not calculate;
 * `unknown` went to a tax recipient with no evidence of which tax it pays.
 */
export type TaxPaymentKind = TaxKind | 'payroll' | 'other' | 'unknown';

export const BUDGET_CODES: Record<TaxKind, string> = { singleTax: '18050400', military: '11011700', esv: '71040000' };

export const PAYROLL_BUDGET_CODES: Record<PayrollTaxKind, string> = {
  incomeTax: '11010100',
  military: '11011000',
  esv: '71010000',
};

const KNOWN_CODE_PATTERN = new RegExp(
  `\\b(?:${[...Object.values(BUDGET_CODES), ...Object.values(PAYROLL_BUDGET_CODES)].join('|')})\\b`,
);

export function getKindByBudgetCode(budgetCode: string): TaxPaymentKind {
  if (Object.values(PAYROLL_BUDGET_CODES).includes(budgetCode)) return 'payroll';
  return TAX_KINDS.find((kind) => BUDGET_CODES[kind] === budgetCode) ?? 'other';
}

/** The first budget code of an own or payroll tax in `text`. */
export function findKnownBudgetCode(text: string): string | undefined {
  return KNOWN_CODE_PATTERN.exec(text)?.[0];
}

/** A Treasury recipient's name ends with the budget code: `ГУК Львiв/Львівська тг/18050400`. */
export function findBudgetCodeInName(recipientName: string): string | undefined {
  return findKnownBudgetCode(recipientName) ?? /\/\s*([12]\d{7})\s*$/.exec(recipientName)?.[1];
}
