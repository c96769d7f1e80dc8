import { xorBytes, type Bytes } from '../bytes';
import { addColumns, createRound, ROW_COUNT } from './round';

const COLUMN_COUNT = 8;
const BLOCK_SIZE = 64;
const DIGEST_SIZE = 32;
const ROUND_COUNT = 10;
const LENGTH_FIELD_SIZE = 12;

const { applyRound } = createRound(COLUMN_COUNT, (row) => row);

const INITIAL_STATE = new Uint8Array(BLOCK_SIZE).fill(BLOCK_SIZE, 0, 1);

const Q_CONSTANTS = Array.from({ length: ROUND_COUNT }, (_, round) => {
  const constant = new Uint8Array(BLOCK_SIZE).fill(0xf0);
  for (let column = 0; column < COLUMN_COUNT; column++) {
    constant[column * ROW_COUNT] = 0xf3;
    constant[column * ROW_COUNT + 7] = ((7 - column) << 4) ^ round;
  }
  return constant;
});

function applyPermutationP(state: Uint8Array): void {
  for (let round = 0; round < ROUND_COUNT; round++) {
    for (let column = 0; column < COLUMN_COUNT; column++) state[column * ROW_COUNT] ^= (column << 4) ^ round;
    applyRound(state);
  }
}

function applyPermutationQ(state: Uint8Array): void {
  for (let round = 0; round < ROUND_COUNT; round++) {
    addColumns(state, Q_CONSTANTS[round]);
    applyRound(state);
  }
}

/** `precedingByteCount` counts whole blocks that were absorbed before `message`. */
function padMessage(message: Uint8Array, precedingByteCount = 0): Bytes {
  const blockCount = Math.ceil((message.length + 1 + LENGTH_FIELD_SIZE) / BLOCK_SIZE);
  const padded = new Uint8Array(blockCount * BLOCK_SIZE);
  const bitCount = BigInt((precedingByteCount + message.length) * 8);
  padded.set(message);
  padded[message.length] = 0x80;
  new DataView(padded.buffer).setBigUint64(padded.length - LENGTH_FIELD_SIZE, bitCount, true);
  return padded;
}

/** Returns the next state, and overwrites `blocks`. */
function absorbBlocks(previousState: Uint8Array, blocks: Uint8Array): Bytes {
  const state = new Uint8Array(previousState);
  for (let offset = 0; offset < blocks.length; offset += BLOCK_SIZE) {
    const block = blocks.subarray(offset, offset + BLOCK_SIZE);
    const permutedState = state.slice();
    xorBytes(permutedState, block);
    applyPermutationP(permutedState);
    applyPermutationQ(block);
    xorBytes(state, permutedState);
    xorBytes(state, block);
  }
  return state;
}

function extractDigest(state: Bytes): Bytes {
  const output = state.slice();
  applyPermutationP(output);
  xorBytes(output, state);
  return output.slice(BLOCK_SIZE - DIGEST_SIZE);
}

/** Kupyna-256 (DSTU 7564:2014). */
export function computeKupynaHash(message: Uint8Array): Bytes {
  return extractDigest(absorbBlocks(INITIAL_STATE, padMessage(message)));
}

/** Kupyna-256 KMAC under `secret`, which is zero-padded or cut to 32 bytes. The key's block is absorbed only once. */
export function createKupynaMac(secret: Uint8Array): (message: Uint8Array) => Bytes {
  const key = new Uint8Array(DIGEST_SIZE);
  key.set(secret.subarray(0, DIGEST_SIZE));
  const keyedState = absorbBlocks(INITIAL_STATE, padMessage(key));
  const invertedKey = key.map((byte) => ~byte);

  return (message) => {
    const paddedMessage = padMessage(message);
    const lastBlock = padMessage(invertedKey, BLOCK_SIZE + paddedMessage.length);
    return extractDigest(absorbBlocks(absorbBlocks(keyedState, paddedMessage), lastBlock));
  };
}
