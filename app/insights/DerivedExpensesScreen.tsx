import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WithheldFeeRow } from '@/components/insights/WithheldFeeRow';
import { TransactionRow } from '@/components/transactions/TransactionRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDateFormats } from '@/hooks/useDateFormats';
import { getDerivedExpenses } from '@/services/insights/expenses';
import { formatMoney } from '@/utils/format';
import type { ScreenProps } from '../navigation/screenRegistry';
import type { InsightRoutes } from './routes';

const PAGE_ROW_COUNT = 40;

export function DerivedExpensesScreen({ route: { params } }: ScreenProps<InsightRoutes['DerivedExpenses']>) {
  const { t } = useTranslation();
  const { formatPeriod } = useDateFormats();
  const [rowLimit, setRowLimit] = useState(PAGE_ROW_COUNT);
  const { totalMinor, rows } = useDataQuery(getDerivedExpenses, useActiveProfile().id, params, rowLimit + 1);

  return (
    <Screen title={t(`insights.expenses.groups.${params.group}`)} subtitle={formatPeriod(params.range)}>
      <Card>
        <FittedText variant="title">{formatMoney(totalMinor)}</FittedText>
        <AppText variant="note" color="muted">
          {t(`insights.expenses.notes.${params.group}`)}
        </AppText>
      </Card>
      {rows.length > 0 && (
        <RowGroup testID="expense-rows">
          {rows
            .slice(0, rowLimit)
            .map((transaction) =>
              transaction.withheldFeeMinor === undefined ? (
                <TransactionRow key={transaction.id} transaction={transaction} />
              ) : (
                <WithheldFeeRow
                  key={transaction.id}
                  transaction={transaction}
                  feeMinor={transaction.withheldFeeMinor}
                />
              ),
            )}
        </RowGroup>
      )}
      {rows.length > rowLimit && (
        <Button
          variant="tinted"
          label={t('insights.expenses.showMore')}
          onPress={() => setRowLimit(rowLimit + PAGE_ROW_COUNT)}
        />
      )}
    </Screen>
  );
}
