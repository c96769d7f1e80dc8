import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '@/domain/dates';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { listLatestTransactions } from '@/services/transactions/listTransactions';
import { TransactionRow } from '../transactions/TransactionRow';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

interface Props {
  range: DateRange;
}

const PREVIEW_ROW_COUNT = 3;

export function ManualExpenses({ range }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('insights.expenses.manualTitle');
  const filter = { range, klass: 'expense', isCash: true } as const;
  const rows = useDataQuery(listLatestTransactions, useActiveProfile().id, filter, PREVIEW_ROW_COUNT + 1);

  return (
    <Section
      title={title}
      description={rows.length === 0 ? t('insights.expenses.manualHint') : undefined}
      testID="manual-expenses"
    >
      {rows.length > 0 && (
        <RowGroup>
          {rows.slice(0, PREVIEW_ROW_COUNT).map((transaction) => (
            <TransactionRow key={transaction.id} transaction={transaction} />
          ))}
          {rows.length > PREVIEW_ROW_COUNT && (
            <ListRow
              title={t('insights.expenses.showAll')}
              titleColor="accentText"
              onPress={() => navigation.navigate('TransactionList', { title, filter })}
            />
          )}
        </RowGroup>
      )}
      <Button
        variant="tinted"
        icon="plus"
        label={t('insights.expenses.add')}
        onPress={() => navigation.navigate('ManualEntry', { klass: 'expense' })}
      />
    </Section>
  );
}
