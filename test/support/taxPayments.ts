import { buildTaxPaymentRow } from '@/dev/payments/taxPaymentRows';
import { getToday } from '@/services/getToday';
import { getObligations } from '@/services/payments/getObligations';
import { importRows } from './statements';

/** Imports a statement in which each unpaid obligation that `isSelected` accepts is paid today. */
export async function payObligations(environment, isSelected) {
  const { dependencies, profile } = environment;
  const rows = getObligations(dependencies, profile.id)
    .filter((obligation) => obligation.remainingMinor > 0 && isSelected(obligation))
    .map((obligation) =>
      buildTaxPaymentRow({ ...obligation, amountMinor: obligation.remainingMinor }, getToday(dependencies)),
    );
  if (rows.length > 0) await importRows(environment, rows);
  return rows;
}
