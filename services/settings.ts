import { selectSettings, upsertSettings } from '@/db/settings';
import type { Language, Settings } from '@/domain/settings';
import { i18n } from '@/locales/i18n';
import type { CoreDependencies } from './dependencies';

export function getSettings({ database }: CoreDependencies): Settings {
  return selectSettings(database);
}

export function updateSettings({ database, dataChanges }: CoreDependencies, changes: Partial<Settings>): void {
  database.transaction((transaction) => upsertSettings(transaction, changes));
  dataChanges.notify();
}

export async function changeLanguage(dependencies: CoreDependencies, language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  updateSettings(dependencies, { language });
}
