import { FilterSummary } from '@/components/transactions/FilterSummary';
import { TransactionList } from '@/components/transactions/TransactionList';
import { Screen } from '@/components/ui/Screen';
import { useDateFormats } from '@/hooks/useDateFormats';
import type { ScreenProps } from '../navigation/screenRegistry';
import type { TransactionRoutes } from './routes';

export function TransactionListScreen({ route }: ScreenProps<TransactionRoutes['TransactionList']>) {
  const { title, filter } = route.params;
  const { formatPeriod } = useDateFormats();

  return (
    <Screen title={title} subtitle={filter.range && formatPeriod(filter.range)} isScrollable={false}>
      <TransactionList filter={filter} header={<FilterSummary filter={filter} />} />
    </Screen>
  );
}
