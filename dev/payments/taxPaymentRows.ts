import type { IsoDate } from '@/domain/dates';
import { HOME_CURRENCY } from '@/domain/money';
import { buildPurpose } from '@/domain/payments/purpose';
import type { RecipientDetails } from '@/domain/payments/types';
import { isTaxKind, type TaxKind } from '@/domain/tax/kinds';
import type { CalculatedObligation } from '@/domain/tax/types';
import type { StatementRow } from '@/domain/transactions/types';

/** The accounts of the statement fixtures: valid checksums, and no real account's pattern. */
export const TEST_RECIPIENTS: Record<TaxKind, RecipientDetails> = {
  singleTax: {
    iban: 'UA118999980314999999999000001',
    recipientName: 'ГУК у Тестовій обл./Тестова ТГ/18050400',
    recipientCode: '99000502',
  },
  military: {
    iban: 'UA818999980314999999999000002',
    recipientName: 'ГУК у Тестовій обл./Тестова обл./11011700',
    recipientCode: '99000502',
  },
  esv: { iban: 'UA638999980000999999999000003', recipientName: 'ГУ ДПС у Тестовій області', recipientCode: '99000519' },
};

/** The statement row that pays the whole `amountMinor` of `obligation` on `date`. */
export function buildTaxPaymentRow(
  obligation: Pick<CalculatedObligation, 'kind' | 'periodStart' | 'periodEnd' | 'amountMinor'>,
  date: IsoDate,
): StatementRow {
  const { kind, amountMinor } = obligation;
  if (!isTaxKind(kind) || amountMinor <= 0) {
    throw new RangeError(`buildTaxPaymentRow: nothing to pay for kind=${kind}, amountMinor=${amountMinor}`);
  }
  const { iban, recipientName, recipientCode } = TEST_RECIPIENTS[kind];
  return {
    date,
    amountMinor: -amountMinor,
    currency: HOME_CURRENCY,
    counterparty: recipientName,
    counterpartyIban: iban,
    counterpartyTaxId: recipientCode,
    description: buildPurpose(kind, obligation),
  };
}
