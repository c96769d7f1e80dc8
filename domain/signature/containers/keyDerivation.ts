import { concatBytes, xorBytes } from '../../bytes';
import { createGostHasher } from '../gost';
import type { Progressive } from './types';

// gost89 has both loops, but its versions cannot yield and would freeze the UI for many seconds.

const ITERATIONS_PER_STEP = 50;
const LEGACY_ITERATION_COUNT = 10_000;
const FIRST_BLOCK_INDEX = Uint8Array.of(0, 0, 0, 1);

/** PBKDF2 for a key of one MAC output. `computeMac` is already keyed with the password. */
export function* derivePbkdf2Key(
  computeMac: (message: Uint8Array) => Uint8Array,
  salt: Uint8Array,
  iterationCount: number,
): Progressive<Uint8Array> {
  let mac = computeMac(concatBytes(salt, FIRST_BLOCK_INDEX));
  const key = new Uint8Array(mac);
  for (let iteration = 1; iteration < iterationCount; iteration++) {
    mac = computeMac(mac);
    xorBytes(key, mac);
    if (iteration % ITERATIONS_PER_STEP === 0) yield iteration / iterationCount;
  }
  return key;
}

/** The older Key-6.dat's derivation: an unsalted hash chain. */
export function* deriveLegacyKey(password: Uint8Array): Progressive<Uint8Array> {
  const computeHash = createGostHasher();
  let key = password;
  for (let iteration = 1; iteration <= LEGACY_ITERATION_COUNT; iteration++) {
    key = computeHash(key);
    if (iteration % ITERATIONS_PER_STEP === 0) yield iteration / LEGACY_ITERATION_COUNT;
  }
  return key;
}
