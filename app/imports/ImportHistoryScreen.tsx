import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ImportRecordCard } from '@/components/imports/ImportRecordCard';
import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { listImports } from '@/services/imports/importHistory';

export function ImportHistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useDataQuery(listImports, useActiveProfile().id);

  return (
    <Screen
      title={t('imports.history.title')}
      footer={
        <Button
          label={t('imports.history.importFile')}
          icon="upload"
          onPress={() => navigation.navigate('ImportFile', undefined, { pop: true })}
        />
      }
    >
      {records.length === 0 ? (
        <MessageCard
          icon="file-text"
          title={t('imports.history.emptyTitle')}
          message={t('imports.history.emptyMessage')}
        />
      ) : (
        <Stack>
          {records.map((record) => (
            <ImportRecordCard key={record.id} record={record} />
          ))}
        </Stack>
      )}
    </Screen>
  );
}
