import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';

// The Cache API is the simplest browser storage that takes a file of any size.
const CACHE_NAME = 'lichba-dev';
const FILE_URL = '/lichba.db';

export async function openBrowserDatabase() {
  const sqlJs = await initSqlJs({ locateFile: () => require('sql.js/dist/sql-wasm-browser.wasm') });
  const cache = await caches.open(CACHE_NAME);
  const storedFile = await cache.match(FILE_URL);
  const connection = new sqlJs.Database(storedFile && new Uint8Array(await storedFile.arrayBuffer()));

  return {
    database: drizzle(connection),
    /** sql.js reopens the connection to export it, which resets pragmas and frees prepared statements. */
    async saveDatabase(): Promise<void> {
      const bytes = new Uint8Array(connection.export());
      connection.run('PRAGMA foreign_keys = ON');
      await cache.put(FILE_URL, new Response(bytes));
    },
  };
}

export async function eraseBrowserDatabase(): Promise<void> {
  await caches.delete(CACHE_NAME);
}
