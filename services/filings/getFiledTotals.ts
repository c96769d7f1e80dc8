import { selectExternalTotals } from '@/db/externalTotals';
import { selectFilingSummaries } from '@/db/filings';
import { selectObligationMarks } from '@/db/obligationMarks';
import { getYear } from '@/domain/dates';
import type { TotalsOrigin } from '@/domain/filings/types';
import { QUARTER_NUMBERS } from '@/domain/periods';
import type { FiledTotals } from '@/domain/tax/types';
import type { CoreDependencies } from '../dependencies';

type SourcedTotals = FiledTotals & { origin: TotalsOrigin };

function addOrigin(totals: FiledTotals | undefined, origin: TotalsOrigin): SourcedTotals[] {
  return totals ? [{ ...totals, origin }] : [];
}

/**
 * The filed figures of each quarter of `year` for which they are known. Typed figures and the cabinet's copy come
 * first, since a declaration can be replaced outside the app; then the quarter's own accepted declaration; then the
 * previous-period rows of the next one.
 */
export function getFiledTotals({ database }: CoreDependencies, profileId: string, year: number): SourcedTotals[] {
  // The user can withdraw the mark of an exported declaration, and its figures go with it.
  const filedIds = new Set(selectObligationMarks(database, profileId).map((mark) => mark.obligationId));
  const filings = selectFilingSummaries(database, profileId).filter(
    ({ obligationId, period }) => filedIds.has(obligationId) && getYear(period.endDate) === year,
  );
  const candidates: SourcedTotals[] = [
    ...selectExternalTotals(database, profileId, year),
    ...filings.flatMap(({ totals }) => addOrigin(totals?.current, 'filing')),
    ...filings.flatMap(({ totals }) => addOrigin(totals?.previous, 'nextFiling')),
  ];
  return QUARTER_NUMBERS.flatMap((quarter) => candidates.find((totals) => totals.quarter === quarter) ?? []);
}
