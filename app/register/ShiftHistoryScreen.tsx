import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/register/CardList';
import { ReceiptRow } from '@/components/register/ReceiptRow';
import { ShiftRow } from '@/components/register/ShiftRow';
import { MessageCard } from '@/components/ui/MessageCard';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { listShifts, searchReceipts } from '@/services/register/queries';

const PAGE_SIZE = 50;

export function ShiftHistoryScreen() {
  const { t } = useTranslation();
  const profileId = useActiveProfile().id;
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [searchText, setSearchText] = useState('');
  const summaries = useDataQuery(listShifts, profileId, limit);
  const foundReceipts = useDataQuery(searchReceipts, profileId, searchText);

  return (
    <Screen title={t('register.history.title')} isScrollable={false}>
      {summaries.length > 0 && (
        <TextField
          label={t('register.history.search')}
          placeholder={t('register.history.searchPlaceholder')}
          keyboardType="decimal-pad"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {searchText.trim() ? (
        <CardList
          key="receipts"
          items={foundReceipts}
          getKey={(receipt) => receipt.id}
          renderRow={(receipt) => <ReceiptRow showsDate receipt={receipt} />}
          emptyState={
            <MessageCard
              icon="search"
              title={t('register.history.notFound')}
              message={t('register.history.notFoundHint')}
            />
          }
        />
      ) : (
        <CardList
          key="shifts"
          items={summaries}
          getKey={({ shift }) => shift.id}
          renderRow={(summary) => <ShiftRow summary={summary} />}
          emptyState={
            <MessageCard
              icon="archive"
              title={t('register.history.noShifts')}
              message={t('register.history.noShiftsHint')}
            />
          }
          onEndReached={() => setLimit(summaries.length + PAGE_SIZE)}
        />
      )}
    </Screen>
  );
}
