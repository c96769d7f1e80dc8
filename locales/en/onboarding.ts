export const onboarding = {
  step: 'Step {{step}} of {{stepCount}}',
  welcome: {
    title: 'Your taxes, on\u00a0time',
    subtitle: 'Lichba reads your statement and shows how much to pay, by when and where.',
    benefits: { amounts: 'Calculates your taxes', reminders: 'Tracks your deadlines', filing: 'Prepares your returns' },
    acknowledge: 'I understand this is not a government service',
  },
  independence: {
    title: 'This is an independent app',
    message:
      'Lichba is not a government service and is not linked to the tax service, the Pension Fund, the Ministry of Finance or any other government body. It helps you calculate but does not replace an accountant: check amounts before you pay or file.',
    cabinet: 'Tax cabinet',
    taxService: 'Tax service website',
  },
  privacy: {
    title: 'Your data stays on the phone',
    subtitle: 'You do not need an account.',
    database: 'Encrypted database',
    databaseNote: 'Transactions, amounts and returns reach neither our servers nor backups.',
    secrets: 'Secure storage',
    secretsNote: 'The phone itself keeps bank tokens, your signature key and its password.',
    analytics: 'Anonymous statistics',
    analyticsNote: 'Names of actions only: no amounts, names or transactions.',
  },
};
