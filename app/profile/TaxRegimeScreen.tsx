import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ReadOnlyNotice } from '@/components/profile/ReadOnlyNotice';
import { TaxSettingsFields } from '@/components/profile/TaxSettingsFields';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SelectField } from '@/components/ui/SelectField';
import { requiredTextField } from '@/domain/formFields';
import { getTaxRegime } from '@/domain/profiles/getTaxRegime';
import { listChangeDates } from '@/domain/profiles/listChangeDates';
import { taxSettingsSchema } from '@/domain/profiles/profileForm';
import type { TaxRegime } from '@/domain/profiles/types';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useDependencies } from '@/hooks/useDependencies';
import { useToday } from '@/hooks/useToday';
import { removeTaxRegime, saveTaxRegime } from '@/services/profiles/taxRegimes';
import { formatDecimal } from '@/utils/format';
import type { ScreenProps } from '../navigation/screenRegistry';

const regimeSchema = z.object({ startDate: requiredTextField, taxSettings: taxSettingsSchema });

/** Corrects the regime that starts on `startDate`; without it, adds a change. */
export function TaxRegimeScreen({ route }: ScreenProps<{ startDate?: string }>) {
  const editedDate = route.params.startDate;
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const profile = useActiveProfile();
  const today = useToday();
  const { formatDate } = useDateFormats();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  const { group, vatPayer, localRatePercent } = getTaxRegime(profile.taxRegimes, editedDate ?? today);
  const form = useForm({
    resolver: zodResolver(regimeSchema),
    defaultValues: {
      startDate: editedDate ?? '',
      taxSettings: { group, vatPayer, localRate: formatDecimal(localRatePercent ?? '') },
    },
  });
  const saveRegime = useAction((regime: TaxRegime) => saveTaxRegime(dependencies, profile.id, regime), {
    successMessage: t('common.saved'),
  });
  const deleteRegime = useAction((startDate: string) => removeTaxRegime(dependencies, profile.id, startDate));
  const submitForm = form.handleSubmit(({ startDate, taxSettings }) => saveRegime.run({ startDate, ...taxSettings }));

  return (
    <Screen
      title={t(editedDate ? 'profile.regimes.editTitle' : 'profile.regimes.addTitle')}
      footer={<Button label={t('common.save')} isLoading={saveRegime.isRunning} onPress={submitForm} />}
    >
      <ReadOnlyNotice />
      {editedDate ? (
        <Notice tone="warning" message={t('profile.regimes.editWarning')} />
      ) : (
        <Controller
          control={form.control}
          name="startDate"
          render={({ field, fieldState }) => (
            <SelectField
              label={t('profile.regimes.startDate')}
              hint={t('profile.regimes.startDateHint')}
              errorMessage={fieldState.error && t('common.errors.required')}
              options={listChangeDates(profile.regDate, today).map((date) => ({
                value: date,
                label: formatDate(date),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FormProvider {...form}>
        <TaxSettingsFields hasEmployees={profile.hasEmployees} />
      </FormProvider>
      {editedDate && editedDate !== profile.regDate && (
        <Button
          label={t('common.delete')}
          variant="danger"
          icon="trash-2"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {editedDate && isConfirmingRemoval && (
        <ConfirmSheet
          isDestructive
          title={t('profile.regimes.deleteTitle')}
          message={t('profile.regimes.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteRegime.run(editedDate)}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
      <DiscardGuard
        hasChanges={form.formState.isDirty}
        isSaved={saveRegime.hasSucceeded || deleteRegime.hasSucceeded}
      />
    </Screen>
  );
}
