import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useObligationText } from '@/hooks/tax/useObligationText';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useToday } from '@/hooks/useToday';
import { listPayrollPayments } from '@/services/payroll/listPayrollPayments';
import { capitalizeText, formatMoney } from '@/utils/format';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function PayrollPayments() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatMonth } = useDateFormats();
  const { getDeadlineText, getCountdownText } = useObligationText();
  const payments = useDataQuery(listPayrollPayments, useActiveProfile().id);

  if (payments.length === 0) return null;
  return (
    <Section title={t('reports.payroll.taxesTitle')}>
      <RowGroup>
        {payments.map((payment) => {
          const { amountMinor, missingMonthStart } = payment;
          const isOverdue = amountMinor > 0 && payment.dueDate < today;
          return (
            <ListRow
              key={payment.monthStart + payment.dueDate}
              leading={<IconTile icon="users" tone={isOverdue ? 'danger' : 'accent'} />}
              title={capitalizeText(formatMonth(payment.monthStart))}
              subtitle={capitalizeText(getDeadlineText(payment))}
              value={missingMonthStart ? undefined : formatMoney(amountMinor)}
              onPress={() => navigation.navigate('PayrollMonth', { monthStart: payment.monthStart })}
            >
              {amountMinor > 0 && (
                <Badge
                  icon={isOverdue ? 'alert-circle' : 'clock'}
                  tone={isOverdue ? 'danger' : 'warning'}
                  label={getCountdownText(payment)}
                />
              )}
              {missingMonthStart && (
                <Badge
                  icon="help-circle"
                  label={t('reports.payroll.missingMonth', { month: formatMonth(missingMonthStart) })}
                />
              )}
            </ListRow>
          );
        })}
      </RowGroup>
    </Section>
  );
}
