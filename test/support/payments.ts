import { buildTaxPaymentRow } from '@/dev/payments/taxPaymentRows';
import { findObligation } from '@/services/payments/getObligations';

export const ESV_Q2 = 'esv:2026-04-01:2026-06-30';
export const ESV_Q3 = 'esv:2026-07-01:2026-09-30';

export function readObligation({ dependencies, profile }, obligationId) {
  return findObligation(dependencies, profile.id, obligationId);
}

/** The statement row that pays the whole obligation on `date`. */
export function buildPaymentRow(environment, obligationId, date, overrides = {}) {
  return { ...buildTaxPaymentRow(readObligation(environment, obligationId), date), ...overrides };
}
