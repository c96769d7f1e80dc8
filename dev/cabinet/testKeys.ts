import type { Bytes } from '@/domain/bytes';
import { getKyivInstant, type IsoDate } from '@/domain/dates';
import { createSignature, encodeSignedData } from '@/domain/signature/signedData';
import type { Credential, Credentials, HashName } from '@/domain/signature/types';
import { SHOP_OWNER } from '../demo/profiles';
import { getRandomBytes, getTestCredential, type CertificateRequest } from './testCertificates';

export const TEST_KEY_PASSWORD = 'test-password';

export interface TestKeyOptions {
  /** By default the shop owner has a GOST key and everyone else a Kupyna key, so the demos cover both. */
  hashName?: HashName;
  validToDate?: IsoDate;
  /** Leaves out the key agreement key. */
  isSigningOnly?: boolean;
}

const VALID_FROM = getKyivInstant('2024-12-01');
const DEFAULT_VALID_TO_DATE = '2028-03-15';

export function getTestCredentials(
  { name, taxId }: { name: string; taxId: string },
  options: TestKeyOptions = {},
): Credentials {
  const {
    hashName = taxId === SHOP_OWNER.taxId ? 'gost' : 'kupyna',
    validToDate = DEFAULT_VALID_TO_DATE,
    isSigningOnly,
  } = options;
  const request = { name, taxId, hashName, validFrom: VALID_FROM, validTo: getKyivInstant(validToDate, '23:59:59') };
  return {
    signing: getTestCredential({ ...request, purpose: 'signing' }),
    agreement: isSigningOnly ? undefined : getTestCredential({ ...request, purpose: 'agreement' }),
  };
}

/** A key of the fake servers, under the subject that the real cabinet's certificates have. */
export function getTaxServiceCredential(overrides: Partial<CertificateRequest> = {}): Credential {
  return getTestCredential({
    name: 'Державна податкова служба України. "ОТРИМАНО ЕК"',
    organizationId: 'NTRUA-43005393',
    purpose: 'signing',
    hashName: 'gost',
    validFrom: VALID_FROM,
    validTo: getKyivInstant('2040-01-01'),
    ...overrides,
  });
}

export function signAsTaxService(content: Uint8Array, signingTime: Date, contentOid?: string): Bytes {
  const credential = getTaxServiceCredential();
  return encodeSignedData(createSignature(content, { credential, signingTime, getRandomBytes, contentOid }));
}
