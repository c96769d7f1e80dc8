import { compactDatabase } from '@/db/database';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { signOut } from './account/signIn';
import type { AppDependencies } from './dependencies';
import { listProfiles, removeProfile } from './profiles/profiles';
import { getSettings, updateSettings } from './settings';

/** Returns the app to a fresh install, keeping only the language. */
export async function eraseAllData(dependencies: AppDependencies): Promise<void> {
  for (const { id } of listProfiles(dependencies)) await removeProfile(dependencies, id);
  updateSettings(dependencies, { ...DEFAULT_SETTINGS, language: getSettings(dependencies).language });
  await signOut(dependencies);
  compactDatabase(dependencies.database);
}
