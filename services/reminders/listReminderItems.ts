import type { Obligation } from '@/domain/payments/types';
import { isAdvanceOpen } from '@/domain/payments/uncalculatedAdvances';
import type { ReminderDates } from '@/domain/reminders/planReminders';
import type { Language } from '@/domain/settings';
import { isTaxKind } from '@/domain/tax/kinds';
import { i18n } from '@/locales/i18n';
import { createDateFormats } from '@/utils/format';
import { createObligationText } from '@/utils/obligationText';
import type { CoreDependencies } from '../dependencies';
import { getToday } from '../getToday';
import { getObligations } from '../payments/getObligations';
import { getUncalculatedAdvances } from '../payments/uncalculatedAdvances';
import { listPayrollPayments } from '../payroll/listPayrollPayments';
import { isAmountFinal } from '../tax/getIncomeCompleteness';
import type { NotificationTarget } from './notifier';

/** One line of a reminder. */
export interface ReminderItem extends ReminderDates {
  title: string;
  amountMinor: number;
  wording:
    | 'return'
    | 'payment'
    | 'minimumPayment'
    | 'unknownPayment'
    | 'unknownPayrollPayment'
    | 'uncalculatedPayment'
    | 'unconfirmedPayment';
  target: NotificationTarget;
}

function getWording(dependencies: CoreDependencies, obligation: Obligation): ReminderItem['wording'] {
  if (!isTaxKind(obligation.kind)) return 'return';
  if (obligation.remainingMinor === 0) return 'unknownPayment';
  return isAmountFinal(dependencies, obligation.profileId, obligation) ? 'payment' : 'minimumPayment';
}

function getTarget({ id, kind, profileId, remainingMinor }: Obligation): NotificationTarget {
  if (remainingMinor > 0) return { profileId, screen: 'pay', obligationId: id };
  return { profileId, screen: isTaxKind(kind) ? 'home' : 'reports' };
}

/** What the profile has to pay or file from today on: its own obligations, and the taxes on entered wages. */
export function listReminderItems(
  dependencies: CoreDependencies,
  profileId: string,
  language: Language,
): ReminderItem[] {
  const t = i18n.getFixedT(language);
  const today = getToday(dependencies);
  const { getFullTitle } = createObligationText(language, today);
  const { formatMonth } = createDateFormats(language);
  const isAhead = ({ dueDate }: ReminderDates) => dueDate >= today;

  const obligationItems = getObligations(dependencies, profileId)
    .filter((obligation) => isAhead(obligation) && obligation.status !== 'paid')
    .map((obligation) => ({
      ...obligation,
      wording: getWording(dependencies, obligation),
      title: getFullTitle(obligation),
      amountMinor: obligation.remainingMinor,
      target: getTarget(obligation),
    }));
  const advanceItems = getUncalculatedAdvances(dependencies, profileId)
    .filter((advance) => isAhead(advance) && isAdvanceOpen(advance))
    .map((advance): ReminderItem => ({
      ...advance,
      wording: advance.status === 'due' ? 'uncalculatedPayment' : 'unconfirmedPayment',
      title: t('tax.titleWithPeriod', {
        title: t('reminders.advances'),
        period: formatMonth(advance.windowStartDate),
      }),
      amountMinor: 0,
      target: { profileId, screen: 'home' },
    }));
  const payrollItems = listPayrollPayments(dependencies, profileId)
    .filter(isAhead)
    .map(({ monthStart, missingMonthStart, ...payment }): ReminderItem => ({
      ...payment,
      wording: missingMonthStart ? 'unknownPayrollPayment' : 'payment',
      title: t('tax.titleWithPeriod', { title: t('reports.payroll.taxesTitle'), period: formatMonth(monthStart) }),
      target: { profileId, screen: 'payroll', monthStart },
    }));
  return [...obligationItems, ...advanceItems, ...payrollItems];
}
