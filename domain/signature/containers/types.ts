import type { Certificate, PrivateKey } from '../types';

/** Slow work that the caller drives. Each yield is a chance to update the UI or stop, and carries the share done. */
export type Progressive<Result> = Generator<number, Result, void>;

export interface ContainerContents {
  privateKeys: PrivateKey[];
  certificates: Certificate[];
}

/** An encrypted part of a container. Building one validates its algorithms and needs no password. */
export interface EncryptedPart {
  /** With a wrong password the result is random bytes. */
  decryptContent(password: Uint8Array): Progressive<Uint8Array>;
}
