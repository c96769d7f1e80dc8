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

  return (
    <>
      <PossiblePaymentNotice obligationId={obligation.id} onReview={onOpenSettlement} />
      {isPastDue && !isCoveredByStatements && <Notice tone="warning" message={t('payments.pay.uncovered')} />}
      {status === 'overdue' && <Notice tone="danger" message={t('payments.pay.overdue')} />}
      <IncomeNotices obligation={obligation} />
    </>
  );
}
