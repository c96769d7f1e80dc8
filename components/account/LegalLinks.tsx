import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDependencies } from '@/hooks/useDependencies';
import { useOpenLink } from '@/hooks/useOpenLink';
import { AppText } from '../ui/AppText';
import { Inline } from '../ui/Inline';
import { Touchable } from '../ui/Touchable';

const PAGES = ['terms', 'privacy'] as const;

export function LegalLinks() {
  const { t } = useTranslation();
  const { legalLinks } = useDependencies();
  const openLink = useOpenLink();

  if (!legalLinks) return null;
  return (
    <Inline gap="xl" style={styles.centered}>
      {PAGES.map((page) => (
        <Touchable key={page} role="link" onPress={() => openLink(legalLinks[`${page}Url`])} style={styles.centered}>
          <AppText variant="note" color="secondary" style={styles.label}>
            {t(`account.paywall.${page}`)}
          </AppText>
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
