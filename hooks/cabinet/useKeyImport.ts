import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError } from '@/domain/errors';
import type { ImportControl, ImportProgress, ImportResult, PendingImport } from '@/services/signature/keyImport';
import { pickKeyFile } from '@/services/signature/pickKeyFile';
import { useActiveProfile } from '../useActiveProfile';
import { useDependencies } from '../useDependencies';
import { useFeedback } from '../useFeedback';
import { useCabinetCheck } from './useCabinetCheck';

const loadKeyImport = () =>
  require('@/services/signature/keyImport') as typeof import('@/services/signature/keyImport');

/** The steps of importing a key. Each rejects with an `AppError`; leaving the screen cancels the running one. */
export function useKeyImport() {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const profileId = useActiveProfile().id;
  const { showSuccess } = useFeedback();
  const { startCheck } = useCabinetCheck();
  const [progress, setProgress] = useState<ImportProgress>();
  const [result, setResult] = useState<ImportResult>();
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runStep(step: (control: ImportControl) => Promise<ImportResult>): Promise<ImportResult> {
    controllerRef.current = new AbortController();
    const stepResult = await step({ signal: controllerRef.current.signal, onProgress: setProgress }).finally(() =>
      setProgress(undefined),
    );
    if (stepResult.status !== 'cancelled') setResult(stepResult);
    if (stepResult.status === 'saved') {
      showSuccess(t('cabinet.import.saved'));
      startCheck();
    }
    return stepResult;
  }

  return {
    progress,
    pendingImport: result?.status === 'needsCertificate' ? result : undefined,
    isSaved: result?.status === 'saved',
    cancelStep: () => controllerRef.current?.abort(),
    openKeyFile: (bytes: Uint8Array, password: string) =>
      runStep((control) => loadKeyImport().importKeyFile(dependencies, profileId, { bytes, password }, control)),
    async retryLookup({ openedKey, missingCertificate }: PendingImport) {
      const next = await runStep((control) =>
        loadKeyImport().importIssuerCertificates(dependencies, openedKey, control),
      );
      if (next.status === 'needsCertificate' && next.missingCertificate === missingCertificate) {
        throw new AppError('cabinet.errors.certificateNotFound', `retryLookup: no ${missingCertificate} certificate`);
      }
    },
    saveSigningOnly: ({ openedKey }: PendingImport) =>
      runStep(() => loadKeyImport().completeImport(dependencies, openedKey, { isSigningOnly: true })),
    async addCertificate({ openedKey }: PendingImport) {
      const file = await pickKeyFile(dependencies);
      if (!file) return;
      const { status } = await runStep(() =>
        loadKeyImport().importCertificateFile(dependencies, openedKey, file.bytes),
      );
      if (status === 'needsCertificate') showSuccess(t('cabinet.import.certificateAdded'));
    },
  };
}

export type KeyImport = ReturnType<typeof useKeyImport>;
