import { and, desc, eq, sql } from 'drizzle-orm';
import type { Product } from '@/domain/register/types';
import { foldText } from '@/domain/text';
import type { Database } from './database';
import { products } from './schema/products';

interface Seller {
  profileId: string;
  isVatPayer: boolean;
}

/** The most recently sold products whose name contains `searchText`. */
export function selectRecentProducts(
  database: Database,
  { profileId, isVatPayer }: Seller,
  { searchText, limit }: { searchText: string; limit: number },
): Product[] {
  const { name, unit, priceMinor, vatPercent } = products;
  return database
    .select({ name, unit, priceMinor, vatPercent })
    .from(products)
    .where(
      and(
        eq(products.profileId, profileId),
        eq(products.isVatPayer, isVatPayer),
        sql`instr(${products.foldedName}, ${foldText(searchText)}) > 0`,
      ),
    )
    .orderBy(desc(products.id))
    .limit(limit)
    .all();
}

/** Stores the product as the most recent one, in place of any with the same name. */
export function replaceProduct(
  database: Database,
  { profileId, isVatPayer }: Seller,
  { name, unit, priceMinor, vatPercent }: Product,
): void {
  const foldedName = foldText(name);
  database
    .delete(products)
    .where(and(eq(products.profileId, profileId), eq(products.foldedName, foldedName)))
    .run();
  database.insert(products).values({ profileId, isVatPayer, name, foldedName, unit, priceMinor, vatPercent }).run();
}
