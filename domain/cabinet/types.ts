import type { IsoDate } from '../dates';
import type { RecipientDetails } from '../payments/types';
import type { TaxGroup } from '../profiles/types';
import type { TaxKind } from '../tax/kinds';

/** A business activity (КВЕД). */
interface Activity {
  code: string;
  name: string;
}

/** The registration data that the tax service holds. The cabinet may omit any part of it. */
export interface PayerCard {
  fullName?: string;
  address?: string;
  /** Four digits. */
  taxOfficeCode?: string;
  taxOfficeName?: string;
  group?: TaxGroup;
  /** The date from which `group` applies. */
  groupStartDate?: IsoDate;
  /** The main activity comes first. */
  activities: Activity[];
}

/** `assessedMinor` and `paidMinor` are totals of the current year. */
export interface TaxBalance {
  assessedMinor: number;
  paidMinor: number;
  debtMinor: number;
  penaltyMinor: number;
  overpayMinor: number;
}

/** The tax service's balance of one tax at one tax office. */
export interface TaxAccount extends TaxBalance {
  /** Absent for a tax that the app does not calculate. */
  kind?: TaxKind;
  name: string;
  taxOfficeName: string;
  /** Where this tax is paid. */
  recipient?: RecipientDetails;
}

export interface CabinetSnapshot {
  profileId: string;
  fetchedAt: Date;
  items: TaxAccount[];
  payerCard: PayerCard;
}

/** A receipt (квитанція) for a submitted return. */
export interface FilingReceipt {
  /** 1 confirms delivery; 2 registers or refuses the return. */
  number: 1 | 2;
  /** `accepted` and `rejected` are final. Receipt 1 is `pending` unless it is itself a refusal. */
  outcome: 'pending' | 'accepted' | 'rejected';
  /** The result and the reasons in the tax service's words. Empty when the receipt could not be decrypted. */
  text: string;
  registrationNumber?: string;
  issuedAt?: Date;
}

/** An entry of the cabinet's register of filed documents. */
export interface FiledDocument {
  id: string;
  year: number;
  /** Such as `F0103309`. */
  formCode: string;
  /** `C_DOC_CNT` of the filed XML. */
  sequenceNumber?: number;
  receivedAt?: Date;
  registrationNumber?: string;
  statusText: string;
}
