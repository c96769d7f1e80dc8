import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/RowGroup';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useSettings } from '@/hooks/useSettings';
import { changeLanguage } from '@/services/settings';
import { Button } from '../ui/Button';
import { CheckboxRow } from '../ui/CheckboxRow';
import { Chip } from '../ui/Chip';
import { BenefitsCard } from './BenefitsCard';
import { IndependenceNotice } from './IndependenceNotice';
import { StepLayout } from './StepLayout';

interface Props {
  stepCount: number;
  onNext: () => void;
}

export function WelcomeStep({ stepCount, onNext }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const otherLanguage = useSettings().language === 'uk' ? 'en' : 'uk';
  const switchLanguage = useAction(() => changeLanguage(dependencies, otherLanguage));
  const isCompact = useIsCompactLayout();
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  return (
    <StepLayout
      stepIndex={0}
      stepCount={stepCount}
      title={t('onboarding.welcome.title')}
      subtitle={t('onboarding.welcome.subtitle')}
      headerAction={<Chip label={LANGUAGE_NAMES[otherLanguage]} trailingIcon="globe" onPress={switchLanguage.run} />}
      footer={
        <>
          <RowGroup>
            <CheckboxRow
              title={t('onboarding.welcome.acknowledge')}
              value={isAcknowledged}
              onChange={setIsAcknowledged}
            />
          </RowGroup>
          <Button label={t('common.next')} isDisabled={!isAcknowledged} onPress={onNext} />
        </>
      }
    >
      {/* On a small screen the card would push the notice out of view. */}
      {!isCompact && <BenefitsCard />}
      <IndependenceNotice />
    </StepLayout>
  );
}
