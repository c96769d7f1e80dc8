import type { IsoDate } from '../dates';

export type TaxGroup = 1 | 2 | 3;

/** The tax settings in force from `startDate` until the next regime starts. */
export interface TaxRegime {
  startDate: IsoDate;
  group: TaxGroup;
  vatPayer: boolean;
  /** The local council's single tax rate for groups 1-2. The legal maximum applies when it is absent. */
  localRatePercent?: number;
}

export interface Profile {
  id: string;
  name: string;
  taxId: string;
  regDate: IsoDate;
  hasEmployees: boolean;
  /** Four digits, or empty until the user supplies it. */
  taxOfficeCode: string;
  /** Never empty, sorted by `startDate`; the first starts on `regDate`. */
  taxRegimes: TaxRegime[];
  createdAt: Date;
}
