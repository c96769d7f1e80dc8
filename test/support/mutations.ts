import fc from 'fast-check';
import { createReply } from '@/dev/replies';
import { AppError } from '@/domain/errors';
import { i18n } from '@/locales/i18n';
import { getErrorMessage } from '@/utils/errorMessages';

const TOKENS = ['"', ';', ',', '\n', '-', '.', '0', '99999999999999999999', '1e400', 'null', '[]', '{}', '<', '&', ' '];
const NUMBER_TEXTS = ['0', '1', '-1', '0.5', '1e20', '1e300'];
const FIELD_TEXTS = ['', ' ', 'x', 'constructor', '20', '9'.repeat(25), '99:99:99', '2026-13-45 99:99:99'];
const JSON_VALUES = [...NUMBER_TEXTS, ...FIELD_TEXTS.map((text) => `"${text}"`), 'null', 'true', '[]', '{}'];
const XML_VALUES = [...NUMBER_TEXTS, ...FIELD_TEXTS, '<x>1</x>'];
/** A JSON member whose value is a scalar, or an XML element without children. */
const FIELD_PATTERN = /("\w+":)(?:"(?:[^"\\]|\\.)*"|[\w.-]+)|<(\w+)[^<>]*(?:\/>|>[^<]*<\/\2>)/g;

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

/** A copy of the JSON or XML in `bytes` for each distinct field and each wrong value, and one without that field. */
function createFieldMutations(bytes) {
  const text = Buffer.from(bytes).toString('latin1');
  const distinctFields = new Map([...text.matchAll(FIELD_PATTERN)].map((match) => [match[0], match]));
  return [...distinctFields.values()].flatMap(({ 0: field, 1: jsonKey, 2: xmlName, index }) => {
    const replacements = jsonKey
      ? ['"unknown":0', ...JSON_VALUES.map((value) => jsonKey + value)]
      : ['', ...XML_VALUES.map((value) => `<${xmlName}>${value}</${xmlName}>`)];
    return replacements.map(
      (replacement) =>
        new Uint8Array(Buffer.from(text.slice(0, index) + replacement + text.slice(index + field.length), 'latin1')),
    );
  });
}

/** False for a NaN, an infinity, an invalid date or an inexact amount anywhere in `value`. */
function isWellFormed(value, name = '') {
  if (typeof value === 'number') return name.endsWith('Minor') ? Number.isSafeInteger(value) : Number.isFinite(value);
  if (value instanceof Date) return !Number.isNaN(value.getTime());
  if (!value || typeof value !== 'object' || ArrayBuffer.isView(value)) return true;
  return Object.entries(value).every(([key, item]) => isWellFormed(item, key));
}

function isTranslatedError(error) {
  return error instanceof AppError && i18n.exists(error.code) && !getErrorMessage(i18n.t, error).includes('{{');
}

/**
 * The distinct outcomes of `parse`, sorted: `refused` for a translated `AppError`, `valid` when its result, or each item
 * of a list, is well-formed and passes `isValidItem(item, input, itemIndex)`, or the text of anything else.
 */
export async function listOutcomes(inputs, parse, isValidItem = () => true) {
  const outcomes = new Set();
  for (const input of inputs) {
    try {
      const invalidItems = [await parse(input)]
        .flat()
        .filter((item, itemIndex) => !isWellFormed(item) || !isValidItem(item, input, itemIndex));
      outcomes.add(invalidItems.length > 0 ? JSON.stringify(invalidItems[0]) : 'valid');
    } catch (error) {
      outcomes.add(isTranslatedError(error) ? 'refused' : String(error.stack));
    }
  }
  return [...outcomes].sort();
}

/**
 * Runs `call` against the fake servers and records their replies. `replayCall(bytes)` repeats the call without them, with
 * `bytes` in place of the reply at `replyIndex`.
 */
export async function recordReplies({ network }, call, replyIndex = 0) {
  const replies = [];
  network.setInterceptor(async (send) => {
    const reply = await send();
    replies.push(createReply(reply.status, new Uint8Array(await reply.arrayBuffer())));
    return replies.at(-1);
  });
  const result = await call();

  function replayCall(bytes) {
    const pendingReplies = replies.with(replyIndex, createReply(200, bytes));
    network.setInterceptor(async () => pendingReplies.shift() ?? createReply(503));
    return call();
  }
  return { result, replayCall, bytes: new Uint8Array(await replies.at(replyIndex).arrayBuffer()) };
}

/** `listOutcomes` for every field mutation and `count` byte mutations of a reply from `recordReplies`. */
export function listReplyOutcomes({ bytes, replayCall }, count, isValidItem = undefined) {
  return listOutcomes([...createFieldMutations(bytes), ...createMutations(bytes, count)], replayCall, isValidItem);
}
