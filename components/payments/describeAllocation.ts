import type { TFunction } from 'i18next';
import type { Allocation } from '@/domain/payments/types';
import { isTaxKind, type ObligationKind } from '@/domain/tax/kinds';
import { formatNumericDate } from '@/utils/format';

/** `Платіж від 15.05.2026` */
export function describeAllocation(t: TFunction, kind: ObligationKind, { origin, date }: Allocation): string {
  const key = origin === 'manual' && !isTaxKind(kind) ? 'manualFiling' : origin;
  return t(`payments.allocations.${key}`, { date: formatNumericDate(date) });
}
