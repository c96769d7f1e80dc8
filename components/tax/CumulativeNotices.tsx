import { useTranslation } from 'react-i18next';
import type { CalculatedObligation, CumulativeTrace } from '@/domain/tax/types';
import { getObligationPeriod } from '@/domain/tax/obligation';
import { useToday } from '@/hooks/useToday';
import { formatSignedMoney } from '@/utils/format';
import { Notice } from '../ui/Notice';
import { CompletenessNotices } from './CompletenessNotices';

interface Props {
  obligation: CalculatedObligation;
  trace: CumulativeTrace;
}

/** What can still change a tax on income, or has changed it since it was filed. */
export function CumulativeNotices({ obligation, trace }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const differenceMinor = trace.yearToDateMinor - (trace.filedYearToDateMinor ?? trace.yearToDateMinor);

  return (
    <>
      {differenceMinor !== 0 && (
        <Notice
          tone="warning"
          title={t('tax.calculation.correctionTitle')}
          message={t('tax.calculation.correction', { amount: formatSignedMoney(differenceMinor) })}
        />
      )}
      {obligation.amountMinor < 0 && <Notice message={t('tax.calculation.negative')} />}
      {today < obligation.windowStartDate && <Notice message={t('tax.calculation.accruing')} />}
      <CompletenessNotices range={getObligationPeriod(obligation)} />
    </>
  );
}
