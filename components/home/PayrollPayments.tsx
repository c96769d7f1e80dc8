import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useObligationText } from '@/hooks/tax/useObligationText';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDateFormats } from '@/hooks/useDateFormats';
import { listPayrollPayments } from '@/services/payroll/listPayrollPayments';
import { capitalizeText, formatMoney } from '@/utils/format';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function PayrollPayments() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useDateFormats();
  const { getDeadlineText, getCountdownText } = useObligationText();
  const payments = useDataQuery(listPayrollPayments, useActiveProfile().id);

  if (payments.length === 0) return null;
  return (
    <Section title={t('reports.payroll.taxesTitle')}>
      <RowGroup>
        {payments.map((payment) => (
          <ListRow
            key={payment.monthStart + payment.dueDate}
            leading={<IconTile icon="users" />}
            title={capitalizeText(formatMonth(payment.monthStart))}
            subtitle={`${capitalizeText(getDeadlineText(payment))} · ${getCountdownText(payment)}`}
            value={formatMoney(payment.amountMinor)}
            onPress={() => navigation.navigate('PayrollMonth', { monthStart: payment.monthStart })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
