import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TAX_CABINET_URL } from '@/constants/links';
import { shiftMonths } from '@/domain/dates';
import { FORM_CODES } from '@/domain/filings/formCodes';
import type { ParsedForm } from '@/domain/filings/parseReturnForm';
import type { Filing, ReturnFile } from '@/domain/filings/types';
import { useParsedForms } from '@/hooks/reports/useParsedForms';
import { useAction } from '@/hooks/useAction';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useDependencies } from '@/hooks/useDependencies';
import { useOpenLink } from '@/hooks/useOpenLink';
import { shareDraftFile } from '@/services/filings/exportFiling';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { NumberedSteps } from '../ui/NumberedSteps';
import { RowGroup } from '../ui/RowGroup';

interface Props {
  filing: Filing;
  files: ReturnFile[];
  onClose: () => void;
}

const STEP_NAMES = ['share', 'upload', 'confirm'] as const;

/** The phone's share sheet takes one file at a time, so each form has its own row. */
export function ExportSheet({ filing, files, onClose }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const openLink = useOpenLink();
  const { formatMonth } = useDateFormats();
  const forms = useParsedForms(files);
  const [sharedIndexes, setSharedIndexes] = useState<number[]>([]);
  const shareForm = useAction(async (fileIndex: number) => {
    await shareDraftFile(dependencies, filing, files, fileIndex);
    setSharedIndexes([...sharedIndexes, fileIndex]);
  });

  function getAnnexTitle({ code, fields }: ParsedForm): string {
    if (filing.type === 'declaration') return t('reports.settings.esvAnnex');
    const month = formatMonth(shiftMonths(filing.period.startDate, Number(fields.HNM) - 1));
    return t(code === FORM_CODES.wageEsvAnnex ? 'reports.export.wageEsvAnnex' : 'reports.export.withholdingAnnex', {
      month,
    });
  }

  return (
    <BottomSheet
      title={t('reports.export.title')}
      subtitle={t('reports.export.subtitle')}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="external-link"
          label={t('reports.filing.openCabinet')}
          onPress={() => openLink(TAX_CABINET_URL)}
        />
      }
    >
      <NumberedSteps steps={STEP_NAMES.map((name) => t(`reports.export.steps.${name}`))} />
      <RowGroup>
        {forms.map((form, index) => (
          <ListRow
            key={files[index].fileName}
            leading={
              sharedIndexes.includes(index) ? <IconTile icon="check" tone="success" /> : <IconTile icon="file-text" />
            }
            title={index === 0 ? t(`tax.kinds.${filing.type}`) : getAnnexTitle(form)}
            subtitle={form.code}
            actionIcon="share"
            onPress={() => shareForm.run(index)}
          />
        ))}
      </RowGroup>
      <AppText variant="note" color="muted">
        {t(`reports.filing.limits.${filing.type}`)}
      </AppText>
    </BottomSheet>
  );
}
