import { identifyTaxPayment } from '../payments/identifyTaxPayment';
import type { ClassifiableRow } from './types';

/** Whether the other side of the row is the Treasury or the tax service. */
export function hasTaxCounterparty(row: ClassifiableRow, description = row.description): boolean {
  const taxPaymentKind = identifyTaxPayment({
    description,
    counterparty: row.counterparty,
    counterpartyIban: row.counterpartyIban ?? undefined,
    budgetCode: row.budgetCode ?? undefined,
  });
  return taxPaymentKind !== undefined;
}
