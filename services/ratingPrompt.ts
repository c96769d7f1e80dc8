import { countDaysBetween, getKyivDate } from '@/domain/dates';
import { selectProfiles } from '@/db/profiles';
import { upsertSettings } from '@/db/settings';
import type { CoreDependencies } from './dependencies';
import { getToday } from './getToday';
import { getSettings } from './settings';

const MIN_SUCCESS_COUNT = 3;
const MIN_DAYS_SINCE_ONBOARDING = 14;
const MIN_DAYS_BETWEEN_PROMPTS = 180;

/** Counts a successful operation, and asks for a store rating when enough of them and enough time have passed. */
export async function recordSuccess(dependencies: CoreDependencies): Promise<void> {
  const { database, storeReview } = dependencies;
  const today = getToday(dependencies);
  const { successCount, ratingPromptDate } = getSettings(dependencies);
  const [firstProfile] = selectProfiles(database);
  const hasWaited = ratingPromptDate
    ? countDaysBetween(ratingPromptDate, today) >= MIN_DAYS_BETWEEN_PROMPTS
    : countDaysBetween(getKyivDate(firstProfile.createdAt), today) >= MIN_DAYS_SINCE_ONBOARDING;
  const shouldPrompt = hasWaited && successCount + 1 >= MIN_SUCCESS_COUNT;

  upsertSettings(
    database,
    shouldPrompt ? { successCount: 0, ratingPromptDate: today } : { successCount: successCount + 1 },
  );
  if (shouldPrompt) await storeReview.requestReview();
}
