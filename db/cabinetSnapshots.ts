import { eq } from 'drizzle-orm';
import type { CabinetSnapshot } from '@/domain/cabinet/types';
import type { Database } from './database';
import { cabinetSnapshots } from './schema/cabinetSnapshots';

export function selectCabinetSnapshot(database: Database, profileId: string): CabinetSnapshot | undefined {
  return database.select().from(cabinetSnapshots).where(eq(cabinetSnapshots.profileId, profileId)).all().at(0);
}

export function upsertCabinetSnapshot(database: Database, snapshot: CabinetSnapshot): void {
  database
    .insert(cabinetSnapshots)
    .values(snapshot)
    .onConflictDoUpdate({ target: cabinetSnapshots.profileId, set: snapshot })
    .run();
}

export function deleteCabinetSnapshot(database: Database, profileId: string): void {
  database.delete(cabinetSnapshots).where(eq(cabinetSnapshots.profileId, profileId)).run();
}
