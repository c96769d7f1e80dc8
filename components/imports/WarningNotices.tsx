import { useTranslation } from 'react-i18next';
import type { ImportPreview } from '@/services/imports/previewImport';
import { Notice } from '../ui/Notice';
import { RowErrorsNotice } from './RowErrorsNotice';

interface Props {
  preview: ImportPreview;
}

export function WarningNotices({ preview: { warnings, rowErrors, proposedCoverage } }: Props) {
  const { t } = useTranslation();

  return (
    <>
      {!proposedCoverage && <Notice tone="danger" message={t('imports.warnings.noRows')} />}
      {warnings.map((warning) =>
        warning === 'unreadRows' ? (
          <RowErrorsNotice key={warning} rowErrors={rowErrors} />
        ) : (
          <Notice key={warning} tone="warning" message={t(`imports.warnings.${warning}`)} />
        ),
      )}
    </>
  );
}
