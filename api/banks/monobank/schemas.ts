import { z } from 'zod';
import { currencySchema, optionalTextSchema } from '../replies';

/** `managedClients`, which an accountant's token also has, are other people's accounts and are not read. */
export const clientInfoSchema = z.object({
  name: z.string(),
  accounts: z.array(
    z.object({ id: z.string().min(1), type: z.string(), currencyCode: currencySchema, iban: optionalTextSchema }),
  ),
});

/** `currencyCode` is not read: it names the operation's currency, while `amount` is in the account's. */
const statementItemSchema = z.object({
  id: z.string().min(1),
  time: z.int(),
  amount: z.int(),
  hold: z.boolean().nullish(),
  mcc: z.int().nullish(),
  description: optionalTextSchema,
  comment: optionalTextSchema,
  counterName: optionalTextSchema,
  counterEdrpou: optionalTextSchema,
  counterIban: optionalTextSchema,
});

export type StatementItem = z.infer<typeof statementItemSchema>;

export const statementSchema = z.array(statementItemSchema);

export const errorSchema = z.object({ errorDescription: z.string() });
