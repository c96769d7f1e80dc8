import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { shiftDays } from '@/domain/dates';
import type { Filing, ReturnFile } from '@/domain/filings/types';
import { useDraftReconciliation } from '@/hooks/reports/useDraftReconciliation';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useToday } from '@/hooks/useToday';
import type { TaxReturn } from '@/services/filings/returns';
import { getKeyStatus } from '@/services/signature/signatureKey';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { Stack } from '../ui/Stack';
import { DeclarationSettings } from './DeclarationSettings';
import { DraftNotices } from './DraftNotices';
import { DraftWarnings } from './DraftWarnings';
import { ExportSheet } from './ExportSheet';
import { FiledElsewhereRow } from './FiledElsewhereRow';
import { FilingDetailsRow } from './FilingDetailsRow';
import { FilingLayout } from './FilingLayout';
import { getKeyProblem, KeyNotice } from './KeyNotice';
import { ReturnPayrolls } from './ReturnPayrolls';
import { ReturnPreview } from './ReturnPreview';
import { ReturnStatusBadge } from './ReturnStatusBadge';

interface Props {
  taxReturn: TaxReturn;
  filing: Filing;
  files: ReturnFile[];
  onSign: () => void;
}

export function FilingDraft({ taxReturn, filing, files, onSign }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormats();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { profileId, obligationId, type, period } = filing;
  const hasPeriodEnded = useToday() > period.endDate;
  const keyProblem = getKeyProblem(useDataQuery(getKeyStatus, profileId));
  const reconciliation = useDraftReconciliation(taxReturn);
  const openExport = () => setIsExportOpen(true);

  function getMainAction(): ComponentProps<typeof Button> {
    if (reconciliation.isRunning) return { label: t('reports.filing.reconciling'), isLoading: true, onPress: onSign };
    if (keyProblem) return { label: t('reports.export.title'), icon: 'share', onPress: openExport };
    return { label: t('reports.filing.sign'), icon: 'pen-tool', onPress: onSign };
  }

  const footer = hasPeriodEnded ? (
    <Button {...getMainAction()} />
  ) : (
    <Notice
      icon="calendar"
      tone="accent"
      message={t('reports.filing.opensOn', { date: formatDate(shiftDays(period.endDate, 1)) })}
    />
  );

  return (
    <FilingLayout taxReturn={taxReturn} footer={footer}>
      <Stack>
        <ReturnStatusBadge taxReturn={taxReturn} />
        <DraftNotices filing={filing} />
        {reconciliation.errorMessage && (
          <Notice
            title={t('reports.filing.notReconciled')}
            message={reconciliation.errorMessage}
            action={{ label: t('common.retry'), onPress: reconciliation.run }}
          />
        )}
        <DraftWarnings filing={filing} />
      </Stack>
      <ReturnPreview filing={filing} files={files}>
        {keyProblem && <KeyNotice problem={keyProblem} />}
        {type === 'declaration' ? <DeclarationSettings filing={filing} /> : <ReturnPayrolls period={period} />}
      </ReturnPreview>
      <Notice message={t('reports.disclaimer')} />
      <RowGroup>
        <FilingDetailsRow kind={type} />
        {hasPeriodEnded && !keyProblem && (
          <ListRow
            leading={<IconTile icon="share" />}
            title={t('reports.export.title')}
            subtitle={t('reports.export.subtitle')}
            onPress={openExport}
          />
        )}
        <FiledElsewhereRow obligationId={obligationId} />
      </RowGroup>
      {isExportOpen && <ExportSheet filing={filing} files={files} onClose={() => setIsExportOpen(false)} />}
    </FilingLayout>
  );
}
