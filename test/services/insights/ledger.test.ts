import { loadDemo } from '@/dev/demo/loadDemo';
import { getMonthRange, getQuarterRange, getYearRange } from '@/domain/periods';
import { getLedger } from '@/services/insights/getLedger';
import { getLimitUsage } from '@/services/tax/getLimitUsage';
import { getQuarterChoices, getQuarterSummary } from '@/services/tax/quarters';
import { addManualEntry } from '@/services/transactions/manualEntries';
import { formatSectionTitle } from '@/utils/ledgerText';
import { CLIENT_REFUND, createPaidEnvironment, RENT, SETTLEMENT } from '../../support/insights';

const JULY = getMonthRange(2026, 7);

const readLedger = ({ dependencies, profile }, range = JULY) => getLedger(dependencies, profile.id, range);

const listTotals = ({ sections }) => sections.map((section) => [formatSectionTitle('en', section), section.totalMinor]);

it('splits income into cash, non-cash and refunds', async () => {
  const environment = await createPaidEnvironment([{}, SETTLEMENT, CLIENT_REFUND, RENT]);
  const cashIncome = { klass: 'income', date: '2026-07-15', amountMinor: 250_50, description: '' };
  addManualEntry(environment.dependencies, environment.profile.id, cashIncome);

  expect(readLedger(environment).totals).toMatchObject({
    cashMinor: 250_50,
    nonCashMinor: 2_000_00,
    refundMinor: -400_00,
    totalMinor: 1_850_50,
  });
});

it.each(['freelancer', 'shop'])('equals the base on Home in every quarter of the %s demo', async (demoName) => {
  const environment = await createPaidEnvironment();
  const { dependencies } = environment;
  const profileId = await loadDemo(environment, demoName);
  const quarters = getQuarterChoices(dependencies, profileId).quarters.reverse();

  const { sections } = getLedger(dependencies, profileId, { startDate: '2025-01-01', endDate: '2026-12-31' });

  expect(sections.filter(({ kind }) => kind === 'quarter').map(({ totalMinor }) => totalMinor)).toEqual(
    quarters.map((quarter) => getQuarterSummary(dependencies, profileId, quarter).incomeMinor),
  );
  expect(sections.findLast(({ kind }) => kind === 'year').totalMinor).toBe(
    getLimitUsage(dependencies, profileId, 2026).usedMinor,
  );
});

it('leaves out income dated before registration, as Home does', async () => {
  const environment = await createPaidEnvironment([{}, { date: '2026-07-16', amountMinor: 5_00 }], {
    regDate: '2026-07-16',
  });

  expect(readLedger(environment).sections.map(({ totalMinor }) => totalMinor)).toEqual([5_00, 5_00, 5_00]);
});

it('ends a quarter with its total and the year to date', async () => {
  const environment = await createPaidEnvironment([{ date: '2026-02-10' }, {}, { date: '2026-09-30' }]);

  expect(listTotals(readLedger(environment, getQuarterRange({ year: 2026, quarter: 3 })))).toEqual([
    ['Total for July 2026', 1_000_00],
    ['Total for August 2026', 0],
    ['Total for September 2026', 1_000_00],
    ['Total for Q3\u00a02026', 2_000_00],
    ['Year to 30.09.2026', 3_000_00],
  ]);
});

it('restarts the running totals in a range that crosses a year', async () => {
  const environment = await createPaidEnvironment([
    { date: '2025-12-01' },
    { date: '2025-12-20' },
    { date: '2026-01-05' },
  ]);

  expect(listTotals(readLedger(environment, { startDate: '2025-12-15', endDate: '2026-01-10' }))).toEqual([
    ['Total for 15.12.2025\u00a0– 31.12.2025', 1_000_00],
    ['Total for Q4\u00a02025', 2_000_00],
    ['Total for 2025', 2_000_00],
    ['Total for 01.01.2026\u00a0– 10.01.2026', 1_000_00],
    ['Quarter to 10.01.2026', 1_000_00],
    ['Year to 10.01.2026', 1_000_00],
    ['Total for 15.12.2025\u00a0– 10.01.2026', 2_000_00],
  ]);
});

it('ends a running year today', async () => {
  expect(readLedger(await createPaidEnvironment(), getYearRange(2026)).range.endDate).toBe('2026-10-12');
});
