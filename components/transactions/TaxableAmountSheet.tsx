import { useTranslation } from 'react-i18next';
import { amountField } from '@/domain/formFields';
import { getDirection } from '@/domain/transactions/directions';
import type { Transaction } from '@/domain/transactions/types';
import { useDependencies } from '@/hooks/useDependencies';
import { resetTaxableAmount, setTaxableAmount } from '@/services/transactions/editTransaction';
import { formatAmountInput } from '@/utils/format';
import { NumberSheet } from './NumberSheet';

interface Props {
  transaction: Transaction;
  onClose: () => void;
}

export function TaxableAmountSheet({ transaction, onClose }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const direction = getDirection(transaction);
  const suggestedMinor = transaction.taxableMinor || transaction.amountUahMinor;
  const reset = { label: t('transactions.amount.reset'), onPress: () => resetTaxableAmount(dependencies, transaction) };

  return (
    <NumberSheet
      title={t('transactions.amount.edit')}
      label={t(`transactions.amount.${direction}Label`)}
      hint={t(`transactions.amount.${direction}Hint`)}
      suffix="₴"
      initialText={suggestedMinor === null ? '' : formatAmountInput(Math.abs(suggestedMinor))}
      schema={amountField}
      onSave={(amountMinor) => setTaxableAmount(dependencies, transaction, amountMinor)}
      alternative={transaction.manualTaxableMinor === null ? undefined : reset}
      onClose={onClose}
    />
  );
}
