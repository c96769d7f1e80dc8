/** `UA63 899998 0000999999999000003`: the check digits, the bank code and the account number. */
export function formatIban(iban: string): string {
  return `${iban.slice(0, 4)} ${iban.slice(4, 10)} ${iban.slice(10)}`;
}
