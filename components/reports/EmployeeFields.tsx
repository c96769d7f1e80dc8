import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EmployeeInput } from '@/domain/payroll/forms';
import type { EmployeeDetails } from '@/domain/payroll/types';
import { FieldFrame } from '../ui/FieldFrame';
import { FormField } from '../ui/FormField';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Stack } from '../ui/Stack';
import { FormSwitchRow } from './FormSwitchRow';

interface Props {
  control: Control<EmployeeInput, unknown, EmployeeDetails>;
}

const NAME_FIELDS = ['lastName', 'firstName', 'patronymic'] as const;
const SEXES = ['female', 'male'] as const;

export function EmployeeFields({ control }: Props) {
  const { t } = useTranslation();
  const { field: sex, fieldState: sexState } = useController({ control, name: 'sex' });
  const sexOptions = SEXES.map((value) => ({ value, label: t(`reports.employee.sexes.${value}`) }));

  return (
    <>
      {NAME_FIELDS.map((name) => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={t(`reports.employee.${name}`)}
          autoCapitalize="words"
        />
      ))}
      <FormField control={control} name="taxId" label={t('profile.fields.taxId')} keyboardType="number-pad" />
      <FieldFrame label={t('reports.employee.sex')} errorMessage={sexState.error && t('reports.errors.sexRequired')}>
        <SegmentedControl
          label={t('reports.employee.sex')}
          options={sexOptions}
          value={sex.value}
          onChange={sex.onChange}
        />
      </FieldFrame>
      <Section title={t('reports.employee.job')}>
        <Stack gap="xl">
          <FormField
            control={control}
            name="salaryMinor"
            label={t('reports.employee.salary')}
            hint={t('reports.employee.salaryHint')}
            keyboardType="decimal-pad"
            suffix="₴"
          />
          <FormField control={control} name="hireDate" type="date" label={t('reports.employee.hireDate')} />
          <FormField
            control={control}
            name="dismissalDate"
            type="date"
            label={t('reports.employee.dismissalDate')}
            hint={t('reports.employee.dismissalDateHint')}
          />
          <RowGroup>
            <FormSwitchRow
              control={control}
              name="terms.isPrimaryJob"
              title={t('reports.employee.isPrimaryJob')}
              subtitle={t('reports.employee.isPrimaryJobHint')}
            />
            <FormSwitchRow control={control} name="terms.isPartTime" title={t('reports.employee.isPartTime')} />
            <FormSwitchRow
              control={control}
              name="terms.hasDisability"
              title={t('reports.employee.hasDisability')}
              subtitle={t('reports.employee.hasDisabilityHint')}
            />
            <FormSwitchRow control={control} name="isCitizen" title={t('reports.employee.isCitizen')} />
          </RowGroup>
        </Stack>
      </Section>
    </>
  );
}
