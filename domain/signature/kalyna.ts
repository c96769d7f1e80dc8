import { concatBytes, xorBytes, type Bytes } from '../bytes';
import { addColumns, createRound } from './round';

// Kalyna with a 256-bit block and key (DSTU 7624:2014).

export const KALYNA_BLOCK_SIZE = 32;

const COLUMN_COUNT = 4;
const ROUND_COUNT = 14;

const { applyRound, invertRound } = createRound(COLUMN_COUNT, (row) => row >> 1);

function rotateLeft(block: Uint8Array, byteCount: number): Bytes {
  return Uint8Array.from(block, (_, index) => block[(index + byteCount) % KALYNA_BLOCK_SIZE]);
}

/** The key schedule's step, `R(R(state + operand) ^ operand) + operand`, in place. */
function mixKeyMaterial(state: Uint8Array, operand: Uint8Array): void {
  addColumns(state, operand);
  applyRound(state);
  xorBytes(state, operand);
  applyRound(state);
  addColumns(state, operand);
}

function expandKey(key: Uint8Array): Uint8Array[] {
  const intermediateKey = new Uint8Array(KALYNA_BLOCK_SIZE);
  intermediateKey[0] = 2 * COLUMN_COUNT + 1;
  mixKeyMaterial(intermediateKey, key);
  applyRound(intermediateKey);

  return Array.from({ length: ROUND_COUNT / 2 + 1 }, (_, pairIndex) => {
    const operand = Uint8Array.from(intermediateKey, (_byte, index) => (index % 2 === 0 ? 1 << pairIndex : 0));
    addColumns(operand, intermediateKey);
    const evenKey = rotateLeft(key, 8 * pairIndex);
    mixKeyMaterial(evenKey, operand);
    return [evenKey, rotateLeft(evenKey, 2 * COLUMN_COUNT + 3)];
  }).flat();
}

function encryptBlock(block: Uint8Array, roundKeys: Uint8Array[]): void {
  addColumns(block, roundKeys[0]);
  for (let round = 1; round < ROUND_COUNT; round++) {
    applyRound(block);
    xorBytes(block, roundKeys[round]);
  }
  applyRound(block);
  addColumns(block, roundKeys[ROUND_COUNT]);
}

function decryptBlock(block: Uint8Array, roundKeys: Uint8Array[]): void {
  addColumns(block, roundKeys[ROUND_COUNT], -1);
  invertRound(block);
  for (let round = ROUND_COUNT - 1; round > 0; round--) {
    xorBytes(block, roundKeys[round]);
    invertRound(block);
  }
  addColumns(block, roundKeys[0], -1);
}

/** Returns copies, which the caller changes in place. */
function splitIntoBlocks(bytes: Uint8Array): Bytes[] {
  if (bytes.length % KALYNA_BLOCK_SIZE !== 0) {
    throw new RangeError(`splitIntoBlocks: byteCount=${bytes.length} is not a multiple of ${KALYNA_BLOCK_SIZE}`);
  }
  return Array.from(
    { length: bytes.length / KALYNA_BLOCK_SIZE },
    (_, index) => new Uint8Array(bytes.subarray(index * KALYNA_BLOCK_SIZE, (index + 1) * KALYNA_BLOCK_SIZE)),
  );
}

/** Adds no padding. */
export function encryptKalynaCbc(plaintext: Uint8Array, key: Uint8Array, iv: Uint8Array): Bytes {
  const roundKeys = expandKey(key);
  const blocks = splitIntoBlocks(plaintext);
  blocks.forEach((block, index) => {
    xorBytes(block, index === 0 ? iv : blocks[index - 1]);
    encryptBlock(block, roundKeys);
  });
  return concatBytes(...blocks);
}

/** Removes no padding. */
export function decryptKalynaCbc(ciphertext: Uint8Array, key: Uint8Array, iv: Uint8Array): Bytes {
  const roundKeys = expandKey(key);
  const blocks = splitIntoBlocks(ciphertext);
  for (const block of blocks) decryptBlock(block, roundKeys);
  const plaintext = concatBytes(...blocks);
  xorBytes(plaintext, concatBytes(iv, ciphertext));
  return plaintext;
}
