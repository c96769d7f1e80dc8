import type { IsoDate } from '../dates';

/** An official rate of the National Bank of Ukraine. */
export interface FxRate {
  currency: string;
  /** The day on which the rate is in force. */
  date: IsoDate;
  /** Hryvnias per one unit, as a decimal string. */
  rate: string;
}
