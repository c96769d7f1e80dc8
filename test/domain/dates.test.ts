import { execFileSync } from 'node:child_process';
import { getKyivDate, getKyivInstant, parseDateInput } from '@/domain/dates';

it.each([
  ['2026-03-31T20:59:59Z', '2026-03-31'],
  ['2026-03-31T21:00:00Z', '2026-04-01'],
  ['2026-12-31T22:00:00Z', '2027-01-01'],
])('dates %s as %s in Kyiv', (instant, expected) => {
  expect(getKyivDate(new Date(instant))).toBe(expected);
});

it('finds Kyiv midnight in summer time', () => {
  expect(getKyivInstant('2026-07-01').toISOString()).toBe('2026-06-30T21:00:00.000Z');
});

it.each(['04.03.2019', '4.3.2019', '04/03/2019', ' 04032019 ', '2019-03-04'])('reads the typed date "%s"', (text) => {
  expect(parseDateInput(text)).toBe('2019-03-04');
});

it.each(['', '31.02.2026', '04.03.19', '13.13.2026'])('rejects the typed date "%s"', (text) => {
  expect(parseDateInput(text)).toBeUndefined();
});

it('gives the same dates after the phone changes its time zone', () => {
  // Jest's copy of `process.env` does not reach the engine's time zone.
  const script = `
    const { shiftDays, isWeekendDate } = require('./domain/dates');
    process.env.TZ = 'Europe/Kyiv';
    shiftDays('2026-10-19', 1);
    process.env.TZ = 'Europe/Warsaw';
    [shiftDays('2026-10-19', 2), isWeekendDate('2026-10-19')].join();
  `;

  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script]);

  expect(output.toString().trim()).toBe('2026-10-21,false');
});
