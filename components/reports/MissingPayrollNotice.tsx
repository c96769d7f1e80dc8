import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findMissingMonthStart } from '@/domain/payroll/calculatePayroll';
import type { CalculatedPayroll } from '@/domain/payroll/types';
import { useDateFormats } from '@/hooks/useDateFormats';
import { Notice } from '../ui/Notice';

interface Props {
  payroll: CalculatedPayroll;
}

/** Leads to the month without whose wages the remainder of `payroll` is unknown. */
export function MissingPayrollNotice({ payroll }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useDateFormats();
  const monthStart = findMissingMonthStart(payroll.taxes);

  if (!monthStart) return null;
  const month = formatMonth(monthStart);
  return (
    <Notice
      tone="warning"
      title={t('reports.payroll.unknownRemainder')}
      message={t('reports.payroll.missingMonthNote', { month })}
      action={{
        label: t('reports.payroll.enterMonth', { month }),
        // navigate() would reuse this screen, whose form holds the values of `payroll`.
        onPress: () => navigation.dispatch(StackActions.push('PayrollMonth', { monthStart })),
      }}
    />
  );
}
