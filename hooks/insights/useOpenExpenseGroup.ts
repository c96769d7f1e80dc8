import { useNavigation } from '@react-navigation/native';
import type { DateRange } from '@/domain/dates';
import { isExpenseCategory, type ExpenseGroup } from '@/domain/insights/expenses';
import { useFigureText } from './useFigureText';

/** Returns a function that opens the transactions of a group within `range`. */
export function useOpenExpenseGroup(range: DateRange): (group: ExpenseGroup) => void {
  const navigation = useNavigation();
  const { getGroupLabel } = useFigureText();

  return (group) => {
    if (isExpenseCategory(group)) {
      const filter = { range, klass: 'expense', category: group } as const;
      navigation.navigate('TransactionList', { title: getGroupLabel(group), filter });
    } else {
      navigation.navigate('DerivedExpenses', { group, range });
    }
  };
}
