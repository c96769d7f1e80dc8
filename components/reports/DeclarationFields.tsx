import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { getYear, type DateRange } from '@/domain/dates';
import { isAnnualPeriod } from '@/domain/filings/formCodes';
import type { ParsedForm } from '@/domain/filings/parseReturnForm';
import { QUARTER_NUMBERS } from '@/domain/periods';
import { getObligationId } from '@/domain/tax/obligation';
import { useDateFormats } from '@/hooks/useDateFormats';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Section } from '../ui/Section';
import { ValueRow } from '../ui/ValueRow';
import { EsvAnnexFields } from './EsvAnnexFields';
import { formatFormAmount } from './formValues';

interface Props {
  forms: ParsedForm[];
  period: DateRange;
}

/** The form's numbered rows. Row 06 is the element `R006G3`. */
const SECTIONS = [
  { name: 'income', rowNumbers: ['01', '02', '03', '04', '05', '06', '07', '08'], totalRowNumber: '08' },
  { name: 'singleTax', rowNumbers: ['09', '10', '11', '12', '13', '14'], totalRowNumber: '14' },
  { name: 'military', rowNumbers: ['22', '23', '24', '25'], totalRowNumber: '25' },
] as const;

const ADVANCE_ROWS = [
  { group: 1, rowName: 'R02' },
  { group: 2, rowName: 'R03' },
];

export function DeclarationFields({ forms, period }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatQuarter } = useDateFormats();
  const [{ fields }] = forms;
  const getRowText = (rowNumber: string) => fields[`R0${rowNumber}G3`];
  const sections = SECTIONS.filter(({ rowNumbers }) => rowNumbers.some(getRowText));

  const advanceRows = QUARTER_NUMBERS.flatMap((quarter) =>
    ADVANCE_ROWS.filter(({ rowName }) => fields[`${rowName}G${quarter}`]).map(({ group, rowName }) => (
      <ValueRow
        key={rowName + quarter}
        label={t('reports.preview.advance', { group })}
        note={formatQuarter({ year: getYear(period.endDate), quarter })}
        value={formatFormAmount(fields[`${rowName}G${quarter}`])}
      />
    )),
  );

  return (
    <>
      {sections.map(({ name, rowNumbers, totalRowNumber }) => (
        <Section key={name} title={t(`reports.preview.sections.${name}`)}>
          <Card>
            {name === 'singleTax' && advanceRows.length > 0 && (
              <>
                {advanceRows}
                <AppText variant="note" color="muted">
                  {t('reports.preview.advanceNote')}
                </AppText>
              </>
            )}
            {rowNumbers.filter(getRowText).map((rowNumber, index) => (
              <Fragment key={rowNumber}>
                {rowNumber === totalRowNumber && index > 0 && <Divider />}
                <ValueRow
                  isTotal={rowNumber === totalRowNumber}
                  label={t(`reports.preview.rows.row${rowNumber}`)}
                  note={t('reports.preview.row', { rowNumber })}
                  value={formatFormAmount(getRowText(rowNumber))}
                />
              </Fragment>
            ))}
            {name !== 'income' && getRowText(totalRowNumber) && !isAnnualPeriod(period) && (
              <Button
                isCompact
                variant="tinted"
                label={t('tax.calculation.title')}
                onPress={() => navigation.navigate('HowCalculated', { obligationId: getObligationId(name, period) })}
              />
            )}
          </Card>
        </Section>
      ))}
      {forms.length > 1 && <EsvAnnexFields fields={forms[1].fields} />}
    </>
  );
}
