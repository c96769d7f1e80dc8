import type { RowText } from '../classification/readRowText';
import { HOME_CURRENCY } from '../money';
import { convertToUah } from '../rates/convertToUah';
import { findFee, findVat } from './adjustments';
import type { CounterpartyRule } from './counterpartyRules';
import type { RefundMatch } from './matchClientRefunds';
import type { AmountIssue, DerivedFields, TransactionFacts } from './types';

export type TaxableAmount = Pick<DerivedFields, 'taxableMinor' | 'feeMinor' | 'vatMinor' | 'amountIssue'>;

export function createUnadjustedAmount(
  taxableMinor: number | null,
  amountIssue: AmountIssue | null = null,
): TaxableAmount {
  return { taxableMinor, feeMinor: 0, vatMinor: 0, amountIssue };
}

interface IncomeOptions {
  text: RowText;
  rate: string | null;
  isVatPayer: boolean;
  rule: CounterpartyRule | undefined;
}

/** Income is what the customer paid, before the acquirer's fee and without VAT (ПКУ 292.1, 292.11). */
export function calculateIncomeAmount(
  { amountMinor, currency }: TransactionFacts,
  { text, rate, isVatPayer, rule }: IncomeOptions,
): TaxableAmount {
  if (rate === null) return createUnadjustedAmount(null);

  const fee = findFee(amountMinor, text, rule?.feePercent);
  const vat = isVatPayer ? findVat(amountMinor + (fee ?? 0), text, rule?.vatPercent) : 0;
  let amountIssue: AmountIssue | null = null;
  if (fee === undefined) amountIssue = 'feeNotStated';
  // A receipt in foreign currency pays for an export, which usually carries no VAT.
  else if (vat === undefined && currency === HOME_CURRENCY) amountIssue = 'vatNotStated';

  const feeMinor = convertToUah(fee ?? 0, rate);
  const vatMinor = convertToUah(vat ?? 0, rate);
  return { taxableMinor: convertToUah(amountMinor, rate) + feeMinor - vatMinor, feeMinor, vatMinor, amountIssue };
}

export function calculateClientRefundAmount(match: RefundMatch | undefined): TaxableAmount {
  if (!match) return createUnadjustedAmount(0, 'refundUnmatched');
  return createUnadjustedAmount(match.taxableMinor, match.includesEarlierPeriod ? 'refundOfEarlierPeriod' : null);
}
