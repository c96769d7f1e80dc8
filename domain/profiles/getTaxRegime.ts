import type { IsoDate } from '../dates';
import { sortBy } from '../collections';
import type { TaxRegime } from './types';

/** The regime in force on `date`; the earliest one for a date before all of them. */
export function getTaxRegime(taxRegimes: readonly TaxRegime[], date: IsoDate): TaxRegime {
  const sortedRegimes = sortBy(taxRegimes, (regime) => regime.startDate);
  return sortedRegimes.findLast((regime) => regime.startDate <= date) ?? sortedRegimes[0];
}
