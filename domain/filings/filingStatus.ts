import type { Filing } from './types';

/**
 * The time that the cabinet gets to issue a receipt. It counts from the first search, not from the confirmation, since
 * signing is slow and the system can suspend the app before the request leaves.
 */
const MIN_SEARCH_DURATION_MS = 180_000;

export function isPending({ status }: Pick<Filing, 'status'>): boolean {
  return status === 'signed' || status === 'sent';
}

/** True when the submission got no reply and repeated searches found no trace of it in the cabinet. */
export function isUndelivered({ status, firstSearchedAt, lastSearchedAt }: Filing): boolean {
  if (status !== 'signed' || !firstSearchedAt || !lastSearchedAt) return false;
  return lastSearchedAt.getTime() - firstSearchedAt.getTime() >= MIN_SEARCH_DURATION_MS;
}

/** The cabinet has no idempotency key, so a return that may have arrived is never sent again. */
export function canResend(filing: Filing): boolean {
  return filing.status === 'rejected' || isUndelivered(filing);
}
