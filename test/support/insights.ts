import { getPeriod } from '@/domain/insights/periods';
import { getPerformanceReport } from '@/services/insights/getPerformanceReport';
import { createTestEnvironment } from './environment';
import { buildRow, importRows } from './statements';

/** A paid user whose statement holds `rows`, each given as overrides of `buildRow`. */
export async function createPaidEnvironment(rows = [], options = {}) {
  const environment = await createTestEnvironment(options);
  await environment.account.setPaidAccess(true);
  if (rows.length > 0) await importRows(environment, rows.map(buildRow));
  return environment;
}

export function readReport({ dependencies, profile }, unit = 'month', date = '2026-07-01') {
  return getPerformanceReport(dependencies, profile.id, getPeriod(unit, date));
}

export const RENT = { amountMinor: -20_000_00, counterparty: 'ТОВ Пасаж', description: 'Оренда приміщення' };

export const SETTLEMENT = {
  amountMinor: 987_00,
  counterparty: 'Розрахунки з еквайрингу',
  description: 'cmps: 1 Відшк 987.00грн Ком бан 13.00грн',
};

export const CLIENT_REFUND = { date: '2026-07-20', amountMinor: -400_00, description: 'Повернення коштів за товар' };
