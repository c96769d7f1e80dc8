import type { DateRange } from '@/domain/dates';
import { HOME_CURRENCY } from '@/domain/money';
import type { CoreDependencies } from '../dependencies';
import { getCoverage, getSources } from '../profiles/profileFacts';

/** The dates with a statement of an account that can pay taxes. */
export function getPaymentCoverage(dependencies: CoreDependencies, profileId: string): DateRange[] {
  const sources = getSources(dependencies, profileId).filter(({ currency }) => currency === HOME_CURRENCY);
  return getCoverage(dependencies, profileId).filter(({ sourceId }) => sources.some(({ id }) => id === sourceId));
}
