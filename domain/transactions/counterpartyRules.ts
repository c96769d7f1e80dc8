import type { ClassificationReason } from '../classification/types';
import type { Direction } from './directions';
import type { ExpenseCategory } from './expenseCategories';
import type { Transaction, TransactionClass } from './types';

export interface RuleTarget {
  counterpartyKey: string;
  direction: Direction;
}

/** A null setting leaves the automatic result. */
export interface RuleSettings {
  klass: TransactionClass | null;
  category: ExpenseCategory | null;
  /** The share of the gross amount that the counterparty withholds, as a decimal string. */
  feePercent: string | null;
  /** The VAT rate that the counterparty's payments include, as a decimal string. */
  vatPercent: string | null;
}

export type PercentSetting = 'feePercent' | 'vatPercent';

/** What the user chose for all rows of one counterparty in one direction, future ones included. */
export type CounterpartyRule = RuleTarget & RuleSettings;

/** By `counterpartyKey`. */
export type CounterpartyRules = ReadonlyMap<string | null, readonly CounterpartyRule[]>;

export function findCounterpartyRule(rules: CounterpartyRules, counterpartyKey: string | null, direction: Direction) {
  return rules.get(counterpartyKey)?.find((rule) => rule.direction === direction);
}

export function canHavePercentRule({ klass, isCash, counterpartyKey }: Transaction): boolean {
  return klass === 'income' && !isCash && counterpartyKey !== null;
}

const TWO_WAY_CLASSES: readonly TransactionClass[] = ['ownTransfer', 'exchange', 'loan'];

/** A transfer, an exchange or a loan describes the counterparty, so its rule covers both directions. */
export function getRuleDirections(klass: TransactionClass, direction: Direction): Direction[] {
  return TWO_WAY_CLASSES.includes(klass) ? ['credit', 'debit'] : [direction];
}

/**
 * The rows of one foreign receipt share their counterparty (the owner or the bank) with unrelated rows.
 * A rule that reclassified them would count the receipt twice or not at all.
 */
export const RULE_EXEMPT_REASONS: readonly ClassificationReason[] = [
  'distributionAccount',
  'fromDistributionAccount',
  'revenueUnderOwnName',
  'foreignCreditUnderOwnName',
  'exchangeWording',
  'carriedBalance',
];
