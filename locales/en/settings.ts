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
  version: 'Lichba {{version}}',
  lock: {
    title: 'App lock',
    note: 'Biometrics or passcode at launch and after a minute in the background.',
    locked: 'Lichba is locked',
    unlock: 'Unlock',
    prompt: 'Confirm that it is you',
  },
  disclaimer: {
    title: 'Disclaimer and limits',
    limitsTitle: 'What Lichba does not do',
    limits: {
      years: 'It calculates no period outside {{firstYear}}–{{lastYear}}.',
      exemptions: 'It applies no exemptions and calculates no fines or interest.',
      vat: 'It keeps no VAT accounts; it only applies the VAT payer’s rate.',
      corrections: 'It creates no corrective declarations.',
      leave: 'It fills in no sick leave, vacation or benefits in the employer return.',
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
        note: 'Your e-mail and subscription state, if you sign in. Names of actions, if statistics are on.',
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
