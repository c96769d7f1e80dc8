/** A register as the tax service has it on record. */
export interface RegisterDetails {
  fiscalNumber: string;
  /** The register's number at its point of sale. */
  deskNumber: string;
  name: string;
  taxId: string;
  vatNumber?: string;
  sellerName: string;
  pointName: string;
  pointAddress: string;
}

export interface OfflineCredentials {
  sessionId: string;
  seed: string;
}

export interface OfflineSession extends OfflineCredentials {
  startTime: number;
  /** The position of the next document in the session; the begin document has 1. */
  nextIndex: number;
  previousHash?: string;
}

/** The total duration of the finished offline sessions of `month` (`YYYY-MM`). */
export interface OfflineUsage {
  month: string;
  durationMs: number;
}

export const ROUNDING_STEPS = [50, 10, 1] as const;

/** In minor units; 1 disables cash rounding. */
export type RoundingStep = (typeof ROUNDING_STEPS)[number];

export interface RegisterSettings {
  isTestMode: boolean;
  roundingStepMinor: RoundingStep;
}

/** Every `…Time` value of the register is epoch milliseconds on the fiscal server's clock. */
export interface CashRegister extends RegisterSettings {
  profileId: string;
  details: RegisterDetails;
  nextLocalNumber: number;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  lastDocumentTime: number;
  /** Null while the server bars offline work. */
  offlineCredentials: OfflineCredentials | null;
  /** Null while the register is online. */
  offlineSession: OfflineSession | null;
  offlineUsage: OfflineUsage | null;
  /** The last receipt that the server refused, until the cashier repeats or dismisses it. */
  rejectedReceipt: Pick<Receipt, 'id' | 'totalMinor'> | null;
  /** The shift in which receipts got new fiscal numbers, until the cashier opens its list. */
  renumberedShiftId: string | null;
}

export const PAYMENT_METHODS = ['cash', 'card'] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const VAT_PERCENTS = [20, 14, 7, 0] as const;

export type VatPercent = (typeof VAT_PERCENTS)[number];

export interface Product {
  name: string;
  unit: string;
  /** Includes VAT. */
  priceMinor: number;
  /** Null when the seller or the product is not subject to VAT. */
  vatPercent: VatPercent | null;
}

export interface CartItem extends Product {
  /** At most three decimals. */
  qty: number;
}

export interface ReceiptItem extends CartItem {
  costMinor: number;
  /** In a refund, the index of this item in the sale. */
  saleItemIndex?: number;
}

export type CashMovementKind = 'deposit' | 'withdrawal';

export type ReceiptKind = 'sale' | 'refund' | CashMovementKind;

export interface ReceiptContent {
  kind: ReceiptKind;
  /** Empty in a deposit or withdrawal. */
  items: ReceiptItem[];
  payment: PaymentMethod;
  /** Positive, after cash rounding. */
  totalMinor: number;
  roundingStepMinor: RoundingStep;
  /** The cash that the customer handed over, when there is change. */
  providedMinor: number | null;
}

/** `pending`: sent or about to be, with no reply yet. `offline`: numbered on the phone and not yet confirmed. */
export type ReceiptStatus = 'pending' | 'offline' | 'fiscal';

export interface Receipt extends ReceiptContent {
  id: string;
  profileId: string;
  shiftId: string;
  refundOf: string | null;
  status: ReceiptStatus;
  issuedAt: Date;
  /** Null only while pending. */
  fiscalNo: string | null;
  /** Earlier offline numbers that the server refused, oldest first. The customer's copy may have any of them. */
  replacedFiscalNos: string[];
  isIssuedOffline: boolean;
  /** The hash of the preceding offline document, which the verification link carries. */
  previousHash: string | null;
}

export interface VatTotal {
  /** 0 is VAT. Other types come only from receipts that another program issued in the shift. */
  type: number;
  name: string;
  letter: string;
  percent: number;
  turnoverMinor: number;
  vatMinor: number;
}

export interface TurnoverTotals {
  receiptCount: number;
  totalMinor: number;
  /** The item costs minus the total, so rounding up is negative. */
  roundingMinor: number;
  payments: { code: number; name: string; amountMinor: number }[];
  vatTotals: VatTotal[];
}

export interface ShiftTotals {
  sales: TurnoverTotals;
  refunds: TurnoverTotals;
  depositMinor: number;
  withdrawalMinor: number;
}

export interface Shift {
  id: string;
  profileId: string;
  register: RegisterDetails;
  isTest: boolean;
  status: 'open' | 'closed';
  openedAt: Date;
  closedAt: Date | null;
  openingFiscalNo: string;
  openingCashMinor: number;
  /** The Z report's fiscal number. An open shift that has one accepts only its closing document. */
  zNumber: string | null;
  zTotals: ShiftTotals | null;
}
