import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { sumBy } from '@/domain/collections';
import { parseFormAmount, type FormFields } from '@/domain/filings/parseReturnForm';
import { formatMoney } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Divider';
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
    return (
      <Fragment key={taxId}>
        <Divider />
        <Stack gap="xxs">
          <ValueRow label={[lastName, firstName, patronymic].join(' ').trim()} value={formatFormAmount(gross)} />
          <AppText variant="note" color="muted">
            {t('reports.preview.person', {
              taxId,
              incomeTax: formatFormAmount(incomeTax),
              military: formatFormAmount(military),
              esv: formatMoney(sumBy(personRows, (row) => parseFormAmount(row.G20))),
            })}
          </AppText>
        </Stack>
      </Fragment>
    );
  });
}
