import { eq } from 'drizzle-orm';
import type { CounterpartyRule, RuleSettings, RuleTarget } from '@/domain/transactions/counterpartyRules';
import type { Database } from './database';
import { counterpartyRules } from './schema/counterpartyRules';

export function selectCounterpartyRules(database: Database, profileId: string): CounterpartyRule[] {
  return database.select().from(counterpartyRules).where(eq(counterpartyRules.profileId, profileId)).all();
}

/** Settings that `changes` omits keep their values. */
export function upsertCounterpartyRule(
  database: Database,
  profileId: string,
  target: RuleTarget,
  changes: Partial<RuleSettings>,
): void {
  database
    .insert(counterpartyRules)
    .values({ profileId, ...target, ...changes })
    .onConflictDoUpdate({
      target: [counterpartyRules.profileId, counterpartyRules.counterpartyKey, counterpartyRules.direction],
      set: changes,
    })
    .run();
}
