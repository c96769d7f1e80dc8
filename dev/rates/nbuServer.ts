import type { Fetch } from '@/api/http';
import { countDaysBetween, isIsoDate, shiftDays, type IsoDate } from '@/domain/dates';
import { getRateDate } from '@/domain/rates/resolveRate';
import { formatNumericDate } from '@/utils/format';

/** The ISO 4217 number, the quoted number of units, and an approximate value of one unit in US dollars. */
const CURRENCIES: Record<string, [numericCode: number, units: number, usdValue: number]> = {
  USD: [840, 1, 1],
  EUR: [978, 1, 1.16],
  GBP: [826, 1, 1.34],
  PLN: [985, 1, 0.272],
  CHF: [756, 1, 1.25],
  CAD: [124, 1, 0.725],
  CZK: [203, 1, 0.0475],
  JPY: [392, 10, 0.00635],
};

/** The NBU's real figures for a Friday and the following Monday. Every other rate of this server is synthetic. */
const REAL_USD_RATES: Record<IsoDate, number> = { '2026-03-06': 43.8069, '2026-03-09': 43.7292 };

/** A bounded upward trend with a small oscillation, so that every weekday has its own plausible rate. */
function getUsdRate(date: IsoDate): number {
  const rateDate = getRateDate(date);
  const dayOffset = countDaysBetween('2026-03-06', rateDate);
  return REAL_USD_RATES[rateDate] ?? 43.7 + 3 * Math.tanh(dayOffset / 550) + 0.12 * Math.sin(dayOffset / 5);
}

function buildElements(date: IsoDate, currency: string | undefined) {
  const usdRate = getUsdRate(date);
  const entries = Object.entries(CURRENCIES).filter(([code]) => !currency || code === currency);
  return entries.map(([cc, [r030, units, usdValue]]) => {
    const rate = Number((usdRate * usdValue * units).toFixed(4));
    return {
      exchangedate: formatNumericDate(date),
      r030,
      cc,
      rate,
      units,
      rate_per_unit: Number((rate / units).toFixed(7)),
    };
  });
}

function parseDateParameter(text: string | null): IsoDate | undefined {
  const date = /^(\d{4})(\d{2})(\d{2})$/
    .exec(text ?? '')
    ?.slice(1)
    .join('-');
  return date && isIsoDate(date) ? date : undefined;
}

/** The date range endpoint of the NBU's API. It answers for every date. */
export const handleNbuRequest: Fetch = async (url) => {
  const { searchParams } = new URL(url);
  const startDate = parseDateParameter(searchParams.get('start'));
  const endDate = parseDateParameter(searchParams.get('end'));
  if (!startDate || !endDate) return new Response(JSON.stringify([{ message: 'Wrong parameters format' }]));

  const currency = searchParams.get('valcode')?.toUpperCase();
  const dates = Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
    shiftDays(startDate, index),
  );
  return new Response(JSON.stringify(dates.flatMap((date) => buildElements(date, currency))));
};
