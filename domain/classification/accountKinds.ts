import { memoize } from '../memoize';

type AccountKind = 'client' | 'distribution' | 'businessLoan' | 'bankInternal' | 'treasury' | 'other';

/** The Treasury's bank codes for the accounts of state bodies and of taxes. */
const TREASURY_IBAN_PATTERN = /^UA\d\d(820172|899998)/;

/** Reads the ledger account: the first four digits after the bank code and the zero padding of a Ukrainian IBAN. */
export const getAccountKind = memoize((account: string | null | undefined): AccountKind => {
  if (account && TREASURY_IBAN_PATTERN.test(account)) return 'treasury';
  const ledgerAccount = account && /^(?:UA\d{8})?0*(\d{4})/.exec(account)?.[1];
  if (ledgerAccount === '2600' || ledgerAccount === '2620') return 'client';
  if (ledgerAccount === '2603') return 'distribution';
  if (ledgerAccount?.startsWith('206')) return 'businessLoan';
  return ledgerAccount?.startsWith('29') ? 'bankInternal' : 'other';
});
