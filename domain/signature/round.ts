import { S_BOXES } from './sBoxes';

// The round that Kupyna and Kalyna share. A state is a series of 8-byte columns: byte i is row i & 7 of column i >> 3.

export const ROW_COUNT = 8;

const FIELD_POLYNOMIAL = 0x11d;
const MIX_VECTOR = [0x01, 0x01, 0x05, 0x01, 0x08, 0x06, 0x07, 0x04];
const INVERSE_MIX_VECTOR = [0xad, 0x95, 0x76, 0xa8, 0x2f, 0x49, 0xd7, 0xca];

/** Multiplies in GF(2⁸). */
function multiplyBytes(left: number, right: number): number {
  let product = 0;
  for (let term = left, factor = right; factor > 0; factor >>= 1) {
    if (factor & 1) product ^= term;
    term = term & 0x80 ? (term << 1) ^ FIELD_POLYNOMIAL : term << 1;
  }
  return product;
}

/** For each input row and byte value, its substituted and mixed contribution to four rows of the output column. */
function buildMixTable(firstOutputRow: number): Int32Array {
  return Int32Array.from({ length: ROW_COUNT * 256 }, (_, index) => {
    const inputRow = index >> 8;
    const value = S_BOXES[inputRow & 3][index & 0xff];
    let word = 0;
    for (let offset = 0; offset < 4; offset++) {
      word |= multiplyBytes(value, MIX_VECTOR[(inputRow - firstOutputRow - offset) & 7]) << (8 * offset);
    }
    return word;
  });
}

const LOW_MIX_TABLE = buildMixTable(0);
const HIGH_MIX_TABLE = buildMixTable(4);

/** Builds the in-place round and its inverse for a state whose row `row` rotates by `getRowShift(row)` columns. */
export function createRound(columnCount: number, getRowShift: (row: number) => number) {
  const byteCount = columnCount * ROW_COUNT;
  const sourceIndexes = Uint8Array.from(
    { length: byteCount },
    (_, index) => (index + byteCount - getRowShift(index & 7) * ROW_COUNT) % byteCount,
  );
  // Every supported phone is little-endian, so the two views agree.
  const outputWords = new Int32Array(columnCount * 2);
  const output = new Uint8Array(outputWords.buffer);

  function applyRound(state: Uint8Array): void {
    for (let column = 0, index = 0; column < columnCount; column++) {
      let lowWord = 0;
      let highWord = 0;
      for (let row = 0; row < ROW_COUNT; row++, index++) {
        const tableIndex = (row << 8) | state[sourceIndexes[index]];
        lowWord ^= LOW_MIX_TABLE[tableIndex];
        highWord ^= HIGH_MIX_TABLE[tableIndex];
      }
      outputWords[2 * column] = lowWord;
      outputWords[2 * column + 1] = highWord;
    }
    state.set(output);
  }

  /** Uses no tables: it only ever decrypts the few kilobytes of a key container. */
  function invertRound(state: Uint8Array): void {
    for (let index = 0; index < byteCount; index++) {
      const row = index & 7;
      let value = 0;
      for (let inputRow = 0; inputRow < ROW_COUNT; inputRow++) {
        value ^= multiplyBytes(state[index - row + inputRow], INVERSE_MIX_VECTOR[(inputRow - row) & 7]);
      }
      output[sourceIndexes[index]] = S_BOXES[row & 3].indexOf(value);
    }
    state.set(output);
  }

  return { applyRound, invertRound };
}

/** Adds `sign × operand` to `state` in place, with each column as a little-endian 64-bit integer. */
export function addColumns(state: Uint8Array, operand: Uint8Array, sign: 1 | -1 = 1): void {
  let carry = 0;
  for (let index = 0, { length } = state; index < length; index++) {
    const sum = state[index] + sign * operand[index] + (index & 7 ? carry : 0);
    state[index] = sum;
    carry = sum >> 8;
  }
}
