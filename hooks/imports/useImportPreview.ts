import { useEffect, useState } from 'react';
import {
  getInitialChoices,
  previewImport,
  type ImportChoices,
  type ImportPreview,
  type StatementFile,
} from '@/services/imports/previewImport';
import { useDependencies } from '../useDependencies';

interface PreviewState {
  choices?: ImportChoices;
  preview?: ImportPreview;
  error?: unknown;
}

/** Reads `file` again whenever the user changes a choice. The previous preview stays until the new one is ready. */
export function useImportPreview(file: StatementFile) {
  const dependencies = useDependencies();
  const [choices, setChoices] = useState(() => getInitialChoices(file));
  const [state, setState] = useState<PreviewState>({});
  const [fraction, setFraction] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    previewImport(dependencies, file, choices, { signal, onProgress: setFraction }).then(
      (preview) => signal.aborted || setState({ choices, preview }),
      (error: unknown) => signal.aborted || setState({ error }),
    );
    return () => controller.abort();
  }, [dependencies, file, choices]);

  // Bad rows are part of a preview, so a failure here is a defect for the error boundary.
  if (state.error) throw state.error;

  return {
    preview: state.preview,
    isReading: state.choices !== choices,
    fraction,
    changeChoices: (changes: Partial<ImportChoices>) => setChoices({ ...choices, ...changes }),
  };
}
