import { z } from 'zod';
import { decodeUtf8 } from '@/domain/bytes';
import { isDateInRange, type DateRange } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import { fxRateSchema, type FxRate } from '@/domain/rates/fxRate';
import type { RateClient } from '@/services/rates/dependencies';
import { dottedDateSchema } from '../banks/replies';
import { sendRequest, type Fetch, type HttpResponse } from '../http';

export const NBU_RATES_URL = 'https://bank.gov.ua/NBU_Exchange/exchange_site';

/** An import waits for its rates, and can finish without them. */
const DEFAULT_TIMEOUT_MS = 10_000;

// An element's `rate` is per 1, 10, 100 or 1000 units, so `rate_per_unit` is read instead.
const replySchema = z.array(
  z
    .object({ cc: z.string(), exchangedate: dottedDateSchema, rate_per_unit: z.number() })
    .transform((element) => ({
      currency: element.cc,
      date: element.exchangedate,
      rate: String(element.rate_per_unit),
    }))
    .pipe(fxRateSchema),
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
    return replySchema.parse(JSON.parse(decodeUtf8(bytes)));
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
