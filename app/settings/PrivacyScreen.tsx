import { useTranslation } from 'react-i18next';
import { LocalDataCard } from '@/components/onboarding/LocalDataCard';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

const RECIPIENTS = [
  { name: 'banks', icon: 'credit-card' },
  { name: 'nbu', icon: 'dollar-sign' },
  { name: 'taxService', icon: 'file-text' },
  { name: 'certificates', icon: 'award' },
  { name: 'lichba', icon: 'mail' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.privacy.title')}>
      <Section title={t('settings.privacy.onPhone')}>
        <LocalDataCard />
        <Notice message={t('settings.privacy.noBackup')} />
      </Section>
      <Section title={t('settings.privacy.sent')}>
        <RowGroup>
          {RECIPIENTS.map(({ name, icon }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} tone="neutral" />}
              title={t(`settings.privacy.recipients.${name}.title`)}
              subtitle={t(`settings.privacy.recipients.${name}.note`)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
