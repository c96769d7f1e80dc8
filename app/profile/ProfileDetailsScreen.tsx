import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IdentityFields } from '@/components/profile/IdentityFields';
import { ReadOnlyNotice } from '@/components/profile/ReadOnlyNotice';
import { RegistrationFields } from '@/components/profile/RegistrationFields';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Screen } from '@/components/ui/Screen';
import { createProfileDetailsSchema, type ProfileDetails } from '@/domain/profiles/profileForm';
import { useRemovalWarning } from '@/hooks/profile/useRemovalWarning';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDependencies } from '@/hooks/useDependencies';
import { useToday } from '@/hooks/useToday';
import { removeProfile, updateProfileDetails } from '@/services/profiles/profiles';
import { formatNumericDate } from '@/utils/format';

export function ProfileDetailsScreen() {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { id, name, taxId, regDate, taxOfficeCode, hasEmployees } = useActiveProfile();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const removalWarning = useRemovalWarning(t('profile.remove.message', { name }), [id]);
  const form = useForm({
    resolver: zodResolver(createProfileDetailsSchema(useToday())),
    defaultValues: { name, taxId, regDate: formatNumericDate(regDate), taxOfficeCode, hasEmployees },
  });
  const saveDetails = useAction((details: ProfileDetails) => updateProfileDetails(dependencies, id, details), {
    successMessage: t('common.saved'),
  });
  const deleteProfile = useAction(() => removeProfile(dependencies, id));

  return (
    <Screen
      title={t('profile.title')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={saveDetails.isRunning}
          onPress={form.handleSubmit((details) => saveDetails.run(details))}
        />
      }
    >
      <ReadOnlyNotice />
      <FormProvider {...form}>
        <IdentityFields />
        <RegistrationFields />
      </FormProvider>
      <Button
        label={t('profile.remove.action')}
        variant="danger"
        icon="trash-2"
        isLoading={deleteProfile.isRunning}
        onPress={() => setIsConfirmingRemoval(true)}
      />
      {isConfirmingRemoval && (
        <ConfirmSheet
          isDestructive
          title={t('profile.remove.title')}
          message={removalWarning}
          confirmLabel={t('common.delete')}
          onConfirm={deleteProfile.run}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
      <DiscardGuard hasChanges={form.formState.isDirty} isSaved={saveDetails.hasSucceeded} />
    </Screen>
  );
}
