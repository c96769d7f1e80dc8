import { continueBankSyncs } from './banks/automaticSync';
import { checkCabinetsIfDue } from './cabinet/snapshot';
import type { AppDependencies } from './dependencies';
import { logUnexpectedError } from './logUnexpectedError';
import { listProfiles } from './profiles/profiles';
import { syncRegister } from './register/syncRegister';
import { rescheduleReminders } from './reminders/rescheduleReminders';

/** Enough for the newest rows of three monobank accounts. If the system stops the task sooner, the sync resumes later. */
const BANK_SYNC_DURATION_MS = 150_000;

/** The work of the system's background task. Reminders come last, because they state amounts that new rows change. */
export async function refreshInBackground(dependencies: AppDependencies): Promise<void> {
  const deadline = new Date(dependencies.clock.getNow().getTime() + BANK_SYNC_DURATION_MS);
  const results = await Promise.allSettled([
    ...listProfiles(dependencies).map((profile) => syncRegister(dependencies, profile.id)),
    continueBankSyncs(dependencies, { refreshMode: 'automatic', isInBackground: () => true, deadline }),
    checkCabinetsIfDue(dependencies),
  ]);
  for (const result of results) {
    if (result.status === 'rejected') logUnexpectedError(dependencies, result.reason);
  }
  await rescheduleReminders(dependencies);
}
