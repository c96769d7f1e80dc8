import type { ColumnMapping, ColumnRole } from './types';

/** An amount is either one column with an optional direction, or a debit and a credit column. */
const EXCLUDED_ROLES: Partial<Record<ColumnRole, ColumnRole[]>> = {
  amount: ['credit', 'debit'],
  credit: ['amount', 'direction'],
  debit: ['amount', 'direction'],
};

/** Returns `mapping` with `role` in the column `columnIndex`, or without it when that is undefined. */
export function assignColumn(mapping: ColumnMapping, role: ColumnRole, columnIndex: number | undefined): ColumnMapping {
  const columns = { ...mapping.columns, [role]: columnIndex };
  const removedRoles = columnIndex === undefined ? [role] : (EXCLUDED_ROLES[role] ?? []);
  for (const removedRole of removedRoles) delete columns[removedRole];
  return { ...mapping, columns, currency: role === 'currency' ? undefined : mapping.currency };
}
