import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TRANSACTION_CLASSES, type TransactionClass } from '@/domain/transactions/types';
import { usePullToRefresh } from '@/hooks/banks/usePullToRefresh';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { countUnreviewedTransactions } from '@/services/transactions/listTransactions';
import { ChipBar } from '../ui/ChipBar';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';
import { SearchField } from './SearchField';
import { TransactionList } from './TransactionList';

/** All of a profile's rows, with search and the class filter. */
export function TransactionBrowser() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refresh = usePullToRefresh();
  const unreviewedCount = useDataQuery(countUnreviewedTransactions, useActiveProfile().id);
  const [selectedClass, setSelectedClass] = useState<TransactionClass | 'all'>('all');
  const [query, setQuery] = useState('');
  const searchText = useDeferredValue(query);

  const header = (
    <Stack>
      {unreviewedCount > 0 && !searchText && (
        <Notice
          tone="accent"
          icon="help-circle"
          message={t('transactions.review.notice', { count: unreviewedCount })}
          action={{ label: t('transactions.review.open'), onPress: () => navigation.navigate('ReviewQueue') }}
        />
      )}
    </Stack>
  );

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} />
      <ChipBar
        value={selectedClass}
        onChange={setSelectedClass}
        options={[
          { value: 'all', label: t('transactions.list.all') },
          ...TRANSACTION_CLASSES.map((klass) => ({ value: klass, label: t(`transactions.classes.${klass}`) })),
        ]}
      />
      {/* The key returns a new selection to its top and to its first page. */}
      <TransactionList
        key={`${selectedClass}:${searchText}`}
        filter={{ searchText, klass: selectedClass === 'all' ? undefined : selectedClass }}
        header={header}
        emptyMessage={t('transactions.list.noMatchesHint')}
        refresh={refresh}
      />
    </>
  );
}
