import { useTranslation } from 'react-i18next';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { findPossiblePayment } from '@/services/payments/paymentMatches';
import { formatMoney, formatNumericDate } from '@/utils/format';
import { Notice } from '../ui/Notice';

interface Props {
  obligationId: string;
  onReview: () => void;
}

export function PossiblePaymentNotice({ obligationId, onReview }: Props) {
  const { t } = useTranslation();
  const payment = useDataQuery(findPossiblePayment, useActiveProfile().id, obligationId);
  if (!payment) return null;

  return (
    <Notice
      tone="warning"
      title={t('payments.pay.possiblePaymentTitle')}
      message={t('payments.pay.possiblePayment', {
        date: formatNumericDate(payment.date),
        amount: formatMoney(payment.amountMinor),
      })}
      action={{ label: t('payments.pay.possiblePaymentAction'), onPress: onReview }}
    />
  );
}
