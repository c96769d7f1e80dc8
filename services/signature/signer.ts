import type { SignatureKeyRow } from '@/db/signatureKeys';
import { decodeBase64, type Bytes } from '@/domain/bytes';
import { parseCertificate } from '@/domain/signature/certificate';
import { createEnvelopeCipher, type EnvelopeCipher } from '@/domain/signature/envelope';
import { getKeyDetails } from '@/domain/signature/keyStatus';
import { createSignature, encodeSignedData } from '@/domain/signature/signedData';
import type { Credential, KeyDetails, PrivateKey } from '@/domain/signature/types';
import type { AppDependencies } from '../dependencies';

/** A profile's key, ready for use. Each signature blocks the JavaScript thread for one curve operation. */
export interface Signer extends KeyDetails {
  /** Attached CAdES-BES as DER. Needs no network. */
  signContent(content: Uint8Array): Bytes;
  /** Attached CAdES-T as DER, or CAdES-BES when the issuer's time-stamp service fails or does not answer in time. */
  signWithTimestamp(content: Uint8Array): Promise<Bytes>;
  /** Present when `canFile` is true. */
  envelopeCipher?: EnvelopeCipher;
}

/** The private half of a key, as the secure store holds it. */
export interface KeySecret {
  password: string;
  signingKey: PrivateKey;
  agreementKey?: PrivateKey;
}

function restoreCredential(privateKey: PrivateKey, certificateBase64: string): Credential {
  return { privateKey, certificate: parseCertificate(decodeBase64(certificateBase64)) };
}

export function createSigner(dependencies: AppDependencies, row: SignatureKeyRow, secret: KeySecret): Signer {
  const {
    clock,
    random: { getRandomBytes },
  } = dependencies;
  const signing = restoreCredential(secret.signingKey, row.signingCertificate);
  const agreement =
    secret.agreementKey && row.agreementCertificate
      ? restoreCredential(secret.agreementKey, row.agreementCertificate)
      : undefined;
  const { timestampUrl, hashName } = signing.certificate;
  // After one failure, the remaining documents of this signer's run do not wait for the service again.
  let hasTimestampFailed = false;

  const computeSignature = (content: Uint8Array) =>
    createSignature(content, { credential: signing, signingTime: clock.getNow(), getRandomBytes });

  async function fetchTimestampToken(signatureValue: Uint8Array): Promise<Uint8Array | undefined> {
    if (!timestampUrl || hasTimestampFailed) return undefined;
    const token = await dependencies
      .getCertificateAuthorityClient()
      .fetchTimestampToken(timestampUrl, signatureValue, hashName);
    hasTimestampFailed = token === undefined;
    return token;
  }

  return {
    ...getKeyDetails({ signing, agreement }),
    envelopeCipher: agreement && createEnvelopeCipher(agreement, getRandomBytes),
    signContent: (content) => encodeSignedData(computeSignature(content)),
    async signWithTimestamp(content) {
      const signature = computeSignature(content);
      return encodeSignedData(signature, await fetchTimestampToken(signature.value));
    },
  };
}
