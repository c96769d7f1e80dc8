import { and, eq } from 'drizzle-orm';
import type { RecipientAccount } from '@/domain/payments/types';
import type { TaxKind } from '@/domain/tax/kinds';
import type { Database } from './database';
import { recipientAccounts } from './schema/recipientAccounts';

export function selectRecipientAccounts(database: Database, profileId: string): RecipientAccount[] {
  return database.select().from(recipientAccounts).where(eq(recipientAccounts.profileId, profileId)).all();
}

export function upsertRecipientAccount(database: Database, profileId: string, account: RecipientAccount): void {
  database
    .insert(recipientAccounts)
    .values({ ...account, profileId })
    .onConflictDoUpdate({ target: [recipientAccounts.profileId, recipientAccounts.kind], set: account })
    .run();
}

export function deleteRecipientAccount(database: Database, profileId: string, kind: TaxKind): void {
  database
    .delete(recipientAccounts)
    .where(and(eq(recipientAccounts.profileId, profileId), eq(recipientAccounts.kind, kind)))
    .run();
}
