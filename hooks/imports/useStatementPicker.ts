import { useEffect, useRef, useState } from 'react';
import { hasErrorCode } from '@/domain/errors';
import type { StatementFile } from '@/services/imports/previewImport';
import { openStatementFile } from '@/services/imports/statementFiles';
import { useAction } from '../useAction';
import { useActiveProfile } from '../useActiveProfile';
import { useDependencies } from '../useDependencies';

/** Lets the user pick a file, and opens it with progress. Leaving the screen cancels the opening. */
export function useStatementPicker(onOpened: (file: StatementFile) => void) {
  const dependencies = useDependencies();
  const profile = useActiveProfile();
  const controllerRef = useRef<AbortController>(undefined);
  const [progress, setProgress] = useState<{ fileName: string; fraction: number }>();

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function pickAndOpenFile(): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const pickedFile = await dependencies.files.pickFile();
    if (!pickedFile) return;
    const onProgress = (fraction: number) => setProgress({ fileName: pickedFile.name, fraction });
    try {
      onOpened(await openStatementFile(dependencies, profile.id, pickedFile, { signal, onProgress }));
    } finally {
      setProgress(undefined);
    }
  }

  const { run, isRunning, error, errorMessage } = useAction(pickAndOpenFile, { errorDisplay: 'inline' });

  return {
    pickFile: run,
    cancelOpening: () => controllerRef.current?.abort(),
    progress,
    isRunning,
    errorMessage: hasErrorCode(error, 'imports.errors.cancelled') ? undefined : errorMessage,
  };
}
