import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ReadOnlyNotice } from '@/components/profile/ReadOnlyNotice';
import { EmployeeFields } from '@/components/reports/EmployeeFields';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Screen } from '@/components/ui/Screen';
import { employeeSchema, type EmployeeInput } from '@/domain/payroll/forms';
import type { Employee, EmployeeDetails } from '@/domain/payroll/types';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { listEmployees, removeEmployee, saveEmployee } from '@/services/payroll/employees';
import { formatAmountInput, formatNumericDate } from '@/utils/format';
import type { ScreenProps } from '../navigation/screenRegistry';

const NEW_EMPLOYEE_INPUT: Partial<EmployeeInput> = {
  lastName: '',
  firstName: '',
  patronymic: '',
  taxId: '',
  isCitizen: true,
  hireDate: '',
  dismissalDate: '',
  salaryMinor: '',
  terms: { isPrimaryJob: true, isPartTime: false, hasDisability: false },
};

function toEmployeeInput(employee: Employee): EmployeeInput {
  return {
    ...employee,
    hireDate: formatNumericDate(employee.hireDate),
    dismissalDate: employee.dismissalDate ? formatNumericDate(employee.dismissalDate) : '',
    salaryMinor: formatAmountInput(employee.salaryMinor),
  };
}

export function EmployeeScreen({ route: { params } }: ScreenProps<{ employeeId?: string }>) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const profileId = useActiveProfile().id;
  const employee = useDataQuery(listEmployees, profileId).find(({ id }) => id === params.employeeId);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { control, handleSubmit, formState } = useForm<EmployeeInput, unknown, EmployeeDetails>({
    resolver: zodResolver(employeeSchema),
    defaultValues: employee ? toEmployeeInput(employee) : NEW_EMPLOYEE_INPUT,
  });
  const saveDetails = useAction(
    (details: EmployeeDetails) => saveEmployee(dependencies, profileId, details, employee?.id),
    {
      successMessage: t('common.saved'),
    },
  );
  const confirmRemoval = useAction((employeeId: string) => removeEmployee(dependencies, profileId, employeeId));

  return (
    <Screen
      title={t(params.employeeId ? 'reports.employee.title' : 'reports.employee.newTitle')}
      footer={<Button label={t('common.save')} onPress={handleSubmit((details) => saveDetails.run(details))} />}
    >
      <ReadOnlyNotice />
      <EmployeeFields control={control} />
      {employee && (
        <>
          <AppText variant="note" color="muted">
            {t('reports.employee.termsNote')}
          </AppText>
          <Button
            variant="danger"
            icon="trash-2"
            label={t('reports.employee.remove')}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        </>
      )}
      {employee && isConfirmingRemoval && (
        <ConfirmSheet
          isDestructive
          title={t('reports.employee.removeTitle')}
          message={t('reports.employee.removeMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => confirmRemoval.run(employee.id)}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
      <DiscardGuard hasChanges={formState.isDirty} isSaved={saveDetails.hasSucceeded || confirmRemoval.hasSucceeded} />
    </Screen>
  );
}
