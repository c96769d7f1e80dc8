import { z } from 'zod';
import type { IsoDate } from '../dates';
import { dateField, withErrorCode } from '../formFields';
import { isValidTaxId } from '../identifiers';
import { parseDecimalInput } from '../money';
import { getMaxLocalRate, LATEST_RULE_YEAR } from '../tax/ruleYears';
import type { TaxRegime } from './types';

/** Ukraine has registered sole proprietors since 1991. */
const EARLIEST_REG_DATE = '1991-01-01';
const MAX_NAME_LENGTH = 120;
/** The office codes that the tax service's return schemas accept. */
const TAX_OFFICE_CODE_PATTERN =
  /^(0[1-9]\d{2}|1\d{3}|2[0-8]\d{2}|3070|3[1-5]00|9001|9191|9393|9494|9900|9911|9970|999[1-9])$/;

const removeWhitespace = (text: string) => text.replace(/\s/g, '');
const normalizeName = (text: string) => text.replace(/\s+/g, ' ').trim().replace(/^ФОП /i, '');

/** The cabinet shows the codes of regions 1 to 9 without their leading zero. */
export const taxOfficeCodeField = z
  .string()
  .transform(removeWhitespace)
  .transform((code) => (code.length === 3 ? `0${code}` : code))
  .refine((code) => code === '' || TAX_OFFICE_CODE_PATTERN.test(code), withErrorCode('profile.errors.taxOfficeCode'));

export function createProfileDetailsSchema(today: IsoDate) {
  return z.object({
    name: z
      .string()
      .transform(normalizeName)
      .refine((name) => name.includes(' '), withErrorCode('profile.errors.incompleteName'))
      .refine((name) => name.length <= MAX_NAME_LENGTH, withErrorCode('profile.errors.longName')),
    taxId: z
      .string()
      .transform(removeWhitespace)
      .refine((taxId) => /^\d{10}$/.test(taxId), withErrorCode('profile.errors.taxIdLength'))
      .refine(isValidTaxId, withErrorCode('profile.errors.taxIdChecksum')),
    regDate: dateField
      .refine((date) => date >= EARLIEST_REG_DATE, withErrorCode('profile.errors.earlyRegDate'))
      .refine((date) => date <= today, withErrorCode('common.errors.futureDate')),
    taxOfficeCode: taxOfficeCodeField,
    hasEmployees: z.boolean(),
  });
}

export const taxSettingsSchema = z
  .object({ group: z.literal([1, 2, 3]), vatPayer: z.boolean(), localRate: z.string() })
  .transform(({ group, vatPayer, localRate }, context): Omit<TaxRegime, 'startDate'> => {
    if (group === 3) return { group, vatPayer };
    if (localRate.trim() === '') return { group, vatPayer: false };

    const rate = parseDecimalInput(localRate.replace('%', ''), 2);
    if (rate === undefined || Number(rate) > getMaxLocalRate(LATEST_RULE_YEAR, group)) {
      context.addIssue({ code: 'custom', path: ['localRate'], ...withErrorCode('profile.errors.localRate') });
      return z.NEVER;
    }
    return { group, vatPayer: false, localRatePercent: Number(rate) };
  });

type DetailsSchema = ReturnType<typeof createProfileDetailsSchema>;

export type ProfileDetailsInput = z.input<DetailsSchema>;
export type ProfileDetails = z.output<DetailsSchema>;
export type TaxSettingsInput = z.input<typeof taxSettingsSchema>;
export type TaxSettings = z.output<typeof taxSettingsSchema>;
