import { format } from 'date-fns/format';
import { FREELANCER, SHOP_OWNER } from '@/dev/demo/profiles';
import { buildTaxPaymentRow } from '@/dev/payments/taxPaymentRows';
import { addDemoEmployees } from '@/dev/reports/demoData';
import { toIsoDate } from '@/domain/dates';
import { savePayroll } from '@/services/payroll/editPayroll';
import { getPayroll } from '@/services/payroll/payrolls';
import { createProfile } from '@/services/profiles/profiles';
import { rescheduleReminders } from '@/services/reminders/rescheduleReminders';
import { changeLanguage, updateSettings } from '@/services/settings';
import { createTestEnvironment } from '../../support/environment';
import { buildRow, importRows } from '../../support/statements';
import { payObligations } from '../../support/taxPayments';

async function createPermittedEnvironment(overrides = {}) {
  const environment = await createTestEnvironment(overrides);
  environment.notifier.setPermission('granted');
  return environment;
}

/** Reschedules, then lists the notifications whose body matches `pattern`, with plain spaces. */
async function listReminders({ dependencies, notifier }, pattern = /./) {
  await rescheduleReminders(dependencies);
  return notifier
    .listNotifications()
    .map((notification) => ({
      ...notification,
      date: toIsoDate(notification.fireAt),
      body: notification.body.replaceAll('\u00a0', ' '),
    }))
    .filter(({ body }) => pattern.test(body));
}

it('reminds at 09:00 on the first day, three days before and on the last day', async () => {
  const notifications = await listReminders(await createPermittedEnvironment(), /ЄСВ за IV/);

  expect(notifications.map(({ fireAt }) => format(fireAt, 'yyyy-MM-dd HH:mm'))).toEqual([
    '2027-01-01 09:00',
    '2027-01-16 09:00',
    '2027-01-19 09:00',
  ]);
});

it('adds the Friday before a weekend deadline', async () => {
  const notifications = await listReminders(await createPermittedEnvironment({ group: 2 }), /за грудень 2026/);

  expect(notifications.map(({ date }) => date)).toEqual(['2026-12-01', '2026-12-17', '2026-12-18', '2026-12-20']);
});

it('gives three days of notice before the safe Friday of a Monday deadline', async () => {
  const notifications = await listReminders(await createPermittedEnvironment({ date: '2026-07-02' }), /ЄСВ за II /);

  expect(notifications.map(({ date }) => date)).toEqual(['2026-07-14', '2026-07-17', '2026-07-20']);
});

it('names all that is due on a day in one notification, with amounts', async () => {
  const notifications = await listReminders(await createPermittedEnvironment({ group: 2 }));

  expect(notifications.filter(({ date }) => date === '2026-10-20')).toMatchObject([
    {
      title: 'Сьогодні останній день',
      body: 'Єдиний податок за жовтень 2026: 1 729,40 ₴ до 20 жовтня\nВійськовий збір за жовтень 2026: 864,70 ₴ до 20 жовтня',
    },
  ]);
});

it('reminds of a group 3 tax whose income is unknown', async () => {
  const [notification] = await listReminders(await createPermittedEnvironment(), /Єдиний податок за III/);

  expect(notification.body).toContain('до 19 листопада. Оновіть виписку');
});

it.each([
  ['2026-09-30', 'III квартал 2026: 500,00 ₴'],
  ['2026-08-31', 'III квартал 2026: щонайменше 500,00 ₴'],
])('updates the amount after a statement that ends on %s', async (endDate, expected) => {
  const environment = await createPermittedEnvironment();
  await rescheduleReminders(environment.dependencies);
  await importRows(environment, [buildRow({ date: '2026-08-03', amountMinor: 10_000_00 })], {
    coverage: { startDate: '2026-07-01', endDate },
  });

  expect((await listReminders(environment, /Єдиний податок за III/))[0].body).toContain(expected);
});

it('reminds group 2 of the January 2027 advances, which have no rules', async () => {
  const environment = await createPermittedEnvironment({ group: 2, date: '2027-01-07' });

  expect(await listReminders(environment, /за січень 2027/)).toMatchObject([
    { date: '2027-01-17' },
    {
      date: '2027-01-20',
      body: 'Єдиний податок і військовий збір за січень 2027: до 20 січня, якщо ще не сплатили. Суми — в Електронному кабінеті',
    },
  ]);
});

it('stops reminding of the January 2027 advances once the statement shows them', async () => {
  const environment = await createPermittedEnvironment({ group: 2, date: '2027-01-07' });
  const advance = { periodStart: '2027-01-01', periodEnd: '2027-01-31', amountMinor: 2_000_00 };
  await importRows(
    environment,
    ['singleTax', 'military'].map((kind) => buildTaxPaymentRow({ ...advance, kind }, '2027-01-06')),
  );

  expect((await listReminders(environment, /збір за \S+ 2027/))[0].date).toBe('2027-02-01');
});

it('reminds group 3 of no advance in 2027', async () => {
  expect(await listReminders(await createPermittedEnvironment({ date: '2027-01-07' }), /за січень/)).toEqual([]);
});

it('cancels the reminders of a paid obligation', async () => {
  const environment = await createPermittedEnvironment();
  await rescheduleReminders(environment.dependencies);
  await payObligations(environment, ({ dueDate }) => dueDate === '2026-10-19');

  expect(await listReminders(environment, /ЄСВ за III/)).toEqual([]);
});

it('reminds of unpaid taxes on wages', async () => {
  const environment = await createPermittedEnvironment({ ...SHOP_OWNER, group: 2 });
  const { dependencies, profile } = environment;
  addDemoEmployees(dependencies, profile.id);
  const wages = [
    { employeeId: getPayroll(dependencies, profile.id, '2026-10-01').employees[0].id, grossMinor: 20_000_00 },
  ];
  savePayroll(dependencies, profile.id, '2026-10-01', { wages, paymentDate: '2026-11-05', areTaxesPaid: false });

  expect(await listReminders(environment, /із зарплати/)).toMatchObject([
    { date: '2026-11-02' },
    { body: 'Податки із зарплати за жовтень 2026: 9 000,00 ₴ до 5 листопада' },
  ]);
});

it('follows the language', async () => {
  const environment = await createPermittedEnvironment();
  await rescheduleReminders(environment.dependencies);
  await changeLanguage(environment.dependencies, 'en');

  expect((await listReminders(environment))[0].body).toBe('Social contribution for Q3 2026: 5 707,02 ₴ by 19 October');
});

it('leaves out the types that are turned off', async () => {
  const environment = await createPermittedEnvironment();
  updateSettings(environment.dependencies, { reminderTypes: { start: false, minus3: false, lastDay: true } });

  expect(await listReminders(environment, /ЄСВ за IV/)).toMatchObject([{ date: '2027-01-19' }]);
});

it('cancels everything when reminders are turned off', async () => {
  const environment = await createPermittedEnvironment();
  await rescheduleReminders(environment.dependencies);
  updateSettings(environment.dependencies, { remindersOn: false });

  expect(await listReminders(environment)).toEqual([]);
});

it('schedules nothing without permission', async () => {
  const environment = await createTestEnvironment();
  environment.notifier.setPermission('denied');

  expect(await listReminders(environment)).toEqual([]);
});

it('makes no native call for an unchanged reminder', async () => {
  const { dependencies, notifier } = await createPermittedEnvironment();
  await rescheduleReminders(dependencies);
  const scheduleNotification = jest.spyOn(notifier, 'scheduleNotification');
  await rescheduleReminders(dependencies);

  expect(scheduleNotification).not.toHaveBeenCalled();
});

describe('when the phone has not yet delivered the 09:00 reminder', () => {
  async function listDatesAt(localTime) {
    const environment = await createPermittedEnvironment();
    const { clock, dependencies, notifier } = environment;
    await rescheduleReminders(dependencies);
    jest.spyOn(notifier, 'getPendingIds').mockResolvedValue(notifier.listNotifications().map(({ id }) => id));
    clock.advanceTime(new Date(localTime) - clock.getNow());
    return (await listReminders(environment)).map(({ date }) => date);
  }

  it('keeps it on the same day', async () => {
    expect(await listDatesAt('2026-10-19T09:30')).toContain('2026-10-19');
  });

  it('cancels it on the next day', async () => {
    expect(await listDatesAt('2026-10-20T08:00')).not.toContain('2026-10-19');
  });
});

describe('with two group 2 profiles and two years ahead', () => {
  let notifications;

  beforeAll(async () => {
    const environment = await createPermittedEnvironment({ group: 2, date: '2025-01-02' });
    await environment.account.setPaidAccess(true);
    createProfile(environment.dependencies, SHOP_OWNER, { group: 2, vatPayer: false });
    notifications = await listReminders(environment);
  });

  it('keeps only 50 pending', () => {
    expect(notifications).toHaveLength(50);
  });

  it('starts with the nearest day, once for each profile', () => {
    expect(notifications.filter(({ date }) => date === '2025-01-17').map(({ title }) => title)).toEqual([
      `До строку 3 дні · ${FREELANCER.name}`,
      `До строку 3 дні · ${SHOP_OWNER.name}`,
    ]);
  });
});
