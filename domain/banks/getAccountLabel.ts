/** `UAH ••0002` */
export function getAccountLabel({ currency, iban }: { currency: string; iban: string }): string {
  return `${currency} ••${iban.slice(-4)}`;
}
