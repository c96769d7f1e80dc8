import { useTranslation } from 'react-i18next';
import type { DecimalSeparator } from '@/domain/statements/parseAmountText';
import type { ColumnMapping, DateOrder } from '@/domain/statements/types';

/** The options, value and change handler of each format that a file can leave open. */
export function useFormatChoices(mapping: ColumnMapping, onChange: (mapping: ColumnMapping) => void) {
  const { t } = useTranslation();

  return {
    dateOrder: {
      options: (['dayFirst', 'monthFirst'] as const).map((value) => ({
        value,
        label: t(`imports.formats.dateOrder.${value}`),
      })),
      value: mapping.dateOrder,
      onChange: (dateOrder: DateOrder) => onChange({ ...mapping, dateOrder }),
    },
    decimalSeparator: {
      options: [
        { value: ',' as const, label: t('imports.formats.decimalSeparator.comma') },
        { value: '.' as const, label: t('imports.formats.decimalSeparator.dot') },
      ],
      value: mapping.decimalSeparator,
      onChange: (decimalSeparator: DecimalSeparator) => onChange({ ...mapping, decimalSeparator }),
    },
  };
}
