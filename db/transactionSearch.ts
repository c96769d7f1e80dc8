import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import { parseAmountInput } from '@/domain/money';
import { parseSearchTerms, type SearchTerm } from '@/domain/transactions/searchTerms';
import { transactions } from './schema/transactions';

const GLOB_WILDCARDS = ['*', '?', '['];

/** Inside brackets, a wildcard stands for itself. */
function toGlob(spellings: string[]): string {
  return spellings.length > 1 || GLOB_WILDCARDS.includes(spellings[0]) ? `[${spellings.join('')}]` : spellings[0];
}

/** SQLite cannot fold Cyrillic case, so the pattern lists every spelling of each character. */
function containsTerm([firstSpellings, ...laterSpellings]: SearchTerm): SQL | undefined {
  // SQLite scans for a literal first character three times as fast as for a bracketed list.
  const patterns = firstSpellings.map((first) => `*${[[first], ...laterSpellings].map(toGlob).join('')}*`);
  const columns = [transactions.description, transactions.counterparty];
  return or(...patterns.flatMap((pattern) => columns.map((column) => sql`${column} glob ${pattern}`)));
}

/** Matches rows that contain every word of `query`, or whose amount or tax ID it is. */
export function matchesSearch(query: string): SQL | undefined {
  const containsTerms = and(...parseSearchTerms(query).map(containsTerm));
  const amountMinor = parseAmountInput(query.replace(/^\s*[-−+]/, ''));
  if (amountMinor === undefined) return containsTerms;
  return or(
    containsTerms,
    sql`abs(${transactions.amountMinor}) = ${amountMinor}`,
    eq(transactions.counterpartyTaxId, query.trim()),
  );
}
