import type { DateRange, IsoDate } from '@/domain/dates';
import type { FxRate } from '@/domain/rates/fxRate';

export interface RateClient {
  /** The published rates of `range`, weekends included. Without `currency`, those of all currencies. */
  fetchRates(range: DateRange, currency?: string): Promise<FxRate[]>;
}

export interface FxProvider {
  /**
   * The rate in force on `date`; a weekend takes Friday's. Resolves to undefined when the NBU has published none, and
   * rejects with an `AppError` when it could not be asked. Calls made together share one request a currency and year.
   */
  getRate(currency: string, date: IsoDate): Promise<FxRate | undefined>;
}

export interface RateDependencies {
  fxProvider: FxProvider;
}
