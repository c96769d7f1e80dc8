import { useEffect, useRef, useState } from 'react';
import type { DateRange } from '@/domain/dates';
import { trackEvent } from '@/services/analytics/trackEvent';
import type { ImportSummary } from '@/services/imports/importStatement';
import type { ImportPreview, StatementFile } from '@/services/imports/previewImport';
import { importStatementFile } from '@/services/imports/statementFiles';
import { recordSuccess } from '@/services/ratingPrompt';
import { runInBackground } from '@/services/runInBackground';
import { useAction } from '../useAction';
import { useDependencies } from '../useDependencies';

export interface FileImportResult extends ImportSummary {
  unreadCount: number;
}

/** Runs the import of `file` with progress. Leaving the screen cancels it. */
export function useFileImport(file: StatementFile, onImported: (result: FileImportResult) => void) {
  const dependencies = useDependencies();
  const controllerRef = useRef<AbortController>(undefined);
  const [fraction, setFraction] = useState(0);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const { run, isRunning } = useAction(async (preview: ImportPreview, coverage: DateRange) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setFraction(0);
    const summary = await importStatementFile(dependencies, file, preview, {
      coverage,
      signal,
      onProgress: setFraction,
    });
    dependencies.haptics.signalSuccess();
    trackEvent(dependencies, 'fileImported');
    runInBackground(dependencies, recordSuccess(dependencies));
    onImported({ ...summary, unreadCount: preview.rowErrors.length });
  });

  return { startImport: run, cancelImport: () => controllerRef.current?.abort(), isRunning, fraction };
}
