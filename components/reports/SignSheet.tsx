import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/domain/errors';
import type { Filing, ReturnFile } from '@/domain/filings/types';
import { useDraftWarnings } from '@/hooks/reports/useDraftWarnings';
import type { useFilingSubmission } from '@/hooks/reports/useFilingSubmission';
import { useParsedForms } from '@/hooks/reports/useParsedForms';
import { useReturnSummary } from '@/hooks/reports/useReturnSummary';
import { useDateFormats } from '@/hooks/useDateFormats';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';
import { TextField } from '../ui/TextField';
import { ValueRow } from '../ui/ValueRow';

interface Props {
  filing: Filing;
  /** The files that were on the screen when the user chose to sign. */
  files: ReturnFile[];
  submission: ReturnType<typeof useFilingSubmission>;
}

export function SignSheet({ filing, files, submission }: Props) {
  const { t } = useTranslation();
  const { formatPeriod } = useDateFormats();
  const [keyPassword, setKeyPassword] = useState('');
  const [hasAttempted, setHasAttempted] = useState(false);
  const summaryLines = useReturnSummary(filing.type, useParsedForms(files));
  const warnings = useDraftWarnings(filing);
  const { isRunning, error, closeConfirmation } = submission;
  // `submission` outlives the sheet, and may hold the error of an earlier confirmation.
  const errorMessage = hasAttempted ? submission.errorMessage : undefined;
  const isPasswordWrong = hasErrorCode(error, 'cabinet.errors.wrongPassword');

  function confirmFiling() {
    setHasAttempted(true);
    void submission.run(files, keyPassword);
  }

  // Hidden rather than unmounted while sending, so that the password survives a failure to connect.
  if (filing.status !== 'draft') return null;
  return (
    <BottomSheet
      title={t('reports.sign.title')}
      subtitle={t('tax.titleWithPeriod', { title: t(`tax.kinds.${filing.type}`), period: formatPeriod(filing.period) })}
      onClose={closeConfirmation}
    >
      {warnings.length > 0 && <Notice tone="warning" message={warnings.map(({ message }) => message).join('\n')} />}
      <Card>
        {summaryLines.map(({ label, value }) => (
          <ValueRow key={label} label={label} value={value} />
        ))}
      </Card>
      <TextField
        isSecret
        label={t('reports.sign.password')}
        value={keyPassword}
        onChangeText={setKeyPassword}
        errorMessage={isPasswordWrong ? errorMessage : undefined}
      />
      <AppText variant="note" color="muted">
        {t('reports.sign.explanation')} {t(`reports.filing.limits.${filing.type}`)}
      </AppText>
      {errorMessage && !isPasswordWrong && <Notice tone="danger" message={errorMessage} />}
      <Stack gap="sm">
        <Button
          label={t('reports.sign.confirm')}
          isLoading={isRunning}
          isDisabled={keyPassword === ''}
          onPress={confirmFiling}
        />
        <Button variant="secondary" label={t('common.cancel')} isDisabled={isRunning} onPress={closeConfirmation} />
      </Stack>
    </BottomSheet>
  );
}
