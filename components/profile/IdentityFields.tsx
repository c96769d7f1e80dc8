import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ProfileDetailsInput } from '@/domain/profiles/profileForm';
import { FormField } from '../ui/FormField';

export function IdentityFields() {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<ProfileDetailsInput>();

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('profile.fields.name')}
        hint={t('profile.fields.nameHint')}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('taxId')}
      />
      <FormField
        control={control}
        name="taxId"
        label={t('profile.fields.taxId')}
        hint={t('profile.fields.taxIdHint')}
        keyboardType="number-pad"
      />
    </>
  );
}
