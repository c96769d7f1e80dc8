import type { TaxTransfer } from './types';

function canBeReturnOf(refund: TaxTransfer, payment: TaxTransfer): boolean {
  const isSameKind = refund.kind === payment.kind || refund.kind === 'unknown' || payment.kind === 'unknown';
  return isSameKind && refund.amountMinor === payment.amountMinor && payment.date <= refund.date;
}

/**
 * Removes each payment that came back in full, with the refund that returned it. The refunds that are left return
 * an overpayment. Both lists are in date order.
 */
export function cancelReturnedPayments(allPayments: readonly TaxTransfer[], allRefunds: readonly TaxTransfer[]) {
  const payments = [...allPayments];
  const refunds: TaxTransfer[] = [];
  for (const refund of allRefunds) {
    const candidates = payments.filter((payment) => canBeReturnOf(refund, payment));
    // The user may already have paid again, to the right account.
    const returnedPayment =
      candidates.findLast(({ counterpartyIban }) => counterpartyIban && counterpartyIban === refund.counterpartyIban) ??
      candidates.at(-1);
    if (returnedPayment) payments.splice(payments.indexOf(returnedPayment), 1);
    else refunds.push(refund);
  }
  return { payments, refunds };
}
