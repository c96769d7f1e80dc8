import { sumBy } from '../collections';
import { getMonth, getYear, shiftMonths, type DateRange, type IsoDate } from '../dates';
import { splitAmount, toDecimalString } from '../money';
import { sumPayrollTax } from '../payroll/calculatePayroll';
import { countEmployedDays } from '../payroll/employment';
import type { CalculatedPayroll, CalculatedWage, PayrollMonth, PayrollTaxKind } from '../payroll/types';
import type { XmlElement } from '../xml';
import { buildTable, formatOptionalAmount, type TableRow } from './returnFiles';

const INSURED_CATEGORIES = { employee: 1, employeeWithDisability: 2 };
const SHORTFALL_ACCRUAL_TYPE = 13;
const WAGE_INCOME_CODE = 101;

export function listAccruedWages({ wages }: CalculatedPayroll): CalculatedWage[] {
  return wages.filter((wage) => wage.grossMinor > 0);
}

/** Wages that were paid out by the end of the following month are reported as paid in the month of accrual. */
export function isReportedAsPaid({ period, paymentDate }: PayrollMonth, fillDate: IsoDate): boolean {
  return paymentDate !== null && paymentDate <= fillDate && paymentDate < shiftMonths(period.startDate, 2);
}

/** The wage's row, and a second row for a shortfall to the minimum wage. */
function buildEsvRows(wage: CalculatedWage, period: DateRange): TableRow[] {
  const { employee, terms, esv, shortfallEsv } = wage;
  // The undefined columns fix the column order for the shortfall row.
  const wageRow = {
    G5: Number(employee.isCitizen),
    G6: Number(employee.sex === 'male'),
    G7S: employee.taxId,
    G8: terms.hasDisability ? INSURED_CATEGORIES.employeeWithDisability : INSURED_CATEGORIES.employee,
    G9: undefined,
    G101: getMonth(period.startDate),
    G102: getYear(period.startDate),
    G111S: employee.lastName,
    G112S: employee.firstName,
    G113S: employee.patronymic || undefined,
    G14: countEmployedDays(employee, period),
    G16: toDecimalString(wage.grossMinor),
    G17: toDecimalString(esv.baseMinor),
    G18: undefined,
    G20: toDecimalString(esv.resultMinor),
    G21: Number(terms.isPrimaryJob),
    G22: Number(terms.isPartTime),
    G23: 0,
    G24: 0,
    G26: 0,
  };
  if (!shortfallEsv) return [wageRow];

  const shortfallRow = {
    ...wageRow,
    G9: SHORTFALL_ACCRUAL_TYPE,
    G14: undefined,
    G16: undefined,
    G17: undefined,
    G18: toDecimalString(shortfallEsv.baseMinor),
    G20: toDecimalString(shortfallEsv.resultMinor),
  };
  return [wageRow, shortfallRow];
}

/** The table and totals of annex Д1: ЄСВ for each employee. */
export function buildWageEsvTable(payroll: CalculatedPayroll): XmlElement {
  const wages = listAccruedWages(payroll);
  return {
    ...buildTable(wages.flatMap((wage) => buildEsvRows(wage, payroll.period))),
    R01G16: toDecimalString(payroll.grossMinor),
    R01G17: toDecimalString(sumBy(wages, (wage) => wage.esv.baseMinor)),
    R01G18: formatOptionalAmount(sumBy(wages, (wage) => wage.shortfallEsv?.baseMinor ?? 0)),
    R01G20: toDecimalString(sumPayrollTax(wages, 'esv')),
  };
}

/** The remitted tax of each accrued wage. A payment names no employee, so a part payment is split in proportion. */
function listRemittedAmounts(payroll: CalculatedPayroll, kind: PayrollTaxKind): number[] {
  const taxes = payroll.taxes.filter((tax) => tax.kind === kind);
  const remittedMinor = sumBy(taxes, (tax) => tax.amountMinor - tax.remainingMinor);
  const accruedAmounts = listAccruedWages(payroll).map((wage) => wage[kind].resultMinor);
  return splitAmount(remittedMinor, accruedAmounts);
}

/** The table and totals of annex 4ДФ: income tax and military levy, accrued and remitted, for each employee. */
export function buildWithholdingTable(payroll: CalculatedPayroll, fillDate: IsoDate): XmlElement {
  const wages = listAccruedWages(payroll);
  const amountColumns = Object.entries({
    G03A: wages.map((wage) => wage.grossMinor),
    G03: wages.map((wage) => (isReportedAsPaid(payroll, fillDate) ? wage.grossMinor : 0)),
    G04A: wages.map((wage) => wage.incomeTax.resultMinor),
    G04: listRemittedAmounts(payroll, 'incomeTax'),
    G5A: wages.map((wage) => wage.military.resultMinor),
    G5: listRemittedAmounts(payroll, 'military'),
  });

  const rows = wages.map((wage, index) => ({
    G02: wage.employee.taxId,
    ...Object.fromEntries(amountColumns.map(([column, amounts]) => [column, toDecimalString(amounts[index])])),
    G05: WAGE_INCOME_CODE,
  }));
  const totals = amountColumns.map(([column, amounts]) => [
    `R01${column}`,
    toDecimalString(sumBy(amounts, (amountMinor) => amountMinor)),
  ]);
  return { R00G01I: payroll.wages.length, ...buildTable(rows), ...Object.fromEntries(totals) };
}
