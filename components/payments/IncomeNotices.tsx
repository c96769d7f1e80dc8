import { useTranslation } from 'react-i18next';
import { isAccruing } from '@/domain/payments/settleObligations';
import type { Obligation } from '@/domain/payments/types';
import { getObligationPeriod } from '@/domain/tax/obligation';
import { useToday } from '@/hooks/useToday';
import { CompletenessNotices } from '../tax/CompletenessNotices';
import { Notice } from '../ui/Notice';

interface Props {
  obligation: Obligation;
}

/** Why a tax on income may still change. Renders nothing for a fixed or a filed amount. */
export function IncomeNotices({ obligation }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const { calcTrace } = obligation;
  if (calcTrace.formula !== 'cumulative' || calcTrace.filedYearToDateMinor !== undefined) return null;

  return (
    <>
      {isAccruing(obligation, today) && <Notice message={t('tax.calculation.accruing')} />}
      <CompletenessNotices range={getObligationPeriod(obligation)} />
    </>
  );
}
