import { and, between, eq } from 'drizzle-orm';
import type { DateRange } from '@/domain/dates';
import type { FxRate } from '@/domain/rates/fxRate';
import type { Database } from './database';
import { fxRates } from './schema/fxRates';

export function selectFxRates(database: Database, currency: string, { startDate, endDate }: DateRange): FxRate[] {
  return database
    .select()
    .from(fxRates)
    .where(and(eq(fxRates.currency, currency), between(fxRates.date, startDate, endDate)))
    .all();
}

export function insertFxRates(database: Database, rates: FxRate[]): void {
  if (rates.length > 0) database.insert(fxRates).values(rates).onConflictDoNothing().run();
}
