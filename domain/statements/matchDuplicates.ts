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
  counterpartyIban?: string | null;
  description: string;
}

type MatchCondition = (row: ComparableRow, candidate: ComparableRow) => boolean;

/** Bounds the search for a similar description among thousands of otherwise equal rows. */
const MAX_COMPARED_CANDIDATE_COUNT = 50;

function normalizeText(text: string): string {
  return foldText(text)
    .replace(/[\s"'«»“”„.,]/g, '')
    .replace(/i/g, 'і');
}

/** The Treasury and banks have one tax ID for accounts with unrelated names. */
const haveCompatibleIbans: MatchCondition = ({ counterpartyIban: left }, { counterpartyIban: right }) =>
  !left || !right || left === right;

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
  const getTextKey = memoize(normalizeText);

  /** A bank's API can prefix a purpose, and its file can cut one short. */
  function haveSimilarDescriptions(row: ComparableRow, candidate: ComparableRow): boolean {
    const [left, right] = [getTextKey(row.description), getTextKey(candidate.description)];
    return left !== '' && right !== '' && (left.includes(right) || right.includes(left));
  }

  function runPass(
    passCandidates: readonly Candidate[],
    getEvidence: (row: ComparableRow) => string,
    isMatch: MatchCondition,
  ): void {
    const unusedCandidates = passCandidates.filter((candidate) => !usedCandidates.has(candidate));
    if (unusedCandidates.length === 0) return;
    const getKey = (row: ComparableRow) => `${row.date}|${row.amountMinor}|${row.currency}|${getEvidence(row)}`;
    const candidatesByKey = groupBy(unusedCandidates, getKey);
    rows.forEach((row, rowIndex) => {
      const group = (matches[rowIndex] ? undefined : candidatesByKey.get(getKey(row))) ?? [];
      const index = group.slice(0, MAX_COMPARED_CANDIDATE_COUNT).findIndex((candidate) => isMatch(row, candidate));
      if (index < 0) return;
      const [match] = group.splice(index, 1);
      matches[rowIndex] = match;
      usedCandidates.add(match);
    });
  }

  /** Equal rows pair by description before order: one of them can be a sale and another a loan. */
  function matchByEvidence(
    passCandidates: readonly Candidate[],
    getEvidence: (row: ComparableRow) => string,
    canMatch: MatchCondition = () => true,
  ): void {
    runPass(passCandidates, (row) => `${getEvidence(row)}|${row.description}`, canMatch);
    runPass(
      passCandidates,
      getEvidence,
      (row, candidate) => canMatch(row, candidate) && haveSimilarDescriptions(row, candidate),
    );
    runPass(passCandidates, getEvidence, canMatch);
  }

  matchByEvidence(candidates, (row) => getTextKey(row.counterparty));
  matchByEvidence(
    candidates.filter((candidate) => candidate.counterpartyTaxId),
    (row) => row.counterpartyTaxId ?? '',
    haveCompatibleIbans,
  );
  matchByEvidence(candidates.filter(ignoresCounterparty), () => '');
  return matches;
}
