import { getRandomValues, randomUUID } from 'expo-crypto';
import type { RandomSource } from '@/services/device';

export const random: RandomSource = {
  createId: randomUUID,
  // expo-crypto's own getRandomBytes can fall back to Math.random in development builds.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
