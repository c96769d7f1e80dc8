import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { rateField } from '@/domain/transactions/transactionForms';
import type { Transaction } from '@/domain/transactions/types';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import { fetchOfficialRate } from '@/services/rates/applyOfficialRates';
import { setManualRate } from '@/services/transactions/editTransaction';
import { formatDecimal, formatNumericDate } from '@/utils/format';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';
import { NumberSheet } from './NumberSheet';

interface Props {
  transaction: Transaction;
}

/** For a foreign-currency row without its official rate: fetches it, or takes a typed one. */
export function RateSection({ transaction }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const [isEditing, setIsEditing] = useState(false);
  const fetchRate = useAction(() => fetchOfficialRate(dependencies, transaction), {
    successMessage: t('transactions.rate.fetched'),
  });
  const { currency, rateUsed } = transaction;
  const params = { currency, date: formatNumericDate(transaction.date) };

  return (
    <Stack gap="sm">
      <Notice
        tone={rateUsed ? 'neutral' : 'warning'}
        message={rateUsed ? t('transactions.rate.typed') : t('transactions.rate.missing', params)}
      />
      <Button
        isCompact
        variant="tinted"
        icon="download"
        label={t('transactions.rate.fetch')}
        isLoading={fetchRate.isRunning}
        onPress={fetchRate.run}
      />
      <Button isCompact variant="secondary" label={t('transactions.rate.enter')} onPress={() => setIsEditing(true)} />
      {isEditing && (
        <NumberSheet
          title={t('transactions.rate.enter')}
          label={t('transactions.rate.label', { currency })}
          hint={t('transactions.rate.hint', { date: params.date })}
          suffix="₴"
          initialText={rateUsed ? formatDecimal(rateUsed) : ''}
          schema={rateField}
          onSave={(rate) => setManualRate(dependencies, transaction, rate)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Stack>
  );
}
