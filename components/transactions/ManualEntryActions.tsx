import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '@/domain/transactions/types';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import { removeManualEntry } from '@/services/transactions/manualEntries';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';

interface Props {
  transaction: Transaction;
}

/** The header buttons of a row that was entered by hand. */
export function ManualEntryActions({ transaction }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const [isConfirming, setIsConfirming] = useState(false);
  const removeEntry = useAction(
    () => {
      removeManualEntry(dependencies, transaction);
      navigation.goBack();
    },
    { successMessage: t('transactions.entry.deleted') },
  );

  function openEditor() {
    const klass = transaction.amountMinor > 0 ? 'income' : 'expense';
    navigation.navigate('ManualEntry', { klass, transactionId: transaction.id });
  }

  return (
    <>
      <IconButton icon="edit-2" label={t('transactions.entry.edit')} onPress={openEditor} />
      <IconButton icon="trash-2" label={t('transactions.entry.delete')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('transactions.entry.deleteTitle')}
          message={t('transactions.entry.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={removeEntry.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
