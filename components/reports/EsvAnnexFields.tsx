import { useTranslation } from 'react-i18next';
import type { FormFields } from '@/domain/filings/parseReturnForm';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { ValueRow } from '../ui/ValueRow';
import { formatFormAmount, formatFormDate } from './formValues';

interface Props {
  fields: FormFields;
}

export function EsvAnnexFields({ fields }: Props) {
  const { t } = useTranslation();

  return (
    <Section title={t('reports.preview.sections.esv')}>
      <Card>
        <ValueRow
          label={t('reports.preview.esvBase')}
          note={`${formatFormDate(fields.R08G1D)} – ${formatFormDate(fields.R08G2D)}`}
          value={formatFormAmount(fields.R09G2)}
        />
        <ValueRow
          isTotal
          label={t('reports.preview.rows.row21')}
          note={t('reports.preview.row', { rowNumber: 21 })}
          value={formatFormAmount(fields.R09G4)}
        />
        <AppText variant="note" color="muted">
          {t('reports.preview.esvNote')}
        </AppText>
      </Card>
    </Section>
  );
}
