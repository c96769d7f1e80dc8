import { useTranslation } from 'react-i18next';
import type { PercentSetting } from '@/domain/transactions/counterpartyRules';
import { PERCENT_FIELDS } from '@/domain/transactions/transactionForms';
import type { Transaction } from '@/domain/transactions/types';
import { useDependencies } from '@/hooks/useDependencies';
import { setCounterpartyPercent } from '@/services/transactions/counterpartyRules';
import { formatDecimal } from '@/utils/format';
import { NumberSheet } from './NumberSheet';

interface Props {
  transaction: Transaction;
  setting: PercentSetting;
  savedPercent?: string | null;
  onClose: () => void;
}

/** Edits the fee or VAT percentage of the row's counterparty. */
export function PercentSheet({ transaction, setting, savedPercent, onClose }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const savePercent = (percent: string | null) => setCounterpartyPercent(dependencies, transaction, setting, percent);

  return (
    <NumberSheet
      title={t(`transactions.${setting}.title`)}
      label={t(`transactions.${setting}.label`)}
      hint={t(`transactions.${setting}.hint`)}
      suffix="%"
      initialText={savedPercent ? formatDecimal(savedPercent) : ''}
      schema={PERCENT_FIELDS[setting]}
      onSave={savePercent}
      alternative={
        savedPercent ? { label: t('transactions.amount.removePercent'), onPress: () => savePercent(null) } : undefined
      }
      onClose={onClose}
    />
  );
}
