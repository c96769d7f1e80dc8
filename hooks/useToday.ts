import type { IsoDate } from '@/domain/dates';
import { getToday } from '@/services/getToday';
import { useDataQuery } from './useDataQuery';

/** Today in Kyiv. `useDateRollover` refreshes it at midnight. */
export function useToday(): IsoDate {
  return useDataQuery(getToday);
}
