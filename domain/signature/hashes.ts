import { computeGostHash } from './gost';
import { computeKupynaHash } from './kupyna';
import { OID } from './oids';
import type { HashName } from './types';

interface HashProfile {
  digestOid: string;
  signatureOid: string;
  computeHash(data: Uint8Array): Uint8Array;
}

export const HASH_PROFILES: Record<HashName, HashProfile> = {
  gost: { digestOid: OID.gostDigest, signatureOid: OID.gostSignature, computeHash: computeGostHash },
  kupyna: { digestOid: OID.kupynaDigest, signatureOid: OID.kupynaSignature, computeHash: computeKupynaHash },
};

export function findHashProfile(digestOid: string): HashProfile | undefined {
  return Object.values(HASH_PROFILES).find((candidate) => candidate.digestOid === digestOid);
}

export function getHashProfile(digestOid: string): HashProfile {
  const profile = findHashProfile(digestOid);
  if (!profile) throw new RangeError(`getHashProfile: unsupported digestOid=${digestOid}`);
  return profile;
}
