import { deleteRecipientAccount, selectRecipientAccounts, upsertRecipientAccount } from '@/db/recipientAccounts';
import {
  chooseRecipient,
  createRecipientSchema,
  learnRecipientAccount,
  type Recipient,
} from '@/domain/payments/recipientAccounts';
import type { RecipientDetails } from '@/domain/payments/types';
import type { TaxKind } from '@/domain/tax/kinds';
import type { AppDependencies, CoreDependencies } from '../dependencies';
import { getToday } from '../getToday';
import { writeProfileData } from '../profiles/writeProfileData';
import { getTaxTransfers } from './getTaxTransfers';

/** The account for payments of `kind`. Offer it only when its status is `ready`. */
export function getRecipient(dependencies: CoreDependencies, profileId: string, kind: TaxKind): Recipient | undefined {
  return chooseRecipient(
    selectRecipientAccounts(dependencies.database, profileId).find((account) => account.kind === kind),
    learnRecipientAccount(kind, getTaxTransfers(dependencies, profileId).payments),
    getToday(dependencies),
  );
}

/** Saves an account that the user entered, or confirmed as still valid. */
export function saveRecipient(
  dependencies: AppDependencies,
  profileId: string,
  { kind, origin, ...details }: RecipientDetails & { kind: TaxKind; origin: 'manual' | 'confirmed' },
): void {
  const date = getToday(dependencies);
  const account = { ...createRecipientSchema(kind, date).parse(details), kind, origin, date };
  writeProfileData(dependencies, profileId, (database) => upsertRecipientAccount(database, profileId, account));
}

export function removeRecipient(dependencies: AppDependencies, profileId: string, kind: TaxKind): void {
  writeProfileData(dependencies, profileId, (database) => deleteRecipientAccount(database, profileId, kind));
}
