import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { sortBy } from '@/domain/collections';
import { getQuarter, getYearRange } from '@/domain/periods';
import { useDataQuery } from '@/hooks/useDataQuery';
import { findEarlierTotals } from '@/services/filings/getFiledTotals';
import type { TaxReturn } from '@/services/filings/returns';
import { getIncomeCompleteness } from '@/services/tax/getIncomeCompleteness';
import { formatDateRange } from '@/utils/format';
import { Button } from '../ui/Button';
import { MessageCard } from '../ui/MessageCard';
import { RowGroup } from '../ui/RowGroup';
import { PreviousTotalsRow } from './PreviousTotalsRow';

interface Props {
  taxReturn: TaxReturn;
}

/** Shown in place of a declaration that would omit income which an earlier declaration of the year states. */
export function MissingIncomeCard({ taxReturn: { profileId, period } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { year, quarter } = getQuarter(period.endDate);
  const totals = useDataQuery(findEarlierTotals, profileId, { year, quarter });
  const { gaps } = useDataQuery(getIncomeCompleteness, profileId, getYearRange(year));
  const earliestGap = sortBy(gaps, (gap) => gap.startDate).at(0);

  if (!totals || !earliestGap) return null;
  return (
    <>
      <MessageCard
        icon="file-plus"
        tone="warning"
        title={t('reports.blockers.missingIncome.title')}
        message={t('reports.blockers.missingIncome.message', { dates: formatDateRange(earliestGap) })}
      >
        <Button label={t('tax.completeness.gapsAction')} onPress={() => navigation.navigate('Banks')} />
        <Button
          variant="secondary"
          label={t('reports.filing.addCash')}
          onPress={() => navigation.navigate('ManualEntry', { klass: 'income' })}
        />
      </MessageCard>
      <RowGroup>
        <PreviousTotalsRow quarter={{ year, quarter: totals.quarter }} totals={totals} origin={totals.origin} />
      </RowGroup>
    </>
  );
}
