import { listSpellings } from '../text';

/** Keeps a pasted page within SQLite's limits on the size of a query. */
const MAX_QUERY_LENGTH = 200;

/** One word of a search: for each of its characters, the characters that match it. */
export type SearchTerm = string[][];

/** The terms that a row's text must all contain. */
export function parseSearchTerms(query: string): SearchTerm[] {
  const words = query.slice(0, MAX_QUERY_LENGTH).match(/[^\s"«»“”„\0]+/g) ?? [];
  return words.map((word) => [...word].map(listSpellings));
}
