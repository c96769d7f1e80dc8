import { sumBy } from '../collections';
import { foldText } from '../text';
import { getAmounts } from './columnSamples';
import type { TableHeader } from './findHeader';
import { interpretHeader, REFUND_PATTERN } from './headerVocabulary';
import type { Columns } from './types';

const TOTAL_PATTERN = /[ву]сього|разом|загал|підсум|скориг|итого|всего|total/;
/** In a bank's layout this header means a card number. */
const CARD_PATTERN = /^(на )?карт/;

/**
 * An income book splits a day's amount, as into cash and card. Returns the later column that holds the sum of the
 * columns from `firstIndex` on, less refunds. A fee or a debit ends the search, since income is counted before them.
 */
function findTotalColumn({ headers, sampleRows }: TableHeader, firstIndex: number): number | undefined {
  const parts = [getAmounts(sampleRows, firstIndex)];
  for (let index = firstIndex + 1; index < headers.length; index += 1) {
    const text = foldText(headers[index]);
    const kind = CARD_PATTERN.test(text) || REFUND_PATTERN.test(text) ? 'amount' : interpretHeader(text)?.kind;
    if (kind && kind !== 'amount' && kind !== 'credit') return undefined;
    const amounts = getAmounts(sampleRows, index);
    const isTotal =
      TOTAL_PATTERN.test(text) &&
      amounts.every((amount, rowIndex) => amount === sumBy(parts, (part) => part[rowIndex]));
    if (isTotal && parts.slice(1).some((part) => part.some(Boolean))) return index;
    parts.push(REFUND_PATTERN.test(text) ? amounts.map((amount) => -Math.abs(amount)) : amounts);
  }
  return undefined;
}

/** Whether an unused column has amounts, and a header that fits as well as that of `columnIndex`. */
function hasEquivalentColumn(
  { headers, sampleRows }: TableHeader,
  columnIndex: number,
  usedIndexes: number[],
): boolean {
  const meaning = interpretHeader(headers[columnIndex]);
  return headers.some((text, index) => {
    const other = usedIndexes.includes(index) ? undefined : interpretHeader(text);
    return (
      other &&
      other.kind === meaning?.kind &&
      other.rank === meaning.rank &&
      getAmounts(sampleRows, index).some(Boolean)
    );
  });
}

/** Moves the amount in `columns` to the total of its parts. Returns whether it may still be only one part. */
export function resolveSplitAmount(header: TableHeader, columns: Columns): boolean {
  const role = columns.amount === undefined ? 'credit' : 'amount';
  const columnIndex = columns[role];
  if (columnIndex === undefined) return false;
  const totalIndex = findTotalColumn(header, columnIndex);
  columns[role] = totalIndex ?? columnIndex;
  return totalIndex === undefined && hasEquivalentColumn(header, columnIndex, Object.values(columns));
}
