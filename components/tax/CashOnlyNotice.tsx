import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { DateRange, IsoDate } from '@/domain/dates';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { hasUnrecordedDays } from '@/services/tax/getIncomeCompleteness';
import { formatNumericDate } from '@/utils/format';
import { Notice } from '../ui/Notice';

interface Props {
  range: DateRange;
  cashStartDate: IsoDate;
}

export function CashOnlyNotice({ range, cashStartDate }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (useDataQuery(hasUnrecordedDays, useActiveProfile().id, range)) {
    return (
      <Notice
        tone="warning"
        title={t('tax.completeness.gapsTitle')}
        message={t('tax.completeness.cashGap', { date: formatNumericDate(cashStartDate) })}
        action={{
          label: t('tax.completeness.cashGapAction'),
          onPress: () => navigation.navigate('ManualEntry', { klass: 'income' }),
        }}
      />
    );
  }
  return (
    <Notice
      tone="neutral"
      message={t('tax.completeness.cashOnly')}
      action={{ label: t('tax.completeness.gapsAction'), onPress: () => navigation.navigate('Banks') }}
    />
  );
}
