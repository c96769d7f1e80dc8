export const payments = {
  errors: {
    invalidIban: 'The IBAN has a mistake: it is UA and 27 digits. Check each one.',
    notTreasury: 'This is not a Treasury account. Taxes go only to accounts with bank code 899998.',
    otherTaxAccount: 'This account is for another tax. A payment to it would not count.',
    closedAccount: 'This military levy account was valid until 30 June 2026. You need the new one.',
    invalidRecipientCode: 'The code has a mistake: it is 8 digits. Check each one.',
    nameTooLong: 'The name is too long: up to 140 characters',
    otherTaxName: 'The name has the code of another tax',
  },
};
