import { useTranslation } from 'react-i18next';
import { shiftMonths, type DateRange } from '@/domain/dates';
import { MONTH_COLUMNS } from '@/domain/filings/buildEmployerReturn';
import { FORM_CODES, type FormCode } from '@/domain/filings/formCodes';
import type { ParsedForm } from '@/domain/filings/parseReturnForm';
import { useDateFormats } from '@/hooks/useDateFormats';
import { capitalizeText } from '@/utils/format';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { ValueRow } from '../ui/ValueRow';
import { AnnexPeople } from './AnnexPeople';
import { formatFormAmount } from './formValues';

interface Props {
  forms: ParsedForm[];
  period: DateRange;
}

export function EmployerReturnFields({ forms, period }: Props) {
  const { t } = useTranslation();
  const { formatMonth } = useDateFormats();
  const [{ fields }] = forms;

  return MONTH_COLUMNS.map((column, monthIndex) => {
    if (!fields[`R0101${column}`]) return null;
    const findAnnex = (code: FormCode) =>
      forms.find((form) => form.code === code && Number(form.fields.HNM) === monthIndex + 1);
    const esvAnnex = findAnnex(FORM_CODES.wageEsvAnnex);
    const withholdingAnnex = findAnnex(FORM_CODES.withholdingAnnex);
    const totals = withholdingAnnex?.fields;

    return (
      <Section key={column} title={capitalizeText(formatMonth(shiftMonths(period.startDate, monthIndex)))}>
        <Card>
          <ValueRow
            label={t('reports.preview.wages')}
            note={totals && t('reports.preview.paidOut', { amount: formatFormAmount(totals.R01G03) })}
            value={formatFormAmount(fields[`R0101${column}`])}
          />
          {totals && (
            <>
              <ValueRow
                label={t('reports.payroll.taxes.incomeTax')}
                note={t('reports.preview.remitted', { amount: formatFormAmount(totals.R01G04) })}
                value={formatFormAmount(totals.R01G04A)}
              />
              <ValueRow
                label={t('reports.payroll.taxes.military')}
                note={t('reports.preview.remitted', { amount: formatFormAmount(totals.R01G5) })}
                value={formatFormAmount(totals.R01G5A)}
              />
            </>
          )}
          <ValueRow
            label={t('reports.payroll.taxes.esv')}
            note={t('reports.preview.base', { amount: formatFormAmount(fields[`R0102${column}`]) })}
            value={formatFormAmount(fields[`R0107${column}`])}
          />
          {esvAnnex && withholdingAnnex && (
            <AnnexPeople esvRows={esvAnnex.rows} withholdingRows={withholdingAnnex.rows} />
          )}
        </Card>
      </Section>
    );
  });
}
