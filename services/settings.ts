import { selectSettings, upsertSettings } from '@/db/settings';
import type { Language, Settings } from '@/domain/settings';
import { i18n } from '@/locales/i18n';
import type { CoreDependencies } from './dependencies';
import { writeData } from './profiles/writeProfileData';

export function getSettings({ database }: CoreDependencies): Settings {
  return selectSettings(database);
}

export function updateSettings(dependencies: CoreDependencies, changes: Partial<Settings>): void {
  writeData(dependencies, (database) => upsertSettings(database, changes));
}

export async function changeLanguage(dependencies: CoreDependencies, language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  updateSettings(dependencies, { language });
}
