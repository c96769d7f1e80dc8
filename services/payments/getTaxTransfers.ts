import { selectPaymentLinks } from '@/db/paymentLinks';
import { selectRecipientAccounts } from '@/db/recipientAccounts';
import { selectIncomingRefundRows, selectTaxPaymentRows, type TaxTransferRow } from '@/db/taxTransfers';
import { sortBy } from '@/domain/collections';
import { cancelReturnedPayments } from '@/domain/payments/cancelReturnedPayments';
import { getTaxPaymentKind, isTaxRefund } from '@/domain/payments/identifyTaxPayment';
import { parsePurpose } from '@/domain/payments/parsePurpose';
import { resolveAdvanceLevies } from '@/domain/payments/resolveAdvanceLevies';
import type { TaxTransfer } from '@/domain/payments/types';
import { mayHavePayrollTaxesDue } from '@/domain/payroll/employment';
import { cacheUntilDataChanges } from '../cacheUntilDataChanges';
import { getEmployees, getProfile } from '../profiles/profileFacts';

function getEvidence({ counterparty, description, counterpartyIban, counterpartyTaxId, budgetCode }: TaxTransferRow) {
  return {
    counterparty,
    description,
    counterpartyIban: counterpartyIban ?? undefined,
    counterpartyTaxId: counterpartyTaxId ?? undefined,
    budgetCode: budgetCode ?? undefined,
  };
}

/** The profile's tax payments that were not returned, and the refunds of overpayments, in date order. */
export const getTaxTransfers = cacheUntilDataChanges((dependencies, profileId) => {
  const { database } = dependencies;
  const { hasEmployees, taxRegimes } = getProfile(dependencies, profileId);
  const employees = getEmployees(dependencies, profileId);
  const savedAccounts = selectRecipientAccounts(database, profileId);
  const links = new Map(selectPaymentLinks(database, profileId).map((link) => [link.transactionId, link.obligationId]));

  function buildTransfer(row: TaxTransferRow): TaxTransfer {
    const evidence = getEvidence(row);
    const isEmployer = hasEmployees || employees.some((employee) => mayHavePayrollTaxesDue(employee, row.date));
    return {
      transactionId: row.id,
      date: row.date,
      amountMinor: Math.abs(row.amountMinor),
      kind: getTaxPaymentKind(evidence, { savedAccounts, hasEmployees: isEmployer }),
      linkedObligationId: links.get(row.id),
      ...evidence,
      ...parsePurpose(row.description, row.date),
    };
  }

  const refundRows = selectIncomingRefundRows(database, profileId).filter((row) => isTaxRefund(getEvidence(row)));
  const rows = sortBy(
    [...selectTaxPaymentRows(database, profileId), ...refundRows],
    (row) => row.date,
    (row) => row.id,
  );
  const debits = rows.filter((row) => row.amountMinor < 0);
  const credits = rows.filter((row) => row.amountMinor > 0);
  const { payments, refunds } = cancelReturnedPayments(debits.map(buildTransfer), credits.map(buildTransfer));
  return { payments: resolveAdvanceLevies(payments, taxRegimes), refunds };
});
