import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Inline } from '@/components/ui/Inline';
import { TruncatedText } from '@/components/ui/TruncatedText';
import { useDateFormats } from '@/hooks/useDateFormats';
import type { ImportRecord } from '@/services/imports/importHistory';
import { capitalizeText, formatDecimal } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { UndoImportButton } from './UndoImportButton';

interface Props {
  record: ImportRecord;
}

export function ImportRecordCard({ record }: Props) {
  const { t } = useTranslation();
  const { formatDateTime, formatPeriod } = useDateFormats();
  const { id, fileName, rowCount, sourceNames, coverageStartDate, coverageEndDate, createdAt } = record;
  const countText = t('imports.operationCount', { count: rowCount, formattedCount: formatDecimal(rowCount) });

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="file-text" />}
        title={capitalizeText(formatPeriod({ startDate: coverageStartDate, endDate: coverageEndDate }))}
      >
        <AppText variant="note" color="secondary">
          {countText}
        </AppText>
        <Inline isWrapping gap="xs">
          {[...sourceNames].sort().map((name, index) => (
            <Badge key={index} label={name} />
          ))}
        </Inline>
        <TruncatedText variant="note" color="muted" ellipsizeMode="middle">
          {fileName}
        </TruncatedText>
        <AppText variant="note" color="muted">
          {t('imports.history.importedAt', { dateTime: formatDateTime(createdAt) })}
        </AppText>
      </ListRow>
      <UndoImportButton importId={id} accessibilityLabel={t('imports.undo.actionForFile', { fileName })} />
    </RowGroup>
  );
}
