export const settings = {
  taxId: 'Tax ID {{taxId}}',
  sections: {
    taxes: 'Taxes',
    connections: 'Connections',
    app: 'App',
    language: 'Language',
    about: 'About Lichba',
    developer: 'Our other apps',
  },
  editProfile: 'Edit',
  signatureKey: 'Signature key',
  remindersOff: 'Off',
  keyAbsent: 'Not added',
  keyValidTo: 'Valid until {{date}}',
  version: 'Lichba {{version}}',
  lock: {
    title: 'App lock',
    note: 'Biometrics or phone passcode',
    locked: 'Lichba is locked',
    unlock: 'Unlock',
    prompt: 'Confirm that it is you',
  },
  disclaimer: {
    title: 'Disclaimer and limits',
    limitsTitle: 'What Lichba does not do',
    topics: {
      years: 'Other years',
      exemptions: 'Exemptions and fines',
      vat: 'VAT',
      corrections: 'Corrections',
      leave: 'Leave',
      debts: 'Debts',
      background: 'Background refresh',
    },
    limits: {
      years: 'It does not calculate periods outside {{firstYear}}–{{lastYear}}.',
      exemptions: 'It does not apply exemptions or calculate fines and interest.',
      vat: 'It does not keep VAT accounts; it only applies the VAT payer’s rate.',
      corrections: 'It does not create corrective declarations.',
      leave: 'It does not fill in sick leave, vacation or benefits in the employer return.',
      debts: 'Without a signature key it cannot see the tax service’s data, and estimates debts from statements.',
      background: 'It does not control background refresh: the phone may run it less than daily.',
    },
  },
  privacy: {
    title: 'Privacy',
    onPhone: 'Stays on the phone',
    sent: 'What is sent, and to whom',
    recipients: {
      banks: { title: 'Your bank', note: 'Your token and a statement request, straight from the phone.' },
      nbu: { title: 'The National Bank', note: 'The currency and dates that need a rate.' },
      taxService: {
        title: 'The tax service',
        note: 'Cabinet requests, returns you confirm, and register receipts, straight from the phone.',
      },
      certificates: {
        title: 'Your key’s issuer',
        note: 'Certificate and time-stamp requests, with no document content.',
      },
      lichba: {
        title: 'Us',
        note: 'Your email and subscription state, if you sign in. Names of actions, if statistics are on.',
      },
    },
    noBackup:
      'There is no backup. On a new phone, connect your banks and key again; manual entries and corrections do not move.',
  },
  erase: {
    action: 'Delete all data',
    title: 'Delete all data?',
    message:
      'All profiles, transactions, returns, receipts, bank tokens and keys will be gone from this phone for good. This does not cancel a subscription.',
    confirm: 'Delete permanently',
  },
  errors: { noPasscode: 'Set a passcode or biometrics in the phone’s settings first.' },
};
