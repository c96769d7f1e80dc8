import { useTranslation } from 'react-i18next';
import { DEVELOPER_NOTICES } from '@/constants/developerNotices';
import { useLanguage } from '@/hooks/useLanguage';
import { useOpenLink } from '@/hooks/useOpenLink';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function DeveloperNotices() {
  const { t } = useTranslation();
  const language = useLanguage();
  const openLink = useOpenLink();

  if (DEVELOPER_NOTICES.length === 0) return null;
  return (
    <Section title={t('settings.sections.developer')} variant="label">
      <RowGroup>
        {DEVELOPER_NOTICES.map(({ url, title, description }) => (
          <ListRow
            key={url}
            title={title[language]}
            subtitle={description[language]}
            actionIcon="external-link"
            onPress={() => openLink(url)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
