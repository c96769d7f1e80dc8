import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewCard } from '@/components/transactions/ReviewCard';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { MessageCard } from '@/components/ui/MessageCard';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import type { Transaction, TransactionClass } from '@/domain/transactions/types';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { resetTransactionClass, setTransactionClass } from '@/services/transactions/editTransaction';
import { countUnreviewedTransactions, listLatestTransactions } from '@/services/transactions/listTransactions';

/** Each decision lets the next row in, so the queue needs no paging. */
const VISIBLE_CARD_COUNT = 15;

export function ReviewQueueScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const profileId = useActiveProfile().id;
  const remainingCount = useDataQuery(countUnreviewedTransactions, profileId);
  const rows = useDataQuery(listLatestTransactions, profileId, { needsReview: true }, VISIBLE_CARD_COUNT);
  const [decidedRows, setDecidedRows] = useState<Transaction[]>([]);

  const decideClass = useAction((transaction: Transaction, klass: TransactionClass) => {
    setTransactionClass(dependencies, transaction, klass);
    dependencies.haptics.signalSuccess();
    setDecidedRows([transaction, ...decidedRows]);
  });
  const undoDecision = useAction(() => {
    const [lastRow, ...earlierRows] = decidedRows;
    setDecidedRows(earlierRows);
    resetTransactionClass(dependencies, lastRow);
  });

  return (
    <Screen
      title={t('transactions.review.title')}
      subtitle={remainingCount > 0 ? t('transactions.list.rowCount', { count: remainingCount }) : undefined}
      actions={
        decidedRows.length > 0 && (
          <IconButton icon="rotate-ccw" label={t('transactions.review.undo')} onPress={undoDecision.run} />
        )
      }
    >
      <Stack>
        {rows.map((row) => (
          <ReviewCard key={row.id} transaction={row} onDecide={(klass) => decideClass.run(row, klass)} />
        ))}
        {rows.length === 0 && (
          <MessageCard
            icon="check"
            tone="success"
            title={t('transactions.review.doneTitle')}
            message={t('transactions.review.doneMessage')}
          >
            <Button label={t('common.done')} onPress={navigation.goBack} />
          </MessageCard>
        )}
      </Stack>
    </Screen>
  );
}
