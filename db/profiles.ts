import { eq, sql } from 'drizzle-orm';
import type { Profile } from '@/domain/profiles/types';
import type { Database } from './database';
import { profiles } from './schema/profiles';

/** In order of creation. */
export function selectProfiles(database: Database): Profile[] {
  return database
    .select()
    .from(profiles)
    .orderBy(sql`rowid`)
    .all();
}

export function selectProfile(database: Database, profileId: string): Profile {
  const [profile] = database.select().from(profiles).where(eq(profiles.id, profileId)).all();
  if (!profile) throw new Error(`selectProfile: no profile with profileId=${profileId}`);
  return profile;
}

export function insertProfile(database: Database, profile: Profile): void {
  database.insert(profiles).values(profile).run();
}

export function updateProfile(
  database: Database,
  profileId: string,
  changes: Partial<Omit<Profile, 'id' | 'createdAt'>>,
): void {
  database.update(profiles).set(changes).where(eq(profiles.id, profileId)).run();
}

export function deleteProfile(database: Database, profileId: string): void {
  database.delete(profiles).where(eq(profiles.id, profileId)).run();
}
