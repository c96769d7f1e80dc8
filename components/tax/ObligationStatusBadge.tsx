import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '@/domain/dates';
import { isMarkedNotRequired } from '@/domain/payments/checklist';
import type { Obligation } from '@/domain/payments/types';
import { isTaxKind } from '@/domain/tax/kinds';
import { useObligationText } from '@/hooks/tax/useObligationText';
import { useToday } from '@/hooks/useToday';
import { formatMoney } from '@/utils/format';
import { Badge } from '../ui/Badge';

interface Props {
  obligation: Obligation;
  /** False where the remaining amount is already shown beside the badge. */
  showsRemainder?: boolean;
}

const DUE_SOON_DAY_COUNT = 10;

export function ObligationStatusBadge({ obligation, showsRemainder = true }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const { getCountdownText } = useObligationText();
  const { kind, status, amountMinor, paidMinor, remainingMinor, calcTrace } = obligation;
  const isPayment = isTaxKind(kind);
  const isWindowOpen = today >= obligation.windowStartDate;
  const amount = formatMoney(remainingMinor);

  function getBadgeProps(): ComponentProps<typeof Badge> {
    if (status === 'uncovered')
      return { icon: 'help-circle', label: t(isPayment ? 'tax.status.uncovered' : 'tax.status.unknownFiling') };
    if (calcTrace.formula === 'cumulative' && !isWindowOpen)
      return { icon: 'trending-up', label: t('tax.status.accruing') };
    if (isPayment && amountMinor <= 0) {
      if (status !== 'paid') return { icon: 'help-circle', label: t('tax.status.unknownIncome') };
      const hasNoIncome = calcTrace.formula === 'cumulative' && calcTrace.quarterIncomeMinor === 0;
      return { icon: 'minus-circle', label: t(hasNoIncome ? 'tax.status.noIncome' : 'tax.status.nothingToPay') };
    }
    if (isMarkedNotRequired(obligation)) return { icon: 'minus-circle', label: t('tax.status.notRequired') };
    if (status === 'paid')
      return { tone: 'success', icon: 'check', label: t(isPayment ? 'tax.status.paid' : 'tax.status.filed') };
    if (status === 'overdue') {
      return {
        tone: 'danger',
        icon: 'alert-circle',
        label: showsRemainder && paidMinor > 0 ? t('tax.status.overduePartly', { amount }) : t('tax.status.overdue'),
      };
    }
    if (status === 'partly' && remainingMinor === 0) return { icon: 'check', label: t('tax.status.paidSoFar') };
    if (status === 'partly') {
      const label = showsRemainder ? t('tax.status.partly', { amount }) : t('tax.status.partlyPaid');
      return { tone: 'warning', icon: 'pie-chart', label };
    }
    if (!isWindowOpen) return { icon: 'calendar', label: t('tax.status.upcoming') };

    const isDueSoon = countDaysBetween(today, obligation.safePaymentDate) <= DUE_SOON_DAY_COUNT;
    return { tone: isDueSoon ? 'warning' : 'neutral', icon: 'clock', label: getCountdownText(obligation) };
  }

  return <Badge {...getBadgeProps()} />;
}
