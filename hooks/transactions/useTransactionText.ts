import { useTranslation } from 'react-i18next';
import { getCoveredAmount } from '@/domain/transactions/findCoveredDeposits';
import type { Transaction } from '@/domain/transactions/types';
import { formatDecimal, formatMoney, formatNumericDate } from '@/utils/format';

/** The phrases that describe a transaction, shared by the list, its own screen and How calculated. */
export function useTransactionText() {
  const { t } = useTranslation();

  function getRateText({ rateUsed, rateDate }: Transaction): string | undefined {
    if (rateUsed === null) return undefined;
    const rate = formatDecimal(rateUsed);
    return rateDate
      ? t('transactions.notes.officialRate', { rate, date: formatNumericDate(rateDate) })
      : t('transactions.notes.manualRate', { rate });
  }

  /** The expense category where one is known, otherwise the class. */
  function getClassLabel({ klass, category }: Transaction): string {
    const hasCategory = klass === 'expense' && category !== null && category !== 'other';
    return hasCategory ? t(`transactions.categories.${category}`) : t(`transactions.classes.${klass}`);
  }

  function getTitle({ counterparty, description, isCash }: Transaction): string {
    return counterparty || description || t(isCash ? 'transactions.cash' : 'transactions.untitled');
  }

  /** How the bank's amount became the amount in hryvnias that counts. Undefined when they are the same. */
  function getAmountNote(transaction: Transaction): string | undefined {
    const { klass, feeMinor, vatMinor, manualTaxableMinor, taxableMinor, amountUahMinor } = transaction;
    const isDeduction = klass === 'refund' && Boolean(taxableMinor);
    const coveredMinor = getCoveredAmount(transaction);
    const steps = [
      getRateText(transaction),
      coveredMinor > 0 && t('transactions.notes.coveredCash', { amount: formatMoney(coveredMinor) }),
      feeMinor > 0 && t('transactions.notes.fee', { amount: formatMoney(feeMinor) }),
      vatMinor > 0 && t('transactions.notes.vat', { amount: formatMoney(vatMinor) }),
      isDeduction && t('transactions.notes.deduction'),
      manualTaxableMinor !== null && t('transactions.notes.manualAmount'),
    ].filter(Boolean);
    const resultMinor =
      klass === 'income' || isDeduction || manualTaxableMinor !== null ? taxableMinor : amountUahMinor;
    return steps.length > 0 && resultMinor !== null ? `${formatMoney(resultMinor)} · ${steps.join(', ')}` : undefined;
  }

  return { getTitle, getClassLabel, getAmountNote };
}
