import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sortBy, sumBy } from '@/domain/collections';
import type { Obligation } from '@/domain/payments/types';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDependencies } from '@/hooks/useDependencies';
import { markPaidOnTime } from '@/services/payments/corrections';
import { formatDateRange, formatMoney } from '@/utils/format';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';

interface Props {
  obligations: Obligation[];
  /** The status of the payments to mark. */
  status?: 'overdue' | 'uncovered';
}

/** Fewer payments than this are quick to mark one by one. */
const MIN_PAYMENT_COUNT = 4;

/** For someone who pays taxes from a personal card: no business statement shows any of their past payments. */
export function MarkOverdueNotice({ obligations, status = 'overdue' }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const profile = useActiveProfile();
  const [isConfirming, setIsConfirming] = useState(false);
  const payments = sortBy(obligations, ({ dueDate }) => dueDate).filter(
    (obligation) => obligation.status === status && obligation.remainingMinor > 0,
  );
  const markPayments = useAction(() => markPaidOnTime(dependencies, profile.id, payments), {
    successMessage: t('common.saved'),
  });

  if (payments.length < MIN_PAYMENT_COUNT) return null;
  return (
    <>
      <Notice
        title={t('payments.markOverdue.title')}
        message={t(`payments.markOverdue.${status}`)}
        action={{ label: t('payments.markOverdue.action'), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('payments.markOverdue.confirmTitle')}
          message={t('payments.markOverdue.confirmMessage', {
            paymentCount: payments.length,
            amount: formatMoney(sumBy(payments, ({ remainingMinor }) => remainingMinor)),
            dates: formatDateRange({ startDate: payments[0].dueDate, endDate: payments[payments.length - 1].dueDate }),
          })}
          confirmLabel={t('payments.markOverdue.confirm')}
          onConfirm={markPayments.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
