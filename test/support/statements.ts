import { proposeCoverage } from '@/domain/statements/coverage';
import { parseStatementFile } from '@/domain/statements/parseStatementFile';
import { getToday } from '@/services/getToday';
import { importStatement } from '@/services/imports/importStatement';
import { readFixture } from './environment';

/** A client's payment of 1,000 UAH, which is income. */
export function buildRow(overrides = {}) {
  return {
    date: '2026-07-15',
    amountMinor: 1_000_00,
    currency: 'UAH',
    counterparty: 'ТОВ Приклад',
    description: 'Оплата за послуги',
    ...overrides,
  };
}

/**
 * Imports `rows` as one file and resolves to `{ importId, newCount, duplicateCount }`. `coverage` defaults to the whole
 * months of the rows; with no rows, it covers those dates of an account without operations. `currency` overrides theirs.
 */
export function importRows(
  { dependencies, profile },
  rows,
  { coverage = undefined, currency = undefined, ...request } = {},
) {
  return importStatement(dependencies, {
    profileId: profile.id,
    fileName: 'statement.csv',
    rows: currency ? rows.map((row) => ({ ...row, currency })) : rows,
    coverage: coverage ?? proposeCoverage({ rows }, getToday(dependencies)),
    emptyAccount: { currency: currency ?? 'UAH' },
    ...request,
  });
}

/** Imports a file of `test/fixtures/statements/` with its detected columns. */
export function importFixture(environment, fileName, options = {}) {
  const statement = parseStatementFile(readFixture(`statements/${fileName}`));
  const coverage = proposeCoverage(statement, getToday(environment.dependencies));
  return importRows(environment, statement.rows, { fileName, coverage, ...options });
}
