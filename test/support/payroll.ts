import { listEmployees } from '@/services/payroll/employees';
import { savePayroll } from '@/services/payroll/editPayroll';
import { buildRow, importRows } from './statements';

/** `amounts` are the gross wages, in the order of the employee list. By default nothing is paid. */
export function saveWages({ dependencies, profile }, monthStart, amounts, overrides = {}) {
  const employees = listEmployees(dependencies, profile.id);
  const wages = amounts.map((grossMinor, index) => ({ employeeId: employees[index].id, grossMinor }));
  savePayroll(dependencies, profile.id, monthStart, { wages, paymentDate: null, areTaxesPaid: false, ...overrides });
}

/** A payment to the Treasury with no account or budget code, so that only `description` identifies its tax. */
export function buildTaxDebit(date, amountMinor, description) {
  return buildRow({ date, amountMinor: -amountMinor, counterparty: 'ГУК у Тестовій обл./Тестова ТГ', description });
}

/** Imports payments, made on 2026-10-05, of the taxes on September's wages. */
export function importSeptemberTaxes(environment, amountsByTaxName) {
  const rows = Object.entries(amountsByTaxName).map(([taxName, amountMinor]) =>
    buildTaxDebit('2026-10-05', amountMinor, `101 ${taxName} із зарплати за вересень 2026`),
  );
  return importRows(environment, rows);
}
