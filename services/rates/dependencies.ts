import type { DateRange, IsoDate } from '@/domain/dates';
import type { AppError } from '@/domain/errors';
import type { FxRate } from '@/domain/rates/fxRate';

export interface RateClient {
  /** The published rates of `range`, weekends included. Without `currency`, those of all currencies. */
  fetchRates(range: DateRange, currency?: string): Promise<FxRate[]>;
}

export interface RateLookup {
  /** By requested date. A date whose rate is unknown is absent. */
  rates: Map<IsoDate, FxRate>;
  /** Set when the NBU could not be asked for the absent dates. */
  error?: AppError;
}

export interface FxProvider {
  /** The rate in force on each of `dates`. A weekend takes Friday's rate. */
  getRates(currency: string, dates: readonly IsoDate[]): Promise<RateLookup>;
}

export interface RateDependencies {
  fxProvider: FxProvider;
}
