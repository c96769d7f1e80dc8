import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/register/CardList';
import { ReceiptRow } from '@/components/register/ReceiptRow';
import { MessageCard } from '@/components/ui/MessageCard';
import { Screen } from '@/components/ui/Screen';
import { getKyivDate } from '@/domain/dates';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDateFormats } from '@/hooks/useDateFormats';
import { getShiftReport } from '@/services/register/queries';
import type { ScreenProps } from '../navigation/screenRegistry';

export function ShiftReceiptsScreen({ route }: ScreenProps<{ shiftId: string }>) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormats();
  const { shift, receipts } = useDataQuery(getShiftReport, route.params.shiftId);

  return (
    <Screen
      title={t('register.history.shiftReceipts')}
      subtitle={formatDate(getKyivDate(shift.openedAt))}
      isScrollable={false}
    >
      <CardList
        items={receipts}
        getKey={(receipt) => receipt.id}
        renderRow={(receipt) => <ReceiptRow receipt={receipt} />}
        emptyState={
          <MessageCard
            icon="list"
            title={t('register.history.noReceipts')}
            message={t('register.history.noReceiptsHint')}
          />
        }
      />
    </Screen>
  );
}
