import { groupBy, sortBy } from '../collections';
import { shiftDays, type IsoDate } from '../dates';

/** From the most to the least urgent. */
export const REMINDER_TYPES = ['lastDay', 'minus3', 'start'] as const;

export type ReminderType = (typeof REMINDER_TYPES)[number];

export interface ReminderDates {
  /** Absent where no period start is announced. */
  windowStartDate?: IsoDate;
  safePaymentDate: IsoDate;
  dueDate: IsoDate;
}

/** What one notification says. `type` is the most urgent among its items, which are ordered by deadline. */
export interface ReminderDay<Item> {
  date: IsoDate;
  type: ReminderType;
  items: Item[];
}

const ADVANCE_NOTICE_DAY_COUNT = 3;

function listReminderDates(
  { windowStartDate, safePaymentDate, dueDate }: ReminderDates,
  type: ReminderType,
): IsoDate[] {
  switch (type) {
    case 'start':
      return windowStartDate ? [windowStartDate] : [];
    case 'minus3': {
      // Three days before a Monday is the safe Friday itself, which would leave no advance notice.
      const noticeDate = shiftDays(dueDate, -ADVANCE_NOTICE_DAY_COUNT);
      return noticeDate < safePaymentDate
        ? [noticeDate]
        : [shiftDays(safePaymentDate, -ADVANCE_NOTICE_DAY_COUNT), noticeDate];
    }
    case 'lastDay':
      return [safePaymentDate, dueDate];
  }
}

/** Groups the reminders of one profile's open `items` by day, in date order. */
export function planReminders<Item extends ReminderDates>(
  items: readonly Item[],
  enabledTypes: Record<ReminderType, boolean>,
): ReminderDay<Item>[] {
  const itemsByDeadline = sortBy(items, (item) => item.safePaymentDate);
  const reminders = REMINDER_TYPES.filter((type) => enabledTypes[type]).flatMap((type) =>
    itemsByDeadline.flatMap((item) => listReminderDates(item, type).map((date) => ({ date, type, item }))),
  );
  const days = [...groupBy(reminders, ({ date }) => date)].map(([date, dayReminders]) => ({
    date,
    type: dayReminders[0].type,
    items: [...new Set(dayReminders.map(({ item }) => item))],
  }));
  return sortBy(days, ({ date }) => date);
}
