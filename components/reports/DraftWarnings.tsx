import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getYear } from '@/domain/dates';
import type { Filing } from '@/domain/filings/types';
import { getYearRange } from '@/domain/periods';
import { useDraftWarnings } from '@/hooks/reports/useDraftWarnings';
import { CompletenessNotices } from '../tax/CompletenessNotices';
import { Notice } from '../ui/Notice';

interface Props {
  filing: Filing;
}

export function DraftWarnings({ filing }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { endDate } = filing.period;
  const yearToDateRange = { ...getYearRange(getYear(endDate)), endDate };
  const cashAction = {
    label: t('reports.filing.addCash'),
    onPress: () => navigation.navigate('ManualEntry', { klass: 'income' }),
  };

  return useDraftWarnings(filing).map(({ name, message }) =>
    name === 'incompleteIncome' || name === 'cashOnly' ? (
      <CompletenessNotices key={name} range={yearToDateRange} />
    ) : (
      <Notice key={name} tone="warning" message={message} action={name === 'zeroIncome' ? cashAction : undefined} />
    ),
  );
}
