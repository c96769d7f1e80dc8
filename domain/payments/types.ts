import type { DateRange, IsoDate } from '../dates';
import type { TaxKind } from '../tax/kinds';
import type { CalculatedObligation } from '../tax/types';
import type { TaxPaymentKind } from './budgetCodes';

/**
 * `paid` also means filed or not required, for a return, and nothing to pay, for a final amount that is not positive.
 * `uncovered` is past due with no statement that could show the payment.
 */
export type ObligationStatus = 'due' | 'partly' | 'paid' | 'overdue' | 'uncovered';

/** A record that an obligation was settled outside the statements. */
export interface ObligationMark {
  obligationId: string;
  /**
   * `manual` is the user's word; `filing` is a return that the tax service accepted from the app; `notRequired` is
   * the user's word that an employer return has nothing to report.
   */
  origin: 'manual' | 'filing' | 'notRequired';
  date: IsoDate;
  /** What was paid elsewhere. A later increase of the obligation is still owed. */
  amountMinor: number;
  /** The payments that already settled this or an earlier obligation, so none of them is the marked payment. */
  priorTransactionIds: number[];
}

/** The part of a payment, mark or credit that settles one obligation. */
export interface Allocation {
  /** `credit` is the negative amount of another quarter. */
  origin: 'statement' | 'credit' | ObligationMark['origin'];
  date: IsoDate;
  amountMinor: number;
  /** Present when `origin` is `statement`. */
  transactionId?: number;
}

export interface Obligation extends CalculatedObligation {
  profileId: string;
  paidMinor: number;
  /** What is left to pay; never negative, and zero once `status` is `paid`. */
  remainingMinor: number;
  status: ObligationStatus;
  /** False when a timely payment could be missing from the statements, even if `status` is `overdue`. */
  isCoveredByStatements: boolean;
  /** In date order. Their amounts sum to `paidMinor`. */
  allocations: Allocation[];
  /** The rest of an earlier payment, which settles this obligation only once the user links it. */
  unconfirmedSurplus?: Pick<Allocation, 'date' | 'amountMinor'>;
}

export interface TaxObligation extends Obligation {
  kind: TaxKind;
}

/** A statement row that pays a tax, or returns one. */
export interface TaxTransfer {
  transactionId: number;
  date: IsoDate;
  /** Positive, in hryvnias, in either direction. */
  amountMinor: number;
  kind: TaxPaymentKind;
  counterparty: string;
  description: string;
  counterpartyIban?: string;
  counterpartyTaxId?: string;
  budgetCode?: string;
  /** The period that the purpose names. */
  period?: DateRange;
  /** The purpose says that it repays a debt, so it prepays nothing. */
  isDebtPayment?: boolean;
  /** The user's correction: an obligation's id, or null for a payment that settles nothing. */
  linkedObligationId?: string | null;
}

export interface RecipientDetails {
  iban: string;
  recipientName: string;
  /** ЄДРПОУ, eight digits. */
  recipientCode: string;
}

export interface RecipientAccount extends RecipientDetails {
  kind: TaxKind;
  origin: 'cabinet' | 'statement' | 'manual' | 'confirmed';
  /** When the account was fetched, paid to, entered or confirmed. */
  date: IsoDate;
}
