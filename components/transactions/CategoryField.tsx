import { useTranslation } from 'react-i18next';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@/domain/transactions/expenseCategories';
import { SelectField } from '../ui/SelectField';
import { CATEGORY_ICONS } from './icons';

interface Props {
  value: ExpenseCategory;
  onChange: (category: ExpenseCategory) => void;
}

export function CategoryField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const options = EXPENSE_CATEGORIES.map((category) => ({
    value: category,
    label: t(`transactions.categories.${category}`),
    icon: CATEGORY_ICONS[category],
  }));

  return <SelectField label={t('transactions.details.category')} options={options} value={value} onChange={onChange} />;
}
