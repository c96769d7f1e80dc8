import type { Filing } from './types';

/** A search proves little until the request has timed out and the cabinet has had time to issue a receipt. */
const MIN_SEARCH_DELAY_MS = 180_000;

export function isPending({ status }: Filing): boolean {
  return status === 'signed' || status === 'sent';
}

/** True when the submission got no reply and a later search found no trace of it in the cabinet. */
export function isUndelivered({ status, submittedAt, searchedAt }: Filing): boolean {
  if (status !== 'signed' || !submittedAt || !searchedAt) return false;
  return searchedAt.getTime() - submittedAt.getTime() >= MIN_SEARCH_DELAY_MS;
}

/** The cabinet has no idempotency key, so a return that may have arrived is never sent again. */
export function canResend(filing: Filing): boolean {
  return filing.status === 'rejected' || isUndelivered(filing);
}
