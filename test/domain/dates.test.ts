import { execFileSync } from 'node:child_process';
import { formatKyivTime, getKyivDate, getKyivInstant, parseDateInput, toKyivTimestamp } from '@/domain/dates';

/** Jest's copy of `process.env` does not reach the engine's time zone. */
function evaluateInNewProcess(script) {
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script]).toString().trim();
}

it.each([
  ['2026-03-31T20:59:59Z', '2026-03-31'],
  ['2026-03-31T21:00:00Z', '2026-04-01'],
  ['2026-12-31T22:00:00Z', '2027-01-01'],
])('dates %s as %s in Kyiv', (instant, expected) => {
  expect(getKyivDate(new Date(instant))).toBe(expected);
});

it.each([
  ['2026-03-29T00:59:59Z', '2026-03-29T02:59:59+02:00'],
  ['2026-03-29T01:00:00Z', '2026-03-29T04:00:00+03:00'],
  ['2026-10-25T00:59:59Z', '2026-10-25T03:59:59+03:00'],
  ['2026-10-25T01:00:00Z', '2026-10-25T03:00:00+02:00'],
])('writes %s, next to a clock change, as %s', (instant, expected) => {
  expect(toKyivTimestamp(new Date(instant))).toBe(expected);
});

it('formats each field of a Kyiv time', () => {
  expect(formatKyivTime(Date.UTC(2026, 0, 2, 1, 4, 5), 'ddMMyyyy HH:mm:ss')).toBe('02012026 03:04:05');
});

it('rejects a time pattern with an unsupported token', () => {
  expect(() => formatKyivTime(Date.UTC(2026, 0), 'dd MMMM')).toThrow('token=MMMM');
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
  const script = `
    const { shiftDays, isWeekendDate } = require('./domain/dates');
    process.env.TZ = 'Europe/Kyiv';
    shiftDays('2026-10-19', 1);
    process.env.TZ = 'Europe/Warsaw';
    [shiftDays('2026-10-19', 2), isWeekendDate('2026-10-19')].join();
  `;

  expect(evaluateInNewProcess(script)).toBe('2026-10-21,false');
});

it.each([
  ['Europe/Warsaw', '2026-03-29T00:30:00Z', '29.03 02:30'],
  ['America/Nuuk', '2026-03-28T21:30:00Z', '28.03 23:30'],
])('keeps a Kyiv time that a phone in %s skips', (timeZone, instant, expected) => {
  const script = `
    process.env.TZ = '${timeZone}';
    require('./domain/dates').formatKyivTime(new Date('${instant}'), 'dd.MM HH:mm');
  `;

  expect(evaluateInNewProcess(script)).toBe(expected);
});
