import type { RowText } from '../classification/readRowText';
import { HOME_CURRENCY } from '../money';
import { convertToUah } from '../rates/convertToUah';
import type { CounterpartyRule } from './counterpartyRules';
import { canAffectIncome } from './directions';
import { findFee } from './findFee';
import { findVat } from './findVat';
import type { RefundMatch } from './matchClientRefunds';
import type { AmountIssue, DerivableRow, DerivedFields, TransactionClass } from './types';

type TaxableAmount = Pick<DerivedFields, 'taxableMinor' | 'feeMinor' | 'vatMinor' | 'amountIssue'>;

interface AmountInputs {
  text: RowText;
  rate: string | null;
  isVatPayer: boolean;
  rule: CounterpartyRule | undefined;
  refundMatch: RefundMatch | undefined;
  coveredMinor: number;
}

function createUnadjustedAmount(taxableMinor: number | null, amountIssue: AmountIssue | null = null): TaxableAmount {
  return { taxableMinor, feeMinor: 0, vatMinor: 0, amountIssue };
}

/** Income is what the customer paid, before the acquirer's fee and without VAT (ПКУ 292.1, 292.11). */
function calculateIncome(
  { amountMinor, currency }: DerivableRow,
  { text, rate, isVatPayer, rule, coveredMinor }: AmountInputs,
): TaxableAmount {
  if (rate === null) return createUnadjustedAmount(null);

  const receivedMinor = amountMinor - coveredMinor;
  const fee = findFee(receivedMinor, text, rule?.feePercent);
  const vat = isVatPayer ? findVat(receivedMinor + (fee ?? 0), text, rule?.vatPercent) : 0;
  let amountIssue: AmountIssue | null = null;
  if (fee === undefined) amountIssue = 'feeNotStated';
  // A receipt in foreign currency pays for an export, which usually carries no VAT.
  else if (vat === undefined && currency === HOME_CURRENCY) amountIssue = 'vatNotStated';

  const feeMinor = convertToUah(fee ?? 0, rate);
  const vatMinor = convertToUah(vat ?? 0, rate);
  return { taxableMinor: convertToUah(receivedMinor, rate) + feeMinor - vatMinor, feeMinor, vatMinor, amountIssue };
}

function calculateDeduction(
  { amountMinor, isCash }: DerivableRow,
  { text, isVatPayer, refundMatch }: AmountInputs,
): TaxableAmount {
  if (!refundMatch) return createUnadjustedAmount(0, 'refundUnmatched');
  if (refundMatch.includesEarlierPeriod)
    return createUnadjustedAmount(refundMatch.taxableMinor, 'refundOfEarlierPeriod');
  // The register knows the VAT of the returned items. In a bank payment, «без ПДВ» is often a default text.
  const vatMinor = isCash && isVatPayer ? findVat(-amountMinor, text) : undefined;
  return createUnadjustedAmount(vatMinor === undefined ? refundMatch.taxableMinor : amountMinor + vatMinor);
}

/** What `row` adds to taxable income when its class is `klass`. */
export function calculateTaxableAmount(
  row: DerivableRow,
  klass: TransactionClass,
  inputs: AmountInputs,
): TaxableAmount {
  if (!canAffectIncome({ klass, amountMinor: row.amountMinor })) return createUnadjustedAmount(0);
  if (typeof row.manualTaxableMinor === 'number') return createUnadjustedAmount(row.manualTaxableMinor);
  return klass === 'refund' ? calculateDeduction(row, inputs) : calculateIncome(row, inputs);
}
