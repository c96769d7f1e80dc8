import { sha256 } from '@noble/hashes/sha2';
import { byteSwap } from '@noble/hashes/utils';
import CRC32 from 'crc-32';
import { encodeHex } from '../bytes';
import { toDecimalString } from '../money';
import { encodeDocument, formatDocumentTime, type FiscalDocument } from './documents';
import type { OfflineSession } from './types';

/** The last part of an offline fiscal number. The API's text omits the byte reversal, but its example needs it. */
export function calculateControlNumber(fields: readonly (string | number | undefined)[]): number {
  const checksum = CRC32.str(fields.filter((field) => field !== undefined).join(','));
  return (byteSwap(checksum) >>> 0) % 10_000 || 1;
}

export function hashDocument(bytes: Uint8Array): string {
  return encodeHex(sha256(bytes));
}

/**
 * Gives `draft` the next fiscal number of `session`. The chain hashes the XML instead of the signed bytes,
 * which lets signing wait for the upload.
 */
export function numberOfflineDocument(session: OfflineSession, draft: FiscalDocument) {
  const { sessionId, seed, nextIndex, previousHash } = session;
  const controlNumber = calculateControlNumber([
    seed,
    ...formatDocumentTime(draft.issueTime),
    draft.localNumber,
    draft.register.fiscalNumber,
    draft.register.deskNumber,
    'totalMinor' in draft.body ? toDecimalString(draft.body.totalMinor) : undefined,
    previousHash,
  ]);
  const document = { ...draft, offline: { fiscalNo: `${sessionId}.${nextIndex}.${controlNumber}`, previousHash } };
  const xml = encodeDocument(document);
  const nextSession: OfflineSession = {
    ...session,
    nextIndex: nextIndex + 1,
    // The begin document is outside the chain, so its revocation flag can be set later.
    previousHash: draft.body.kind === 'offlineBegin' ? undefined : hashDocument(xml),
  };
  return { document, xml, nextSession };
}
