import { sortBy } from '../collections';
import { shiftMonths, type IsoDate } from '../dates';
import { isTaxKind } from '../tax/kinds';
import type { Obligation } from './types';

export interface Checklist {
  /** By due date, so overdue items come first. */
  open: Obligation[];
  /** Items whose window opens within three months. */
  upcoming: Obligation[];
  /** The most recently paid or filed first. */
  done: Obligation[];
  /** Past items that the app cannot verify, the latest first. */
  uncovered: Obligation[];
}

const UPCOMING_MONTH_COUNT = 3;
const PREVIEW_LIMITS = { overdue: 3, open: 5, unverified: 2, minDone: 2, maxDone: 3, total: 6 };

/** Whether something is left to pay or to file, as far as the app knows. */
export function isOutstanding({ kind, status, remainingMinor }: Obligation): boolean {
  return isTaxKind(kind) ? remainingMinor > 0 : status !== 'paid';
}

export function isMarkedNotRequired({ allocations }: Obligation): boolean {
  return allocations.some(({ origin }) => origin === 'notRequired');
}

/** Whether the obligation needs the user now. A tax that is zero only because its income is unknown does. */
export function isOpen({ status, windowStartDate }: Obligation, today: IsoDate): boolean {
  return windowStartDate <= today && status !== 'paid' && status !== 'uncovered';
}

/** `obligations` are sorted by due date. */
export function buildChecklist(obligations: readonly Obligation[], today: IsoDate): Checklist {
  const done = obligations.filter(({ status, allocations }) => status === 'paid' && allocations.length > 0);
  const upcomingEndDate = shiftMonths(today, UPCOMING_MONTH_COUNT);
  return {
    open: obligations.filter((obligation) => isOpen(obligation, today)),
    upcoming: obligations
      .filter(isOutstanding)
      .filter(({ windowStartDate }) => today < windowStartDate && windowStartDate <= upcomingEndDate),
    done: sortBy(done, ({ allocations }) => allocations[allocations.length - 1].date).reverse(),
    uncovered: obligations.filter(({ status }) => status === 'uncovered').reverse(),
  };
}

/** The few items that Home shows. Old debts cannot displace all that can still be paid on time. */
export function getChecklistPreview({ open, done, uncovered }: Checklist) {
  const overdue = open.filter(({ status }) => status === 'overdue');
  const current = open.filter(({ status }) => status !== 'overdue');
  const overdueCount = Math.max(PREVIEW_LIMITS.overdue, PREVIEW_LIMITS.open - current.length);
  const openItems = [...overdue.slice(0, overdueCount), ...current].slice(0, PREVIEW_LIMITS.open);
  const doneCount = Math.max(PREVIEW_LIMITS.minDone, PREVIEW_LIMITS.total - openItems.length);
  return {
    openItems,
    // The tax on imported income whose payment no statement shows; otherwise an old statement would change nothing.
    unverifiedItems: uncovered
      .filter(({ calcTrace, remainingMinor }) => calcTrace.formula === 'cumulative' && remainingMinor > 0)
      .slice(0, PREVIEW_LIMITS.unverified)
      .reverse(),
    doneItems: done.slice(0, Math.min(doneCount, PREVIEW_LIMITS.maxDone)),
    hiddenOpenCount: open.length - openItems.length,
  };
}
