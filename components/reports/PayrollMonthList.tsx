import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { sortBy, sumBy } from '@/domain/collections';
import { findMissingMonthStart, getMinRemainder, listUnpaidTaxes } from '@/domain/payroll/calculatePayroll';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useToday } from '@/hooks/useToday';
import type { Payroll } from '@/services/payroll/payrolls';
import { capitalizeText, formatMoney } from '@/utils/format';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

interface Props {
  payrolls: Payroll[];
}

export function PayrollMonthList({ payrolls }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatMonth, formatDayMonth } = useDateFormats();

  function getBadgeProps(payroll: Payroll): ComponentProps<typeof Badge> {
    const { isComplete, grossMinor } = payroll;
    const unpaidTaxes = listUnpaidTaxes(payroll);
    if (!isComplete) return { icon: 'edit-3', label: t('reports.payroll.notEntered') };
    if (grossMinor === 0) return { icon: 'minus-circle', label: t('tax.status.nothingToPay') };
    if (unpaidTaxes.length === 0) return { icon: 'check', tone: 'success', label: t('tax.status.paid') };
    const isOverdue = unpaidTaxes.some((tax) => tax.dueDate < today && getMinRemainder(tax) > 0);
    if (isOverdue) return { icon: 'alert-circle', tone: 'danger', label: t('reports.payroll.notMarkedPaid') };
    const missingMonthStart = findMissingMonthStart(unpaidTaxes);
    if (missingMonthStart) {
      return {
        icon: 'help-circle',
        label: t('reports.payroll.missingMonth', { month: formatMonth(missingMonthStart) }),
      };
    }
    const [{ safePaymentDate }] = sortBy(unpaidTaxes, (tax) => tax.dueDate);
    return {
      icon: 'clock',
      tone: 'warning',
      label: t('reports.payroll.payBy', { date: formatDayMonth(safePaymentDate) }),
    };
  }

  return (
    <RowGroup>
      {payrolls.map((payroll) => {
        const monthStart = payroll.period.startDate;
        const hasWages = payroll.wages.length > 0;
        const amount = formatMoney(sumBy(payroll.taxes, (tax) => tax.amountMinor));
        return (
          <ListRow
            key={monthStart}
            title={capitalizeText(formatMonth(monthStart))}
            value={hasWages ? formatMoney(payroll.grossMinor) : undefined}
            subtitle={hasWages ? t('reports.payroll.taxTotal', { amount }) : undefined}
            onPress={() => navigation.navigate('PayrollMonth', { monthStart })}
          >
            <Badge {...getBadgeProps(payroll)} />
          </ListRow>
        );
      })}
    </RowGroup>
  );
}
