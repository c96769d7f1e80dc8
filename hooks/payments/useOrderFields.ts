import { useTranslation } from 'react-i18next';
import { toDecimalString } from '@/domain/money';
import type { PaymentOrder } from '@/domain/payments/nbuQr';
import { formatMoney } from '@/utils/format';
import { formatIban } from '@/utils/formatIban';
import { useCopyText } from './useCopyText';

/** The labelled fields of a payment, and the action that copies them all. */
export function useOrderFields({ recipientName, iban, recipientCode, purpose, amountMinor }: PaymentOrder) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const fields = [
    { label: t('payments.fields.recipientName'), value: recipientName },
    { label: t('payments.fields.iban'), value: iban, displayValue: formatIban(iban) },
    { label: t('payments.fields.recipientCode'), value: recipientCode },
    { label: t('payments.fields.purpose'), value: purpose },
    { label: t('payments.fields.amount'), value: toDecimalString(amountMinor), displayValue: formatMoney(amountMinor) },
  ];
  return { fields, copyAllFields: () => copyText(fields.map(({ label, value }) => `${label}: ${value}`).join('\n')) };
}
