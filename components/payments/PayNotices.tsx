import { useTranslation } from 'react-i18next';
import type { Obligation } from '@/domain/payments/types';
import { Notice } from '../ui/Notice';
import { IncomeNotices } from './IncomeNotices';
import { PossiblePaymentNotice } from './PossiblePaymentNotice';

interface Props {
  obligation: Obligation;
  onOpenSettlement: () => void;
}

/** What the user should know before paying: the amount may be already paid, late or incomplete. */
export function PayNotices({ obligation, onOpenSettlement }: Props) {
  const { t } = useTranslation();
  const { status, isCoveredByStatements } = obligation;
  const isPastDue = status === 'overdue' || status === 'uncovered';
  const isKnownDebt = status === 'overdue' && isCoveredByStatements;

  return (
    <>
      <PossiblePaymentNotice obligation={obligation} onReview={onOpenSettlement} />
      {isPastDue && (
        <Notice
          tone={isKnownDebt ? 'danger' : 'warning'}
          title={t('payments.pay.pastDueTitle')}
          message={t(isKnownDebt ? 'payments.pay.overdue' : 'payments.pay.uncovered')}
        />
      )}
      <IncomeNotices obligation={obligation} />
    </>
  );
}
