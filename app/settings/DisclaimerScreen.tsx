import { useTranslation } from 'react-i18next';
import { IndependenceNotice } from '@/components/onboarding/IndependenceNotice';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { LATEST_RULE_YEAR, RULE_YEARS } from '@/domain/tax/ruleYears';

const LIMIT_NAMES = ['years', 'exemptions', 'vat', 'corrections', 'leave', 'debts', 'background'] as const;
const YEAR_PARAMS = { firstYear: RULE_YEARS[0].year, lastYear: LATEST_RULE_YEAR.year };

export function DisclaimerScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.disclaimer.title')}>
      <IndependenceNotice />
      <Section title={t('settings.disclaimer.limitsTitle')}>
        <Card>
          {LIMIT_NAMES.map((name) => (
            <Inline key={name} gap="md">
              <Icon name="minus-circle" color="accentText" />
              <AppText variant="note" color="secondary">
                {t(`settings.disclaimer.limits.${name}`, YEAR_PARAMS)}
              </AppText>
            </Inline>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
