export const home = {
  period: 'Period',
  hero: {
    next: 'Next payment',
    overdue: 'Overdue payment',
    daysOverdue_one: '{{count}} day late',
    daysOverdue_other: '{{count}} days late',
    pay: 'Pay',
    sameDay: 'Same day: {{title}}, {{amount}}',
    mayRise: 'The statement is incomplete, so this may rise',
    mayBePaid: 'No statement covers these days, so you may have paid already',
    cashOnly: 'Only cash is counted',
    cashOnlyMessage: 'According to your cash entries and what you marked as paid.',
    settledTitle: 'All paid',
    settledYearTitle: 'All paid for {{year}}',
    nothingDueTitle: 'Nothing to pay now',
    payrollOnlyTitle: 'Payroll taxes remain',
    notCalculatedTitle: '{{year}} is not calculated',
    upcoming: 'Next: {{title}}, {{deadline}}',
    statementTitle: 'Add a statement',
    statementMessage: 'Without one, neither your income nor what you have paid is known.',
    statementAction: 'Add a statement',
  },
  start: {
    title: 'Add your first statement',
    message: 'Lichba will total your income and tick off the taxes you have paid.',
    connectBank: 'Connect a bank',
    importFile: 'Import a file',
    addCash: 'I only take cash',
  },
  noRules: {
    title: 'Rules not available for {{year}}',
    message:
      'Lichba does not calculate periods of {{year}}, but payments for them are still owed. See the amounts in the tax cabinet.',
    advances: 'Groups 1–2 pay the single tax and military levy by the 20th of each month.',
  },
  advances: {
    due: '{{deadline}}. Tick once you have paid.',
    late: 'The deadline has passed. If you have not paid yet, do so at once, then tick.',
    unconfirmed:
      'The rates may have risen, but your payment has not. Check the amounts in the tax cabinet {{deadline}}, then tick.',
    paid: 'The statement shows both payments. Lichba does not check their amounts.',
    marked: 'Marked as paid',
  },
  periodCard: {
    income: 'Income this quarter',
    incomeFor: 'Income for {{period}}',
    otherQuarter: 'Items for {{period}} are still open',
    beforeRegistration:
      'Payments of {{amount}} are dated before your registration, so they are not counted. Check the registration date.',
    generalSystem:
      'In groups 1–2 the single tax starts the month after registration. Income of {{amount}} in the registration month falls under the general system, and Lichba does not calculate that tax.',
  },
  limit: {
    title: 'Income limit {{year}}',
    ofLimit: 'of {{limit}} for group {{group}}',
    warning: '{{amount}} is left before the limit. Income above it is taxed at {{rate}}.',
    incomplete: 'Some days of the year have no data, so income may be higher.',
    exceededTitle: 'Limit exceeded by {{amount}}',
    exceeded:
      'The excess is taxed at {{rate}}. From the next quarter you must move to a higher group or the general system: apply by the 20th of the month after the quarter of the excess.',
    exceededGroup3:
      'The excess is taxed at {{rate}}. From the next quarter you must move to the general system: apply by the 20th of the month after the quarter of the excess.',
  },
  shortcuts: {
    title: 'Shortcuts',
    ManualEntry: 'Cash',
    ImportFile: 'Import',
    Banks: 'Banks',
    Performance: 'Insights',
    Ledger: 'Ledger',
  },
};
