import { upsertCounterpartyRule } from '@/db/counterpartyRules';
import { insertReclassification } from '@/db/reclassifications';
import { getRuleDirections, type PercentSetting, type RuleSettings } from '@/domain/transactions/counterpartyRules';
import { getDirection, type Direction } from '@/domain/transactions/directions';
import type { Transaction } from '@/domain/transactions/types';
import type { AppDependencies } from '../dependencies';
import { writeProfileData } from '../profiles/writeProfileData';
import { runReclassification } from './reclassifyProfile';

async function saveRule(
  dependencies: AppDependencies,
  { id, profileId, counterpartyKey }: Transaction,
  directions: Direction[],
  changes: Partial<RuleSettings>,
): Promise<void> {
  if (counterpartyKey === null) throw new RangeError(`saveRule: the row with id=${id} has no counterpartyKey`);
  const reclassification = writeProfileData(dependencies, profileId, (database) => {
    for (const direction of directions)
      upsertCounterpartyRule(database, profileId, { counterpartyKey, direction }, changes);
    return insertReclassification(database, profileId, counterpartyKey);
  });
  await runReclassification(dependencies, reclassification);
}

/**
 * With `isEnabled`, gives the class of `transaction`, and its category if the user chose one, to all stored and
 * future rows of its counterparty. Otherwise returns those rows to automatic classification.
 */
export function setCounterpartyClassRule(
  dependencies: AppDependencies,
  transaction: Transaction,
  isEnabled: boolean,
): Promise<void> {
  const { klass, category, categoryManual } = transaction;
  return saveRule(dependencies, transaction, getRuleDirections(klass, getDirection(transaction)), {
    klass: isEnabled ? klass : null,
    category: isEnabled && categoryManual ? category : null,
  });
}

/** `percent` applies to the counterparty's receipts whose text states no amount. Null removes it. */
export function setCounterpartyPercent(
  dependencies: AppDependencies,
  transaction: Transaction,
  setting: PercentSetting,
  percent: string | null,
): Promise<void> {
  return saveRule(dependencies, transaction, ['credit'], { [setting]: percent });
}
