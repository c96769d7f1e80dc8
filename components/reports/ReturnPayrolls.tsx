import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '@/domain/dates';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { listPeriodPayrolls } from '@/services/payroll/payrolls';
import { Section } from '../ui/Section';
import { PayrollMonthList } from './PayrollMonthList';

interface Props {
  period: DateRange;
}

/** The months that an employer return is generated from. */
export function ReturnPayrolls({ period }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const payrolls = useDataQuery(listPeriodPayrolls, useActiveProfile().id, period);

  if (payrolls.length === 0) return null;
  return (
    <Section
      title={t('reports.payroll.months')}
      action={{ label: t('reports.payroll.employees'), onPress: () => navigation.navigate('Payroll') }}
    >
      <PayrollMonthList payrolls={payrolls} />
    </Section>
  );
}
