import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { useNewProfileForm } from '@/hooks/profile/useNewProfileForm';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import { createProfile } from '@/services/profiles/profiles';
import { StepLayout } from '../onboarding/StepLayout';
import { Button } from '../ui/Button';
import { IdentityFields } from './IdentityFields';
import { RegistrationFields } from './RegistrationFields';
import { TaxSettingsFields } from './TaxSettingsFields';

interface Props {
  /** From `useNewProfileForm`. The caller holds it, so that input survives leaving the wizard and coming back. */
  form: ReturnType<typeof useNewProfileForm>;
  /** Steps that came before the wizard, for the progress indicator. */
  precedingStepCount?: number;
  onExit: () => void;
  onComplete?: () => void;
}

const STEPS = [
  { name: 'identity', fields: ['name', 'taxId'] },
  { name: 'registration', fields: ['regDate', 'taxOfficeCode'] },
  { name: 'regime', fields: ['taxSettings.localRate'] },
] as const;

export const PROFILE_STEP_COUNT = STEPS.length;

export function ProfileWizard({ form, precedingStepCount = 0, onExit, onComplete }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;

  const submitStep = useAction(async () => {
    // A touched field is validated again on each keystroke, which clears its error as soon as it is corrected.
    for (const name of step.fields) form.setValue(name, form.getValues(name), { shouldTouch: true });
    if (!(await form.trigger(step.fields, { shouldFocus: true }))) return;
    if (!isLastStep) return setStepIndex(stepIndex + 1);
    await form.handleSubmit(({ taxSettings, ...details }) => createProfile(dependencies, details, taxSettings))();
    dependencies.haptics.signalSuccess();
    onComplete?.();
  });

  return (
    <FormProvider {...form}>
      <StepLayout
        stepIndex={precedingStepCount + stepIndex}
        stepCount={precedingStepCount + STEPS.length}
        title={t(`profile.steps.${step.name}.title`)}
        subtitle={t(`profile.steps.${step.name}.subtitle`)}
        onBack={stepIndex === 0 ? onExit : () => setStepIndex(stepIndex - 1)}
        footer={<Button label={t(isLastStep ? 'profile.create' : 'common.next')} onPress={submitStep.run} />}
      >
        {step.name === 'identity' && <IdentityFields />}
        {step.name === 'registration' && <RegistrationFields />}
        {step.name === 'regime' && <TaxSettingsFields hasEmployees={form.getValues('hasEmployees')} />}
      </StepLayout>
    </FormProvider>
  );
}
