// These packages ship no types. Only what the app calls is declared. Every byte argument must be a Buffer.

declare module 'jkurwa/lib/curve.js' {
  export class Field {
    constructor(bigEndianBytes: Uint8Array, format: 'buf8', curve: Curve);
    /** Little-endian. */
    le(): Buffer;
    /** Big-endian hex. */
    toString(isRaw: true): string;
  }

  export interface Pub {
    /** A DER OCTET STRING around the compressed point. */
    serialize(): Buffer;
    verify(digest: Buffer, signature: Buffer, format: 'le'): boolean;
  }

  export interface Priv {
    pub(): Pub;
    sign(digest: Buffer, format: 'le'): Buffer;
    /** Null when the nonce is unusable. */
    help_sign(digest: Field, nonce: Field): { r: Field; s: Field } | null;
    derive(publicKey: Pub): Buffer;
    as_asn1(): Buffer;
  }

  export interface Curve {
    order: Field;
    pkey(bigEndianHex: string, format: 'hex'): Priv;
    pubkey(bigEndianHex: string, format: 'hex'): Pub;
  }

  export function std_curve(name: `DSTU_PB_${257 | 431}`): Curve;
}

declare module 'gost89' {
  interface Cipher {
    key(key: Buffer): void;
    crypt(plaintext: Buffer): Buffer;
    decrypt(ciphertext: Buffer): Buffer;
    crypt_cfb(iv: Buffer, plaintext: Buffer): Buffer;
    decrypt_cfb(iv: Buffer, ciphertext: Buffer): Buffer;
  }

  export class Hash {
    reset(): void;
    update32(block: Uint8Array): void;
    finish(digest: Uint8Array): void;
  }

  /** `sBox` has one nibble per byte, last row first. The default is the national one. */
  export function init(sBox?: Uint8Array): Cipher;
  export function gosthash(data: Buffer): Buffer;
  export function wrap_key(contentKey: Buffer, wrappingKey: Buffer, iv: Buffer): Buffer;
  export function unwrap_key(wrappedKey: Buffer, wrappingKey: Buffer): Buffer;
}

declare module 'jksreader' {
  type Entry = { key: Buffer; certs: Buffer[] } | { data: Buffer };

  export function parse(file: Buffer): { material: Entry[] } | null;
  /** PKCS#8, or null for a wrong password. */
  export function decode(protectedKey: Buffer, password: string): Buffer | null;
}
