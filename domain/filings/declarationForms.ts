import { z } from 'zod';
import { amountField, createParsedField } from '../formFields';

export const taxTotalsSchema = z.object({ singleTaxMinor: amountField, militaryMinor: amountField });

export const headcountSchema = z.object({
  employeeCount: createParsedField(
    (text) => (/^\d{1,5}$/.test(text.trim()) ? Number(text) : undefined),
    'reports.errors.headcount',
  ),
});
