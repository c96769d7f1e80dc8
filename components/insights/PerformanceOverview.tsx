import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getYear } from '@/domain/dates';
import { usePeriodSelection } from '@/hooks/insights/usePeriodSelection';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getPerformanceReport } from '@/services/insights/getPerformanceReport';
import { hasTransactions } from '@/services/transactions/listTransactions';
import { CompletenessNotices } from '../tax/CompletenessNotices';
import { Button } from '../ui/Button';
import { MessageCard } from '../ui/MessageCard';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';
import { ExpenseBreakdown } from './ExpenseBreakdown';
import { KeyFigures } from './KeyFigures';
import { ManualExpenses } from './ManualExpenses';
import { MissingExpenseRateNotice } from './MissingExpenseRateNotice';
import { MonthlyChart } from './MonthlyChart';
import { PeriodPicker } from './PeriodPicker';

export function PerformanceOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileId = useActiveProfile().id;
  const selection = usePeriodSelection('month');
  const { period } = selection;
  const report = useDataQuery(getPerformanceReport, profileId, period);

  if (!useDataQuery(hasTransactions, profileId)) {
    return (
      <>
        <MessageCard
          icon="pie-chart"
          title={t('insights.performance.emptyTitle')}
          message={t('insights.performance.emptyMessage')}
        >
          <Button label={t('home.hero.statementAction')} onPress={() => navigation.navigate('Banks')} />
        </MessageCard>
        <ManualExpenses range={report.rowRange} />
      </>
    );
  }
  return (
    <>
      <Stack>
        <PeriodPicker selection={selection} />
        {report.current.figures.taxes === undefined && (
          <Notice
            tone="warning"
            title={t('home.noRules.title', { year: getYear(period.startDate) })}
            message={t('insights.performance.noRules')}
          />
        )}
        <KeyFigures period={period} report={report} />
        <CompletenessNotices range={report.rowRange} />
        <MissingExpenseRateNotice range={report.rowRange} />
      </Stack>
      <MonthlyChart key={period.unit + period.startDate} report={report} />
      <ExpenseBreakdown report={report} />
      <ManualExpenses range={report.rowRange} />
    </>
  );
}
