import { recordSuccess } from '@/services/ratingPrompt';
import { createTestEnvironment } from '../support/environment';

async function countPrompts(successDates) {
  const { dependencies, clock, phone } = await createTestEnvironment({ date: '2026-01-01' });
  for (const date of successDates) {
    clock.setDate(date);
    await recordSuccess(dependencies);
  }
  return phone.reviewRequestCount;
}

it.each([
  ['not in the first two weeks', Array(5).fill('2026-01-14'), 0],
  ['not before the third success', Array(2).fill('2026-02-01'), 0],
  ['once for many successes in a row', Array(9).fill('2026-02-01'), 1],
  ['again after half a year', [...Array(6).fill('2026-02-01'), '2026-08-01'], 2],
])('asks for a rating %s', async (_when, successDates, expectedCount) => {
  expect(await countPrompts(successDates)).toBe(expectedCount);
});
