import { areBytesEqual } from '../bytes';
import { sortBy } from '../collections';
import { AppError } from '../errors';
import { isValidAt } from './certificate';
import type { Certificate, Credential, Credentials, PrivateKey, PublicKey } from './types';

export interface KeyPair {
  privateKey: PrivateKey;
  publicKey: PublicKey;
}

/** Matches by public key, because a key identifier depends on the hash that the issuer chose. Latest expiry first. */
export function matchCertificates(keyPairs: KeyPair[], certificates: Certificate[]): Credential[] {
  const credentials = keyPairs.flatMap(({ privateKey, publicKey }) =>
    certificates
      .filter((certificate) => areBytesEqual(certificate.publicKey.point, publicKey.point))
      .map((certificate) => ({ privateKey, certificate })),
  );
  return sortBy(credentials, ({ certificate }) => -certificate.validTo.getTime());
}

/** The pairs that still need a certificate. An expired one does not count: the issuer may have renewed it. */
export function findUncertifiedKeys(keyPairs: KeyPair[], certificates: Certificate[], now: Date): KeyPair[] {
  const validCertificates = certificates.filter((certificate) => isValidAt(certificate, now));
  return keyPairs.filter((keyPair) => matchCertificates([keyPair], validCertificates).length === 0);
}

/**
 * Picks the keys that the owner of `taxId` can use at `now`. Returns undefined while no personal signing certificate
 * is known (a seal is not one), and throws when the known ones are another person's or not valid.
 */
export function selectCredentials(candidates: Credential[], taxId: string, now: Date): Credentials | undefined {
  const personalKeys = candidates.filter(({ certificate }) => certificate.canSign && certificate.taxId);
  if (personalKeys.length === 0) return undefined;

  const ownKeys = personalKeys.filter(({ certificate }) => certificate.taxId === taxId);
  if (ownKeys.length === 0) {
    throw new AppError('cabinet.errors.foreignKey', "selectCredentials: no certificate has the profile's taxId", {
      params: { ownerName: personalKeys[0].certificate.ownerName },
    });
  }

  const signing = ownKeys.find(({ certificate }) => isValidAt(certificate, now));
  if (!signing) {
    const { validFrom, validTo } = ownKeys[0].certificate;
    throw new AppError(
      now < validFrom ? 'cabinet.errors.keyNotYetValid' : 'cabinet.errors.keyExpired',
      `selectCredentials: now=${now.toISOString()} is outside ${validFrom.toISOString()}..${validTo.toISOString()}`,
    );
  }
  const agreement = candidates.find(
    ({ certificate }) => certificate.canAgreeKeys && certificate.taxId === taxId && isValidAt(certificate, now),
  );
  return { signing, agreement };
}
