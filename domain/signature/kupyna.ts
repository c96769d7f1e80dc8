import { xorBytes } from './bytes';
import { addColumns, createRound, ROW_COUNT } from './round';
import type { Bytes } from './types';

const COLUMN_COUNT = 8;
const BLOCK_SIZE = 64;
const DIGEST_SIZE = 32;
const ROUND_COUNT = 10;
const LENGTH_FIELD_SIZE = 12;

const { applyRound } = createRound(COLUMN_COUNT, (row) => row);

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

function padMessage(message: Uint8Array): Bytes {
  const blockCount = Math.ceil((message.length + 1 + LENGTH_FIELD_SIZE) / BLOCK_SIZE);
  const padded = new Uint8Array(blockCount * BLOCK_SIZE);
  padded.set(message);
  padded[message.length] = 0x80;
  new DataView(padded.buffer).setBigUint64(padded.length - LENGTH_FIELD_SIZE, BigInt(message.length * 8), true);
  return padded;
}

/** Kupyna-256 (DSTU 7564:2014). */
export function computeKupynaHash(message: Uint8Array): Bytes {
  const padded = padMessage(message);
  const state = new Uint8Array(BLOCK_SIZE);
  state[0] = BLOCK_SIZE;
  const permutedState = new Uint8Array(BLOCK_SIZE);

  for (let offset = 0; offset < padded.length; offset += BLOCK_SIZE) {
    const block = padded.subarray(offset, offset + BLOCK_SIZE);
    permutedState.set(state);
    xorBytes(permutedState, block);
    applyPermutationP(permutedState);
    applyPermutationQ(block);
    xorBytes(state, permutedState);
    xorBytes(state, block);
  }

  permutedState.set(state);
  applyPermutationP(permutedState);
  xorBytes(state, permutedState);
  return state.slice(BLOCK_SIZE - DIGEST_SIZE);
}

/** Kupyna-256 KMAC under `secret`, which is zero-padded or cut to 32 bytes. */
export function createKupynaMac(secret: Uint8Array): (message: Uint8Array) => Bytes {
  const key = new Uint8Array(DIGEST_SIZE);
  key.set(secret.subarray(0, DIGEST_SIZE));
  const paddedKey = padMessage(key);
  const invertedKey = key.map((byte) => ~byte);

  return (message) => {
    const paddedMessage = padMessage(message);
    const input = new Uint8Array(paddedKey.length + paddedMessage.length + invertedKey.length);
    input.set(paddedKey);
    input.set(paddedMessage, paddedKey.length);
    input.set(invertedKey, paddedKey.length + paddedMessage.length);
    return computeKupynaHash(input);
  };
}
