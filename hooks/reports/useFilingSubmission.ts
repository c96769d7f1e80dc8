import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FilingKey, ReturnFile } from '@/domain/filings/types';
import { pollFiling } from '@/services/filings/pendingFilings';
import { submitFiling } from '@/services/filings/submitFiling';
import { runInBackground } from '@/services/runInBackground';
import { useAction } from '../useAction';
import { useDependencies } from '../useDependencies';

/** The state of the confirmation sheet, and the action that signs, sends and then waits for the receipts. */
export function useFilingSubmission(key: FilingKey) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const [filesToConfirm, setFilesToConfirm] = useState<ReturnFile[]>();

  const submission = useAction(
    async (files: ReturnFile[], keyPassword: string) => {
      const result = await submitFiling(dependencies, key, {
        files,
        keyPassword,
        promptMessage: t('reports.sign.prompt'),
      });
      if (result === 'cancelled') return;
      setFilesToConfirm(undefined);
      runInBackground(dependencies, pollFiling(dependencies, key));
    },
    { errorDisplay: 'inline' },
  );

  return {
    ...submission,
    filesToConfirm,
    openConfirmation: (files: ReturnFile[]) => setFilesToConfirm(files),
    closeConfirmation() {
      // Closing would look like cancelling, which is no longer possible.
      if (!submission.isRunning) setFilesToConfirm(undefined);
    },
  };
}
