import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TAX_CABINET_URL, TAX_SERVICE_URL } from '@/constants/links';
import { spacing } from '@/constants/theme';
import { useOpenLink } from '@/hooks/useOpenLink';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { Inline } from '../ui/Inline';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Stack } from '../ui/Stack';

const OFFICIAL_LINKS = [
  { name: 'cabinet', url: TAX_CABINET_URL },
  { name: 'taxService', url: TAX_SERVICE_URL },
] as const;

export function IndependenceNotice() {
  const { t } = useTranslation();
  const openLink = useOpenLink();

  return (
    <RowGroup>
      <Stack style={styles.notice}>
        <Inline gap="md">
          <IconTile icon="info" size="medium" />
          <AppText role="heading" variant="section">
            {t('onboarding.independence.title')}
          </AppText>
        </Inline>
        <AppText variant="note" color="secondary">
          {t('onboarding.independence.message')}
        </AppText>
      </Stack>
      {OFFICIAL_LINKS.map(({ name, url }) => (
        <ListRow
          key={name}
          title={t(`onboarding.independence.${name}`)}
          titleColor="accentText"
          subtitle={new URL(url).host}
          actionIcon="external-link"
          onPress={() => openLink(url)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.lg },
});
