import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { Database } from './database';
import { settings } from './schema/settings';

export function selectSettings(database: Database): Settings {
  const rows = database.select().from(settings).all();
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map(({ key, value }) => [key, value])) };
}

export function upsertSettings(database: Database, changes: Partial<Settings>): void {
  for (const [key, value] of Object.entries(changes)) {
    database.insert(settings).values({ key, value }).onConflictDoUpdate({ target: settings.key, set: { value } }).run();
  }
}
