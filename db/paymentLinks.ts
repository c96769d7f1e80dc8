import { eq } from 'drizzle-orm';
import type { Database } from './database';
import { paymentLinks } from './schema/paymentLinks';

type PaymentLink = typeof paymentLinks.$inferSelect;

export function selectPaymentLinks(database: Database, profileId: string): PaymentLink[] {
  return database.select().from(paymentLinks).where(eq(paymentLinks.profileId, profileId)).all();
}

export function upsertPaymentLink(database: Database, link: PaymentLink): void {
  database
    .insert(paymentLinks)
    .values(link)
    .onConflictDoUpdate({ target: paymentLinks.transactionId, set: { obligationId: link.obligationId } })
    .run();
}
