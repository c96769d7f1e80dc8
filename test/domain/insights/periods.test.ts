import { getComparisonRange, getPeriod } from '@/domain/insights/periods';

it.each([
  ['a finished month with the whole previous one', 'month', '2026-09-01', '2026-10-12', '2026-08-01', '2026-08-31'],
  ['a running month with the same days', 'month', '2026-10-01', '2026-10-12', '2026-09-01', '2026-09-12'],
  ['30 days of March with all of February', 'month', '2026-03-01', '2026-03-30', '2026-02-01', '2026-02-28'],
  [
    'a month on its last day with the whole previous one',
    'month',
    '2026-04-01',
    '2026-04-30',
    '2026-03-01',
    '2026-03-31',
  ],
  ['a running quarter with the same part', 'quarter', '2026-10-01', '2026-11-05', '2026-07-01', '2026-08-05'],
  ['a running year with the same part', 'year', '2026-01-01', '2026-10-12', '2025-01-01', '2025-10-12'],
])('compares %s', (_name, unit, date, today, startDate, endDate) => {
  expect(getComparisonRange(getPeriod(unit, date), today)).toEqual({ startDate, endDate });
});
