import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { VatPercent } from '@/domain/register/types';
import { createProfileIdColumn } from './profiles';

/** Each item that the register has sold, at its latest price. A higher `id` is a more recent sale. */
export const products = sqliteTable(
  'products',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    profileId: createProfileIdColumn(),
    name: text('name').notNull(),
    /** SQLite does not fold Cyrillic case. */
    foldedName: text('folded_name').notNull(),
    unit: text('unit').notNull(),
    priceMinor: integer('price_minor').notNull(),
    vatPercent: integer('vat_percent').$type<VatPercent>(),
    /** The seller's status at the time of the sale. */
    isVatPayer: integer('is_vat_payer', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    uniqueIndex('products_name').on(table.profileId, table.foldedName),
    index('products_recent').on(table.profileId),
  ],
);
