import type { ErrorCode } from '@/locales/types';
import type { FilingReceipt } from '../cabinet/types';
import type { DateRange } from '../dates';
import type { ReturnKind } from '../tax/kinds';
import type { FiledTotals } from '../tax/types';
import type { FilingDetails } from './detailsForm';

/** The proprietor as a return names them. `name` is the surname, the given name and the patronymic. */
export interface Filer extends FilingDetails {
  name: string;
  taxId: string;
}

/** One form of a return. The main form comes first in a list, then its annexes. */
export interface ReturnFile {
  fileName: string;
  /** In a generated file, each character stands for exactly one windows-1251 byte. */
  xml: string;
}

/** The user's choices for one declaration. */
export interface DeclarationOptions {
  includesEsvAnnex: boolean;
  isLeavingSimplifiedSystem: boolean;
  /** Replaces the headcount of the employee list. */
  employeeCount?: number;
}

export const DEFAULT_DECLARATION_OPTIONS: DeclarationOptions = {
  includesEsvAnnex: true,
  isLeavingSimplifiedSystem: false,
};

/** Rows 12 and 23 of a declaration. */
export type TaxTotals = Omit<FiledTotals, 'quarter'>;

/** What a declaration states for its own quarter, and what it quotes of the declaration before it. */
export interface DeclaredTotals {
  /** Row 08. Absent from totals that release 1.0.0 stored. */
  incomeMinor?: number;
  current?: FiledTotals;
  previous?: FiledTotals;
}

/** Where a quarter's filed figures come from. */
export type TotalsOrigin = 'manual' | 'cabinet' | 'filing' | 'nextFiling';

/** `signed`: confirmed and handed to the network, with no reply yet. `sent`: delivered, awaiting receipt 2. */
export type FilingStatus = 'draft' | 'signed' | 'sent' | 'accepted' | 'rejected';

export interface FilingKey {
  profileId: string;
  obligationId: string;
}

export interface Filing extends FilingKey {
  type: ReturnKind;
  period: DateRange;
  status: FilingStatus;
  options: DeclarationOptions;
  /** What left the phone. A draft is generated from current data, and holds files only once they were exported. */
  files: ReturnFile[];
  /** Set when `files` are accepted. An employer return states no totals. */
  totals: DeclaredTotals | null;
  /** True when `files` is the cabinet's copy of a return that another program filed. */
  isExternal: boolean;
  resendCount: number;
  submittedAt: Date | null;
  submissionId: string | null;
  /** When the cabinet was first and last searched, without result, after a request that got no reply. */
  firstSearchedAt: Date | null;
  lastSearchedAt: Date | null;
  receipts: Pick<FilingReceipt, 'number' | 'outcome' | 'text'>[];
  registrationNumber: string | null;
  /** Why the last submission failed; kept while the user fixes the draft. A refusal before any receipt has a code. */
  rejection: { text: string; errorCode?: ErrorCode } | null;
}
