import { sumBy } from '@/domain/collections';
import { shiftDays, toIsoDate } from '@/domain/dates';
import { isTaxKind } from '@/domain/tax/kinds';
import { markObligation } from '@/services/payments/corrections';
import { getObligations } from '@/services/payments/getObligations';
import { rescheduleReminders } from '@/services/reminders/rescheduleReminders';
import { updateSettings } from '@/services/settings';
import { createObligationText } from '@/utils/obligationText';
import { createTestEnvironment } from '../../support/environment';
import { buildRow, importRows } from '../../support/statements';
import { payObligations } from '../../support/taxPayments';

const MONTHLY_INCOME_MINOR = 83_333_33;

/** Acts only on what last-day reminders name, from registration until every 2026 deadline has passed. */
async function simulateYear(group) {
  const environment = await createTestEnvironment({ group, date: '2026-01-01', regDate: '2026-01-01' });
  const { dependencies, notifier, clock, profile } = environment;
  notifier.setPermission('granted');
  updateSettings(dependencies, { reminderTypes: { start: false, minus3: false, lastDay: true } });
  const overdueIds = new Set();
  const payments = [];

  for (let date = '2026-01-01'; date <= '2027-03-02'; date = shiftDays(date, 1)) {
    clock.setDate(date);
    const obligations = getObligations(dependencies, profile.id);
    for (const { id } of obligations.filter(({ status }) => status === 'overdue')) overdueIds.add(id);

    const reminder = notifier.listNotifications().find(({ fireAt }) => toIsoDate(fireAt) === date);
    const { getFullTitle } = createObligationText('uk', date);
    const isNamed = (obligation) => reminder?.body.includes(getFullTitle(obligation));
    payments.push(...(await payObligations(environment, isNamed)));
    for (const { id } of obligations.filter((obligation) => !isTaxKind(obligation.kind) && isNamed(obligation))) {
      markObligation(dependencies, profile.id, id, date);
    }

    if (date < '2027' && date.endsWith('-10'))
      await importRows(environment, [buildRow({ date, amountMinor: MONTHLY_INCOME_MINOR })]);
    await rescheduleReminders(dependencies);
  }
  return { overdueIds: [...overdueIds], paidMinor: -sumBy(payments, (payment) => payment.amountMinor) };
}

it.each([
  [2, 11 * (1_729_40 + 864_70) + 22_828_08],
  [3, 50_000_00 + 10_000_00 + 22_828_08],
])(
  'keeps a group %i proprietor who pays on each last-day reminder from ever being overdue',
  async (group, paidMinor) => {
    expect(await simulateYear(group)).toEqual({ overdueIds: [], paidMinor });
  },
);
