import { eq } from 'drizzle-orm';
import type { FilingDetails } from '@/domain/filings/detailsForm';
import type { Database } from './database';
import { filingDetails } from './schema/filingDetails';

export function selectFilingDetails(database: Database, profileId: string): FilingDetails | undefined {
  return database.select().from(filingDetails).where(eq(filingDetails.profileId, profileId)).all().at(0)?.details;
}

export function upsertFilingDetails(database: Database, profileId: string, details: FilingDetails): void {
  database
    .insert(filingDetails)
    .values({ profileId, details })
    .onConflictDoUpdate({ target: filingDetails.profileId, set: { details } })
    .run();
}
