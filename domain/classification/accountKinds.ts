type AccountKind = 'client' | 'distribution' | 'businessLoan' | 'bankInternal' | 'other';

/** Reads the ledger account: the first four digits after the bank code and the zero padding of a Ukrainian IBAN. */
export function getAccountKind(account: string | null | undefined): AccountKind {
  const ledgerAccount = account && /^(?:UA\d{8})?0*(\d{4})/.exec(account)?.[1];
  if (ledgerAccount === '2600' || ledgerAccount === '2620') return 'client';
  if (ledgerAccount === '2603') return 'distribution';
  if (ledgerAccount === '2063') return 'businessLoan';
  return ledgerAccount?.startsWith('29') ? 'bankInternal' : 'other';
}
