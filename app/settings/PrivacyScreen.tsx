import { useTranslation } from 'react-i18next';
import { LocalDataCard } from '@/components/onboarding/LocalDataCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

const RECIPIENT_NAMES = ['banks', 'nbu', 'taxService', 'certificates', 'lichba'] as const;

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
          {RECIPIENT_NAMES.map((name) => (
            <ListRow
              key={name}
              title={t(`settings.privacy.recipients.${name}.title`)}
              subtitle={t(`settings.privacy.recipients.${name}.note`)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
