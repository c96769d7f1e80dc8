import { z } from 'zod';
import { decimalAmountSchema, dottedDateSchema, optionalTextSchema } from '../replies';

const successSchema = z.object({ status: z.literal('SUCCESS') });

export const settingsSchema = successSchema.extend({
  settings: z.object({ phase: z.string(), work_balance: z.string(), date_final_statement: dottedDateSchema }),
});

const balanceSchema = z.object({
  acc: z.string().min(1),
  currency: z.string().min(1),
  nameACC: optionalTextSchema,
  balanceIn: decimalAmountSchema,
  balanceOut: decimalAmountSchema,
});

const transactionSchema = z.object({
  REF: z.string(),
  REFN: z.string(),
  TRANTYPE: z.enum(['C', 'D']),
  /** `r` posted, `p` processing, `t` reversed, `n` rejected. */
  PR_PR: z.string(),
  FL_REAL: optionalTextSchema,
  DAT_OD: dottedDateSchema,
  SUM: decimalAmountSchema,
  CCY: z.string(),
  OSND: optionalTextSchema,
  AUT_CNTR_NAM: optionalTextSchema,
  AUT_CNTR_CRF: optionalTextSchema,
  AUT_CNTR_ACC: optionalTextSchema,
  STRUCT_TYPE: optionalTextSchema,
});

export type Transaction = z.infer<typeof transactionSchema>;

export interface Page<Item> {
  exist_next_page: boolean;
  next_page_id?: string;
  items: Item[];
}

const envelopeSchema = successSchema.extend({ exist_next_page: z.boolean(), next_page_id: optionalTextSchema });

export const balancePageSchema = envelopeSchema
  .extend({ balances: z.array(balanceSchema).nullish() })
  .transform(({ balances, ...envelope }) => ({ ...envelope, items: balances ?? [] }));

export const transactionPageSchema = envelopeSchema
  .extend({ transactions: z.array(transactionSchema).nullish() })
  .transform(({ transactions, ...envelope }) => ({ ...envelope, items: transactions ?? [] }));
