import { z } from 'zod';

/** An official rate of the National Bank of Ukraine. */
export const fxRateSchema = z.object({
  currency: z.string().regex(/^[A-Z]{3}$/),
  /** The day on which the rate is in force. */
  date: z.iso.date(),
  /** Hryvnias per one unit, as a decimal string. */
  rate: z
    .string()
    .regex(/^\d+(\.\d+)?$/)
    .refine((rate) => Number(rate) > 0, 'expected a positive rate'),
});

export type FxRate = z.infer<typeof fxRateSchema>;
