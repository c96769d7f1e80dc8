import { migrateDatabase } from '@/db/database';
import { i18n } from '@/locales/i18n';
import { loadCachedEntitlement } from './account/entitlement';
import type { AppDependencies } from './dependencies';
import { deletePendingImports } from './imports/deletePendingImports';
import { logUnexpectedError } from './logUnexpectedError';
import { deleteOrphanedSecrets } from './profiles/deleteOrphanedSecrets';
import { getSettings } from './settings';

/** The start-up work that must finish before a screen or a background task reads anything. */
export async function prepareStorage(dependencies: AppDependencies): Promise<void> {
  migrateDatabase(dependencies.database);
  deletePendingImports(dependencies);
  await deleteOrphanedSecrets(dependencies).catch((error: unknown) => logUnexpectedError(dependencies, error));
  await loadCachedEntitlement(dependencies);
  await i18n.changeLanguage(getSettings(dependencies).language);
}
