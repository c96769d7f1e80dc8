import { z } from 'zod';
import { currencySchema, decimalAmountSchema, dottedDateSchema, optionalTextSchema } from '../replies';

/** Elements that repeat, so that one of them is a list of one. */
export const ARRAY_ELEMENT_NAMES = ['Clients', 'Accounts', 'Docs'];

/** An element whose children are all named `itemName`. The parser reads an empty element as an empty string. */
function createListSchema<Item>(itemName: string, itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .preprocess((element) => (element === '' ? {} : element), z.object({ [itemName]: z.array(itemSchema).default([]) }))
    .transform((element) => element[itemName]);
}

export const envelopeSchema = z.object({
  Envelope: z.object({ Body: z.record(z.string(), z.unknown()) }),
});

/** Logical errors arrive with HTTP 200, and `result` may be absent. */
export const outcomeSchema = z.object({
  result: optionalTextSchema,
  error: z.union([z.literal(''), z.object({ title: optionalTextSchema })]).optional(),
});

/** An unreadable `jwt` must not discard the new credential. */
export const signInSchema = z.object({
  jwt: z.string().catch(''),
  refresh_token: z.string().min(1),
  public_certificate: z.string().min(1),
});

export const jwtClaimsSchema = z.object({ exp: z.number() });

export const clientListSchema = z.object({
  clients: createListSchema('Clients', z.object({ id: z.string(), name: z.string(), statecode: z.string() })),
});

export const accountListSchema = z.object({
  accounts: createListSchema(
    'Accounts',
    z.object({
      id: z.string().min(1),
      IBAN: optionalTextSchema,
      currency: currencySchema,
      statuscode: optionalTextSchema,
      status: optionalTextSchema,
    }),
  ),
});

/** `payments` is a second XML document. */
export const paymentListSchema = z.object({ payments: z.string() });

/** Only a posted document is certain to have the fields of `postedDocumentSchema`. */
export const paymentsSchema = z.object({
  Payments: createListSchema(
    'Docs',
    z.looseObject({ ID: z.string().min(1), StatusDocumentId: z.string().regex(/^\d+$/) }),
  ),
});

export const postedDocumentSchema = z.object({
  ID: z.string(),
  '@Amount': decimalAmountSchema,
  DayDate: dottedDateSchema,
  Purpose: optionalTextSchema,
  DebitName: optionalTextSchema,
  DebitStateCode: optionalTextSchema,
  DebitCodeIBAN: optionalTextSchema,
  CreditName: optionalTextSchema,
  CreditStateCode: optionalTextSchema,
  CreditCodeIBAN: optionalTextSchema,
});

export type PostedDocument = z.infer<typeof postedDocumentSchema>;
