import CERTIFICATE_AUTHORITY_HOSTS from '@/constants/certificateAuthorityHosts.json';
import { splitIntoBatches } from '@/domain/collections';
import { hasErrorCode } from '@/domain/errors';
import { computeKeyId } from '@/domain/signature/certificate';
import { encodeLookupRequest, KEY_ID_OFFSETS, readLookupResponse } from '@/domain/signature/certificateLookup';
import { encodeTimestampRequest, readTimestampToken } from '@/domain/signature/timestamp';
import type { Certificate, HashName, PublicKey } from '@/domain/signature/types';
import type { CertificateAuthorityClient } from '@/services/signature/certificateAuthorityClient';
import { sendRequest, type Fetch } from './http';

const LOOKUP_TIMEOUT_MS = 10_000;
/** Short, because a customer at the register waits for it. */
const TIMESTAMP_TIMEOUT_MS = 5_000;

/** Issuers serve plain HTTP. The requests hold only hashes, and the replies are public, signed data. */
export function createCertificateAuthorityClient(fetch: Fetch): CertificateAuthorityClient {
  async function requestCertificates(host: string, publicKeys: PublicKey[], hashName: HashName) {
    const { status, bytes } = await sendRequest(fetch, `http://${host}/services/cmp/`, {
      method: 'POST',
      body: encodeLookupRequest(publicKeys.map((publicKey) => computeKeyId(publicKey, hashName))),
      timeoutMs: LOOKUP_TIMEOUT_MS,
    });
    return status === 200 ? readLookupResponse(bytes) : [];
  }

  /** An issuer may index a key under either hash. Rejects when `host` has none of the keys. */
  async function searchIssuer(host: string, publicKeys: PublicKey[]): Promise<Certificate[]> {
    const certificates: Certificate[] = [];
    for (const batch of splitIntoBatches(publicKeys, KEY_ID_OFFSETS.length)) {
      const kupynaMatches = await requestCertificates(host, batch, 'kupyna');
      certificates.push(...(kupynaMatches.length > 0 ? kupynaMatches : await requestCertificates(host, batch, 'gost')));
    }
    if (certificates.length === 0) throw new Error(`searchIssuer: host=${host} has no matching certificate`);
    return certificates;
  }

  async function fetchTimestampToken(
    url: string,
    data: Uint8Array,
    hashName: HashName,
  ): Promise<Uint8Array | undefined> {
    try {
      const { bytes } = await sendRequest(fetch, url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/timestamp-query' },
        body: encodeTimestampRequest(data, hashName),
        timeoutMs: TIMESTAMP_TIMEOUT_MS,
      });
      return readTimestampToken(bytes, data, hashName);
    } catch (error) {
      // A service that answered without a token may not know Kupyna yet.
      const hasAnswered = !hasErrorCode(error, 'common.errors.offline', 'common.errors.timeout');
      return hasAnswered && hashName === 'kupyna' ? fetchTimestampToken(url, data, 'gost') : undefined;
    }
  }

  return {
    fetchTimestampToken,
    fetchCertificates: (publicKeys) =>
      Promise.any(CERTIFICATE_AUTHORITY_HOSTS.map((host) => searchIssuer(host, publicKeys))).catch(() => []),
  };
}
