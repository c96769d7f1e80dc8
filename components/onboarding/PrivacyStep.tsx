import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import { useSettings } from '@/hooks/useSettings';
import { updateSettings } from '@/services/settings';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { LocalDataCard } from './LocalDataCard';
import { StepLayout } from './StepLayout';

interface Props {
  stepCount: number;
  onBack: () => void;
  onNext: () => void;
}

export function PrivacyStep({ stepCount, onBack, onNext }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const [analyticsOn, setAnalyticsOn] = useState(useSettings().analyticsOn ?? true);
  const saveChoice = useAction(() => {
    updateSettings(dependencies, { analyticsOn });
    onNext();
  });

  return (
    <StepLayout
      stepIndex={1}
      stepCount={stepCount}
      title={t('onboarding.privacy.title')}
      subtitle={t('onboarding.privacy.subtitle')}
      onBack={onBack}
      footer={<Button label={t('common.next')} onPress={saveChoice.run} />}
    >
      <LocalDataCard />
      <RowGroup>
        <SwitchRow
          title={t('onboarding.privacy.analytics')}
          subtitle={t('onboarding.privacy.analyticsNote')}
          value={analyticsOn}
          onChange={setAnalyticsOn}
        />
      </RowGroup>
    </StepLayout>
  );
}
