import { z } from 'zod';
import { emailSchema, SIGN_IN_CODE_LENGTH } from './account/contract';
import { createParsedField, withErrorCode } from './formFields';

const MIN_PASSWORD_LENGTH = 8;

export const emailFormSchema = z.object({
  email: createParsedField((text) => emailSchema.safeParse(text).data, 'account.errors.invalidEmail'),
});

export const signUpFormSchema = emailFormSchema.extend({
  password: z.string().min(MIN_PASSWORD_LENGTH, withErrorCode('account.errors.weakPassword')),
});

export const signInFormSchema = z.discriminatedUnion('method', [
  emailFormSchema.extend({ method: z.literal('code'), password: z.string() }),
  emailFormSchema.extend({
    method: z.literal('password'),
    password: z.string().min(1, withErrorCode('common.errors.required')),
  }),
]);

export type SignInValues = z.output<typeof signInFormSchema>;

/** The digits of a typed or pasted code. */
export function normalizeSignInCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
