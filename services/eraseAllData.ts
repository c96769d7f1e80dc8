import { compactDatabase } from '@/db/database';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { AppDependencies } from './dependencies';
import { listProfiles, removeProfile } from './profiles/profiles';
import { getSettings, updateSettings } from './settings';

/** Returns the app to a fresh install, keeping only the language. */
export async function eraseAllData(dependencies: AppDependencies): Promise<void> {
  const { database, notifier } = dependencies;
  for (const { id } of listProfiles(dependencies)) await removeProfile(dependencies, id);
  updateSettings(dependencies, { ...DEFAULT_SETTINGS, language: getSettings(dependencies).language });
  for (const id of await notifier.getPendingIds()) await notifier.cancelNotification(id);
  compactDatabase(database);
}
