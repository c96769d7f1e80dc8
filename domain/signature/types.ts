/** The hash family of a signature: GOST 34.311 or Kupyna-256 (DSTU 7564). */
export type HashName = 'gost' | 'kupyna';

/** The field degree of a standard DSTU 4145 curve. */
export type CurveDegree = 257 | 431;

/** Must be cryptographically secure: a predictable nonce reveals the private key. */
export type GetRandomBytes = (byteCount: number) => Uint8Array;

export interface PrivateKey {
  degree: CurveDegree;
  /** Big-endian. */
  scalarHex: string;
}

export interface PublicKey {
  degree: CurveDegree;
  /** The compressed point, little-endian, in as many bytes as the field needs. */
  point: Uint8Array;
}

/** An X.509 certificate of a DSTU 4145 key. */
export interface Certificate {
  der: Uint8Array;
  /** DER elements, which CMS copies byte for byte. */
  issuer: Uint8Array;
  serialNumber: Uint8Array;
  /** The hash family that the issuer signed with. The holder signs with the same one. */
  hashName: HashName;
  publicKey: PublicKey;
  ownerName: string;
  issuerName: string;
  /** Absent in a seal. People without a tax ID have their passport number here. */
  taxId?: string;
  /** Such as `NTRUA-43005393`. */
  organizationId?: string;
  /** Lower-case hex. */
  subjectKeyId: string;
  validFrom: Date;
  validTo: Date;
  canSign: boolean;
  canAgreeKeys: boolean;
  timestampUrl?: string;
}

export interface Credential {
  privateKey: PrivateKey;
  certificate: Certificate;
}

export interface Credentials {
  signing: Credential;
  agreement?: Credential;
}

/** What the app shows and checks about an imported key. It holds nothing secret. */
export interface KeyDetails {
  ownerName: string;
  ownerTaxId: string;
  issuerName: string;
  /** The signing certificate's subject key identifier in lower-case hex. */
  subjectKeyId: string;
  validFrom: Date;
  validTo: Date;
  /** False without a key agreement certificate: such a key signs and reads the cabinet, but cannot file returns. */
  canFile: boolean;
}

export type KeyStatus =
  | { state: 'absent' }
  | (KeyDetails & { state: 'valid' | 'expired'; remainingDayCount: number; isExpiringSoon: boolean });
