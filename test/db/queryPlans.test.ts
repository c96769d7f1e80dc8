import { sql } from 'drizzle-orm';
import { selectDailyIncomes } from '@/db/dailyIncomes';
import { selectRowsByExternalId } from '@/db/statementRows';
import { selectDailyCashIncomes } from '@/db/transactionMatching';
import { hasCashIncome } from '@/db/transactions';
import { createTestEnvironment } from '../support/environment';
import { interceptStatements } from '../support/interruptions';

// These run after every edit or bank page, and any other plan reads all of a bank's rows.
it.each([
  ['hasCashIncome', 'transactions_external_id', (database) => hasCashIncome(database, ['a', 'b'])],
  ['selectDailyCashIncomes', 'transactions_external_id', (database) => selectDailyCashIncomes(database, ['a', 'b'])],
  ['selectRowsByExternalId', 'transactions_external_id', (database) => selectRowsByExternalId(database, 'a', ['b'])],
  ['selectDailyIncomes', 'transactions_import', (database) => selectDailyIncomes(database, 'a')],
])('%s searches the index %s', async (_name, indexName, runQuery) => {
  const { database } = (await createTestEnvironment()).dependencies;
  const sources = [];
  interceptStatements(database, (source) => sources.push(source));

  runQuery(database);

  expect(database.values(sql.raw(`EXPLAIN QUERY PLAN ${sources[0]}`)).join()).toContain(
    `SEARCH transactions USING INDEX ${indexName}`,
  );
});
