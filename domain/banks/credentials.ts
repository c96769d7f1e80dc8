import { z } from 'zod';
import { createParsedField, requiredTextField, withErrorCode } from '../formFields';
import type { BankProvider } from './types';

/** NovaPay's three values. They are stored as one JSON string, because a sign-in replaces two of them together. */
export const novaPayCredentialSchema = z.object({ login: z.string(), token: z.string(), certificate: z.string() });

export type CredentialFormValues = z.infer<typeof novaPayCredentialSchema>;

/** Drops the whitespace that copying adds. Any other non-ASCII character could not be sent in an HTTP header. */
function parseToken(text: string): string | undefined {
  const token = text.replace(/\s/g, '');
  return /^[!-~]+$/.test(token) ? token : undefined;
}

const tokenField = createParsedField(parseToken, 'banks.errors.invalidToken');

const certificateField = requiredTextField.regex(
  /^-----BEGIN [A-Z ]+-----[^-]+-----END [A-Z ]+-----$/,
  withErrorCode('banks.errors.invalidCertificate'),
);

const tokenFormSchema = z
  .object({ login: z.string(), token: tokenField, certificate: z.string() })
  .transform(({ token }) => ({ credential: token }));

const novaPayFormSchema = z
  .object({ login: requiredTextField, token: tokenField, certificate: certificateField })
  .transform((values) => ({ credential: JSON.stringify(values) }));

/** The schema's output is the string that the provider's client reads from the secure store. */
export function getCredentialFormSchema(
  provider: BankProvider,
): z.ZodType<{ credential: string }, CredentialFormValues> {
  return provider === 'novapay' ? novaPayFormSchema : tokenFormSchema;
}

export function listCredentialFields(provider: BankProvider): (keyof CredentialFormValues)[] {
  return provider === 'novapay' ? ['login', 'token', 'certificate'] : ['token'];
}
