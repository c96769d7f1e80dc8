import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListCell } from '@/components/ui/ListCell';
import { spacing } from '@/constants/theme';
import type { Transaction, TransactionFilter } from '@/domain/transactions/types';
import { useTransactionMonths } from '@/hooks/transactions/useTransactionMonths';
import { useBottomInset } from '@/hooks/useBottomInset';
import { type MonthTotals, type TransactionMonths } from '@/services/transactions/listTransactionsByMonth';
import { MessageCard } from '../ui/MessageCard';
import type { ScreenLayoutProps } from '../ui/ScreenLayout';
import { MonthHeader } from './MonthHeader';
import { SearchSkeleton } from './SearchSkeleton';
import { TransactionRow } from './TransactionRow';

interface Props extends Pick<ScreenLayoutProps, 'refresh'> {
  filter: TransactionFilter;
  /** Scrolls with the rows. */
  header: ReactElement;
  emptyMessage?: string;
}

type ListItem =
  { type: 'month'; totals: MonthTotals } | { type: 'row'; transaction: Transaction; isFirst: boolean; isLast: boolean };

const INITIAL_ROW_LIMIT = 60;

function buildItems(months: TransactionMonths['months']): ListItem[] {
  return months.flatMap(({ totals, rows }): ListItem[] => [
    { type: 'month', totals },
    ...rows.map((transaction, index): ListItem => ({
      type: 'row',
      transaction,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ]);
}

/** The rows that match `filter`, newest first, one card a month. More are loaded as the user scrolls. */
export function TransactionList({ filter, header, emptyMessage, refresh }: Props) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const { months, hasMore, continueSearch } = useTransactionMonths(filter, rowLimit);
  const items = useMemo(() => buildItems(months), [months]);

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'month') return <MonthHeader totals={item.totals} klass={filter.klass} />;
    return (
      <ListCell isFirst={item.isFirst} isLast={item.isLast}>
        <TransactionRow transaction={item.transaction} />
      </ListCell>
    );
  }

  return (
    <FlashList
      testID="transaction-list"
      data={items}
      renderItem={renderItem}
      getItemType={(item) => item.type}
      keyExtractor={(item) => (item.type === 'month' ? item.totals.startDate : String(item.transaction.id))}
      // Each query rereads the rows above, so doubling keeps the total work linear.
      onEndReached={() => hasMore && setRowLimit(rowLimit * 2)}
      onEndReachedThreshold={2}
      // Otherwise a row that is added at the top would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={refresh?.isRefreshing}
      onRefresh={refresh?.onRefresh}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: spacing.xl + bottomInset }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={styles.empty}>
          {continueSearch ? (
            <SearchSkeleton />
          ) : (
            <MessageCard icon="search" tone="neutral" title={t('transactions.list.noMatches')} message={emptyMessage} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  empty: { paddingTop: spacing.md },
});
