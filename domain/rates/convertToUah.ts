import { multiplyAmount } from '../money';

export const HOME_CURRENCY_RATE = '1';

export function convertToUah(amountMinor: number, rate: string): number {
  // Most rows are in hryvnias, and an import would spend its time on exact multiplications by one.
  return rate === HOME_CURRENCY_RATE || amountMinor === 0 ? amountMinor : multiplyAmount(amountMinor, rate);
}
