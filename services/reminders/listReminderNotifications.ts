import { parseISO } from 'date-fns/parseISO';
import { sortBy } from '@/domain/collections';
import type { Obligation } from '@/domain/payments/types';
import type { Profile } from '@/domain/profiles/types';
import { planReminders, type ReminderDay } from '@/domain/reminders/planReminders';
import type { Language } from '@/domain/settings';
import { isTaxKind } from '@/domain/tax/kinds';
import { i18n } from '@/locales/i18n';
import { formatMoney } from '@/utils/format';
import { createObligationText } from '@/utils/obligationText';
import type { CoreDependencies } from '../dependencies';
import { getToday } from '../getToday';
import { getObligations } from '../payments/getObligations';
import { listProfiles } from '../profiles/profiles';
import { getSettings } from '../settings';
import { isAmountFinal } from '../tax/getIncomeCompleteness';
import type { NotificationTarget, ScheduledNotification } from './notifier';

export const REMINDER_ID_PREFIX = 'reminder:';

/** iOS keeps 64 pending notifications and notifee allows 50 on Android. */
export const MAX_PENDING_COUNT = 50;

const REMINDER_TIME = '09:00';

interface OpenObligation extends Obligation {
  isAmountFinal: boolean;
}

/** A tax that is zero only because its income is not known yet counts as open. */
function listOpenObligations(dependencies: CoreDependencies, profileId: string): OpenObligation[] {
  const today = getToday(dependencies);
  return getObligations(dependencies, profileId)
    .filter(({ dueDate }) => dueDate >= today)
    .map((obligation) => ({ ...obligation, isAmountFinal: isAmountFinal(dependencies, profileId, obligation) }))
    .filter((obligation) => {
      if (!isTaxKind(obligation.kind)) return obligation.status !== 'paid';
      const mayBecomeDue =
        !obligation.isAmountFinal && (obligation.paidMinor === 0 || today < obligation.windowStartDate);
      return obligation.remainingMinor > 0 || mayBecomeDue;
    });
}

function getTarget(profileId: string, obligations: OpenObligation[]): NotificationTarget {
  const payment = obligations.find(({ remainingMinor }) => remainingMinor > 0);
  if (payment) return { profileId, screen: 'pay', obligationId: payment.id };
  return { profileId, screen: obligations.some(({ kind }) => isTaxKind(kind)) ? 'home' : 'reports' };
}

function buildNotification(
  { date, type, items }: ReminderDay<OpenObligation>,
  profile: Profile,
  language: Language,
  namesProfile: boolean,
): ScheduledNotification {
  const t = i18n.getFixedT(language);
  const { getFullTitle, getDeadlineText } = createObligationText(language, date);

  function describeObligation(obligation: OpenObligation): string {
    const params = {
      title: getFullTitle(obligation),
      deadline: getDeadlineText(obligation),
      amount: formatMoney(obligation.remainingMinor),
    };
    if (!isTaxKind(obligation.kind)) return t('reminders.lines.return', params);
    if (obligation.isAmountFinal) return t('reminders.lines.payment', params);
    return t(
      obligation.remainingMinor > 0 ? 'reminders.lines.minimumPayment' : 'reminders.lines.unknownPayment',
      params,
    );
  }

  const title = t(`reminders.titles.${type}`);
  return {
    id: `${REMINDER_ID_PREFIX}${profile.id}:${date}`,
    fireAt: parseISO(`${date}T${REMINDER_TIME}`),
    title: namesProfile ? `${title} · ${profile.name}` : title,
    body: items.map(describeObligation).join('\n'),
    target: getTarget(profile.id, items),
  };
}

/** The future reminders of all profiles, nearest first: one a day for each profile. */
export function listReminderNotifications(dependencies: CoreDependencies): ScheduledNotification[] {
  const { remindersOn, reminderTypes, language } = getSettings(dependencies);
  if (!remindersOn) return [];

  const now = dependencies.clock.getNow();
  const profiles = listProfiles(dependencies);
  const notifications = profiles.flatMap((profile) =>
    planReminders(listOpenObligations(dependencies, profile.id), reminderTypes).map((day) =>
      buildNotification(day, profile, language, profiles.length > 1),
    ),
  );
  return sortBy(notifications, ({ fireAt }) => fireAt.getTime()).filter(({ fireAt }) => fireAt > now);
}
