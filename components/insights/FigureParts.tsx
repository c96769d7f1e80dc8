import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { FigureName } from '@/domain/insights/performance';
import { useFigureText } from '@/hooks/insights/useFigureText';
import { useOpenExpenseGroup } from '@/hooks/insights/useOpenExpenseGroup';
import { useObligationText } from '@/hooks/tax/useObligationText';
import type { PerformanceReport } from '@/services/insights/getPerformanceReport';
import { formatMoney } from '@/utils/format';
import { IncomePreview } from '../transactions/IncomePreview';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

interface Props {
  name: FigureName;
  report: PerformanceReport;
}

/** The rows, groups or obligations that a summed figure consists of. Each opens its own details. */
export function FigureParts({ name, report: { current, rowRange } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getGroupLabel } = useFigureText();
  const { getTitle, getPeriodName } = useObligationText();
  const openGroup = useOpenExpenseGroup(rowRange);

  if (name === 'income') return <IncomePreview range={rowRange} />;
  if (name === 'expenses' && current.expenseTotals.length > 0) {
    return (
      <RowGroup>
        {current.expenseTotals.map(({ group, amountMinor }) => (
          <ListRow
            key={group}
            title={getGroupLabel(group)}
            value={formatMoney(amountMinor)}
            onPress={() => openGroup(group)}
          />
        ))}
      </RowGroup>
    );
  }
  if (name === 'taxes' && current.taxAccruals.length > 0) {
    return (
      <RowGroup>
        {current.taxAccruals.map(({ obligation, amountMinor }) => {
          const period = getPeriodName(obligation);
          const amount = formatMoney(obligation.amountMinor);
          return (
            <ListRow
              key={obligation.id}
              title={getTitle(obligation)}
              subtitle={
                amountMinor === obligation.amountMinor ? period : t('insights.calculation.partOf', { amount, period })
              }
              value={formatMoney(amountMinor)}
              onPress={() => navigation.navigate('HowCalculated', { obligationId: obligation.id })}
            />
          );
        })}
      </RowGroup>
    );
  }
  return null;
}
