import { Buffer } from 'buffer';
import { z } from 'zod';
import { isDateInRange, isIsoDate, type DateRange } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import type { FxRate } from '@/domain/rates/types';
import type { RateClient } from '@/services/rates/dependencies';
import { sendRequest, type Fetch, type HttpResponse } from '../http';

export const NBU_RATES_URL = 'https://bank.gov.ua/NBU_Exchange/exchange_site';

/** An import waits for its rates, and can finish without them. */
const DEFAULT_TIMEOUT_MS = 10_000;

const replySchema = z.array(
  z.object({
    cc: z.string().length(3),
    exchangedate: z
      .string()
      .transform((text) => text.split('.').reverse().join('-'))
      .refine(isIsoDate),
    // The `rate` field is per 1, 10, 100 or 1000 units.
    rate_per_unit: z
      .number()
      .positive()
      .transform(String)
      .pipe(z.string().regex(/^\d+(\.\d+)?$/)),
  }),
);

function buildUrl({ startDate, endDate }: DateRange, currency: string | undefined): string {
  const query = new URLSearchParams({
    start: startDate.replaceAll('-', ''),
    end: endDate.replaceAll('-', ''),
    ...(currency && { valcode: currency.toLowerCase() }),
    sort: 'exchangedate',
    order: 'asc',
  });
  return `${NBU_RATES_URL}?${query}&json`;
}

function parseReply({ status, bytes }: HttpResponse): FxRate[] {
  const code = 'transactions.errors.ratesUnavailable';
  if (status !== 200) throw new AppError(code, `fetchRates: expected status 200, got ${status}`);
  try {
    const elements = replySchema.parse(JSON.parse(Buffer.from(bytes).toString('utf8')));
    return elements.map((element) => ({
      currency: element.cc,
      date: element.exchangedate,
      rate: element.rate_per_unit,
    }));
  } catch (cause) {
    throw new AppError(code, 'fetchRates: the reply is not a list of rates', { cause });
  }
}

export function createNbuClient(fetch: Fetch, timeoutMs = DEFAULT_TIMEOUT_MS): RateClient {
  return {
    async fetchRates(range, currency) {
      const fxRates = parseReply(await sendRequest(fetch, buildUrl(range, currency), { timeoutMs }));
      return fxRates.filter(
        (fxRate) => isDateInRange(fxRate.date, range) && (!currency || fxRate.currency === currency),
      );
    },
  };
}
