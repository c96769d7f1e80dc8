import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ProfileDetailsInput } from '@/domain/profiles/profileForm';
import { FormField } from '../ui/FormField';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';

export function RegistrationFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileDetailsInput>();
  const { field: hasEmployees } = useController({ control, name: 'hasEmployees' });

  return (
    <>
      <FormField
        control={control}
        name="regDate"
        type="date"
        label={t('profile.fields.regDate')}
        hint={t('profile.fields.regDateHint')}
      />
      <FormField
        control={control}
        name="taxOfficeCode"
        label={t('profile.fields.taxOfficeCode')}
        hint={t('profile.fields.taxOfficeCodeHint')}
        keyboardType="number-pad"
      />
      <RowGroup>
        <SwitchRow
          title={t('profile.fields.hasEmployees')}
          subtitle={t('profile.fields.hasEmployeesHint')}
          value={hasEmployees.value}
          onChange={hasEmployees.onChange}
        />
      </RowGroup>
    </>
  );
}
