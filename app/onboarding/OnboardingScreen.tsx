import { useState } from 'react';
import { PrivacyStep } from '@/components/onboarding/PrivacyStep';
import { WelcomeStep } from '@/components/onboarding/WelcomeStep';
import { PROFILE_STEP_COUNT, ProfileWizard } from '@/components/profile/ProfileWizard';
import { useNewProfileForm } from '@/hooks/profile/useNewProfileForm';
import { useDependencies } from '@/hooks/useDependencies';
import { trackEvent } from '@/services/analytics/trackEvent';

const INTRO_STEP_COUNT = 2;
const STEP_COUNT = INTRO_STEP_COUNT + PROFILE_STEP_COUNT;

export function OnboardingScreen() {
  const [step, setStep] = useState<'welcome' | 'privacy' | 'profile'>('welcome');
  const dependencies = useDependencies();
  const form = useNewProfileForm();

  switch (step) {
    case 'welcome':
      return <WelcomeStep stepCount={STEP_COUNT} onNext={() => setStep('privacy')} />;
    case 'privacy':
      return <PrivacyStep stepCount={STEP_COUNT} onBack={() => setStep('welcome')} onNext={() => setStep('profile')} />;
    case 'profile':
      return (
        <ProfileWizard
          form={form}
          precedingStepCount={INTRO_STEP_COUNT}
          onComplete={() => trackEvent(dependencies, 'onboardingCompleted')}
          onExit={() => setStep('privacy')}
        />
      );
  }
}
