import type { DateRange, IsoDate } from '../dates';
import type { RateLine } from '../tax/types';

/** The conditions of employment that decide a month's ЄСВ and how it is reported. */
export interface EmploymentTerms {
  isPrimaryJob: boolean;
  isPartTime: boolean;
  hasDisability: boolean;
}

export interface EmployeeDetails {
  lastName: string;
  firstName: string;
  /** Empty for a person who has none. */
  patronymic: string;
  taxId: string;
  sex: 'female' | 'male';
  isCitizen: boolean;
  hireDate: IsoDate;
  /** The last day of employment. */
  dismissalDate: IsoDate | null;
  /** The usual gross wage, which a new month starts from. */
  salaryMinor: number;
  terms: EmploymentTerms;
}

export interface Employee extends EmployeeDetails {
  id: string;
}

export interface Wage {
  employee: Employee;
  grossMinor: number;
  /** The terms of that month, which may differ from the employee's current ones. */
  terms: EmploymentTerms;
}

/** What the user enters for one month. */
export interface PayrollMonth {
  period: DateRange;
  /** The day on which wages were or will be paid out; null while they are only accrued. */
  paymentDate: IsoDate | null;
  /** The user's mark, for taxes whose payment no statement shows. */
  areTaxesPaid: boolean;
  wages: Wage[];
}

export const PAYROLL_TAX_KINDS = ['incomeTax', 'military', 'esv'] as const;

export type PayrollTaxKind = (typeof PAYROLL_TAX_KINDS)[number];

/** The taxes that are taken out of a wage. Only their payment is reported, in annex 4ДФ. */
export const WITHHELD_TAX_KINDS: readonly PayrollTaxKind[] = ['incomeTax', 'military'];

export type WageLine = Omit<RateLine, 'base'>;

export interface CalculatedWage extends Wage, Record<PayrollTaxKind, WageLine> {
  /** ЄСВ on the difference between the minimum wage and a lower gross wage. */
  shortfallEsv?: WageLine;
  netMinor: number;
}

export interface PayrollTax {
  /** Stable and unique within a profile. */
  id: string;
  kind: PayrollTaxKind;
  period: DateRange;
  amountMinor: number;
  /** The part that statement rows pay. */
  paidMinor: number;
  /** Zero once statement rows pay the tax, or the user marks the month as paid. */
  remainingMinor: number;
  /** Present while a month with missing data took a payment that can be this tax's. `remainingMinor` is then a maximum. */
  uncertainty?: { missingMonthStart: IsoDate; minRemainingMinor: number };
  /** The deadline that applies even when wages are not paid out. */
  latestDate: IsoDate;
  /** The day of the wage payment, or `latestDate` when that is earlier. */
  dueDate: IsoDate;
  /** Earlier than `dueDate` when the wage payment or the nominal deadline falls on a weekend. */
  safePaymentDate: IsoDate;
}

export interface CalculatedPayroll extends PayrollMonth {
  wages: CalculatedWage[];
  grossMinor: number;
  taxes: PayrollTax[];
}
