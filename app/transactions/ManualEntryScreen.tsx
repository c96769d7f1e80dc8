import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ReadOnlyNotice } from '@/components/profile/ReadOnlyNotice';
import { CategoryField } from '@/components/transactions/CategoryField';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import {
  createManualEntrySchema,
  MAX_DESCRIPTION_LENGTH,
  type ManualEntry,
} from '@/domain/transactions/transactionForms';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { useToday } from '@/hooks/useToday';
import { addManualEntry, findEditedEntry, updateManualEntry } from '@/services/transactions/manualEntries';
import { formatAmountInput, formatNumericDate } from '@/utils/format';
import type { ScreenProps } from '../navigation/screenRegistry';
import type { TransactionRoutes } from './routes';

export function ManualEntryScreen({ route }: ScreenProps<TransactionRoutes['ManualEntry']>) {
  const { klass, transactionId } = route.params;
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const profile = useActiveProfile();
  const today = useToday();
  const editedRow = useDataQuery(findEditedEntry, profile.id, transactionId);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createManualEntrySchema(profile.regDate, today)),
    defaultValues: {
      klass,
      amountMinor: editedRow ? formatAmountInput(Math.abs(editedRow.amountMinor)) : '',
      date: formatNumericDate(editedRow?.date ?? today),
      category: editedRow?.category ?? 'other',
      description: editedRow?.description ?? '',
    },
  });
  const saveEntry = useAction(
    (entry: ManualEntry) =>
      editedRow ? updateManualEntry(dependencies, editedRow, entry) : addManualEntry(dependencies, profile.id, entry),
    { successMessage: t('common.saved') },
  );

  const footer = (
    <Button
      label={t('common.save')}
      isDisabled={saveEntry.hasSucceeded}
      onPress={handleSubmit((entry) => saveEntry.run(entry))}
    />
  );

  return (
    <Screen title={t(`transactions.add.${klass}`)} footer={footer}>
      <ReadOnlyNotice />
      <FormField
        control={control}
        name="amountMinor"
        label={t('transactions.entry.amount')}
        placeholder={formatAmountInput(0)}
        suffix="₴"
        isProminent
        keyboardType="decimal-pad"
        autoFocus={!editedRow}
      />
      <FormField control={control} name="date" type="date" label={t('transactions.entry.date')} />
      {klass === 'expense' && (
        <Controller
          control={control}
          name="category"
          render={({ field }) => <CategoryField value={field.value} onChange={field.onChange} />}
        />
      )}
      <FormField
        control={control}
        name="description"
        label={t('transactions.entry.description')}
        placeholder={t('transactions.entry.optional')}
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
      <Notice message={t(`transactions.entry.${klass}Note`)} />
      <DiscardGuard hasChanges={formState.isDirty} isSaved={saveEntry.hasSucceeded} />
    </Screen>
  );
}
