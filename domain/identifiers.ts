import { isValidIBAN } from 'ibantools';

const TAX_ID_WEIGHTS = [-1, 5, 7, 9, 4, 6, 10, 5, 7];

/** The weighted digit sum modulo 11, non-negative even when the sum is negative. */
function getWeightedRemainder(digits: string, weights: number[]): number {
  const sum = weights.reduce((total, weight, index) => total + weight * Number(digits[index]), 0);
  return ((sum % 11) + 11) % 11;
}

/** Validates an individual's tax ID (РНОКПП). */
export function isValidTaxId(taxId: string): boolean {
  if (!/^\d{10}$/.test(taxId) || Number(taxId) === 0) return false;
  return getWeightedRemainder(taxId, TAX_ID_WEIGHTS) % 10 === Number(taxId[9]);
}

/** Validates a legal entity's code (ЄДРПОУ). */
export function isValidCompanyCode(code: string): boolean {
  if (!/^\d{8}$/.test(code) || Number(code) === 0) return false;
  const weights = '345'.includes(code[0]) ? [7, 1, 2, 3, 4, 5, 6] : [1, 2, 3, 4, 5, 6, 7];
  const remainder = getWeightedRemainder(code, weights);
  if (remainder < 10) return remainder === Number(code[7]);
  const secondPassWeights = weights.map((weight) => weight + 2);
  return getWeightedRemainder(code, secondPassWeights) % 10 === Number(code[7]);
}

export function normalizeIban(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

export function isValidUkrainianIban(iban: string): boolean {
  return iban.startsWith('UA') && isValidIBAN(iban);
}
