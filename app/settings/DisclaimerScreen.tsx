import { useTranslation } from 'react-i18next';
import { IndependenceNotice } from '@/components/onboarding/IndependenceNotice';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { LATEST_RULE_YEAR, RULE_YEARS } from '@/domain/tax/ruleYears';

const LIMITS = [
  { name: 'years', icon: 'calendar' },
  { name: 'exemptions', icon: 'tag' },
  { name: 'vat', icon: 'percent' },
  { name: 'corrections', icon: 'edit-3' },
  { name: 'leave', icon: 'users' },
  { name: 'debts', icon: 'key' },
  { name: 'background', icon: 'refresh-cw' },
] as const;
const YEAR_PARAMS = { firstYear: RULE_YEARS[0].year, lastYear: LATEST_RULE_YEAR.year };

export function DisclaimerScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.disclaimer.title')}>
      <IndependenceNotice />
      <Section title={t('settings.disclaimer.limitsTitle')}>
        <RowGroup>
          {LIMITS.map(({ name, icon }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} tone="neutral" size="medium" />}
              title={t(`settings.disclaimer.topics.${name}`)}
              subtitle={t(`settings.disclaimer.limits.${name}`, YEAR_PARAMS)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
