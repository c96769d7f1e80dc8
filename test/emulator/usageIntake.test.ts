import { FUNCTIONS_EMULATOR_URL } from '@/dev/account/emulators';
import { postJson } from '@/dev/account/postJson';
import { sumBy } from '@/domain/collections';
import { incrementUsageCounter } from '@/functions/src/usage/incrementUsageCounter';
import { adminFirestore, listDocuments } from './support';

const EVENT = { name: 'payOpened', analyticsOn: true };

const sendEvent = (event) => postJson(`${FUNCTIONS_EMULATOR_URL}/recordUsageEvent`, event);

async function sumCounter(name) {
  return sumBy(await listDocuments('usageCounters'), (shard) => shard[name]);
}

it('stores only a date and a count', async () => {
  await sendEvent(EVENT);

  expect(await listDocuments('usageCounters')).toEqual([
    { date: expect.stringMatching(/^\d{4}-\d\d-\d\d$/), payOpened: 1 },
  ]);
});

it.each([
  ['the flag off', { ...EVENT, analyticsOn: false }],
  ['no flag', { name: 'payOpened' }],
  ['an amount', { ...EVENT, amountMinor: 10_000_00 }],
  ["a person's name in a field", { ...EVENT, counterparty: 'Тестенко Сергій' }],
  ["a person's name as the event name", { ...EVENT, name: 'Тестенко Сергій' }],
  ['a uid', { ...EVENT, uid: 'owner' }],
])('writes nothing for an event with %s', async (_description, event) => {
  await sendEvent(event);

  expect(await adminFirestore.listCollections()).toEqual([]);
});

it('counts 200 concurrent calls', async () => {
  await Promise.all(Array.from({ length: 200 }, () => sendEvent(EVENT)));

  expect(await sumCounter('payOpened')).toBe(200);
});

// The Functions emulator runs four calls at a time, so this test makes all the writes overlap.
it('counts 200 simultaneous writes', async () => {
  await Promise.all(Array.from({ length: 200 }, () => incrementUsageCounter('receiptIssued')));

  expect(await sumCounter('receiptIssued')).toBe(200);
});
