import { listIncomeChanges, recordCorrection } from '@/services/filings/incomeChanges';
import { readObligation } from './payments';
import { buildRow, importRows } from './statements';
import { payObligations } from './taxPayments';

const TAX_PERIODS = ['2026-04-01:2026-06-30', '2026-07-01:2026-09-30', '2026-10-01:2026-12-31'];

export const addLateQ2Income = (environment, amountMinor = 10_000_00) =>
  importRows(environment, [buildRow({ date: '2026-06-01', amountMinor })]);

export const listChanges = ({ dependencies, profile }) => listIncomeChanges(dependencies, profile.id);

export const confirmFirstChange = (environment) =>
  recordCorrection(environment.dependencies, listChanges(environment)[0]);

/** What is left to pay for Q2, Q3 and Q4. */
export const listRemainders = (environment, kind = 'singleTax') =>
  TAX_PERIODS.map((period) => readObligation(environment, `${kind}:${period}`).remainingMinor);

export const payIncomeTaxes = (environment) =>
  payObligations(environment, ({ calcTrace }) => calcTrace.formula === 'cumulative');
