import { groupBy } from '../collections';
import type { IsoDate } from '../dates';
import { memoize } from '../memoize';
import { foldText } from '../text';

export interface ComparableRow {
  date: IsoDate;
  amountMinor: number;
  currency: string;
  counterparty: string;
  counterpartyTaxId?: string | null;
}

function normalizeCounterparty(name: string): string {
  return foldText(name)
    .replace(/[\s"'«»“”„.,]/g, '')
    .replace(/i/g, 'і');
}

/**
 * Returns, for each of `rows`, the candidate that it duplicates. A candidate is used once, so the nth of several equal
 * rows matches only if n are stored: this is the occurrence index. Date, amount and currency must be equal, and so must
 * the counterparty's name or tax ID, except for a candidate that `ignoresCounterparty` accepts.
 */
export function matchDuplicates<Candidate extends ComparableRow>(
  rows: readonly ComparableRow[],
  candidates: readonly Candidate[],
  ignoresCounterparty: (candidate: Candidate) => boolean,
): (Candidate | undefined)[] {
  const matches = rows.map((): Candidate | undefined => undefined);
  const usedCandidates = new Set<Candidate>();

  function runPass(passCandidates: readonly Candidate[], getEvidence: (row: ComparableRow) => string): void {
    const unusedCandidates = passCandidates.filter((candidate) => !usedCandidates.has(candidate));
    if (unusedCandidates.length === 0) return;
    const getKey = (row: ComparableRow) => `${row.date}|${row.amountMinor}|${row.currency}|${getEvidence(row)}`;
    // Reversed, so that `pop` yields candidates in their stored order.
    const candidatesByKey = groupBy(unusedCandidates.reverse(), getKey);
    rows.forEach((row, rowIndex) => {
      const match = matches[rowIndex] ? undefined : candidatesByKey.get(getKey(row))?.pop();
      if (!match) return;
      matches[rowIndex] = match;
      usedCandidates.add(match);
    });
  }

  const getNameKey = memoize(normalizeCounterparty);
  runPass(candidates, (row) => getNameKey(row.counterparty));
  runPass(
    candidates.filter((candidate) => candidate.counterpartyTaxId),
    (row) => row.counterpartyTaxId ?? '',
  );
  runPass(candidates.filter(ignoresCounterparty), () => '');
  return matches;
}
