import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getYear } from '@/domain/dates';
import { getQuarter } from '@/domain/periods';
import { useDataQuery } from '@/hooks/useDataQuery';
import { findEarlierTotals } from '@/services/filings/getFiledTotals';
import { listIncomeChanges } from '@/services/filings/incomeChanges';
import type { TaxReturn } from '@/services/filings/returns';
import { Button } from '../ui/Button';
import { MessageCard } from '../ui/MessageCard';
import { RowGroup } from '../ui/RowGroup';
import { PreviousTotalsRow } from './PreviousTotalsRow';

interface Props {
  taxReturn: TaxReturn;
}

/** Shown in place of a declaration that would charge a corrected quarter's difference again. */
export function UncorrectedDeclarationCard({ taxReturn: { profileId, period } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { year, quarter } = getQuarter(period.endDate);
  const totals = useDataQuery(findEarlierTotals, profileId, { year, quarter });
  const change = useDataQuery(listIncomeChanges, profileId).find((item) => getYear(item.period.endDate) === year);

  if (!totals) return null;
  return (
    <>
      <MessageCard
        icon="file-text"
        tone="warning"
        title={t('reports.blockers.uncorrectedDeclaration.title')}
        message={t('reports.blockers.uncorrectedDeclaration.message')}
      >
        {change && (
          <Button
            label={t('reports.blockers.uncorrectedDeclaration.action')}
            onPress={() => navigation.dispatch(StackActions.push('Filing', { obligationId: change.obligationId }))}
          />
        )}
      </MessageCard>
      <RowGroup>
        <PreviousTotalsRow quarter={{ year, quarter: totals.quarter }} totals={totals} origin={totals.origin} />
      </RowGroup>
    </>
  );
}
