import { z } from 'zod';
import { amountField, createParsedField } from '../formFields';

const taxTotalsSchema = z.object({ singleTaxMinor: amountField, militaryMinor: amountField });

/** Rows 12 and 23 of a filed declaration, with its rows 13 and 24 as `quotedTotals`. */
export const manualTotalsSchema = taxTotalsSchema.extend({ quotedTotals: taxTotalsSchema });

export type ManualTotals = z.output<typeof manualTotalsSchema>;

export const headcountSchema = z.object({
  employeeCount: createParsedField(
    (text) => (/^\d{1,5}$/.test(text.trim()) ? Number(text) : undefined),
    'reports.errors.headcount',
  ),
});
