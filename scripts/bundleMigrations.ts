// Packs drizzle-kit's SQL files into one JSON module, because Metro cannot import .sql files.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

const migrations = readMigrationFiles({ migrationsFolder: 'db/drizzle' }).map((migration) => migration.sql);
writeFileSync('db/migrations.json', `${JSON.stringify(migrations, null, 2)}\n`);
