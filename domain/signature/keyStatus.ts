import { countDaysBetween, getKyivDate } from '../dates';
import type { Credentials, KeyDetails, KeyStatus } from './types';

const EXPIRY_WARNING_DAY_COUNT = 30;

export function getKeyDetails({ signing, agreement }: Credentials): KeyDetails {
  const { ownerName, taxId = '', issuerName, subjectKeyId, validFrom, validTo } = signing.certificate;
  return {
    ownerName,
    ownerTaxId: taxId,
    issuerName,
    subjectKeyId,
    validFrom,
    validTo,
    canFile: agreement !== undefined,
  };
}

export function evaluateKey(details: KeyDetails, now: Date): KeyStatus {
  const state = now > details.validTo ? 'expired' : 'valid';
  const remainingDayCount = countDaysBetween(getKyivDate(now), getKyivDate(details.validTo));
  const isExpiringSoon = state === 'valid' && remainingDayCount <= EXPIRY_WARNING_DAY_COUNT;
  return { ...details, state, remainingDayCount, isExpiringSoon };
}
