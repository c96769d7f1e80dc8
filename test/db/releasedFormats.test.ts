import { gunzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { selectReclassifications } from '@/db/reclassifications';
import { createNodeEnvironment, openMemoryDatabase } from '@/dev/node/environment';
import { sumBy } from '@/domain/collections';
import { findKnownTotals } from '@/services/filings/getFiledTotals';
import { getObligations } from '@/services/payments/getObligations';
import { getActiveProfile } from '@/services/profiles/profiles';
import { getShiftReport, listShifts } from '@/services/register/queries';
import { getLimitUsage } from '@/services/tax/getLimitUsage';
import { listLatestTransactions } from '@/services/transactions/listTransactions';
import { readFixture } from '../support/environment';

const selectSchema = ({ database }) => database.values(sql`SELECT sql FROM sqlite_master ORDER BY name`);

/** `statement` runs before the migrations. */
async function openFixture(formatVersion, statement?) {
  const database = await openMemoryDatabase(gunzipSync(readFixture(`databases/format-${formatVersion}.db.gz`)));
  if (statement) database.run(statement);
  const { dependencies } = await createNodeEnvironment({ database });
  return { dependencies, profileId: getActiveProfile(dependencies).id };
}

it('queues the rows of format 1 for the current classification rules', async () => {
  const { dependencies, profileId } = await openFixture(1);

  expect(selectReclassifications(dependencies.database)).toMatchObject([{ profileId, counterpartyKey: null }]);
});

it('keeps the typed totals of format 1', async () => {
  const statement = sql`INSERT INTO external_totals SELECT id, 2026, 2, 'manual', 500000, 100000 FROM profiles`;
  const { dependencies, profileId } = await openFixture(1, statement);

  expect(findKnownTotals(dependencies, profileId, { year: 2026, quarter: 2 })).toMatchObject({
    origin: 'manual',
    singleTaxMinor: 5_000_00,
    militaryMinor: 1_000_00,
  });
});

describe.each([1, 2])('a database of format %i', (formatVersion) => {
  let dependencies;
  let profileId;

  beforeAll(async () => {
    ({ dependencies, profileId } = await openFixture(formatVersion));
  });

  it('migrates to the schema of a fresh install', async () => {
    expect(selectSchema(dependencies)).toEqual(selectSchema((await createNodeEnvironment()).dependencies));
  });

  it('keeps every transaction', () => {
    expect(dependencies.database.values(sql`SELECT count(*) FROM transactions`)).toEqual([[998]]);
  });

  it('finds its rows by text', () => {
    expect(listLatestTransactions(dependencies, profileId, { searchText: 'example llc' }, 10)).toHaveLength(1);
  });

  it('keeps its income', () => {
    expect(getLimitUsage(dependencies, profileId, 2026).usedMinor).toBe(2_797_427_56);
  });

  it('keeps its payments, marks and filing', () => {
    const openObligations = getObligations(dependencies, profileId).filter(
      ({ status, dueDate }) => status !== 'paid' && dueDate <= '2026-11-09',
    );

    expect(openObligations.map(({ kind, dueDate }) => [kind, dueDate])).toEqual([
      ['esv', '2026-10-19'],
      ['singleTax', '2026-10-20'],
      ['military', '2026-10-20'],
    ]);
  });

  it('keeps its receipts', () => {
    const receipts = listShifts(dependencies, profileId, 10).flatMap(
      ({ shift }) => getShiftReport(dependencies, shift.id).receipts,
    );

    expect(sumBy(receipts, ({ totalMinor }) => totalMinor)).toBe(2_106_50);
  });
});
