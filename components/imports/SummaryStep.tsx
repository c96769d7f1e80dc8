import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { FileImportResult } from '@/hooks/imports/useFileImport';
import { formatDecimal } from '@/utils/format';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { MessageCard } from '../ui/MessageCard';
import { Screen } from '../ui/Screen';
import { Stack } from '../ui/Stack';
import { ValueRow } from '../ui/ValueRow';
import { UndoImportButton } from './UndoImportButton';

interface Props {
  result: FileImportResult;
  onRestart: () => void;
}

export function SummaryStep({ result: { importId, newCount, duplicateCount, unreadCount }, onRestart }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRepeated = newCount === 0 && duplicateCount > 0;

  return (
    <Screen
      title={t('imports.title')}
      footer={
        <Button
          label={t('imports.summary.openHome')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
        />
      }
    >
      <MessageCard
        icon="check"
        tone="success"
        title={t(isRepeated ? 'imports.summary.nothingNewTitle' : 'imports.summary.title')}
        message={t(isRepeated ? 'imports.summary.nothingNewMessage' : 'imports.summary.message')}
      >
        <Stack testID="import-counts">
          <Divider />
          <ValueRow label={t('imports.summary.newRows')} value={formatDecimal(newCount)} />
          <ValueRow label={t('imports.summary.duplicates')} value={formatDecimal(duplicateCount)} />
          {unreadCount > 0 && (
            <ValueRow label={t('imports.summary.unreadRows')} value={formatDecimal(unreadCount)} valueColor="warning" />
          )}
        </Stack>
      </MessageCard>
      <Stack gap="sm">
        <Button label={t('imports.summary.importMore')} variant="secondary" icon="upload" onPress={onRestart} />
        <UndoImportButton importId={importId} onUndone={onRestart} />
      </Stack>
    </Screen>
  );
}
