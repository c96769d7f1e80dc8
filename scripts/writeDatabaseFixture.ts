// Saves a filled database of the current format to test/fixtures/databases/. Run it once for each released format.
import { mkdirSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';
import migrations from '@/db/migrations.json';
import { TEST_KEY_PASSWORD } from '@/dev/cabinet/testKeys';
import { loadDemo } from '@/dev/demo/loadDemo';
import { createNodeEnvironment } from '@/dev/node/environment';
import { checkCabinetsIfDue } from '@/services/cabinet/snapshot';
import type { AppDependencies } from '@/services/dependencies';
import { createDraft, generateDraftFiles } from '@/services/filings/drafts';
import { pollFiling } from '@/services/filings/pendingFilings';
import { listReturns } from '@/services/filings/returns';
import { submitFiling } from '@/services/filings/submitFiling';
import { importStatement } from '@/services/imports/importStatement';

const OUTPUT_DIRECTORY = 'test/fixtures/databases';

async function fileEmployerReturn(dependencies: AppDependencies, profileId: string): Promise<void> {
  const key = { profileId, obligationId: 'employerReturn:2026-07-01:2026-09-30' };
  const [taxReturn] = listReturns(dependencies, profileId).filter(
    ({ obligationId }) => obligationId === key.obligationId,
  );
  createDraft(dependencies, taxReturn);
  const files = generateDraftFiles(dependencies, key);
  if (!files) throw new Error(`fileEmployerReturn: the draft of obligationId=${key.obligationId} is incomplete`);
  await submitFiling(dependencies, key, { files, keyPassword: TEST_KEY_PASSWORD, promptMessage: '' });
  await pollFiling(dependencies, key);
}

async function writeDatabaseFixture(): Promise<void> {
  const connection = new (await initSqlJs()).Database();
  const environment = await createNodeEnvironment({ database: drizzle(connection) });
  const { dependencies } = environment;
  const profileId = await loadDemo(environment, 'shop');
  await importStatement(dependencies, {
    profileId,
    fileName: 'usd.csv',
    rows: [{ date: '2026-03-07', amountMinor: 100_00, currency: 'USD', counterparty: 'EXAMPLE LLC', description: '' }],
    coverage: { startDate: '2026-03-01', endDate: '2026-03-31' },
  });
  await checkCabinetsIfDue(dependencies);
  await fileEmployerReturn(dependencies, profileId);

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(`${OUTPUT_DIRECTORY}/format-${migrations.length}.db.gz`, gzipSync(connection.export()), { flag: 'wx' });
}

void writeDatabaseFixture();
