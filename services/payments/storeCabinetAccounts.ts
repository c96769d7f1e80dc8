import type { Database } from '@/db/database';
import { upsertRecipientAccount } from '@/db/recipientAccounts';
import type { IsoDate } from '@/domain/dates';
import { createRecipientSchema } from '@/domain/payments/recipientAccounts';
import type { RecipientDetails } from '@/domain/payments/types';
import { TAX_KINDS, type TaxKind } from '@/domain/tax/kinds';

/**
 * Stores the cabinet's accounts inside the caller's write transaction. Invalid and closed accounts are skipped.
 * So is a tax with several valid accounts, as after a move to another community: choosing one would be a guess.
 */
export function storeCabinetAccounts(
  database: Database,
  profileId: string,
  accounts: readonly (RecipientDetails & { kind: TaxKind })[],
  today: IsoDate,
): void {
  for (const kind of TAX_KINDS) {
    const schema = createRecipientSchema(kind, today);
    const validAccounts = accounts
      .filter((account) => account.kind === kind)
      .flatMap((account) => schema.safeParse(account).data ?? []);
    if (new Set(validAccounts.map(({ iban }) => iban)).size !== 1) continue;
    upsertRecipientAccount(database, profileId, { ...validAccounts[0], kind, origin: 'cabinet', date: today });
  }
}
