import { useEffect, useState } from 'react';
import { PickFileStep } from '@/components/imports/PickFileStep';
import { PreviewStep } from '@/components/imports/PreviewStep';
import { SummaryStep } from '@/components/imports/SummaryStep';
import type { FileImportResult } from '@/hooks/imports/useFileImport';
import type { StatementFile } from '@/services/imports/previewImport';

type Step = { name: 'pick' } | { name: 'preview'; file: StatementFile } | { name: 'summary'; result: FileImportResult };

export function ImportFileScreen() {
  const [step, setStep] = useState<Step>({ name: 'pick' });
  const restartImport = () => setStep({ name: 'pick' });

  useEffect(() => {
    if (step.name === 'preview') return () => step.file.close();
  }, [step]);

  switch (step.name) {
    case 'pick':
      return <PickFileStep onOpened={(file) => setStep({ name: 'preview', file })} />;
    case 'preview':
      return (
        <PreviewStep
          file={step.file}
          onImported={(result) => setStep({ name: 'summary', result })}
          onRestart={restartImport}
        />
      );
    case 'summary':
      return <SummaryStep result={step.result} onRestart={restartImport} />;
  }
}
