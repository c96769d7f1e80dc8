import { parseISO } from 'date-fns/parseISO';
import { sortBy } from '@/domain/collections';
import type { Profile } from '@/domain/profiles/types';
import { planReminders, type ReminderDay } from '@/domain/reminders/planReminders';
import { i18n } from '@/locales/i18n';
import { formatMoney } from '@/utils/format';
import { createObligationText } from '@/utils/obligationText';
import type { CoreDependencies } from '../dependencies';
import { listProfiles } from '../profiles/profiles';
import { getSettings } from '../settings';
import { listReminderItems, type ReminderItem } from './listReminderItems';
import type { ScheduledNotification } from './notifier';

const REMINDER_TIME = '09:00';

/** The reminders of all profiles after `startTime`, nearest first: one a day for each profile. */
export function listReminderNotifications(
  dependencies: CoreDependencies,
  startTime = dependencies.clock.getNow(),
): ScheduledNotification[] {
  const { remindersOn, reminderTypes, language } = getSettings(dependencies);
  if (!remindersOn) return [];

  const t = i18n.getFixedT(language);
  const profiles = listProfiles(dependencies);

  function buildNotification(
    profile: Profile,
    { date, type, items }: ReminderDay<ReminderItem>,
  ): ScheduledNotification {
    const { getDeadlineText } = createObligationText(language, date);
    const title = t(`reminders.titles.${type}`);
    const lines = items.map((item) =>
      t(`reminders.lines.${item.wording}`, {
        title: item.title,
        amount: formatMoney(item.amountMinor),
        deadline: getDeadlineText(item),
      }),
    );
    return {
      id: `reminder:${profile.id}:${date}`,
      fireAt: parseISO(`${date}T${REMINDER_TIME}`),
      title: profiles.length > 1 ? `${title} · ${profile.name}` : title,
      body: lines.join('\n'),
      target: (items.find(({ amountMinor }) => amountMinor > 0) ?? items[0]).target,
    };
  }

  const notifications = profiles.flatMap((profile) =>
    planReminders(listReminderItems(dependencies, profile.id, language), reminderTypes).map((day) =>
      buildNotification(profile, day),
    ),
  );
  return sortBy(notifications, ({ fireAt }) => fireAt.getTime()).filter(({ fireAt }) => fireAt > startTime);
}
