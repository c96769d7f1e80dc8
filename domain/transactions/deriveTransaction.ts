import { classifyTransaction } from '../classification/classifyTransaction';
import { getCounterpartyKey } from '../classification/getCounterpartyKey';
import { readRowText, type RowText } from '../classification/readRowText';
import { suggestCategory } from '../classification/suggestCategory';
import type { Classification, Owner } from '../classification/types';
import { HOME_CURRENCY } from '../money';
import { getTaxRegime } from '../profiles/getTaxRegime';
import type { TaxRegime } from '../profiles/types';
import { convertToUah, HOME_CURRENCY_RATE } from '../rates/convertToUah';
import { calculateTaxableAmount } from './calculateTaxableAmount';
import {
  findCounterpartyRule,
  RULE_EXEMPT_REASONS,
  type CounterpartyRule,
  type CounterpartyRules,
} from './counterpartyRules';
import { getDirection } from './directions';
import type { RefundMatch } from './matchClientRefunds';
import type { DerivableRow, DerivedFields, Transaction, TransactionClass } from './types';

/** Everything about a profile that its rows' derived fields depend on. */
export interface DerivationContext {
  owner: Owner;
  taxRegimes: readonly TaxRegime[];
  counterpartyRules: CounterpartyRules;
  recordsCashIncome: boolean;
}

/** What is known about a row beyond its own fields. */
export interface RowEvidence {
  /** Hryvnias per unit of a foreign currency. */
  rate: string | null;
  reversedDebit?: Transaction;
  refundMatch?: RefundMatch;
  /** The part of this cash deposit that recorded cash income accounts for. */
  coveredMinor?: number;
}

function classifyAutomatically(
  row: DerivableRow,
  text: RowText,
  context: DerivationContext,
  { reversedDebit, coveredMinor }: RowEvidence,
): Classification {
  if (row.isCash) {
    const reason = row.counterpartyKey ? 'registerReceipt' : 'cashEntry';
    return { klass: row.amountMinor > 0 ? 'income' : 'refund', reason, needsReview: false };
  }
  if (coveredMinor === row.amountMinor)
    return { klass: 'ownTransfer', reason: 'recordedCashDeposit', needsReview: true };
  if (coveredMinor) return { klass: 'income', reason: 'partlyRecordedCashDeposit', needsReview: true };
  return classifyTransaction(row, reversedDebit ? { ...context, history: [reversedDebit] } : context, text);
}

function applyUserChoices(
  row: DerivableRow,
  rule: CounterpartyRule | undefined,
  automatic: Classification,
): Classification {
  if (row.klassManual && row.klass) return { klass: row.klass, reason: 'manual', needsReview: false };
  if (!rule?.klass || RULE_EXEMPT_REASONS.includes(automatic.reason)) return automatic;
  return { klass: rule.klass, reason: 'counterpartyRule', needsReview: false };
}

function decideCategory(row: DerivableRow, klass: TransactionClass, text: RowText, rule: CounterpartyRule | undefined) {
  if (row.categoryManual && row.category) return row.category;
  return klass === 'expense' ? (rule?.category ?? suggestCategory(row.mcc, text)) : null;
}

/** For most profiles, the first condition avoids a sort for every row. */
function isVatPayerOn(taxRegimes: readonly TaxRegime[], date: string): boolean {
  return taxRegimes.some((regime) => regime.vatPayer) && getTaxRegime(taxRegimes, date).vatPayer;
}

/**
 * Computes every stored field that follows from a row's facts. The user's choice for the row wins, then their rule
 * for its counterparty, then the automatic result.
 */
export function deriveTransaction(row: DerivableRow, context: DerivationContext, evidence: RowEvidence): DerivedFields {
  const text = readRowText(row);
  // A cash row names no counterparty; its key, if any, ties a register refund to its sale.
  const counterpartyKey = row.isCash ? (row.counterpartyKey ?? null) : getCounterpartyKey(row);
  const rule = findCounterpartyRule(context.counterpartyRules, counterpartyKey, getDirection(row));
  const automatic = classifyAutomatically(row, text, context, evidence);
  const { klass, reason, needsReview } = applyUserChoices(row, rule, automatic);
  const rate = row.currency === HOME_CURRENCY ? HOME_CURRENCY_RATE : evidence.rate;
  const isVatPayer = isVatPayerOn(context.taxRegimes, row.date);
  const amount = calculateTaxableAmount(row, klass, {
    text,
    rate,
    rule,
    isVatPayer,
    refundMatch: evidence.refundMatch,
    coveredMinor: evidence.coveredMinor ?? 0,
  });

  return {
    counterpartyKey,
    klass,
    reason,
    needsReview: !row.klassManual && (needsReview || amount.amountIssue !== null),
    isCashDeposit: automatic.reason === 'cashDeposit' || evidence.coveredMinor !== undefined,
    category: decideCategory(row, klass, text, rule),
    amountUahMinor: rate === null ? null : convertToUah(row.amountMinor, rate),
    feeMinor: amount.feeMinor,
    vatMinor: amount.vatMinor,
    taxableMinor: amount.taxableMinor,
    amountIssue: amount.amountIssue,
    matchedTransactionId: evidence.refundMatch?.receiptId ?? evidence.reversedDebit?.id ?? null,
  };
}
