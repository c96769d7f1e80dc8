import type { Certificate, HashName, PublicKey } from '@/domain/signature/types';

/** The services of the qualified providers (КНЕДП) that issue keys. Neither call throws: the app works without them. */
export interface CertificateAuthorityClient {
  /** Asks every known issuer, since a key file does not name its own. Empty when none has the keys or answers. */
  fetchCertificates(publicKeys: PublicKey[]): Promise<Certificate[]>;
  /** Undefined when the service at `url` refuses or does not answer in time. */
  fetchTimestampToken(url: string, data: Uint8Array, hashName: HashName): Promise<Uint8Array | undefined>;
}
