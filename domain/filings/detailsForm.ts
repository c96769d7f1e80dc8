import { z } from 'zod';
import type { ErrorCode } from '@/locales/types';
import { withErrorCode } from '../formFields';
import { taxOfficeCodeField } from '../profiles/profileForm';
import type { ReturnKind } from '../tax/kinds';
import { codeField, optionalReturnText, requiredReturnText } from './textFields';

/** A Ukrainian number pad has a comma instead of a dot, so `62,01` and `6201` also mean `62.01`. */
const activityCodeField = codeField
  .transform((code) => code.replace(/^(\d{2}),?(\d{2})$/, '$1.$2'))
  .refine((code) => /^\d{2}\.\d{2}$/.test(code), withErrorCode('reports.errors.activityCode'));

/** The details that a return of `kind` needs. Only the employer return needs the two location codes. */
export function createFilingDetailsSchema(kind: ReturnKind) {
  const createLocationField = (pattern: RegExp, errorCode: ErrorCode) =>
    codeField.refine((code) => pattern.test(code) || (code === '' && kind === 'declaration'), withErrorCode(errorCode));

  return z.object({
    taxOfficeCode: taxOfficeCodeField.refine((code) => code !== '', withErrorCode('common.errors.required')),
    taxOfficeName: requiredReturnText,
    taxAddress: requiredReturnText,
    postalCode: createLocationField(/^\d{5}$/, 'reports.errors.postalCode'),
    katottgCode: createLocationField(/^UA\d{17}$/, 'reports.errors.katottgCode'),
    /** The main activity comes first. */
    activities: z.array(z.object({ code: activityCodeField, name: requiredReturnText })).min(1),
    email: optionalReturnText.refine(
      (email) => email === '' || z.email().safeParse(email).success,
      withErrorCode('reports.errors.email'),
    ),
    phone: optionalReturnText.refine(
      (phone) => /^([\d ()+-]{7,20})?$/.test(phone),
      withErrorCode('reports.errors.phone'),
    ),
  });
}

export type FilingDetails = z.output<ReturnType<typeof createFilingDetailsSchema>>;
