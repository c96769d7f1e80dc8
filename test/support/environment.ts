import { readFileSync } from 'node:fs';
import path from 'node:path';
import { FREELANCER } from '@/dev/demo/profiles';
import { DEV_START_DATE } from '@/dev/device/clock';
import { createNodeEnvironment } from '@/dev/node/environment';
import { createProfile } from '@/services/profiles/profiles';

/**
 * The real services over in-memory SQLite and the fake servers, with one profile created on `date`.
 * The other options override that profile, which by default is the fixtures' owner in group 3.
 */
export async function createTestEnvironment({
  date = DEV_START_DATE,
  group = 3,
  vatPayer = false,
  localRatePercent = undefined,
  ...details
} = {}) {
  const environment = await createNodeEnvironment();
  environment.clock.setDate(date);
  const profile = createProfile(
    environment.dependencies,
    { ...FREELANCER, ...details },
    { group, vatPayer, localRatePercent },
  );
  return { ...environment, profile };
}

/** A new process over the same stored data. */
export async function restartEnvironment({ dependencies, storage, profile }) {
  return { ...(await createNodeEnvironment({ database: dependencies.database, storage })), profile };
}

export function readFixture(relativePath) {
  return new Uint8Array(readFileSync(path.join(__dirname, '../fixtures', relativePath)));
}
