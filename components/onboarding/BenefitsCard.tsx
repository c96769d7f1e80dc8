import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { HeroCard, heroStyles } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';

const BENEFITS = [
  { name: 'amounts', icon: 'percent' },
  { name: 'reminders', icon: 'bell' },
  { name: 'filing', icon: 'send' },
] as const;

export function BenefitsCard() {
  const { t } = useTranslation();
  return (
    <HeroCard>
      {BENEFITS.map(({ name, icon }) => (
        <Inline key={name} gap="md" style={heroStyles.smallText}>
          <Icon name={icon} color="accent" />
          <AppText variant="strong" color="onHero">
            {t(`onboarding.welcome.benefits.${name}`)}
          </AppText>
        </Inline>
      ))}
    </HeroCard>
  );
}
