import { useTranslation } from 'react-i18next';
import { ACCOUNT_CURRENCIES } from '@/domain/statements/currencies';
import type { ImportPreview } from '@/services/imports/previewImport';
import { ChoiceRow } from './ChoiceRow';

interface Props {
  preview: ImportPreview;
  /** Undefined restores the file's own currency. */
  onChange: (currency: string | undefined) => void;
}

export function CurrencyRow({
  preview: { columnMapping, totals, titleAccount, isCurrencyAssumed, question },
  onChange,
}: Props) {
  const { t } = useTranslation();
  const currencies = totals.map(({ currency }) => currency).join(', ') || titleAccount.currency;

  return (
    <ChoiceRow
      title={t('imports.currency.title')}
      subtitle={isCurrencyAssumed ? t('imports.currency.assumed') : undefined}
      options={[
        { value: '', label: t('imports.currency.fromFile') },
        ...ACCOUNT_CURRENCIES.map((currency) => ({ value: currency, label: currency })),
      ]}
      value={columnMapping.currency ?? ''}
      valueText={question ? undefined : currencies}
      onChange={(currency) => onChange(currency || undefined)}
    />
  );
}
