import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadOnlyNotice } from '@/components/profile/ReadOnlyNotice';
import { EmployeeRow } from '@/components/reports/EmployeeRow';
import { PayrollMonthList } from '@/components/reports/PayrollMonthList';
import { YearSelector } from '@/components/reports/YearSelector';
import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { getYear } from '@/domain/dates';
import { getRuleYear } from '@/domain/tax/ruleYears';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useToday } from '@/hooks/useToday';
import { listEmployees } from '@/services/payroll/employees';
import { listPayrolls } from '@/services/payroll/payrolls';

export function PayrollScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const profileId = useActiveProfile().id;
  const [selectedYear, setSelectedYear] = useState<number>();
  const employees = useDataQuery(listEmployees, profileId);
  const payrolls = useDataQuery(listPayrolls, profileId).filter(({ period }) => period.startDate <= today);

  const years = [...new Set(payrolls.map(({ ruleYear }) => ruleYear.year))];
  const year = years.find((candidate) => candidate === selectedYear) ?? years.at(-1);
  const addButton = (
    <Button
      variant={employees.length > 0 ? 'tinted' : 'primary'}
      icon="user-plus"
      label={t('reports.employee.add')}
      onPress={() => navigation.navigate('Employee', {})}
    />
  );

  return (
    <Screen title={t('reports.payroll.title')}>
      <ReadOnlyNotice />
      {employees.length === 0 ? (
        <MessageCard icon="users" title={t('reports.payroll.emptyTitle')} message={t('reports.payroll.emptyMessage')}>
          {addButton}
        </MessageCard>
      ) : (
        <Section title={t('reports.payroll.employees')}>
          <RowGroup>
            {employees.map((employee) => (
              <EmployeeRow key={employee.id} employee={employee} />
            ))}
          </RowGroup>
          {addButton}
        </Section>
      )}
      {year !== undefined && (
        <Section title={t('reports.payroll.months')}>
          <YearSelector years={years} value={year} onChange={setSelectedYear} />
          <PayrollMonthList payrolls={payrolls.filter(({ ruleYear }) => ruleYear.year === year).reverse()} />
        </Section>
      )}
      {!getRuleYear(getYear(today)) && (
        <Notice tone="warning" message={t('reports.payroll.noRules', { year: getYear(today) })} />
      )}
    </Screen>
  );
}
