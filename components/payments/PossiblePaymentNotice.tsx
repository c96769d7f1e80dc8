import { useTranslation } from 'react-i18next';
import type { Obligation } from '@/domain/payments/types';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { findPossiblePayment } from '@/services/payments/paymentMatches';
import { formatMoney, formatNumericDate } from '@/utils/format';
import { Notice } from '../ui/Notice';

interface Props {
  obligation: Obligation;
  onReview: () => void;
}

/** Points to money that may settle the obligation, but counts only once the user links it. */
export function PossiblePaymentNotice({ obligation, onReview }: Props) {
  const { t } = useTranslation();
  const unidentifiedPayment = useDataQuery(findPossiblePayment, useActiveProfile().id, obligation.id);
  const payment = unidentifiedPayment ?? obligation.unconfirmedSurplus;
  if (!payment || obligation.remainingMinor === 0) return null;

  return (
    <Notice
      tone="warning"
      title={t(unidentifiedPayment ? 'payments.pay.possiblePaymentTitle' : 'payments.pay.surplusTitle')}
      message={t(`payments.pay.${unidentifiedPayment ? 'possiblePayment' : 'surplus'}`, {
        date: formatNumericDate(payment.date),
        amount: formatMoney(payment.amountMinor),
      })}
      action={{ label: t('payments.pay.possiblePaymentAction'), onPress: onReview }}
    />
  );
}
