import type { DateRange, IsoDate } from '../dates';
import type { StatementRow } from '../transactions/types';

export const BANK_PROVIDERS = ['monobank', 'privatbank', 'novapay'] as const;

export type BankProvider = (typeof BANK_PROVIDERS)[number];

export interface BankRow extends StatementRow {
  /** The same for an operation in every reply, and unique within its account. */
  externalId: string;
}

/** A row that the bank has authorised but not settled. */
type Hold = Pick<BankRow, 'externalId' | 'date'>;

/** One reply to a request for a range of dates. */
export interface StatementPage {
  rows: BankRow[];
  /** Operations that the bank now reports as reversed or rejected. */
  removedExternalIds: string[];
  holds?: Hold[];
  /** Present when the range has more rows; pass it to the next request. */
  nextCursor?: string;
  /** The range precedes the account's history, so no earlier range has rows either. */
  isBeforeHistory?: boolean;
  /** The rows do not add up to the bank's balances, so some may be missing. */
  isUnbalanced?: boolean;
  /** Rows from this date on can still change at the bank. */
  refreshStartDate: IsoDate;
}

/** What a sync needs in order to continue. It is stored after every page. */
export interface AccountSyncState {
  /** Dates that need no request until the next refresh. */
  fetchedRanges: DateRange[];
  /** Fetched, but not counted as covered. */
  unbalancedRanges: DateRange[];
  holds: Hold[];
  /** A range of which only the first pages are stored. */
  partialWindow?: { range: DateRange; cursor: string; unseenHoldIds: string[] };
  /** The first date that the next refresh reads again. */
  refreshStartDate?: IsoDate;
}
