import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { sumBy } from '@/domain/collections';
import { parseFormAmount, type FormFields } from '@/domain/filings/parseReturnForm';
import { formatMoney } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { Inline } from '../ui/Inline';
import { Stack } from '../ui/Stack';
import { ValueRow } from '../ui/ValueRow';
import { formatFormAmount } from './formValues';

interface Props {
  /** The table of annex Д1, where a person can have two rows. */
  esvRows: FormFields[];
  /** The table of annex 4ДФ. */
  withholdingRows: FormFields[];
}

export function AnnexPeople({ esvRows, withholdingRows }: Props) {
  const { t } = useTranslation();

  return withholdingRows.map(({ G02: taxId, G03A: gross, G04A: incomeTax, G5A: military }) => {
    const personRows = esvRows.filter((row) => row.G7S === taxId);
    const [{ G111S: lastName, G112S: firstName, G113S: patronymic }] = personRows;
    const details = [
      [t('reports.payroll.taxes.incomeTax'), formatFormAmount(incomeTax)],
      [t('reports.payroll.taxes.military'), formatFormAmount(military)],
      [t('reports.payroll.taxes.esv'), formatMoney(sumBy(personRows, (row) => parseFormAmount(row.G20)))],
    ];
    return (
      <Stack key={taxId} gap="xxs" style={styles.person}>
        <ValueRow
          label={[lastName, firstName, patronymic].join(' ').trim()}
          note={t('settings.taxId', { taxId })}
          value={formatFormAmount(gross)}
        />
        {details.map(([label, amount]) => (
          <Inline key={label} accessible isSpread>
            <AppText variant="note" color="secondary">
              {label}
            </AppText>
            <AppText variant="note" color="secondary" style={styles.amount}>
              {amount}
            </AppText>
          </Inline>
        ))}
      </Stack>
    );
  });
}

const styles = StyleSheet.create({
  person: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.screen },
  amount: { flexShrink: 0 },
});
