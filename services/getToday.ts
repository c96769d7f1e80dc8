import { getKyivDate, type IsoDate } from '@/domain/dates';
import type { Clock } from './device';

/** Deadlines follow the Kyiv calendar wherever the phone is. */
export function getToday({ clock }: { clock: Clock }): IsoDate {
  return getKyivDate(clock.getNow());
}
