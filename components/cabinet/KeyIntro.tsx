import { useTranslation } from 'react-i18next';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { MessageCard } from '../ui/MessageCard';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { Stack } from '../ui/Stack';

const BENEFITS = [
  { name: 'balance', icon: 'refresh-cw' },
  { name: 'filing', icon: 'send' },
  { name: 'register', icon: 'shopping-bag' },
] as const;

export function KeyIntro() {
  const { t } = useTranslation();

  return (
    <Stack>
      <MessageCard icon="key" title={t('cabinet.key.introTitle')} message={t('cabinet.key.introMessage')} />
      <RowGroup>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`cabinet.key.benefits.${name}.title`)}
            subtitle={t(`cabinet.key.benefits.${name}.message`)}
          />
        ))}
      </RowGroup>
      <Notice title={t('cabinet.key.whereTitle')} message={t('cabinet.key.whereMessage')} />
    </Stack>
  );
}
