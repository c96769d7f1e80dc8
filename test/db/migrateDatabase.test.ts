import { sql } from 'drizzle-orm';
import { migrateDatabase } from '@/db/database';
import { openMemoryDatabase } from '@/dev/node/environment';

const FIRST_MIGRATION = ['CREATE TABLE notes (body text)', "INSERT INTO notes VALUES ('kept')"];
const SECOND_MIGRATION = ['ALTER TABLE notes ADD COLUMN priority integer DEFAULT 1'];

let database;

beforeEach(async () => {
  database = await openMemoryDatabase();
  migrateDatabase(database, [FIRST_MIGRATION]);
});

const selectNotes = () => database.values(sql`SELECT * FROM notes`);

it('applies only the pending migrations', () => {
  migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(selectNotes()).toEqual([['kept', 1]]);
});

it('leaves the database unchanged when a migration fails', () => {
  expect(() => migrateDatabase(database, [FIRST_MIGRATION, ['DELETE FROM notes', 'NOT SQL']])).toThrow();

  expect(selectNotes()).toEqual([['kept']]);
});

it('refuses a database of a newer release', () => {
  expect(() => migrateDatabase(database, [])).toThrow(
    expect.objectContaining({ code: 'common.errors.databaseTooNew' }),
  );
});
