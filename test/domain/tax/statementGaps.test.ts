import { findStatementGaps } from '@/domain/tax/statementGaps';

const THIRD_QUARTER = { startDate: '2026-07-01', endDate: '2026-09-30' };
const buildCoverage = (sourceName, startDate, endDate) => ({ sourceId: sourceName, sourceName, startDate, endDate });
const FULL_YEAR = buildCoverage('UAH', '2026-01-01', '2026-12-31');

it('reports the whole range when there is no statement', () => {
  expect(findStatementGaps(THIRD_QUARTER, [])).toEqual([THIRD_QUARTER]);
});

it('joins adjacent statements', () => {
  const coverage = [buildCoverage('UAH', '2026-08-01', '2026-10-05'), buildCoverage('UAH', '2026-06-01', '2026-07-31')];

  expect(findStatementGaps(THIRD_QUARTER, coverage)).toEqual([]);
});

it('names the dates before and after a statement', () => {
  expect(findStatementGaps(THIRD_QUARTER, [buildCoverage('UAH', '2026-07-10', '2026-08-31')])).toEqual([
    { startDate: '2026-07-01', endDate: '2026-07-09' },
    { startDate: '2026-09-01', endDate: '2026-09-30' },
  ]);
});

it('names an account that lacks dates another account has', () => {
  expect(findStatementGaps(THIRD_QUARTER, [FULL_YEAR, buildCoverage('USD', '2026-01-01', '2026-06-30')])).toEqual([
    { ...THIRD_QUARTER, sourceName: 'USD' },
  ]);
});

it('ignores an account that had no statement in the previous quarter either', () => {
  expect(findStatementGaps(THIRD_QUARTER, [FULL_YEAR, buildCoverage('USD', '2026-01-01', '2026-03-31')])).toEqual([]);
});
