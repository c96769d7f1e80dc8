import { z } from 'zod';
import { parseDecimalString } from '@/domain/money';

/** Keeps the amount in kopecks a safe integer. */
const MAX_HRYVNIAS = 1e12;

/** Hryvnias as a JSON number, read as minor units. */
export const hryvniaAmountSchema = z
  .number()
  .min(-MAX_HRYVNIAS)
  .max(MAX_HRYVNIAS)
  .transform((hryvnias) => parseDecimalString(hryvnias.toFixed(4)));
