import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddSheet } from '@/components/transactions/AddSheet';
import { EmptyTransactions } from '@/components/transactions/EmptyTransactions';
import { TransactionBrowser } from '@/components/transactions/TransactionBrowser';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { hasTransactions } from '@/services/transactions/listTransactions';

export function TransactionsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRows = useDataQuery(hasTransactions, useActiveProfile().id);
  const [isAdding, setIsAdding] = useState(false);

  const actions = (
    <>
      <IconButton
        icon="credit-card"
        label={t('transactions.list.banks')}
        onPress={() => navigation.navigate('Banks')}
      />
      <IconButton icon="plus" label={t('transactions.add.title')} onPress={() => setIsAdding(true)} />
    </>
  );

  return (
    <Screen title={t('common.tabs.Transactions')} actions={actions} isScrollable={!hasRows}>
      {hasRows ? <TransactionBrowser /> : <EmptyTransactions />}
      {isAdding && <AddSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
