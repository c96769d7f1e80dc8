import type { IsoDate } from '@/domain/dates';

export type CustomerName = 'freelancer' | 'shop';

export interface FakeAccount {
  id: string;
  customerName: CustomerName;
  iban: string;
  currency: string;
  kind: 'business' | 'personal' | 'distribution';
}

export interface Party {
  name: string;
  taxId?: string;
  iban?: string;
}

/** One movement on an account, before a server puts it into its bank's format. */
export interface Operation {
  id: string;
  accountId: string;
  date: IsoDate;
  /** `HH:mm:ss` in Kyiv. */
  time: string;
  /** A credit is positive. */
  amountMinor: number;
  counterparty: Party;
  purpose: string;
  /** `posted` when omitted. `pending` is a hold at monobank, `p` at PrivatBank and `New` at NovaPay. */
  status?: 'posted' | 'pending' | 'reversed' | 'rejected';
  /** monobank's `description`, where it is not derived from the counterparty. */
  caption?: string;
  mcc?: number;
  budgetCode?: string;
  /** Replaces or adds fields of the row as the server sends it. */
  wireFields?: Record<string, string | number | undefined>;
}
