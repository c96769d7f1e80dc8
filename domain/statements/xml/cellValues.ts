import type { Cell } from '../types';

/** Other text than a number, such as `1,50`, stays text and is read as any other written amount. */
export function parseNumberValue(text: string): Cell {
  const value = Number(text);
  return Number.isFinite(value) ? value : text;
}

export function isTrueValue(text: string): boolean {
  return text === '1' || text.toLowerCase() === 'true';
}

/** A spreadsheet shows an ISO 8601 value as written, so its `Z` must not move it to another day in Kyiv. */
export function parseDateValue(text: string): Cell {
  return text.replace(/(:\d\d)(\.\d+)?Z?$/, '$1');
}
