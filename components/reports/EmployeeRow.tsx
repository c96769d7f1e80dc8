import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getFullName } from '@/domain/payroll/employment';
import type { Employee } from '@/domain/payroll/types';
import { formatDateRange, formatMoney, formatNumericDate } from '@/utils/format';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';

interface Props {
  employee: Employee;
}

export function EmployeeRow({ employee }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, hireDate, dismissalDate, salaryMinor } = employee;
  const name = getFullName(employee);
  const dates = dismissalDate
    ? formatDateRange({ startDate: hireDate, endDate: dismissalDate })
    : t('reports.employee.since', { date: formatNumericDate(hireDate) });

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={`${formatMoney(salaryMinor)}, ${dates}`}
      onPress={() => navigation.navigate('Employee', { employeeId: id })}
    />
  );
}
