import { startOfMinute } from 'date-fns/startOfMinute';
import { selectCashRegister } from '@/db/cashRegisters';
import { selectProfiles } from '@/db/profiles';
import { findOpenShift } from '@/db/shifts';
import { getShiftEndTime, SHIFT_WARNING_MS } from '@/domain/register/timeLimits';
import { i18n } from '@/locales/i18n';
import type { CoreDependencies } from '../dependencies';
import type { ScheduledNotification } from './notifier';

/** One reminder to close each open shift. The switches for tax reminders do not apply to it. */
export function listShiftReminders({ database }: CoreDependencies): ScheduledNotification[] {
  return selectProfiles(database).flatMap(({ id: profileId }) => {
    const shift = findOpenShift(database, profileId);
    if (!shift) return [];
    const { clockOffsetMs } = selectCashRegister(database, profileId);
    // The offset varies by milliseconds with each request, which must not count as a new reminder.
    const fireAt = startOfMinute(getShiftEndTime(shift) - SHIFT_WARNING_MS - clockOffsetMs);
    return {
      id: `shift:${profileId}`,
      fireAt,
      title: i18n.t('register.reminder.title'),
      body: i18n.t('register.reminder.body', { point: shift.register.pointName }),
      target: { profileId, screen: 'register' },
    };
  });
}
