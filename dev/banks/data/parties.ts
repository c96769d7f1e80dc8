import { composeIBAN } from 'ibantools';
import { isValidCompanyCode, isValidTaxId } from '@/domain/identifiers';
import type { Party } from './types';

export const BANK_CODES = { monobank: '322001', privatbank: '305299', novapay: '935871', treasury: '899998' };

export function buildIban(bank: keyof typeof BANK_CODES, accountNumber: string): string {
  const iban = composeIBAN({ countryCode: 'UA', bban: BANK_CODES[bank] + accountNumber.padStart(19, '0') });
  if (!iban) throw new Error(`buildIban: invalid accountNumber="${accountNumber}"`);
  return iban;
}

function appendCheckDigit(digits: string, isValid: (code: string) => boolean): string {
  const code = [...'0123456789'].map((checkDigit) => digits + checkDigit).find(isValid);
  if (!code) throw new Error(`appendCheckDigit: no check digit completes digits="${digits}"`);
  return code;
}

/** `serialNumber` has three digits and makes the synthetic identifiers unique. */
export function buildCompany(name: string, serialNumber: number): Party {
  const taxId = appendCheckDigit(`9900${serialNumber}`, isValidCompanyCode);
  return { name, taxId, iban: buildIban('privatbank', `26009999007${serialNumber}`) };
}

export function buildPerson(name: string, serialNumber: number): Party {
  const taxId = appendCheckDigit(`990007${serialNumber}`, isValidTaxId);
  return { name, taxId, iban: buildIban('privatbank', `26209999007${serialNumber}`) };
}
