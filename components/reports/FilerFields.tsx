import { useTranslation } from 'react-i18next';
import type { ParsedForm } from '@/domain/filings/parseReturnForm';
import { DetailField } from '../cabinet/DetailField';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { formatFormDate } from './formValues';

interface Props {
  form: ParsedForm;
}

export function FilerFields({ form: { code, fields, rows } }: Props) {
  const { t } = useTranslation();
  const activities = rows.flatMap((row) => (row.G1S ? `${row.G1S} ${row.G2S ?? ''}` : [])).join('\n');
  const entries: [label: string, value?: string][] = [
    [t('profile.fields.name'), fields.HNAME],
    [t('profile.fields.taxId'), fields.HTIN],
    [t('reports.details.taxOfficeName'), fields.HSTI],
    [t('reports.details.taxAddress'), fields.HLOC],
    [t('reports.details.postalCode'), fields.HZIP],
    [t('reports.details.katottgCode'), fields.HKATOTTG],
    [t('reports.details.activities'), fields.HKVED ?? activities],
    [t('reports.settings.headcount'), fields.HNACTL],
    [t('reports.preview.finalDeclaration'), fields.M082 && t('reports.settings.leaving')],
    [t('reports.details.email'), fields.HEMAIL],
    [t('reports.details.phone'), fields.HTEL],
    [t('reports.preview.signature'), [fields.HBOS, formatFormDate(fields.HFILL)].join(', ')],
    [t('reports.preview.form'), code],
  ];

  return (
    <Section title={t('reports.preview.sections.filer')}>
      <Card>
        {entries.map(([label, value]) => (
          <DetailField key={label} label={label} value={value} />
        ))}
      </Card>
    </Section>
  );
}
