import { groupBy } from '@/domain/collections';
import type { AppError } from '@/domain/errors';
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

/** Looks up the official rates of all foreign-currency `rows`, with one lookup a currency. */
export async function loadRowRates({ fxProvider }: RateDependencies, rows: readonly DatedAmount[]): Promise<RowRates> {
  const foreignRows = rows.filter((row) => row.currency !== HOME_CURRENCY);
  const lookups = await Promise.all(
    [...groupBy(foreignRows, (row) => row.currency)].map(async ([currency, currencyRows]) => {
      const dates = [...new Set(currencyRows.map((row) => row.date))];
      return { currency, ...(await fxProvider.getRates(currency, dates)) };
    }),
  );
  const ratesByCurrency = new Map(lookups.map(({ currency, rates }) => [currency, rates]));
  return {
    findRate: ({ currency, date }) => ratesByCurrency.get(currency)?.get(date),
    error: lookups.find((lookup) => lookup.error)?.error,
  };
}
