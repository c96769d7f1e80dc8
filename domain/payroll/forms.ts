import { z } from 'zod';
import { parseDateInput, type DateRange } from '../dates';
import { codeField, optionalReturnText, requiredReturnText } from '../filings/textFields';
import { amountField, createParsedField, dateField, positiveAmountField, withErrorCode } from '../formFields';
import { isValidTaxId } from '../identifiers';
import { parseAmountInput } from '../money';

const optionalDateField = createParsedField(
  (text) => (text.trim() === '' ? null : parseDateInput(text)),
  'common.errors.invalidDate',
);

export const employeeSchema = z
  .object({
    lastName: requiredReturnText,
    firstName: requiredReturnText,
    patronymic: optionalReturnText,
    taxId: codeField.refine(isValidTaxId, withErrorCode('reports.errors.employeeTaxId')),
    sex: z.enum(['female', 'male'], withErrorCode('common.errors.required')),
    isCitizen: z.boolean(),
    hireDate: dateField,
    dismissalDate: optionalDateField,
    salaryMinor: positiveAmountField,
    terms: z.object({ isPrimaryJob: z.boolean(), isPartTime: z.boolean(), hasDisability: z.boolean() }),
  })
  .refine(({ hireDate, dismissalDate }) => dismissalDate === null || dismissalDate >= hireDate, {
    path: ['dismissalDate'],
    ...withErrorCode('reports.errors.dismissalBeforeHire'),
  });

export type EmployeeInput = z.input<typeof employeeSchema>;

export function createPayrollSchema(period: DateRange) {
  return z.object({
    wages: z.array(z.object({ employeeId: z.string(), grossMinor: amountField })),
    paymentDate: optionalDateField.refine(
      (date) => date === null || date >= period.startDate,
      withErrorCode('reports.errors.earlyPaymentDate'),
    ),
    areTaxesPaid: z.boolean(),
  });
}

export type PayrollInput = z.input<ReturnType<typeof createPayrollSchema>>;
export type PayrollValues = z.output<ReturnType<typeof createPayrollSchema>>;

/** Reads the form while it is being typed into: an unreadable wage is zero, and an unreadable date is absent. */
export function parsePartialPayroll({ wages, paymentDate, areTaxesPaid }: PayrollInput): PayrollValues {
  return {
    wages: wages.map(({ employeeId, grossMinor }) => ({ employeeId, grossMinor: parseAmountInput(grossMinor) ?? 0 })),
    paymentDate: parseDateInput(paymentDate) ?? null,
    areTaxesPaid,
  };
}
