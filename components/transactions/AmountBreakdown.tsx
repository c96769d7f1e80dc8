import { useTranslation } from 'react-i18next';
import { getCoveredAmount } from '@/domain/transactions/findCoveredDeposits';
import type { Transaction } from '@/domain/transactions/types';
import { formatDecimal, formatMoney, formatNumericDate, formatSignedMoney } from '@/utils/format';
import { Card } from '../ui/Card';
import { ValueRow } from '../ui/ValueRow';

interface Props {
  transaction: Transaction;
}

/** The steps from the bank's amount to the row's taxable amount. */
export function AmountBreakdown({ transaction }: Props) {
  const { t } = useTranslation();
  const { rateUsed, rateDate, amountUahMinor, feeMinor, vatMinor, taxableMinor, manualTaxableMinor } = transaction;
  const coveredMinor = getCoveredAmount(transaction);
  const hasSteps = rateUsed !== null || coveredMinor > 0 || feeMinor > 0 || vatMinor > 0;

  return (
    <Card>
      {rateUsed !== null && (
        <ValueRow
          label={t(rateDate ? 'transactions.amount.officialRate' : 'transactions.amount.manualRate')}
          note={rateDate ? t('transactions.amount.rateDate', { date: formatNumericDate(rateDate) }) : undefined}
          value={formatDecimal(rateUsed)}
        />
      )}
      {hasSteps && amountUahMinor !== null && (
        <ValueRow label={t('transactions.amount.inUah')} value={formatMoney(amountUahMinor)} />
      )}
      {coveredMinor > 0 && (
        <ValueRow label={t('transactions.amount.coveredCash')} value={formatSignedMoney(-coveredMinor)} />
      )}
      {feeMinor > 0 && <ValueRow label={t('transactions.amount.fee')} value={formatSignedMoney(feeMinor)} />}
      {vatMinor > 0 && <ValueRow label={t('transactions.amount.vat')} value={formatSignedMoney(-vatMinor)} />}
      <ValueRow
        isTotal
        label={t('transactions.amount.total')}
        note={manualTaxableMinor === null ? undefined : t('transactions.notes.manualAmount')}
        value={taxableMinor === null ? t('transactions.rate.missingBadge') : formatMoney(taxableMinor)}
        valueColor={taxableMinor === null ? 'warning' : 'text'}
      />
    </Card>
  );
}
