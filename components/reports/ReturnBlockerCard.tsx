import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { TAX_CABINET_URL } from '@/constants/links';
import type { DateRange } from '@/domain/dates';
import { findMissingMonthStart } from '@/domain/payroll/calculatePayroll';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { ReturnBlocker } from '@/services/filings/drafts';
import { listPeriodPayrolls } from '@/services/payroll/payrolls';
import { Button } from '../ui/Button';
import { MessageCard } from '../ui/MessageCard';

interface Props {
  blocker: Exclude<ReturnBlocker, 'missingIncome' | 'uncorrectedDeclaration'>;
  period: DateRange;
}

export function ReturnBlockerCard({ blocker, period }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const { formatMonth } = useDateFormats();
  const payrolls = useDataQuery(listPeriodPayrolls, useActiveProfile().id, period);

  function getAction(): ComponentProps<typeof Button> {
    if (blocker === 'noEmployees') {
      return { label: t('reports.employee.add'), onPress: () => navigation.navigate('Employee', {}) };
    }
    const monthStart =
      payrolls.find((payroll) => !payroll.isComplete)?.period.startDate ??
      findMissingMonthStart(payrolls.flatMap((payroll) => payroll.taxes));
    if ((blocker === 'missingWages' || blocker === 'unknownRemainder') && monthStart) {
      const label = t('reports.payroll.enterMonth', { month: formatMonth(monthStart) });
      return { label, onPress: () => navigation.navigate('PayrollMonth', { monthStart }) };
    }
    return { label: t('reports.filing.openCabinet'), icon: 'external-link', onPress: () => openLink(TAX_CABINET_URL) };
  }

  return (
    <MessageCard
      icon={blocker === 'yearFiled' ? 'file-text' : 'users'}
      title={t(`reports.blockers.${blocker}.title`)}
      message={t(`reports.blockers.${blocker}.message`)}
    >
      <Button {...getAction()} />
    </MessageCard>
  );
}
