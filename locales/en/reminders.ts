export const reminders = {
  title: 'Reminders',
  titles: { start: 'A new period has begun', minus3: '3 days to the deadline', lastDay: 'Today is the last day' },
  lines: {
    return: '{{title}}: file {{deadline}}',
    payment: '{{title}}: {{amount}} {{deadline}}',
    minimumPayment: '{{title}}: at least {{amount}} {{deadline}}',
    unknownPayment: '{{title}}: {{deadline}}. Update your statement to see the amount',
    unknownPayrollPayment:
      '{{title}}: {{deadline}}. Enter the previous month’s wages and payment date to see the amount',
    uncalculatedPayment: '{{title}}: {{deadline}}, unless you have paid. See the amounts in the tax cabinet',
    unconfirmedPayment:
      '{{title}}: the rates may have risen, but your payment has not. Check the amounts in the tax cabinet {{deadline}}',
  },
  advances: 'Single tax and military levy',
  enabled: 'Remind me of deadlines',
  enabledNote: 'At 9:00, with amounts. Never for what is paid.',
  types: { start: 'When a period starts', minus3: '3 days before', lastDay: 'On the last day' },
  typeNotes: {
    start: 'As soon as the amount is known',
    minus3: 'In time to pay without a rush',
    lastDay: 'Also on Friday, for a weekend deadline',
  },
  upcoming: 'Coming up',
  upcomingNote: 'What you will receive on these days.',
  emptyTitle: 'No reminders yet',
  emptyMessage: 'The calculated periods have no deadline left to remind you of.',
  request: {
    title: 'Want deadline reminders?',
    message: 'We will send the amount 3 days ahead and on the last day.',
    action: 'Turn on reminders',
  },
  denied: {
    title: 'Notifications are not allowed',
    message: 'The phone shows no reminder until you allow notifications for Lichba.',
    action: 'Open phone settings',
  },
};
