import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';

const SHORTCUTS = [
  { route: 'ImportFile', icon: 'upload' },
  { route: 'Banks', icon: 'credit-card' },
  { route: 'Performance', icon: 'pie-chart' },
  { route: 'Ledger', icon: 'book-open' },
] as const;

export function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('home.shortcuts.title')}>
      <Card style={styles.card}>
        {SHORTCUTS.map(({ route, icon }) => (
          <Touchable key={route} onPress={() => navigation.navigate(route)} style={styles.shortcut}>
            <IconTile icon={icon} size="large" />
            <AppText variant="caption" color="secondary" align="center">
              {t(`home.shortcuts.${route}`)}
            </AppText>
          </Touchable>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.xxs, paddingHorizontal: spacing.xs },
  shortcut: { flexGrow: 1, alignItems: 'center', gap: spacing.sm },
});
