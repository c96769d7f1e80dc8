import { AppError } from '@/domain/errors';
import { HOME_CURRENCY } from '@/domain/money';
import type { FxRate } from '@/domain/rates/fxRate';
import type { StatementRow } from '@/domain/transactions/types';
import type { RateDependencies } from './dependencies';

type DatedAmount = Pick<StatementRow, 'currency' | 'date'>;

interface RowRates {
  findRate(row: DatedAmount): FxRate | undefined;
  /** The first failure to reach the NBU, if any. */
  error?: AppError;
}

function getRateKey({ currency, date }: DatedAmount): string {
  return `${currency}:${date}`;
}

/** Looks up the official rates of all foreign-currency `rows` together, once for each currency and date. */
export async function loadRowRates({ fxProvider }: RateDependencies, rows: readonly DatedAmount[]): Promise<RowRates> {
  const foreignRows = rows.filter((row) => row.currency !== HOME_CURRENCY);
  const rowsByKey = new Map(foreignRows.map((row) => [getRateKey(row), row]));
  const ratesByKey = new Map<string, FxRate | undefined>();
  let firstError: AppError | undefined;

  await Promise.all(
    [...rowsByKey].map(async ([key, { currency, date }]) => {
      try {
        ratesByKey.set(key, await fxProvider.getRate(currency, date));
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
        firstError ??= error;
      }
    }),
  );
  return {
    findRate: (row) => (row.currency === HOME_CURRENCY ? undefined : ratesByKey.get(getRateKey(row))),
    error: firstError,
  };
}
