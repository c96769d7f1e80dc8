import { encodeHex } from '@/domain/bytes';
import type { RandomSource } from './device';

const ID_BYTE_COUNT = 6;

/** For profiles and sources. Each transaction and its indexes hold these ids five times, so UUIDs add a fifth to the database. */
export function createShortId(random: RandomSource): string {
  return encodeHex(random.getRandomBytes(ID_BYTE_COUNT));
}
