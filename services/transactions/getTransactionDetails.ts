import { selectSources, type Source } from '@/db/sources';
import { countRuleTargets, selectTransaction } from '@/db/transactions';
import { findCounterpartyRule, type CounterpartyRule } from '@/domain/transactions/counterpartyRules';
import { getDirection } from '@/domain/transactions/directions';
import type { Transaction } from '@/domain/transactions/types';
import type { CoreDependencies } from '../dependencies';
import { loadDerivationContext } from './loadDerivationContext';

/** An acquirer can have tens of thousands of rows, and counting them all would delay the screen. */
export const MAX_RULE_TARGET_COUNT = 200;

export interface TransactionDetails {
  transaction: Transaction;
  source: Pick<Source, 'provider' | 'name'>;
  matchedTransaction: Transaction | undefined;
  rule: CounterpartyRule | undefined;
  /** The number of other stored rows that a class rule made from this row would cover, up to the maximum. */
  ruleTargetCount: number;
}

/** Undefined once the row has been deleted. */
export function getTransactionDetails(
  { database }: CoreDependencies,
  profileId: string,
  transactionId: number,
): TransactionDetails | undefined {
  const transaction = selectTransaction(database, profileId, transactionId);
  const source = selectSources(database, profileId).find(({ id }) => id === transaction?.sourceId);
  if (!transaction || !source) return undefined;

  const { counterpartyKey, matchedTransactionId } = transaction;
  const direction = getDirection(transaction);
  const { counterpartyRules } = loadDerivationContext(database, profileId);
  return {
    transaction,
    source,
    matchedTransaction: matchedTransactionId ? selectTransaction(database, profileId, matchedTransactionId) : undefined,
    rule: findCounterpartyRule(counterpartyRules, counterpartyKey, direction),
    ruleTargetCount: countRuleTargets(database, transaction, MAX_RULE_TARGET_COUNT),
  };
}
