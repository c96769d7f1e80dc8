import type { Cell } from '../types';

/** Other text than a number, such as `1,50`, stays text and is read as any other written amount. */
export function parseNumberValue(text: string): Cell {
  const value = Number(text);
  // `Number` alone reads `0x10`, and `parseFloat` alone reads the start of `1,50`.
  return Number.isFinite(value) && value === Number.parseFloat(text) ? value : text;
}

export function isTrueValue(text: string): boolean {
  return text === '1' || text.toLowerCase() === 'true';
}

/** A spreadsheet shows an ISO 8601 value as written, so `Z` or `+00:00` must not move it to another day. */
export function parseDateValue(text: string): Cell {
  return text.replace(/(:\d\d)(\.\d+)?(Z|\+00:?00)?$/, '$1');
}
