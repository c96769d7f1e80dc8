import { classifyTransaction } from '../classification/classifyTransaction';
import { getCounterpartyKey } from '../classification/getCounterpartyKey';
import { readRowText, type RowText } from '../classification/readRowText';
import { suggestCategory } from '../classification/suggestCategory';
import type { Classification, Owner } from '../classification/types';
import { HOME_CURRENCY } from '../money';
import { getTaxRegime } from '../profiles/getTaxRegime';
import type { TaxRegime } from '../profiles/types';
import { convertToUah, HOME_CURRENCY_RATE } from '../rates/convertToUah';
import {
  calculateClientRefundAmount,
  calculateIncomeAmount,
  createUnadjustedAmount,
  type TaxableAmount,
} from './calculateTaxableAmount';
import {
  findCounterpartyRule,
  RULE_EXEMPT_REASONS,
  type CounterpartyRule,
  type CounterpartyRules,
} from './counterpartyRules';
import { canAffectIncome, getDirection } from './directions';
import type { RefundMatch } from './matchClientRefunds';
import { buildSearchText } from './searchText';
import type { DerivedFields, Transaction, TransactionFacts } from './types';

/** Everything about a profile that its rows' derived fields depend on. */
export interface DerivationContext {
  owner: Owner;
  taxRegimes: readonly TaxRegime[];
  counterpartyRules: CounterpartyRules;
  recordsCashIncome: boolean;
}

/** A new statement row, or a stored one with the user's choices. */
type DerivableRow = TransactionFacts & Partial<Transaction>;

/** What is known about a row beyond its own fields. */
export interface RowEvidence {
  /** Hryvnias per unit of a foreign currency. */
  rate: string | null;
  reversedDebit?: Transaction;
  refundMatch?: RefundMatch;
}

function decideClass(
  row: DerivableRow,
  text: RowText,
  context: DerivationContext,
  rule: CounterpartyRule | undefined,
  reversedDebit: Transaction | undefined,
): Classification {
  if (row.klassManual && row.klass) return { klass: row.klass, reason: 'manual', needsReview: false };
  if (row.isCash) {
    return { klass: row.amountMinor > 0 ? 'income' : 'refund', reason: 'registerReceipt', needsReview: false };
  }
  const automatic = classifyTransaction(row, reversedDebit ? { ...context, history: [reversedDebit] } : context, text);
  if (!rule?.klass || RULE_EXEMPT_REASONS.includes(automatic.reason)) return automatic;
  return { klass: rule.klass, reason: 'counterpartyRule', needsReview: false };
}

/** The first test spares most profiles a sort for every row. */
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
  const { klass, reason, needsReview } = decideClass(row, text, context, rule, evidence.reversedDebit);
  const rate = row.currency === HOME_CURRENCY ? HOME_CURRENCY_RATE : evidence.rate;

  function calculateAmount(): TaxableAmount {
    if (!canAffectIncome({ klass, amountMinor: row.amountMinor })) return createUnadjustedAmount(0);
    if (typeof row.manualTaxableMinor === 'number') return createUnadjustedAmount(row.manualTaxableMinor);
    if (klass === 'refund') return calculateClientRefundAmount(evidence.refundMatch);
    return calculateIncomeAmount(row, { text, rate, rule, isVatPayer: isVatPayerOn(context.taxRegimes, row.date) });
  }

  function decideCategory() {
    if (row.categoryManual && row.category) return row.category;
    return klass === 'expense' ? (rule?.category ?? suggestCategory(row.mcc, text)) : null;
  }

  const { taxableMinor, feeMinor, vatMinor, amountIssue } = calculateAmount();
  return {
    counterpartyKey,
    searchText: buildSearchText(text),
    klass,
    reason,
    needsReview: !row.klassManual && (needsReview || amountIssue !== null),
    category: decideCategory(),
    amountUahMinor: rate === null ? null : convertToUah(row.amountMinor, rate),
    feeMinor,
    vatMinor,
    taxableMinor,
    amountIssue,
    matchedTransactionId: evidence.refundMatch?.receiptId ?? evidence.reversedDebit?.id ?? null,
  };
}
