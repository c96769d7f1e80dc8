const TREASURY_BANK_CODE = '899998';
const ACCOUNT_NUMBER_OFFSET = 10;

/** The military levy accounts that were in use until 2026-06-30. */
const FORMER_LEVY_PATTERN = /^03130\d0198\d{9}$/;

/** A Treasury account number holds a ledger account, a key digit and a symbol that stands for the budget code. */
const BUDGET_CODE_PATTERNS: [RegExp, string][] = [
  [/^03140\d0699\d{9}$/, '18050400'],
  [FORMER_LEVY_PATTERN, '11011700'],
  [/^03131\d1029\d{9}$/, '11011700'],
  [/^00003556\d9204\d{6}$/, '71040000'],
  [/^03331\d9340\d{9}$/, '11010100'],
  [/^03130\d0063\d{9}$/, '11011000'],
  [/^00003556\d9201\d{6}$/, '71010000'],
];

export function isTreasuryIban(iban: string): boolean {
  return iban.startsWith('UA') && iban.startsWith(TREASURY_BANK_CODE, 4);
}

export function isFormerLevyIban(iban: string): boolean {
  return isTreasuryIban(iban) && FORMER_LEVY_PATTERN.test(iban.slice(ACCOUNT_NUMBER_OFFSET));
}

/** The eight-digit budget code of a normalized Treasury `iban`; undefined for any other or unknown account. */
export function getBudgetCode(iban: string): string | undefined {
  if (!isTreasuryIban(iban)) return undefined;
  const accountNumber = iban.slice(ACCOUNT_NUMBER_OFFSET);
  return BUDGET_CODE_PATTERNS.find(([pattern]) => pattern.test(accountNumber))?.[1];
}
