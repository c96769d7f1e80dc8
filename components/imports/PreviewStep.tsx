import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '@/domain/dates';
import { widenRange } from '@/domain/statements/coverage';
import type { ColumnMapping } from '@/domain/statements/types';
import { useFileImport, type FileImportResult } from '@/hooks/imports/useFileImport';
import { useImportPreview } from '@/hooks/imports/useImportPreview';
import type { StatementFile } from '@/services/imports/previewImport';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Stack } from '../ui/Stack';
import { AccountRow } from './AccountRow';
import { ColumnsSection } from './ColumnsSection';
import { CoverageRow } from './CoverageRow';
import { CurrencyRow } from './CurrencyRow';
import { FirstRowsSection } from './FirstRowsSection';
import { ImportButton } from './ImportButton';
import { ProgressStep } from './ProgressStep';
import { QuestionSection } from './QuestionSection';
import { TotalsCard } from './TotalsCard';
import { WarningNotices } from './WarningNotices';

interface Props {
  file: StatementFile;
  onImported: (result: FileImportResult) => void;
  onRestart: () => void;
}

export function PreviewStep({ file, onImported, onRestart }: Props) {
  const { t } = useTranslation();
  const { preview, isReading, fraction, changeChoices } = useImportPreview(file);
  const fileImport = useFileImport(file, onImported);
  const [typedCoverage, setTypedCoverage] = useState<DateRange>();

  if (!preview)
    return (
      <ProgressStep
        fileName={file.name}
        title={t('imports.progress.reading')}
        fraction={fraction}
        onCancel={onRestart}
      />
    );
  if (fileImport.isRunning) {
    return (
      <ProgressStep
        fileName={file.name}
        title={t('imports.progress.importing')}
        fraction={fileImport.fraction}
        onCancel={fileImport.cancelImport}
      />
    );
  }

  const { question, columnMapping, proposedCoverage, rowRange, rows } = preview;
  const coverage = proposedCoverage && widenRange(typedCoverage ?? proposedCoverage, rowRange);
  const changeMapping = (mapping: ColumnMapping) => changeChoices({ columnMapping: mapping });

  return (
    <Screen
      title={t('imports.title')}
      subtitle={file.name}
      footer={
        <ImportButton
          warnings={preview.warnings}
          isLoading={isReading}
          isDisabled={!coverage || question !== undefined}
          onConfirm={() => coverage && fileImport.startImport(preview, coverage)}
        />
      }
    >
      {question ? (
        <QuestionSection question={question} mapping={columnMapping} onChange={changeMapping} />
      ) : (
        <Stack>
          <WarningNotices preview={preview} />
          {coverage && <TotalsCard preview={preview} />}
        </Stack>
      )}
      <ColumnsSection statement={file.statement} mapping={columnMapping} onChange={changeMapping} />
      {!question && rows.length > 0 && <FirstRowsSection rows={rows} />}
      <Section title={t('imports.preview.detailsTitle')}>
        <RowGroup>
          <CurrencyRow preview={preview} onChange={(currency) => changeMapping({ ...columnMapping, currency })} />
          {coverage && <AccountRow preview={preview} onChange={(accountChoice) => changeChoices({ accountChoice })} />}
          {coverage && (
            <CoverageRow
              coverage={coverage}
              rowRange={rowRange}
              isEstimated={!typedCoverage && !preview.statedRange}
              onChange={setTypedCoverage}
            />
          )}
        </RowGroup>
      </Section>
      <Button label={t('imports.intro.pickOtherFile')} variant="text" onPress={onRestart} />
    </Screen>
  );
}
