import fc from 'fast-check';
import { AppError } from '@/domain/errors';

const TOKENS = ['"', ';', ',', '\n', '-', '.', '0', '99999999999999999999', '1e400', 'null', '[]', '{}', '<', '&', ' '];

const editArbitrary = fc.record({
  position: fc.nat(),
  // The last count truncates the input.
  deletedCount: fc.constantFrom(0, 1, 1, 2, 8, 64, Infinity),
  insertedBytes: fc.oneof(
    fc.uint8Array({ maxLength: 4 }),
    fc.constantFrom(...TOKENS).map((token) => Buffer.from(token)),
  ),
  // A binary format survives only an edit that keeps its offsets.
  keepsLength: fc.boolean(),
});

function applyEdit(bytes, { position, deletedCount, insertedBytes, keepsLength }) {
  const startIndex = position % (bytes.length + 1);
  const endIndex = startIndex + (keepsLength ? insertedBytes.length : deletedCount);
  return new Uint8Array(Buffer.concat([bytes.subarray(0, startIndex), insertedBytes, bytes.subarray(endIndex)]));
}

/** `count` copies of `bytes` with one to three edits each, the same on every run. */
export function createMutations(bytes, count) {
  const editLists = fc.array(editArbitrary, { minLength: 1, maxLength: 3 });
  return fc.sample(fc.noBias(editLists), { numRuns: count, seed: 1 }).map((edits) => edits.reduce(applyEdit, bytes));
}

/** The distinct outcomes of `parse`, sorted: `refused` for an `AppError`, `valid`, or the text of anything else. */
export async function listOutcomes(inputs, parse, isValidItem) {
  const outcomes = new Set();
  for (const input of inputs) {
    try {
      const invalidItem = (await parse(input)).find((item) => !isValidItem(item));
      outcomes.add(invalidItem ? JSON.stringify(invalidItem) : 'valid');
    } catch (error) {
      outcomes.add(error instanceof AppError ? 'refused' : String(error.stack));
    }
  }
  return [...outcomes].sort();
}
