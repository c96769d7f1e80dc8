import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ReadOnlyNotice } from '@/components/profile/ReadOnlyNotice';
import { FormSwitchRow } from '@/components/reports/FormSwitchRow';
import { MissingPayrollNotice } from '@/components/reports/MissingPayrollNotice';
import { PayrollTaxes } from '@/components/reports/PayrollTaxes';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormField } from '@/components/ui/FormField';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import type { IsoDate } from '@/domain/dates';
import { listUnpaidTaxes } from '@/domain/payroll/calculatePayroll';
import { getFullName } from '@/domain/payroll/employment';
import {
  createPayrollSchema,
  parsePartialPayroll,
  type PayrollInput,
  type PayrollValues,
} from '@/domain/payroll/forms';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useDependencies } from '@/hooks/useDependencies';
import { isMonthReported } from '@/services/filings/returns';
import { previewPayroll, savePayroll } from '@/services/payroll/editPayroll';
import { getPayroll, type Payroll } from '@/services/payroll/payrolls';
import { capitalizeText, formatAmountInput, formatMoney, formatNumericDate } from '@/utils/format';
import type { ScreenProps } from '../navigation/screenRegistry';

/** A wage that has not been entered starts from the employee's salary. */
function toPayrollInput({ employees, wages, paymentDate, areTaxesPaid }: Payroll): PayrollInput {
  return {
    wages: employees.map(({ id, salaryMinor }) => ({
      employeeId: id,
      grossMinor: formatAmountInput(wages.find((wage) => wage.employee.id === id)?.grossMinor ?? salaryMinor),
    })),
    paymentDate: paymentDate ? formatNumericDate(paymentDate) : '',
    areTaxesPaid,
  };
}

export function PayrollMonthScreen({ route: { params } }: ScreenProps<{ monthStart: IsoDate }>) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const profileId = useActiveProfile().id;
  const { formatMonth } = useDateFormats();
  const payroll = useDataQuery(getPayroll, profileId, params.monthStart);
  const isReported = useDataQuery(isMonthReported, profileId, params.monthStart);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createPayrollSchema(payroll.period)),
    defaultValues: toPayrollInput(payroll),
  });
  const [wages, paymentDate, areTaxesPaid] = useWatch({ control, name: ['wages', 'paymentDate', 'areTaxesPaid'] });
  const editedValues = parsePartialPayroll({ wages, paymentDate, areTaxesPaid });
  const editedPayroll = useDataQuery(previewPayroll, profileId, params.monthStart, editedValues);
  const needsMark = payroll.areTaxesPaid || areTaxesPaid || listUnpaidTaxes(editedPayroll).length > 0;
  const saveMonth = useAction(
    (values: PayrollValues) => savePayroll(dependencies, profileId, params.monthStart, values),
    {
      successMessage: t('common.saved'),
    },
  );

  return (
    <Screen
      title={t('reports.payroll.months')}
      subtitle={capitalizeText(formatMonth(params.monthStart))}
      footer={<Button label={t('common.save')} onPress={handleSubmit((values) => saveMonth.run(values))} />}
    >
      <ReadOnlyNotice />
      {isReported && <Notice tone="warning" message={t('reports.payroll.alreadyReported')} />}
      <Section title={t('reports.payroll.gross')}>
        <Stack gap="xl">
          {editedPayroll.wages.map(({ employee, netMinor }, index) => (
            <FormField
              key={employee.id}
              control={control}
              name={`wages.${index}.grossMinor`}
              label={getFullName(employee)}
              hint={t('reports.payroll.net', { amount: formatMoney(netMinor) })}
              keyboardType="decimal-pad"
              suffix="₴"
            />
          ))}
          <FormField
            control={control}
            name="paymentDate"
            type="date"
            label={t('reports.payroll.paymentDate')}
            hint={t('reports.payroll.paymentDateHint')}
          />
        </Stack>
      </Section>
      <MissingPayrollNotice payroll={editedPayroll} />
      <PayrollTaxes payroll={editedPayroll} ruleYear={payroll.ruleYear}>
        {needsMark && (
          <FormSwitchRow
            control={control}
            name="areTaxesPaid"
            title={t('reports.payroll.areTaxesPaid')}
            subtitle={t('reports.payroll.areTaxesPaidHint')}
          />
        )}
      </PayrollTaxes>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="slash" tone="neutral" />}
          title={t('reports.payroll.leave')}
          titleColor="muted"
          subtitle={t('reports.payroll.leaveNote')}
        />
      </RowGroup>
      <DiscardGuard hasChanges={formState.isDirty} isSaved={saveMonth.hasSucceeded} />
    </Screen>
  );
}
