import { useTranslation } from 'react-i18next';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

export function LocalDataCard() {
  const { t } = useTranslation();

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="lock" />}
        title={t('onboarding.privacy.database')}
        subtitle={t('onboarding.privacy.databaseNote')}
      />
      <ListRow
        leading={<IconTile icon="key" />}
        title={t('onboarding.privacy.secrets')}
        subtitle={t('onboarding.privacy.secretsNote')}
      />
    </RowGroup>
  );
}
