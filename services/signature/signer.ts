import type { Bytes, KeyDetails } from '@/domain/signature/types';

/** A profile's key, ready for use. Each signature blocks the JavaScript thread for one curve operation. */
export interface Signer extends KeyDetails {
  /** Attached CAdES-BES as DER. Needs no network. */
  signContent(content: Uint8Array): Bytes;
  /** Attached CAdES-T as DER, or CAdES-BES when the issuer's time-stamp service fails or does not answer in time. */
  signWithTimestamp(content: Uint8Array): Promise<Bytes>;
}
